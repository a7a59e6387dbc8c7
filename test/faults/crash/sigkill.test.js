import { selectSong } from '#core/songs/index.js'
import { getEffectiveStartMs, listRecoveredTakes } from '#core/takes/index.js'
import { listFiles } from '#test/support/files.js'
import { expectConsistentLibrary, expectEverySongPlays } from '#test/support/library-assertions.js'
import { addTunedSong, launchWithTunedSong, listSongTitles, saveBackup } from '#test/support/scenarios.js'
import { createRandom } from '#test/support/signals.js'
import { getCachePath, getDocumentsPath, hashFile, hashFiles } from '#test/support/stored-files.js'
import { IS_STRESS_RUN } from '#test/support/stress-run.js'
import { launchTestApp } from '#test/support/test-app.js'
import { readWav } from '#test/support/wav-file.js'

import { ACTIVITIES, LOOP_RANGE } from './activities.js'
import { observeCrashPoints, pickCrashPoint } from './crash-points.js'
import { runUntilKilled } from './run-until-killed.js'

const MAX_LOST_MS = 500
const INITIAL_TITLES = ['Earlier', 'Open']

function expectRecordedAudio ({ app, song, reports: { sungMs = 0 } }, recordPointMs) {
  const newTakes = song.takes.slice(1)
  expect(newTakes.reduce((totalMs, take) => totalMs + take.durationMs, 0)).toBeGreaterThanOrEqual(sungMs - MAX_LOST_MS)
  for (const take of newTakes) {
    expect(take.state).not.toBe('recording')
    expect(getEffectiveStartMs(take)).toBe(recordPointMs)
    expect(readWav(getDocumentsPath(app, take.rawPath)).frameCount).toBe(take.frameCount)
  }
}

const expectTitlesAmong = (...addedTitleSets) => ({ app }) => {
  expect(addedTitleSets.map((addedTitles) => [...INITIAL_TITLES, ...addedTitles].sort())).toContainEqual(listSongTitles(app))
}

// What must hold after each activity, besides what must hold after all of them. `song` is the one that was open.
const OUTCOME_ASSERTIONS = {
  recording: (outcome) => expectRecordedAudio(outcome, 0),
  loopRecording: (outcome) => expectRecordedAudio(outcome, LOOP_RANGE.startMs),
  autosave: ({ song, reports: { savedEditNumber = 0 } }) => expect(Number(song.lyrics)).toBeGreaterThanOrEqual(savedEditNumber),
  import: expectTitlesAmong([], ['Imported']),
  render: ({ song }) => expect(song.takes[0].tune.tunedPath).not.toBeNull(),
  export: expectTitlesAmong([]),
  purge: ({ song }) => expect(song?.takes.filter((take) => take.deletedAt || take.isMissing) ?? []).toEqual([]),
  backup: expectTitlesAmong([]),
  restore: expectTitlesAmong([], INITIAL_TITLES)
}

const ACTIVITY_NAMES = Object.keys(OUTCOME_ASSERTIONS)
const KILL_COUNT = IS_STRESS_RUN ? 200 : ACTIVITY_NAMES.length
const CASES = Array.from({ length: KILL_COUNT }, (_, index) => ({ activityName: ACTIVITY_NAMES[index % ACTIVITY_NAMES.length], seed: index + 1 }))

async function createLibrary () {
  const { app, song: earlierSong } = await launchWithTunedSong('Earlier')
  const openSong = await addTunedSong(app, 'Open')
  const archivePath = await saveBackup(app)
  return { app, earlierSong, openSong, archivePath }
}

function listStrayCacheFiles (app) {
  const persistentPaths = ['engine', 'last-interstitial.json'].map((name) => getCachePath(app, name))
  const isPersistent = (path) => persistentPaths.some((persistentPath) => path.startsWith(persistentPath))
  return listFiles(getCachePath(app)).filter((path) => !isPersistent(path) || path.endsWith('.partial'))
}

const crashPointsByActivity = {}

// Runs the activity to its end in this process.
async function listCrashPoints (activityName) {
  const { app, archivePath } = await createLibrary()
  const crashPoints = []
  observeCrashPoints(app.services, (crashPoint) => crashPoints.push(crashPoint))
  await ACTIVITIES[activityName](app, { archivePath, report: () => {} })
  await app.phone.stopServices()
  return crashPoints
}

test.each(CASES)('SIGKILL during $activityName loses nothing and leaves no stray file (seed $seed)', async ({ activityName, seed }) => {
  crashPointsByActivity[activityName] ??= await listCrashPoints(activityName)
  const crashPoint = pickCrashPoint(crashPointsByActivity[activityName], createRandom(seed))
  const { app: firstApp, earlierSong, openSong, archivePath } = await createLibrary()
  const earlierHashes = hashFiles(getDocumentsPath(firstApp, 'songs', earlierSong.id))
  const rawPath = getDocumentsPath(firstApp, openSong.takes[0].rawPath)
  const rawHash = hashFile(rawPath)

  const reports = await runUntilKilled(firstApp.phone, { activityName, crashPoint, songId: openSong.id, archivePath })
  const app = await launchTestApp(firstApp.phone)

  await expectConsistentLibrary(app)
  expect(listStrayCacheFiles(app)).toEqual([])
  expect(hashFiles(getDocumentsPath(app, 'songs', earlierSong.id))).toEqual(earlierHashes)
  if (activityName !== 'purge') expect(hashFile(rawPath)).toBe(rawHash)
  OUTCOME_ASSERTIONS[activityName]({ app, song: app.select(selectSong, openSong.id), reports })
  await expectEverySongPlays(app)
})

test('check 4: a take killed after 20 s is listed as recovered with at least 19.5 s', async () => {
  const { app: firstApp, song } = await launchWithTunedSong()
  await runUntilKilled(firstApp.phone, { activityName: 'longRecording', songId: song.id, fastForwardMs: IS_STRESS_RUN ? 0 : 18500 })
  const app = await launchTestApp(firstApp.phone)

  const recoveredTakes = listRecoveredTakes(app.select(selectSong, song.id))
  expect(recoveredTakes).toMatchObject([{ label: 'T2', state: 'recovered' }])
  expect(recoveredTakes[0].durationMs).toBeGreaterThanOrEqual(19500)
})
