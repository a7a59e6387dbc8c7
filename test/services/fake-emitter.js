// An event source with the subscription interface of AppState, BackHandler and DeviceEventEmitter.
import { EventEmitter } from 'node:events'

export function createFakeEmitter () {
  const emitter = new EventEmitter()
  function addListener (eventName, listener) {
    emitter.on(eventName, listener)
    return { remove: () => emitter.off(eventName, listener) }
  }
  return {
    addListener,
    addEventListener: addListener,
    /** Returns the listeners' results. */
    emitEvent: (eventName, ...args) => emitter.listeners(eventName).map((listener) => listener(...args))
  }
}
