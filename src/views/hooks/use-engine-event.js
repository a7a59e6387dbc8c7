import { useEffect, useEffectEvent } from 'react'

import { useServices } from './use-services.js'

/**
 * For events that arrive many times a second and go straight into shared values, past the store.
 * Not for a component in `memo`, where React 19.2 never updates the listener of `useEffectEvent`.
 */
export function useEngineEvent (eventName, listener) {
  const { audioEngine } = useServices()
  const handleEvent = useEffectEvent(listener)
  useEffect(() => audioEngine.addListener(eventName, (payload) => handleEvent(payload)), [audioEngine, eventName])
}
