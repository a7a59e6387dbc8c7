// The app's services in a browser. All but the file dialogs and ads are calls to the virtual phone.
import { createAudioEngine } from '#engine/audio-engine.js'

import { downloadFile, pickFile } from './browser-files.js'
import { connectToPhone } from './connection.js'
import { createPlaceholderAdService } from './placeholder-ads.js'

const FILE_SYSTEM_METHODS = ['readText', 'writeText', 'hasPath', 'listDirectory', 'makeDirectory', 'movePath', 'removePath', 'getFreeByteCount']

function createRemoteAudioEngine ({ createRemoteService, getEventSource }) {
  const { startCall, cancelCall, getUptimeMs } = createRemoteService('audioEngine', ['startCall', 'cancelCall', 'getUptimeMs'])
  const audioEngine = createAudioEngine({
    startCall,
    cancelCall,
    setEventListener: (listener) => getEventSource('audioEngine').addListener(({ eventName, payload }) => listener(eventName, payload))
  })

  // On a phone, clicks and touches share the uptime clock. A browser's touch times count from the page load.
  async function playClicks (options) {
    const clockOffsetMs = performance.now() - await getUptimeMs()
    const { clickTimesMs } = await audioEngine.playClicks(options)
    return { clickTimesMs: clickTimesMs.map((clickTimeMs) => clickTimeMs + clockOffsetMs) }
  }

  return { ...audioEngine, playClicks }
}

export async function createPreviewServices () {
  const connection = await connectToPhone('app')
  const { createRemoteService, getEventSource } = connection
  const { documentsDirectory, cacheDirectory, modelId, appVersion } = await createRemoteService('session', ['getConstants']).getConstants()
  return {
    audioEngine: createRemoteAudioEngine(connection),
    fileSystem: { documentsDirectory, cacheDirectory, ...createRemoteService('fileSystem', FILE_SYSTEM_METHODS) },
    documentPicker: {
      pickAudioFile: () => pickFile('audio/*,video/*'),
      pickBackupFile: () => pickFile('.zip'),
      saveFile: downloadFile,
      ...createRemoteService('documentPicker', ['copyToCache'])
    },
    share: { shareFile: downloadFile },
    permissions: createRemoteService('permissions', ['checkMicrophone', 'requestMicrophone', 'openSettings']),
    deviceInfo: { getModelId: () => modelId, getAppVersion: () => appVersion },
    appState: getEventSource('appState'),
    backButton: getEventSource('backButton'),
    incomingFiles: getEventSource('incomingFiles'),
    adService: createPlaceholderAdService()
  }
}
