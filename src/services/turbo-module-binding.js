// The binding that createAudioEngine takes, over the TurboModule in engine/bindings/turbo-module.
// It imports nothing, so test/ci can run it against the real module without the rest of React Native.
export function createTurboModuleBinding (moduleRegistry, eventEmitter) {
  const nativeModule = moduleRegistry.getEnforcing('TruetakeEngine')
  return {
    startCall: (callId, method, args) => nativeModule.startCall(callId, method, args),
    cancelCall: (callId) => nativeModule.cancelCall(callId),
    setEventListener: (listener) => eventEmitter.addListener('TruetakeEngineEvent', listener)
  }
}
