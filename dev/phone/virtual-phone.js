// A phone made of Node and the real engine: the app's services, and what a user or the system can do to them.
// The preview serves it to the browser, and the tests of the sagas use it directly.
import { mkdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

import { PROJECT_DIRECTORY } from '#dev/engine/build-addon.js'
import { createHostEngine } from '#dev/engine/host-engine.js'

import { createEventSource } from './event-source.js'
import { createFakeAdService } from './fake-ad-service.js'
import { createFileDialogServices } from './file-dialogs.js'
import { createNodeFileSystem } from './file-system.js'

const { version } = JSON.parse(readFileSync(path.join(PROJECT_DIRECTORY, 'package.json')))

export function createVirtualPhone ({ dataDirectory, useSoundCard = false }) {
  const deviceSettings = {}

  async function getVirtualFreeByteCount () {
    if ((deviceSettings.writableByteCount ?? -1) < 0) return null
    return (await phone.services.audioEngine.getVirtualDeviceStatus()).writableByteCount
  }

  function createServices () {
    const fileSystem = createNodeFileSystem(dataDirectory, getVirtualFreeByteCount)
    for (const directory of [fileSystem.documentsDirectory, fileSystem.cacheDirectory]) mkdirSync(directory, { recursive: true })
    const checkMicrophone = async () => phone.isMicrophoneAllowed
    return {
      audioEngine: createHostEngine({ cacheDirectory: path.join(fileSystem.cacheDirectory, 'engine'), useSoundCard }),
      fileSystem,
      ...createFileDialogServices(fileSystem, phone.dialogs),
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
    async startServices () {
      phone.stopServices()
      const services = createServices()
      phone.services = services
      await services.audioEngine.configureVirtualDevice(deviceSettings)
      return services
    },

    stopServices () {
      phone.services?.audioEngine.close()
      phone.services = null
    },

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
