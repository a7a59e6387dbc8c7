// A longer pause starts a new series of taps.
const MAX_TAP_INTERVAL_MS = 2000
const MAX_TAP_COUNT = 12
export const MIN_TEMPO_TAP_COUNT = 4

/** Returns the current series with `tapTimeMs` added. */
export function appendTempoTap (tapTimesMs, tapTimeMs) {
  const continuesSeries = tapTimeMs - tapTimesMs.at(-1) <= MAX_TAP_INTERVAL_MS
  return continuesSeries ? [...tapTimesMs, tapTimeMs].slice(-MAX_TAP_COUNT) : [tapTimeMs]
}

/** Returns whole beats per minute, or null for too few taps. */
export function computeTapTempo (tapTimesMs) {
  if (tapTimesMs.length < MIN_TEMPO_TAP_COUNT) return null
  return Math.round(60000 * (tapTimesMs.length - 1) / (tapTimesMs.at(-1) - tapTimesMs[0]))
}
