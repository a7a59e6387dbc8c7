// The moments at which a crash test can kill the app: around each change to a file, and during the engine's work.
// A crash point is `{ type, index }`, the index-th moment of its type.

const FILE_METHODS = ['makeDirectory', 'movePath', 'removePath', 'writeText']
const ENGINE_METHODS = ['importBeat', 'renderTune', 'exportMix', 'createArchive', 'extractArchive', 'startRecording', 'stopRecording']
const ENGINE_EVENTS = ['progress', 'inputLevel', 'recordingPass']

function reportAroundCalls (service, method, reportMoment) {
  const callMethod = service[method]
  service[method] = (...args) => {
    reportMoment(method)
    const promise = callMethod(...args)
    return Object.assign(promise.finally(() => reportMoment(method)), { callId: promise.callId })
  }
}

/** Calls `handleCrashPoint` at every later crash point. */
export function observeCrashPoints ({ fileSystem, audioEngine }, handleCrashPoint) {
  const countsByType = {}
  function reportMoment (type) {
    countsByType[type] ??= 0
    handleCrashPoint({ type, index: countsByType[type]++ })
  }

  const { writeText } = fileSystem
  fileSystem.writeText = async (path, text) => {
    await writeText(path, text.slice(0, text.length / 2))
    reportMoment('partialWrite')
    await writeText(path, text)
  }
  for (const method of FILE_METHODS) reportAroundCalls(fileSystem, method, reportMoment)
  for (const method of ENGINE_METHODS) reportAroundCalls(audioEngine, method, reportMoment)
  for (const eventName of ENGINE_EVENTS) audioEngine.addListener(eventName, () => reportMoment(eventName))
}

/** Picks the type first, so that a hundred progress events do not crowd out the one move that matters. */
export function pickCrashPoint (crashPoints, getRandom) {
  const pickElement = (elements) => elements[Math.floor(getRandom() * elements.length)]
  const pickedType = pickElement([...new Set(crashPoints.map(({ type }) => type))].sort())
  return pickElement(crashPoints.filter(({ type }) => type === pickedType))
}
