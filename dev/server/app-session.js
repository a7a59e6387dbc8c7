// One launch of the app in a browser: the virtual phone's services as remote procedures.
import { confinePath } from '#dev/phone/file-system.js'

const ENGINE_EVENT_NAMES = ['position', 'playbackEnd', 'inputLevel', 'recordingPass', 'recordingEnd', 'routeChange', 'interruption']
const EVENT_SERVICE_NAMES = ['appState', 'backButton', 'incomingFiles']

// The engine accepts absolute paths only, so every path is a string that starts with a slash.
export function confineEnginePaths (directory, value) {
  if (typeof value === 'string' && value.startsWith('/')) confinePath(directory, value)
  if (typeof value === 'object' && value !== null) Object.values(value).forEach((child) => confineEnginePaths(directory, child))
}

// The browser has its own AudioEngine wrapper and so its own call ids.
function createEngineProcedures ({ services: { audioEngine }, dataDirectory }, sendEvent) {
  const browserCallIds = new Map()
  const sendEngineEvent = (eventName, payload) => sendEvent('audioEngine', { eventName, payload })

  for (const eventName of ENGINE_EVENT_NAMES) audioEngine.addListener(eventName, (payload) => sendEngineEvent(eventName, payload))
  for (const eventName of ['progress', 'completion']) {
    audioEngine.addListener(eventName, (payload) => {
      if (!browserCallIds.has(payload.callId)) return
      sendEngineEvent(eventName, { ...payload, callId: browserCallIds.get(payload.callId) })
      if (eventName === 'completion') browserCallIds.delete(payload.callId)
    })
  }

  return {
    startCall (browserCallId, method, args) {
      confineEnginePaths(dataDirectory, args)
      const promise = audioEngine.callCommand(method, args)
      browserCallIds.set(promise.callId, browserCallId)
      // The completion event carries a failure to the browser.
      promise.catch(() => {})
    },
    cancelCall (browserCallId) {
      for (const [callId, candidateId] of browserCallIds) {
        if (candidateId === browserCallId) audioEngine.cancelCall(callId)
      }
    },
    getUptimeMs: () => Number(process.hrtime.bigint()) / 1e6
  }
}

/** Resolves with the procedures that the app may call, by service. */
export async function startAppSession (phone, sendEvent) {
  const services = await phone.startServices()
  const { fileSystem, permissions, deviceInfo, documentPicker } = services
  const { documentsDirectory, cacheDirectory } = fileSystem
  for (const serviceName of EVENT_SERVICE_NAMES) services[serviceName].addListener((event) => sendEvent(serviceName, event))
  return {
    audioEngine: createEngineProcedures(phone, sendEvent),
    fileSystem,
    permissions,
    session: {
      getConstants: () => ({ documentsDirectory, cacheDirectory, modelId: deviceInfo.getModelId(), appVersion: deviceInfo.getAppVersion() })
    },
    documentPicker: { copyToCache: (uri) => documentPicker.copyToCache(confinePath(phone.dataDirectory, uri)) }
  }
}
