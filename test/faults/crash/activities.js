// What the app is doing when a crash test kills it. Each activity works on the open song, and passes to `report`
// what the user could rely on by then.
import { setTimeout as sleep } from 'node:timers/promises'

import { deleteSong, deleteTake } from '#core/deletion/index.js'
import { selectVisibleSnackbars } from '#core/snackbar/index.js'
import { closeSong, selectOpenSong, setLoopRange, setLyrics } from '#core/songs/index.js'
import { getTakeReference } from '#core/takes/index.js'
import { createSine } from '#test/support/signals.js'
import { leaveTestApp } from '#test/support/test-app.js'
import { createBackup, exportSong, importSong, restoreBackup, startTake, stopTake, tuneTake, writeToneBeat } from '#test/support/user-actions.js'

const CLOCK_STEP_MS = 50

export const LOOP_RANGE = { startMs: 200, endMs: 800 }

/** Records up to `fastForwardMs` on a fast clock, and from there up to `durationMs` at the pace of a real one. */
async function recordInRealTime (app, { fastForwardMs, durationMs, report }) {
  await startTake(app, { durationMs: fastForwardMs, voice: createSine({ durationMs }) })
  const { clockMs } = await app.services.audioEngine.getVirtualDeviceStatus()
  for (let sungMs = fastForwardMs + CLOCK_STEP_MS; sungMs <= durationMs; sungMs += CLOCK_STEP_MS) {
    report({ sungMs })
    await app.phone.configureDevice({ clockLimitMs: clockMs + sungMs - fastForwardMs })
    await sleep(CLOCK_STEP_MS)
  }
}

async function recordOnce (app, { report }) {
  await recordInRealTime(app, { fastForwardMs: 0, durationMs: 1500, report })
  await stopTake(app)
}

async function recordLoop (app, { report }) {
  app.dispatch(setLoopRange({ songId: app.select(selectOpenSong).id, ...LOOP_RANGE }))
  await recordOnce(app, { report })
}

async function saveEdits (app, { report }) {
  for (const editNumber of [1, 2, 3]) {
    app.dispatch(setLyrics({ songId: app.select(selectOpenSong).id, lyrics: String(editNumber) }))
    await leaveTestApp(app)
    report({ savedEditNumber: editNumber })
    app.phone.unlockScreen()
  }
}

async function retuneTake (app) {
  await tuneTake(app, app.select(selectOpenSong).takes[0], { strength: 100 })
  await app.phone.waitForFileOperations()
}

// Dispatches what the snackbar would after its 8 s.
async function deleteAndPurge (app, deletion) {
  app.dispatch(deletion)
  app.dispatch(app.select(selectVisibleSnackbars).at(-1).expiryAction)
  await app.phone.waitForFileOperations()
  await leaveTestApp(app)
}

async function purgeTakeAndSong (app) {
  const song = app.select(selectOpenSong)
  await deleteAndPurge(app, deleteTake(getTakeReference(song.takes[0])))
  app.dispatch(closeSong())
  await deleteAndPurge(app, deleteSong(song.id))
}

export const ACTIVITIES = {
  recording: recordOnce,
  loopRecording: recordLoop,
  // The take is still running when the process is killed at the end of the activity.
  longRecording: (app, { fastForwardMs, report }) => recordInRealTime(app, { fastForwardMs, durationMs: 20000, report }),
  autosave: saveEdits,
  import: (app) => importSong(app, { name: 'Imported.wav', beatPath: writeToneBeat({ durationMs: 10000, sampleRate: 32000 }) }),
  render: retuneTake,
  export: (app) => exportSong(app),
  purge: purgeTakeAndSong,
  backup: (app) => createBackup(app),
  restore: (app, { archivePath }) => restoreBackup(app, archivePath)
}
