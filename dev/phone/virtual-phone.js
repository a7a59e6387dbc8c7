// A phone made of Node and the real engine: the app's services, and what a user or the system can do to them.
// The preview serves it to the browser, and the tests of the sagas use it directly.
import { mkdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

import { createSerialQueue } from '#core/storage/serial-queue.js'
import { PROJECT_DIRECTORY } from '#dev/engine/build-addon.js'
import { createHostEngine } from '#dev/engine/host-engine.js'

import { createAppProcess } from './app-process.js'
import { createEventSource } from './event-source.js'
import { createFakeAdService } from './fake-ad-service.js'
import { createFileDialogServices } from './file-dialogs.js'
import { createNodeFileSystem } from './file-system.js'

const { version } = JSON.parse(readFileSync(path.join(PROJECT_DIRECTORY, 'package.json')))

export function createVirtualPhone ({ dataDirectory, useSoundCard = false }) {
  const deviceSettings = {}
  const runSerially = createSerialQueue()
  let appProcess = createAppProcess()

  function createServices () {
    const engineOptions = { cacheDirectory: path.join(dataDirectory, 'cache', 'engine'), useSoundCard }
    const audioEngine = appProcess.guardEngine(createHostEngine(engineOptions))
    const fileSystem = createNodeFileSystem(dataDirectory, getVirtualFreeByteCount)
    for (const directory of [fileSystem.documentsDirectory, fileSystem.cacheDirectory]) mkdirSync(directory, { recursive: true })
    const { documentPicker, share } = createFileDialogServices(fileSystem, phone.dialogs)
    const checkMicrophone = async () => phone.isMicrophoneAllowed

    async function getVirtualFreeByteCount () {
      if ((deviceSettings.writableByteCount ?? -1) < 0) return null
      // A closed engine never answers, and the file operation that asks must still end.
      const status = await Promise.race([audioEngine.getVirtualDeviceStatus(), appProcess.termination])
      return status?.writableByteCount ?? 0
    }

    return {
      audioEngine,
      fileSystem: appProcess.guardFileService(fileSystem),
      documentPicker: appProcess.guardFileService(documentPicker),
      share: appProcess.guardFileService(share),
      permissions: { checkMicrophone, requestMicrophone: checkMicrophone, openSettings: async () => { phone.settingsOpenCount++ } },
      deviceInfo: { getModelId: () => 'Virtual phone', getAppVersion: () => version },
      appState: createEventSource(),
      backButton: createEventSource(),
      incomingFiles: createEventSource(),
      adService: createFakeAdService()
    }
  }

  const phone = {
    dataDirectory,
    services: null,
    isMicrophoneAllowed: true,
    settingsOpenCount: 0,
    dialogs: { filesToPick: [], sharedFiles: [], savedFiles: [] },

    /** Resolves with the services for a new launch of the app. Files and device settings carry over. */
    startServices: () => runSerially(async () => {
      await phone.stopServices()
      appProcess = createAppProcess()
      const services = createServices()
      phone.services = services
      await services.audioEngine.configureVirtualDevice(deviceSettings)
      return services
    }),

    /** Force-closes the app, and resolves once it can no longer change any file. */
    async stopServices () {
      appProcess.terminate()
      phone.services?.audioEngine.close()
      phone.services = null
      await appProcess.waitForFileOperations()
    },

    waitForFileOperations: () => appProcess.waitForFileOperations(),

    /** `settings` are those of docs/virtual-device.md. The app's own writes share `writableByteCount`. */
    async configureDevice (settings) {
      await phone.services?.audioEngine.configureVirtualDevice(settings)
      Object.assign(deviceSettings, settings)
    },

    async lockScreen () {
      phone.services.appState.emitEvent('inactive')
      await phone.services.audioEngine.injectDeviceFault({ type: 'background' })
      phone.services.appState.emitEvent('background')
    },

    unlockScreen () { phone.services.appState.emitEvent('active') },
    receiveCall: () => phone.services.audioEngine.injectDeviceFault({ type: 'interruption' }),
    pressBack: () => phone.services.backButton.emitEvent(),
    /** `file` is `{ uri, name }`. */
    openFileWithApp (file) { phone.services.incomingFiles.emitEvent(file) }
  }
  return phone
}
