// The services of a phone. Only the app's entry point imports this directory.
import { DeviceEventEmitter, TurboModuleRegistry } from 'react-native'

import { createAudioEngine } from '#engine/audio-engine.js'

import { adService } from './ad-service.js'
import { appState } from './app-state.js'
import { backButton } from './back-button.js'
import { deviceInfo } from './device-info.js'
import { documentPicker } from './document-picker.js'
import { fileSystem } from './file-system.js'
import { incomingFiles } from './incoming-files.js'
import { permissions } from './permissions.js'
import { share } from './share.js'
import { createTurboModuleBinding } from './turbo-module-binding.js'

export function createDeviceServices () {
  return {
    adService,
    appState,
    audioEngine: createAudioEngine(createTurboModuleBinding(TurboModuleRegistry, DeviceEventEmitter)),
    backButton,
    deviceInfo,
    documentPicker,
    fileSystem,
    incomingFiles,
    permissions,
    share
  }
}
