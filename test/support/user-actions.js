// What a user does in the app that `launchTestApp` returns. Each function resolves once the outcome is in the store.
import path from 'node:path'

import { requestBackup, requestRestore, resetBackup, selectBackup } from '#core/backup/index.js'
import { selectRoute, selectRouteOffsetMs } from '#core/calibration/index.js'
import { chooseExportOption, requestExport, selectExport } from '#core/exports/index.js'
import { requestDemo, requestNewSong, resetImport, selectImport } from '#core/importer/index.js'
import { seekPlayback, selectActiveLoop, selectCue } from '#core/playback/index.js'
import { planRecording, requestRecording, selectIsRecording, stopRecording } from '#core/recording/index.js'
import { openSong, selectOpenSong, selectSong } from '#core/songs/index.js'
import { selectAbsolutePath } from '#core/storage/index.js'
import { selectIsSongReady } from '#core/studio/index.js'
import { DEFAULT_TUNE_SETTINGS, getTakeReference, selectAllUsableTakes, selectTake, selectTakes } from '#core/takes/index.js'
import { applyTune } from '#core/tuning/index.js'

import { concatenateSignals, createSilence, createSine } from './signals.js'
import { waitUntil } from './wait-until.js'
import { writeWav } from './wav-file.js'

export const FAST_CLOCK_SPEED = 100
export const BEAT_FREQUENCY_HZ = 110

export const getAbsolutePath = (app, storedPath) => app.select(selectAbsolutePath, storedPath)
export const getCurrentTake = (app, take) => app.select(selectTake, getTakeReference(take))

/** Returns the path of a WAV beat that is one steady tone. */
export function writeToneBeat ({ durationMs = 4000, sampleRate = 44100, amplitude = 0.25 } = {}) {
  return writeWav([createSine({ durationMs, sampleRate, amplitude, frequencyHz: BEAT_FREQUENCY_HZ })], { sampleRate })
}

// Resolves with the state of the import, export or backup once its status is one of `statuses`.
async function waitForStatus (app, selectOperation, statuses) {
  await app.waitForState((state) => statuses.includes(selectOperation(state).status))
  return app.select(selectOperation)
}

/** Waits for the background work on every take: trimming, levelling, pitch detection and rendering. */
export function waitUntilIdle (app) {
  const hasTuneSettled = ({ renderState, pitchCurvePath }) => renderState === 'none' ? pitchCurvePath !== null : renderState !== 'rendering'
  return app.waitForState((state) => selectAllUsableTakes(state).every((take) => take.hasSound !== null && hasTuneSettled(take.tune)))
}

/** Resolves with the state of the import, whether it finished or failed. */
export function attemptImport (app, { beatPath = writeToneBeat(), name = 'Beat.wav' } = {}) {
  app.dispatch(resetImport())
  app.phone.dialogs.filesToPick.push({ uri: beatPath, name })
  app.dispatch(requestNewSong())
  return waitForStatus(app, selectImport, ['finished', 'failed'])
}

function acceptImportedSong (app, { songId, error }) {
  if (error) throw new Error(`the import failed with ${error.code}: ${error.message}`)
  app.dispatch(resetImport())
  return app.select(selectSong, songId)
}

/** `file` is `{ beatPath, name }`, both optional. Resolves with the song. */
export async function importSong (app, file) {
  return acceptImportedSong(app, await attemptImport(app, file))
}

/** Resolves with the song once its beat can play and has been analysed. */
export async function openStudio (app, song) {
  app.dispatch(openSong(song.id))
  await app.waitForState((state) => selectIsSongReady(state) && selectOpenSong(state).beat.analysis)
  return app.select(selectOpenSong)
}

/** Imports a beat and opens the song. */
export async function openNewSong (app, file) {
  return openStudio(app, await importSong(app, file))
}

