// What must hold after any fault.
import { existsSync, readdirSync } from 'node:fs'

import { selectUnexpectedError } from '#core/app/index.js'
import { selectIsPlaying, selectIsSettling, startPlayback } from '#core/playback/index.js'
import { listSongFiles, selectDamagedSongs, selectListedSongs, selectSongsById } from '#core/songs/index.js'
import { selectSaveError } from '#core/storage/index.js'

import { createTemporaryPath } from './cleanup.js'
import { listFiles } from './files.js'
import { measurePeak } from './measurements.js'
import { getDocumentsPath, readStoredSong } from './stored-files.js'
import { collectEvents } from './test-engine.js'
import { AUTOSAVE_LIMIT_MS, advanceTime, expireSnackbars } from './timers.js'
import { FAST_CLOCK_SPEED, openStudio, waitUntilIdle } from './user-actions.js'
import { waitUntil } from './wait-until.js'
import { readWav } from './wav-file.js'

const SETTLING_TIMEOUT_MS = 15000
const SLOT_PATH_PATTERN = /\/(songs\/[^/]+\/song|settings\/calibrations)-[01]\.json$/

// Retries `assertion` while background work, which no state announces, may still be running.
async function retryAssertion (assertion) {
  const passes = () => assertion().then(() => true, () => false)
  await waitUntil(passes, SETTLING_TIMEOUT_MS).catch(assertion)
}

function expectStoreMatchesDisk (app) {
  const songsById = app.select(selectSongsById)
  const storedSongIds = existsSync(getDocumentsPath(app, 'songs')) ? readdirSync(getDocumentsPath(app, 'songs')) : []
  expect(Object.fromEntries(storedSongIds.map((songId) => [songId, readStoredSong(app, songId)]))).toEqual(JSON.parse(JSON.stringify(songsById)))

  const listedPaths = Object.values(songsById).flatMap(listSongFiles).map((storedPath) => getDocumentsPath(app, storedPath))
  const presentPaths = listFiles(getDocumentsPath(app)).filter((path) => !SLOT_PATH_PATTERN.test(path))
  expect({
    orphanPaths: presentPaths.filter((path) => !listedPaths.includes(path)),
    // A waveform is written when a view first asks for it.
    missingPaths: listedPaths.filter((path) => !presentPaths.includes(path) && !path.endsWith('.peaks'))
  }).toEqual({ orphanPaths: [], missingPaths: [] })
}

/** Lets pending purges and saves run, then expects no error, the stored songs to equal the store's, and exactly their files. */
export async function expectConsistentLibrary (app) {
  await waitUntilIdle(app)
  await retryAssertion(async () => {
    await expireSnackbars(app)
    await advanceTime(app, AUTOSAVE_LIMIT_MS)
    expect(app.select(selectUnexpectedError)).toBeNull()
    expect(app.select(selectSaveError)).toBeNull()
    expect(app.select(selectDamagedSongs)).toEqual([])
    expectStoreMatchesDisk(app)
  })
}

async function expectPlaybackToEnd (app) {
  const playbackEnds = collectEvents(app.services.audioEngine, 'playbackEnd')
  app.dispatch(startPlayback())
  await app.waitForState((state) => !selectIsPlaying(state) && !selectIsSettling(state))
  expect(playbackEnds).toMatchObject([{ reason: 'ended' }])
}

/** Opens `song` and expects it to play audibly to its end. */
export async function expectSongPlays (app, song) {
  const outputCapturePath = createTemporaryPath('output.wav')
  await openStudio(app, song)
  await app.phone.configureDevice({ outputCapturePath, clockSpeed: FAST_CLOCK_SPEED, clockLimitMs: -1 })
  await expectPlaybackToEnd(app)
  await app.phone.configureDevice({ outputCapturePath: '' })
  expect(measurePeak(readWav(outputCapturePath).channels[0])).toBeGreaterThan(0.001)
}

export async function expectEverySongPlays (app) {
  for (const song of app.select(selectListedSongs)) await expectSongPlays(app, song)
}
