// What check-turbo-module.js runs on JavaScriptCore. run-scripts.cpp defines the globals.
/* global addIncomingFile, createTurboModule */
import { createAudioEngine } from '#engine/audio-engine.js'
import { createTurboModuleBinding } from '#services/turbo-module-binding.js'

// TurboModule::emitDeviceEvent calls this global, which on a phone is React Native's DeviceEventEmitter.
const listeners = new Map()
const eventEmitter = globalThis.__rctDeviceEventEmitter = {
  addListener: (eventName, listener) => listeners.set(eventName, listener),
  emit: (eventName, ...args) => listeners.get(eventName)?.(...args)
}

const audioEngine = createAudioEngine(createTurboModuleBinding({ getEnforcing: createTurboModule }, eventEmitter))

function waitForEvent (eventName, predicate = () => true) {
  return new Promise((resolve) => audioEngine.addListener(eventName, (payload) => predicate(payload) && resolve(payload)))
}

function describeRejection (promise) {
  return promise.catch(({ code, message }) => ({ code, message }))
}

export async function produceSong ({ directory, beatPath, microphonePath }) {
  const [rawPath, tunedPath, pitchCurvePath, outputPath] =
    ['raw.wav', 'tuned.wav', 'take.pitch', 'Café 🎤.wav'].map((name) => `${directory}/${name}`)
  const { path, sampleRate } = await audioEngine.importBeat(beatPath, directory)

  await audioEngine.callCommand('configureVirtualDevice', [{ microphonePath, clockSpeed: 10 }])
  const recordingEnd = waitForEvent('recordingEnd')
  await audioEngine.startRecording(rawPath, sampleRate, { maxDurationMs: 1000 })
  const recording = await recordingEnd

  const settings = { key: 9, scale: 'chromatic', strength: 100, speedMs: 0, keepVibrato: false }
  await audioEngine.renderTune('take', { rawPath, tunedPath, pitchCurvePath, ...settings })

  const segments = [{ path: tunedPath, startMs: 0, sourceOffsetMs: 0, durationMs: 1000 }]
  const graph = { sampleRate, beat: { path, gainDb: 0 }, vocal: { gainDb: 0, reverb: 0, segments } }
  await audioEngine.exportMix({ graph, format: 'wav', content: 'vocal', outputPath })
  return { recording, outputPath }
}

export async function readWaveform ({ directory, beatPath }) {
  const { levels } = await audioEngine.readWaveform(beatPath, `${directory}/beat.peaks`)
  return { isUint8Array: levels[0] instanceof Uint8Array, peaks: [...levels[0]] }
}

export async function waitForProgress ({ directory, beatPath }) {
  const { callId } = audioEngine.importBeat(beatPath, directory)
  return { callId, progress: await waitForEvent('progress') }
}

export function decodeMissingFile ({ path }) {
  return describeRejection(audioEngine.decodeInfo(path))
}

export async function cancelImport ({ directory, beatPath }) {
  // The import cannot finish while its writes are held.
  await audioEngine.callCommand('injectDeviceFault', [{ type: 'diskStall', durationMs: 1000 }])
  const call = audioEngine.importBeat(beatPath, directory)
  audioEngine.cancelCall(call.callId)
  return describeRejection(call)
}

export async function leaveRecordingRunning ({ path }) {
  await audioEngine.startRecording(path, 44100)
  return waitForEvent('inputLevel', ({ recordedMs }) => recordedMs >= 100)
}

export async function addFiles ({ files }) {
  for (const { uri, name } of files) addIncomingFile(uri, name ?? '')
  return null
}

export async function takeFiles () {
  return createTurboModule('TruetakeIncomingFiles').takeFiles()
}

export function takeFilesOnEvent (options) {
  const nativeModule = createTurboModule('TruetakeIncomingFiles')
  addFiles(options)
  return new Promise((resolve) => eventEmitter.addListener('TruetakeIncomingFile', () => resolve(nativeModule.takeFiles())))
}
