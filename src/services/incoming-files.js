// Audio files that another app opens with, or shares to, Truetake.
import { DeviceEventEmitter, TurboModuleRegistry } from 'react-native'

export const incomingFiles = {
  /**
   * Calls `listener({ uri, name })` once for each file. Files wait in a native queue until they are taken,
   * so the one that started the app is delivered too, and is not delivered again after a reload.
   */
  addListener (listener) {
    const nativeModule = TurboModuleRegistry.getEnforcing('TruetakeIncomingFiles')
    const deliverFiles = () => nativeModule.takeFiles().forEach((file) => listener(file))
    const subscription = DeviceEventEmitter.addListener('TruetakeIncomingFile', deliverFiles)
    // Deferred, because an event channel without a buffer drops what is emitted while it subscribes.
    const timer = setTimeout(deliverFiles, 0)
    return () => {
      clearTimeout(timer)
      subscription.remove()
    }
  }
}
