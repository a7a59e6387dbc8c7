// The real engine on the virtual device, closed after the current test.
import { createHostEngine } from '#dev/engine/host-engine.js'

import { createTemporaryDirectory, registerCleanup } from './cleanup.js'

export function createTestEngine (options = {}) {
  const audioEngine = createHostEngine({ cacheDirectory: createTemporaryDirectory(), ...options })
  registerCleanup(audioEngine.close)
  return audioEngine
}

/** Returns an array that receives the payload of every later `eventName` event. */
export function collectEvents (audioEngine, eventName) {
  const payloads = []
  audioEngine.addListener(eventName, (payload) => payloads.push(payload))
  return payloads
}

/** Resolves with the payload of the next `eventName` event that satisfies `predicate`. */
export function waitForEvent (audioEngine, eventName, predicate = () => true) {
  return new Promise((resolve) => {
    const removeListener = audioEngine.addListener(eventName, (payload) => {
      if (!predicate(payload)) return
      removeListener()
      resolve(payload)
    })
  })
}
