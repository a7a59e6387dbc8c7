// The services of a phone. index.js passes them to createApp; nothing else imports this directory.
import { adService } from './ad-service.js'
import { appState } from './app-state.js'
import { createDeviceAudioEngine } from './audio-engine.js'
import { backButton } from './back-button.js'
import { deviceInfo } from './device-info.js'
import { documentPicker } from './document-picker.js'
import { fileSystem } from './file-system.js'
import { incomingFiles } from './incoming-files.js'
import { permissions } from './permissions.js'
import { share } from './share.js'

export function createDeviceServices () {
  return {
    adService,
    appState,
    audioEngine: createDeviceAudioEngine(),
    backButton,
    deviceInfo,
    documentPicker,
    fileSystem,
    incomingFiles,
    permissions,
    share
  }
}
