import { useEffect, useRef } from 'react'
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated'
import { useSelector } from 'react-redux'

import { selectCue, selectIsPlaying } from '#core/playback/index.js'
import { selectIsRecording } from '#core/recording/index.js'
import { useEngineEvent } from '#views/hooks/use-engine-event.js'

// Position events come every 33 ms. Aiming further ahead keeps the playhead moving when one is late.
const LOOK_AHEAD_MS = 100
const GLIDE = { duration: LOOK_AHEAD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never }

/** Returns the song position as a shared value, which moves without any React render. */
export function usePlayhead () {
  const cue = useSelector(selectCue)
  const isRunning = useSelector((state) => selectIsPlaying(state) || selectIsRecording(state))
  const playheadMs = useSharedValue(cue.positionMs)
  const lastPositionMsRef = useRef(cue.positionMs)

  useEffect(() => { playheadMs.set(cue.positionMs) }, [cue, playheadMs])

  useEngineEvent('position', ({ positionMs }) => {
    if (!isRunning) return
    const advanceMs = positionMs - lastPositionMsRef.current
    const isContinuous = advanceMs > 0 && advanceMs < LOOK_AHEAD_MS
    lastPositionMsRef.current = positionMs
    playheadMs.set(isContinuous ? withTiming(positionMs + LOOK_AHEAD_MS, GLIDE) : positionMs)
  })

  return playheadMs
}
