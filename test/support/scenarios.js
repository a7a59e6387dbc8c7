// Starting points and steps that several fault tests share.
import { renameSync } from 'node:fs'

import { requestUndo, selectVisibleSnackbars } from '#core/snackbar/index.js'
import { selectListedSongs, selectOpenSong } from '#core/songs/index.js'

import { createTemporaryPath } from './cleanup.js'
import { createWithFfmpeg } from './encoded-audio.js'
import { expectConsistentLibrary } from './library-assertions.js'
import { launchTestApp } from './test-app.js'
import { createBackup, openNewSong, recordTake, tuneTake, writeToneBeat } from './user-actions.js'

export const listSongTitles = (app) => app.select(selectListedSongs).map(({ title }) => title).sort()

/** Returns the path of a stereo tone. Unlike a WAV beat, it plays from the engine's cache. */
export function writeMp3Beat (durationMs) {
  return createWithFfmpeg(['-f', 'lavfi', '-i', `sine=110:duration=${durationMs}ms`, '-ac', '2'], 'mp3')
}

/** Adds a song with one tuned take, and resolves with it, open and saved. */
export async function addTunedSong (app, title = 'Song') {
  await openNewSong(app, { name: `${title}.wav`, beatPath: writeToneBeat({ durationMs: 1500 }) })
  await tuneTake(app, await recordTake(app))
  await expectConsistentLibrary(app)
  return app.select(selectOpenSong)
}

/** Resolves with `{ app, song, take }`. */
export async function launchWithTunedSong (title) {
  const app = await launchTestApp()
  const song = await addTunedSong(app, title)
  return { app, song, take: song.takes[0] }
}

/** Creates a backup and resolves with its path outside the phone. */
export async function saveBackup (app) {
  const { file, error } = await createBackup(app)
  expect(error).toBeNull()
  await app.phone.waitForFileOperations()
  const archivePath = createTemporaryPath('backup.zip')
  renameSync(file.path, archivePath)
  return archivePath
}

/** Taps Undo on the newest visible snackbar that has one. */
export function tapUndo (app) {
  app.dispatch(requestUndo(app.select(selectVisibleSnackbars).findLast(({ undoAction }) => undoAction)?.id))
}

/**
 * Delays the start of the next call of an engine method, as a busy engine does.
 * Returns `{ request, release }`: a promise for the call's `{ args }`, and a function that runs it to its end.
 */
export function holdEngineCall (app, method) {
  const { audioEngine } = app.services
  const callMethod = audioEngine[method]
  let settleCall
  const outcome = new Promise((resolve) => { settleCall = resolve })
  const request = new Promise((resolve) => {
    audioEngine[method] = (...args) => {
      audioEngine[method] = callMethod
      resolve({ args })
      return Object.assign(outcome, { callId: 0 })
    }
  })

  async function release () {
    const { args } = await request
    settleCall(callMethod(...args))
    await Promise.allSettled([outcome])
    await app.phone.waitForFileOperations()
  }
  return { request, release }
}
