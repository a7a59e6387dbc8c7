// An AudioEngine for view tests. It returns canned sine data, reports progress on a timer and can be told to fail.
import { createAudioEngine } from '#engine/audio-engine.js'

const PROGRESS_INTERVAL_MS = 5
const FORMAT = { sampleRate: 44100, channels: 2, frameCount: 60 * 44100 }
const TAKE_FRAME_COUNT = 5 * 44100

const createSine = (length, center, amplitude) => Array.from({ length }, (_, index) => center + amplitude * Math.sin(index / 4))

// Each returns the result for the method's arguments. The other methods have no result.
function createCannedResults () {
  let recordingPath = null
  return {
    getRoute: () => ({ type: 'wired', name: 'Headphones' }),
    generateDemo: () => ({ sampleRate: FORMAT.sampleRate, bpm: 90, takeFrameCount: TAKE_FRAME_COUNT }),
    importBeat: (sourcePath, directory) => ({
      ...FORMAT,
      path: `${directory}/beat.wav`,
      waveformPath: `${directory}/beat.peaks`,
      convertedFromRate: null,
      overviewPeaks: createSine(96, 0.5, 0.5)
    }),
    analyzeBeat: () => ({
      bpm: 120,
      beatTimesMs: [0, 500],
      keys: [{ key: 9, scale: 'minor', confidence: 0.5 }, { key: 0, scale: 'major', confidence: 0.3 }, { key: 4, scale: 'minor', confidence: 0.1 }]
    }),
    readWaveform: () => ({ bucketMs: 10, levels: [Uint8Array.from(createSine(6000, 128, 127))] }),
    readPitchCurve: () => ({ detectedCents: createSine(500, 6930, 10), tunedCents: createSine(500, 6900, 10) }),
    findSoundBounds: () => ({ startMs: 0, endMs: 5000 }),
    measureLoudness: () => ({ loudnessLufs: -20 }),
    readBack: () => ({ ...FORMAT, peakDbfs: -1.2, byteCount: 4e6, overviewPeaks: createSine(96, 0.5, 0.5) }),
    pausePlayback: () => ({ positionMs: 0 }),
    playClicks: ({ count, intervalMs }) => ({ clickTimesMs: Array.from({ length: count }, (_, index) => index * intervalMs) }),
    startRecording: (path) => { recordingPath = path },
    stopRecording: () => ({ frameCount: TAKE_FRAME_COUNT, reason: 'stopped', passes: [{ path: recordingPath, frameCount: TAKE_FRAME_COUNT }] })
  }
}

export function createFakeAudioEngine () {
  const cannedResults = createCannedResults()
  const overrides = {}
  const calls = []
  const pendingCallIds = new Set()
  let emitEvent

  function completeCall (callId, outcome) {
    if (pendingCallIds.delete(callId)) emitEvent('completion', { callId, ...outcome })
  }

  function startCall (callId, method, args) {
    const { isHeld, errorCode, resultFields } = overrides[method] ?? {}
    calls.push({ method, args })
    pendingCallIds.add(callId)
    setTimeout(() => {
      emitEvent('progress', { callId, method, fraction: 0.5 })
      if (errorCode) completeCall(callId, { error: { code: errorCode, message: `${method} was told to fail` } })
      else if (!isHeld) completeCall(callId, { result: { ...cannedResults[method]?.(...args), ...resultFields } })
    }, PROGRESS_INTERVAL_MS)
  }

  const audioEngine = createAudioEngine({
    startCall,
    cancelCall: (callId) => completeCall(callId, { error: { code: 'CANCELLED', message: 'the call was cancelled' } }),
    setEventListener: (listener) => { emitEvent = listener }
  })

  return {
    ...audioEngine,
    emitEvent,
    /** Returns the argument list of each call of `method` so far. */
    listCalls: (method) => calls.filter((call) => call.method === method).map(({ args }) => args),
    /** Later calls of `method` stay at 50 % until they are cancelled. */
    holdCalls (method) { overrides[method] = { isHeld: true } },
    failCalls (method, errorCode) { overrides[method] = { errorCode } },
    /** Later calls of `method` succeed, with `resultFields` over the canned result. */
    resolveCalls (method, resultFields) { overrides[method] = { resultFields } }
  }
}
