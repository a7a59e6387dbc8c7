// Turns a native binding into AudioEngine: one promise-returning method for each command.
// docs/engine.md describes the methods, events and error codes.

const METHOD_NAMES = [
  'decodeInfo', 'importBeat', 'prepareAudio', 'readBack', 'readWaveform', 'generateDemo',
  'analyzeBeat', 'measureLoudness', 'findSoundBounds',
  'analyzeTake', 'renderTune', 'readPitchCurve',
  'exportMix',
  'mixPlay', 'updateMix', 'seekPlayback', 'pausePlayback', 'playClicks', 'getRoute',
  'startRecording', 'stopRecording', 'repairRecording',
  'createArchive', 'readArchiveIndex', 'extractArchive'
]

/**
 * @param binding `{ startCall(callId, method, args), cancelCall(callId), setEventListener(listener) }`
 */
export function createAudioEngine (binding) {
  const pendingCalls = new Map()
  const subscriptions = new Set()
  let lastCallId = 0

  function callCommand (method, args) {
    const callId = ++lastCallId
    const promise = new Promise((resolve, reject) => {
      pendingCalls.set(callId, { resolve, reject })
      binding.startCall(callId, method, args)
    })
    return Object.assign(promise, { callId })
  }

  function settleCall ({ callId, result, error }) {
    const { resolve, reject } = pendingCalls.get(callId)
    pendingCalls.delete(callId)
    if (error) reject(Object.assign(new Error(error.message), { code: error.code }))
    else resolve(result)
  }

  function addListener (eventName, listener) {
    const subscription = { eventName, listener }
    subscriptions.add(subscription)
    return () => { subscriptions.delete(subscription) }
  }

  addListener('completion', settleCall)
  binding.setEventListener((eventName, payload) => {
    for (const subscription of [...subscriptions]) {
      if (subscription.eventName === eventName) subscription.listener(payload)
    }
  })

  const methods = METHOD_NAMES.map((method) => [method, (...args) => callCommand(method, args)])
  return {
    ...Object.fromEntries(methods),
    callCommand,
    cancelCall: (callId) => binding.cancelCall(callId),
    addListener
  }
}
