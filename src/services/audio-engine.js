// AudioEngine over the TurboModule in engine/bindings/turbo-module.
import { TurboModuleRegistry } from 'react-native'

import { createAudioEngine } from '#engine/audio-engine.js'

export function createDeviceAudioEngine () {
  const nativeModule = TurboModuleRegistry.getEnforcing('TruetakeEngine')
  return createAudioEngine({
    startCall: (callId, method, args) => nativeModule.startCall(callId, method, args),
    cancelCall: (callId) => nativeModule.cancelCall(callId),
    setEventListener: (listener) => nativeModule.onEvent(({ name, payload }) => listener(name, payload))
  })
}
