// Captures what the app plays and exports, and identifies the beat and the takes in it by their tones.
import { pausePlayback, selectIsPlaying, selectIsSettling, startPlayback } from '#core/playback/index.js'
import { createTemporaryPath } from '#test/support/cleanup.js'
import { measureToneAmplitude, sliceMs } from '#test/support/measurements.js'
import { BEAT_FREQUENCY_HZ, FAST_CLOCK_SPEED, exportSong } from '#test/support/user-actions.js'
import { advanceClock } from '#test/support/virtual-device.js'
import { readWav } from '#test/support/wav-file.js'

export const BEAT_HZ = BEAT_FREQUENCY_HZ
export const LOW_HZ = 330
export const MIDDLE_HZ = 440
export const HIGH_HZ = 550

const WINDOW_MS = 100
const AUDIBLE_AMPLITUDE = 0.01

/** The amplitude of one tone in the window that starts at `timeMs`. */
export function measureToneAt (samples, timeMs, frequencyHz) {
  return measureToneAmplitude(sliceMs(samples, timeMs, timeMs + WINDOW_MS), frequencyHz)
}

/** The frequencies that are heard in the window that starts at `timeMs`, lowest first. */
export function listTonesAt (samples, timeMs) {
  return [BEAT_HZ, LOW_HZ, MIDDLE_HZ, HIGH_HZ].filter((frequencyHz) => measureToneAt(samples, timeMs, frequencyHz) > AUDIBLE_AMPLITUDE)
}

/** The time of each sound that follows at least `WINDOW_MS` of silence, at 44.1 kHz. */
export function listOnsetTimesMs (samples) {
  const onsetTimesMs = []
  let lastSoundMs = -Infinity
  samples.forEach((sample, index) => {
    if (Math.abs(sample) <= AUDIBLE_AMPLITUDE) return
    const timeMs = index / 44.1
    if (timeMs - lastSoundMs > WINDOW_MS) onsetTimesMs.push(Math.round(timeMs))
    lastSoundMs = timeMs
  })
  return onsetTimesMs
}

/** Resolves with the channels of a WAV export. */
export async function exportChannels (app, content = 'mix') {
  const { report } = await exportSong(app, { format: 'wav', content })
  return readWav(report.file.path).channels
}

/** Exports the vocal alone, and resolves with `listTonesAt` for each of `timesMs`. */
export async function exportVocalTones (app, timesMs) {
  const [samples] = await exportChannels(app, 'vocal')
  return timesMs.map((timeMs) => listTonesAt(samples, timeMs))
}

/** Resolves with a function that reads the left channel of the latest playback or recording, once that has stopped. */
export async function captureOutput (app) {
  const outputCapturePath = createTemporaryPath('output.wav')
  await app.phone.configureDevice({ outputCapturePath })
  return () => readWav(outputCapturePath).channels[0]
}

/** Presses Play, and resolves with the virtual clock paused after `durationMs`. */
export async function playFor (app, durationMs) {
  await app.phone.configureDevice({ clockSpeed: FAST_CLOCK_SPEED, clockLimitMs: durationMs })
  app.dispatch(startPlayback())
  await advanceClock(app.services.audioEngine, durationMs)
}

// A change makes up to two calls in a row, and the engine answers a status request after the calls before it.
async function waitForPlayer (app) {
  await app.services.audioEngine.getVirtualDeviceStatus()
  await app.services.audioEngine.getVirtualDeviceStatus()
}

/** Lets the running playback or recording continue until `clockMs` after its start. */
export async function continueUntil (app, clockMs) {
  await waitForPlayer(app)
  await advanceClock(app.services.audioEngine, clockMs)
}

export function waitForPlaybackEnd (app) {
  return app.waitForState((state) => !selectIsPlaying(state) && !selectIsSettling(state))
}

export function pauseSong (app) {
  app.dispatch(pausePlayback())
  return waitForPlaybackEnd(app)
}

/** Plays to the end of the song, awaiting `applyChange` after 500 ms. Resolves with the left channel of the output. */
export async function playSong (app, applyChange = () => {}) {
  const readOutput = await captureOutput(app)
  await playFor(app, 500)
  await applyChange()
  await waitForPlayer(app)
  await app.phone.configureDevice({ clockLimitMs: -1 })
  await waitForPlaybackEnd(app)
  return readOutput()
}
