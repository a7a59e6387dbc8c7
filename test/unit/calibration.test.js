import { describeRoute, estimateRouteOffset, hasHeadphones, matchTapsToClicks } from '#core/calibration/index.js'

const CLICK_TIMES_MS = Array.from({ length: 8 }, (_, index) => 10000 + 500 * index)
const estimateFromDelays = (delaysMs) => estimateRouteOffset(delaysMs.map((delayMs, index) => CLICK_TIMES_MS[index] + delayMs), CLICK_TIMES_MS)

describe('estimateRouteOffset', () => {
  test('takes the median delay, which ignores an outlier', () => {
    expect(estimateFromDelays([100, 90, 110, 290, 95, 105, 9])).toEqual({ offsetMs: 100, tapCount: 7 })
  })

  test('averages the middle two of an even count', () => {
    expect(estimateFromDelays([-10, -20, -30, -40, -50, -60])).toEqual({ offsetMs: -35, tapCount: 6 })
  })

  test('refuses five taps', () => {
    expect(estimateFromDelays([50, 50, 50, 50, 50])).toBeNull()
  })
})

describe('matchTapsToClicks', () => {
  test.each([[9799, []], [9800, [-200]], [10299, [299]], [10301, [-199]], [13801, []]])('gives a tap at %d ms the delays %j', (tapTimeMs, delaysMs) => {
    expect(matchTapsToClicks([tapTimeMs], CLICK_TIMES_MS)).toEqual(delaysMs)
  })

  test('counts only the first tap for a click', () => {
    expect(matchTapsToClicks([10020, 10100, 10200], CLICK_TIMES_MS)).toEqual([20])
  })
})

describe('describeRoute', () => {
  const getRouteKey = ({ type = 'bluetooth', name = 'Buds 🎧', modelId = 'Phone 1' } = {}) => describeRoute({ type, name }, modelId).routeKey

  test('keeps the routeKey that stored calibrations use', () => {
    expect(getRouteKey()).toBe('bluetooth-8dc40055')
  })

  test.each([{ type: 'other' }, { name: 'Other buds' }, { modelId: 'Phone 2' }])('gives another routeKey for %j', (difference) => {
    expect(getRouteKey(difference)).not.toBe(getRouteKey())
  })

  test.each([
    ['bluetooth', 'Buds', 'Buds'],
    ['bluetooth', '', 'Bluetooth headphones'],
    ['wired', 'h2w', 'Wired headphones'],
    ['speaker', 'Pixel 9', 'Phone speaker']
  ])('shows the %s route "%s" as "%s"', (type, name, expectedName) => {
    expect(describeRoute({ type, name }, 'Phone 1').displayName).toBe(expectedName)
  })
})

test.each([['wired', true], ['bluetooth', true], ['speaker', false], ['other', false]])('hasHeadphones for %s is %s', (routeType, expectedResult) => {
  expect(hasHeadphones({ routeType })).toBe(expectedResult)
})
