// Steps the virtual device to exact stream times, so that no result depends on the machine's speed.
import { createTestEngine } from './test-engine.js'
import { waitUntil } from './wait-until.js'

export const NO_CLOCK_LIMIT = -1

// The irregularities of a phone, all at once.
export const PHONE_LIKE_SETTINGS = {
  hardwareSampleRate: 48000,
  inputSampleRate: 16000,
  outputLatencyMs: 180,
  inputLatencyMs: 15,
  outputStartDelayMs: 70,
  timestampDelayMs: 150,
  timestampJitterMs: 2,
  framesPerCallback: 192,
  isCallbackSizeVaried: true
}

/** Resolves with an engine whose virtual clock runs as fast as the engine's workers do. */
export async function createFastEngine (settings = {}) {
  const audioEngine = createTestEngine()
  await audioEngine.configureVirtualDevice({ clockSpeed: 1000, ...settings })
  return audioEngine
}

/** Runs the open streams until `clockMs` after their start, where they pause. */
export async function advanceClock (audioEngine, clockMs) {
  await audioEngine.configureVirtualDevice({ clockLimitMs: clockMs })
  await waitUntil(async () => (await audioEngine.getVirtualDeviceStatus()).clockMs >= clockMs)
}

export function removeClockLimit (audioEngine) {
  return audioEngine.configureVirtualDevice({ clockLimitMs: NO_CLOCK_LIMIT })
}
