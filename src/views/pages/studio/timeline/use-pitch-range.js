// Fits the TUNE lane's vertical range to the pitch in view.
import { useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated'

import { TRANSITION_MS } from '#styles/index.js'

const MARGIN_CENTS = 120
// The share of frames at each extreme that may fall outside the lane, so that one stray frame does not flatten the line.
const OUTLIER_SHARE = 0.01

/** The indexes of the first and last point of `curve` that a line across the view needs. */
export function getVisibleIndexes (curve, startMs, spanMs) {
  'worklet'
  return {
    firstIndex: Math.max(0, Math.floor((startMs - curve.startMs) / curve.stepMs)),
    lastIndex: Math.min(curve.detectedCents.length - 1, Math.ceil((startMs + spanMs - curve.startMs) / curve.stepMs))
  }
}

/** Returns `{ lowCents, highCents }` around whole semitones, or null if nothing voiced is in view. */
export function fitPitchRange (curves, startMs, spanMs) {
  'worklet'
  const semitones = []
  for (const curve of curves) {
    const { firstIndex, lastIndex } = getVisibleIndexes(curve, startMs, spanMs)
    for (let index = firstIndex; index <= lastIndex; index++) {
      if (curve.detectedCents[index] > 0) semitones.push(Math.round(curve.detectedCents[index] / 100))
      if (curve.tunedCents[index] > 0) semitones.push(Math.round(curve.tunedCents[index] / 100))
    }
  }
  if (semitones.length === 0) return null
  const sortedSemitones = Uint8Array.from(semitones).sort()
  const outlierCount = Math.floor(OUTLIER_SHARE * semitones.length)
  return {
    lowCents: 100 * sortedSemitones[outlierCount] - MARGIN_CENTS,
    highCents: 100 * sortedSemitones[semitones.length - 1 - outlierCount] + MARGIN_CENTS
  }
}

/** Returns the shared values `lowCents` and `highCents`, which are 0 until there is pitch to show. */
export function usePitchRange (curves, { startMs, spanMs }) {
  const lowCents = useSharedValue(0)
  const highCents = useSharedValue(0)
  useAnimatedReaction(() => fitPitchRange(curves.get(), startMs.get(), spanMs.get()), (range, previousRange) => {
    if (!range || (range.lowCents === previousRange?.lowCents && range.highCents === previousRange?.highCents)) return
    const timing = { duration: previousRange ? TRANSITION_MS.geometry : 0 }
    lowCents.set(withTiming(range.lowCents, timing))
    highCents.set(withTiming(range.highCents, timing))
  })
  return { lowCents, highCents }
}
