// Estimates a route's delay from taps. Click times already include the latency that the operating system reports.

export const CLICK_COUNT = 8
export const CLICK_INTERVAL_MS = 500
export const MAX_TAP_DELAY_MS = 300

const MIN_TAP_DELAY_MS = -200
const MIN_TAP_COUNT = 6

/** Returns the delay of the first tap that belongs to each click, leaving out clicks without one. */
export function matchTapsToClicks (tapTimesMs, clickTimesMs) {
  return clickTimesMs.flatMap((clickTimeMs) =>
    tapTimesMs
      .map((tapTimeMs) => tapTimeMs - clickTimeMs)
      .filter((delayMs) => delayMs >= MIN_TAP_DELAY_MS && delayMs < MAX_TAP_DELAY_MS)
      .slice(0, 1)
  )
}

function computeMedian (values) {
  const sortedValues = [...values].sort((first, second) => first - second)
  const middleIndex = (values.length - 1) / 2
  return (sortedValues[Math.floor(middleIndex)] + sortedValues[Math.ceil(middleIndex)]) / 2
}

/** Returns `{ offsetMs, tapCount }`, or null if there are too few taps. */
export function estimateRouteOffset (tapTimesMs, clickTimesMs) {
  const delaysMs = matchTapsToClicks(tapTimesMs, clickTimesMs)
  if (delaysMs.length < MIN_TAP_COUNT) return null
  return { offsetMs: Math.round(computeMedian(delaysMs)), tapCount: delaysMs.length }
}
