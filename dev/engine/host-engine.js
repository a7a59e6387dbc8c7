// The real engine in a Node process.
import { createRequire } from 'node:module'

import { createAudioEngine } from '#engine/audio-engine.js'

import { ADDON_PATH } from './build-addon.js'

/**
 * Returns the binding that `createAudioEngine` takes, plus `close`. The process stays alive until it is closed.
 * @param options `{ cacheDirectory, threadCount?, useSoundCard? }`
 */
export function createHostBinding (options) {
  const { NativeEngine } = createRequire(import.meta.url)(ADDON_PATH)
  let eventListener
  const nativeEngine = new NativeEngine(options, (eventName, payload) => eventListener?.(eventName, payload))
  return {
    startCall: (callId, method, args) => nativeEngine.startCall(callId, method, args),
    cancelCall: (callId) => nativeEngine.cancelCall(callId),
    setEventListener: (listener) => { eventListener = listener },
    close () {
      eventListener = null
      nativeEngine.close()
    }
  }
}

/** Returns AudioEngine with `close` and the controls of the virtual device. */
export function createHostEngine (options) {
  const binding = createHostBinding(options)
  const audioEngine = createAudioEngine(binding)
  return {
    ...audioEngine,
    configureVirtualDevice: (settings) => audioEngine.callCommand('configureVirtualDevice', [settings]),
    injectDeviceFault: (fault) => audioEngine.callCommand('injectDeviceFault', [fault]),
    getVirtualDeviceStatus: () => audioEngine.callCommand('getVirtualDeviceStatus', []),
    close: binding.close
  }
}
