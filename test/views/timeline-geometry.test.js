import { computeLaneLayout } from '#views/pages/studio/timeline/lane-layout.js'
import { beginDrag, findTouchedBlock, getDraggedRange } from '#views/pages/studio/timeline/touch-targets.js'
import { fitPitchRange } from '#views/pages/studio/timeline/use-pitch-range.js'
import { computeFollowingStartMs } from '#views/pages/studio/timeline/use-viewport.js'

describe('lane layout', () => {
  test.each([[3, false], [4, true]])('with %d rows, scrolling is %s', (rowCount, isScrollable) => {
    expect(computeLaneLayout({ height: 460, rowCount }).rows.maxScroll > 0).toBe(isScrollable)
  })

  test('fills the height with the three lanes', () => {
    const { tune } = computeLaneLayout({ height: 300, rowCount: 30 })
    expect(tune.top + tune.height).toBe(300)
  })
})

describe('touches', () => {
  const layout = computeLaneLayout({ height: 460, rowCount: 1 })
  const block = { startMs: 2000, endMs: 5000, sourceStartMs: 1000, sourceEndMs: 6000, rowIndex: 0, isActive: true }
  const scene = { blocks: [block], loopRange: { startMs: 1000, endMs: 3000 } }
  const touchRuler = (timeMs) => ({ y: 10, timeMs, msPerPixel: 20, rowScroll: 0 })
  const touchRow = (timeMs) => ({ ...touchRuler(timeMs), y: layout.rows.top + 10 })

  test('a leftward drag on the ruler makes a new loop', () => {
    expect(getDraggedRange(beginDrag(scene, layout, touchRuler(7000)), 5000)).toEqual({ startMs: 5000, endMs: 7000 })
  })

  test('a drag near the end of the loop moves that end only', () => {
    expect(getDraggedRange(beginDrag(scene, layout, touchRuler(3200)), 4200)).toEqual({ startMs: 1000, endMs: 4000 })
  })

  test('a trim handle stops at the start of the recording', () => {
    expect(getDraggedRange(beginDrag(scene, layout, touchRow(2000)), 0)).toEqual({ startMs: 1000, endMs: 5000 })
  })

  test('a trim handle stops before the other handle', () => {
    expect(getDraggedRange(beginDrag(scene, layout, touchRow(5000)), 0)).toEqual({ startMs: 2000, endMs: 2100 })
  })

  test('a drag in the middle of a take scrolls', () => {
    expect(beginDrag(scene, layout, touchRow(3500)).type).toBe('scroll')
  })

  test('a tap beside a block that is narrower than a finger hits it', () => {
    const narrowBlock = { ...block, endMs: 2100 }
    expect(findTouchedBlock({ blocks: [narrowBlock] }, layout, touchRow(2400))).toBe(narrowBlock)
  })
})

describe('following the playhead', () => {
  const view = { startMs: 0, spanMs: 8000, advanceMs: 16, activeLoop: null }

  test('stays while the playhead is in the left part of the view', () => {
    expect(computeFollowingStartMs({ ...view, playheadMs: 4000 })).toBe(0)
  })

  test('scrolls with a playhead in the right part', () => {
    expect(computeFollowingStartMs({ ...view, playheadMs: 5216 })).toBe(16)
  })

  test('stays while the end of the loop is in view', () => {
    expect(computeFollowingStartMs({ ...view, playheadMs: 7000, activeLoop: { startMs: 1000, endMs: 7500 } })).toBe(0)
  })

  test('jumps to a playhead outside the view', () => {
    expect(computeFollowingStartMs({ ...view, playheadMs: 60000, advanceMs: 60000 })).toBe(58600)
  })

  test('jumps to a playhead that returns to 0:00, even if that is in view', () => {
    expect(computeFollowingStartMs({ ...view, startMs: -500, playheadMs: 0, advanceMs: -6000 })).toBe(-1400)
  })
})

describe('pitch range', () => {
  const createCurve = (detectedCents) => ({ startMs: 0, stepMs: 10, detectedCents, tunedCents: detectedCents.map(() => 0) })

  test('is narrow enough to show 30 cents around one note', () => {
    expect(fitPitchRange([createCurve([6930, 6930])], 0, 8000)).toEqual({ lowCents: 6780, highCents: 7020 })
  })

  test('ignores one stray frame', () => {
    expect(fitPitchRange([createCurve([5700, ...Array(200).fill(6900)])], 0, 8000).lowCents).toBe(6780)
  })

  test('ignores pitch outside the view', () => {
    expect(fitPitchRange([createCurve([6900, 6900])], 5000, 2000)).toBeNull()
  })
})
