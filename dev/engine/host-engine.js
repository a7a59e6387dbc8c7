// The real engine in a Node process.
import { createRequire } from 'node:module'

import { createAudioEngine } from '#engine/audio-engine.js'

import { ADDON_PATH } from './build-addon.js'

const HOST_METHOD_NAMES = ['configureVirtualDevice', 'injectDeviceFault', 'getVirtualDeviceStatus', 'isWakeLockHeld']

/**
 * Returns AudioEngine with the calls of docs/virtual-device.md and `close`. The process stays alive until it is closed.
 * @param options `{ cacheDirectory, threadCount?, useSoundCard? }`
 */
export function createHostEngine (options) {
  const { NativeEngine } = createRequire(import.meta.url)(ADDON_PATH)
  let eventListener
  const nativeEngine = new NativeEngine(options, (eventName, payload) => eventListener?.(eventName, payload))
  const audioEngine = createAudioEngine({
    startCall: (callId, method, args) => nativeEngine.startCall(callId, method, args),
    cancelCall: (callId) => nativeEngine.cancelCall(callId),
    setEventListener: (listener) => { eventListener = listener }
  })
  const hostMethods = HOST_METHOD_NAMES.map((method) => [method, (...args) => audioEngine.callCommand(method, args)])
  return {
    ...audioEngine,
    ...Object.fromEntries(hostMethods),
    close () {
      eventListener = null
      nativeEngine.close()
    }
  }
}