/** Resolves with the demo song, open in the Studio. */
export async function openDemo (app) {
  app.dispatch(resetImport())
  app.dispatch(requestDemo())
  await openStudio(app, acceptImportedSong(app, await waitForStatus(app, selectImport, ['finished', 'failed'])))
  await waitUntilIdle(app)
  return app.select(selectOpenSong)
}

export function selectPreRollMs (state) {
  const { playFromMs, recordPointMs } = planRecording({
    song: selectOpenSong(state),
    positionMs: selectCue(state).positionMs,
    loop: selectActiveLoop(state),
    route: selectRoute(state),
    routeOffsetMs: selectRouteOffsetMs(state)
  })
  return recordPointMs - playFromMs
}

/**
 * Presses Record, and resolves with the virtual clock paused `durationMs` into the take, or if the recording ends first.
 * @param options.positionMs the record point, by default the playhead
 * @param options.durationMs counted from the record point, so negative in the pre-roll
 * @param options.voice the samples that are sung, by default a steady tone
 * @param options.voiceStartMs when they begin, counted from the record point
 */
export async function startTake (app, options = {}) {
  const { positionMs, durationMs = 1000, voice = createSine({ durationMs: Math.max(0, durationMs) }), voiceStartMs = 0 } = options
  if (positionMs !== undefined) app.dispatch(seekPlayback(positionMs))
  const preRollMs = app.select(selectPreRollMs)
  const clockLimitMs = preRollMs + durationMs
  const microphonePath = writeWav([concatenateSignals(createSilence({ durationMs: preRollMs + voiceStartMs }), voice)])
  await app.phone.configureDevice({ microphonePath, clockSpeed: FAST_CLOCK_SPEED, clockLimitMs })
  app.dispatch(requestRecording())
  await waitUntil(async () => {
    const { isInputOpen, clockMs } = await app.services.audioEngine.getVirtualDeviceStatus()
    return (isInputOpen && clockMs >= clockLimitMs) || !app.select(selectIsRecording)
  })
}

/** Resolves with the open song's newest take, once the recording has ended for any reason and its takes are processed. */
export async function waitForTakeEnd (app) {
  await app.waitForState((state) => !selectIsRecording(state))
  await app.phone.configureDevice({ clockLimitMs: -1 })
  await waitUntilIdle(app)
  return app.select(selectTakes).at(-1)
}

export function stopTake (app) {
  app.dispatch(stopRecording())
  return waitForTakeEnd(app)
}

/** `options` are those of `startTake`. Resolves with the newest take. */
export async function recordTake (app, options) {
  await startTake(app, options)
  return stopTake(app)
}

/** Applies `settings` over the defaults, and resolves with the take once its render is ready or has failed. */
export async function tuneTake (app, take, settings = {}) {
  app.dispatch(applyTune({ ...getTakeReference(take), settings: { ...DEFAULT_TUNE_SETTINGS, ...settings } }))
  await waitUntilIdle(app)
  return getCurrentTake(app, take)
}

/** Resolves with the state of the export: `report` once finished, or `error`. */
export function exportSong (app, { format = 'wav', content = 'mix' } = {}) {
  app.dispatch(chooseExportOption({ format, content }))
  app.dispatch(requestExport())
  return waitForStatus(app, selectExport, ['idle', 'finished', 'failed'])
}

/** Resolves with the state of the backup: `file` once created, or `error`. */
export function createBackup (app) {
  app.dispatch(resetBackup())
  app.dispatch(requestBackup())
  return waitForStatus(app, selectBackup, ['created', 'failed'])
}

/** Resolves with the state of the backup: `restoredSongCount` once restored, or `error`. */
export function restoreBackup (app, archivePath) {
  app.dispatch(resetBackup())
  app.phone.dialogs.filesToPick.push({ uri: archivePath, name: path.basename(archivePath) })
  app.dispatch(requestRestore())
  return waitForStatus(app, selectBackup, ['restored', 'failed'])
}
