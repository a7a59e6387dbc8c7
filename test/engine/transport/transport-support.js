// Starts playback and takes on the virtual device. Each starts with its clock paused after 1 ms.
import { createTemporaryPath } from '#test/support/cleanup.js'
import { createSilence } from '#test/support/signals.js'
import { collectEvents, waitForEvent } from '#test/support/test-engine.js'
import { createFastEngine, removeClockLimit } from '#test/support/virtual-device.js'
import { waitUntil } from '#test/support/wait-until.js'
import { readWav, writeWav } from '#test/support/wav-file.js'

export const SAMPLE_RATE = 44100

const EVENT_NAMES = ['position', 'playbackEnd', 'inputLevel', 'recordingPass', 'recordingEnd', 'interruption']

export function convertMsToFrames (durationMs) {
  return Math.round(durationMs * SAMPLE_RATE / 1000)
}

export function createImpulse ({ durationMs, impulseMs }) {
  const samples = createSilence({ durationMs })
  samples[convertMsToFrames(impulseMs)] = 0.5
  return samples
}

export function createBeatGraph (samples) {
  return { sampleRate: SAMPLE_RATE, beat: { path: writeWav([samples]), gainDb: 0 } }
}

export function readSamples (path) {
  return readWav(path).channels[0]
}

async function createPausedEngine (settings, endEventName) {
  const outputCapturePath = createTemporaryPath('output.wav')
  const audioEngine = await createFastEngine({ outputCapturePath, clockLimitMs: 1, ...settings })
  const endEvent = waitForEvent(audioEngine, endEventName)
  return {
    audioEngine,
    outputCapturePath,
    events: Object.fromEntries(EVENT_NAMES.map((eventName) => [eventName, collectEvents(audioEngine, eventName)])),
    endEvent,
    runToEnd: () => removeClockLimit(audioEngine).then(() => endEvent)
  }
}

/** Resolves with `{ audioEngine, outputCapturePath, events, endEvent, runToEnd }`. */
export async function startPlayback (graph, { settings, options } = {}) {
  const playback = await createPausedEngine(settings, 'playbackEnd')
  await playback.audioEngine.mixPlay(graph, options)
  return playback
}

/** Like `startPlayback`, with the take's `path`. */
export async function startTake ({ settings, options, sampleRate = SAMPLE_RATE } = {}) {
  const take = { ...await createPausedEngine(settings, 'recordingEnd'), path: createTemporaryPath('take.wav') }
  await take.audioEngine.startRecording(take.path, sampleRate, options)
  return take
}

export function waitForRecordedMs ({ events }, recordedMs) {
  return waitUntil(() => events.inputLevel.at(-1)?.recordedMs >= recordedMs)
}
