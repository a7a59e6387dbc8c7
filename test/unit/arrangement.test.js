import fc from 'fast-check'

import { arrangeTakes, assignRows, doRangesOverlap, getEffectiveStartMs, getTrimmedRange, measureCoverage } from '#core/takes/index.js'
import { createTakeFixture, listHeardRanges } from '#test/support/song-fixtures.js'

import { positionArbitrary, takesArbitrary } from './take-arbitraries.js'

const listLabelsHeardAt = (takes, positionMs) =>
  arrangeTakes(takes).filter((segment) => containsPosition(segment, positionMs)).map(({ take }) => take.label).sort()

const containsPosition = ({ startMs, endMs }, positionMs) => startMs <= positionMs && positionMs < endMs

test('computes the effective start as startMs - routeOffsetMs + nudgeMs', () => {
  expect(getEffectiveStartMs({ startMs: 1000, routeOffsetMs: 120, nudgeMs: 30 })).toBe(910)
})

describe('arrangeTakes', () => {
  const verse = createTakeFixture({ number: 1, durationMs: 10000 })
  const createLine = (fields) => createTakeFixture({ number: 2, startMs: 4000, durationMs: 2000, ...fields })

  test('plays takes that do not overlap in full', () => {
    expect(listHeardRanges([verse, createLine({ startMs: 12000 })])).toEqual([['T1', 0, 10000], ['T2', 12000, 14000]])
  })

  test('plays only the highest of three attempts', () => {
    const attempts = [1, 7, 3].map((stackOrder, index) => createTakeFixture({ number: index + 1, stackOrder }))
    expect(listHeardRanges(attempts)).toEqual([['T2', 0, 10000]])
  })

  test('plays the lower take on both sides of a punch-in', () => {
    expect(listHeardRanges([verse, createLine()])).toEqual([['T1', 0, 4000], ['T2', 4000, 6000], ['T1', 6000, 10000]])
  })

  test('plays the lower take where the upper one is trimmed', () => {
    expect(listHeardRanges([verse, createLine({ trimStartMs: 500, trimEndMs: 1500 })]))
      .toEqual([['T1', 0, 4500], ['T2', 4500, 5500], ['T1', 5500, 10000]])
  })

  test('plays a layer together with the lead', () => {
    expect(listHeardRanges([verse, createLine({ isLayer: true })])).toEqual([['T1', 0, 10000], ['T2', 4000, 6000]])
  })

  test('cuts off what an offset moves before 0:00', () => {
    expect(listHeardRanges([{ ...verse, routeOffsetMs: 200 }])).toEqual([['T1', 0, 9800]])
  })

  test.each([
    ['muted', { muted: true }],
    ['deleted', { deletedAt: '2027-01-01T00:00:00.000Z' }],
    ['still recording', { state: 'recording' }],
    ['missing its file', { isMissing: true }]
  ])('ignores a take that is %s', (description, fields) => {
    expect(listHeardRanges([verse, createLine(fields)])).toEqual([['T1', 0, 10000]])
  })
})

describe('arrangeTakes, for any takes', () => {
  test('plays every layer and the highest lead that span a position', () => {
    fc.assert(fc.property(takesArbitrary, positionArbitrary, (takes, positionMs) => {
      const spanningTakes = takes.filter((take) => !take.muted && containsPosition(getTrimmedRange(take), positionMs))
      const leads = spanningTakes.filter(({ isLayer }) => !isLayer).sort((first, second) => second.stackOrder - first.stackOrder)
      const expectedTakes = [...leads.slice(0, 1), ...spanningTakes.filter(({ isLayer }) => isLayer)]
      expect(listLabelsHeardAt(takes, positionMs)).toEqual(expectedTakes.map(({ label }) => label).sort())
    }), { numRuns: 500 })
  })

  test('returns non-empty segments inside their take and from 0:00 on', () => {
    fc.assert(fc.property(takesArbitrary, (takes) => arrangeTakes(takes).every(({ take, startMs, endMs }) =>
      startMs >= Math.max(0, getTrimmedRange(take).startMs) && startMs < endMs && endMs <= getTrimmedRange(take).endMs
    )))
  })

  test('sorts the segments by startMs', () => {
    fc.assert(fc.property(takesArbitrary, (takes) => {
      const startTimesMs = arrangeTakes(takes).map(({ startMs }) => startMs)
      expect(startTimesMs).toEqual([...startTimesMs].sort((first, second) => first - second))
    }))
  })

  test('does not depend on the order of the array', () => {
    fc.assert(fc.property(takesArbitrary, (takes) => {
      expect(listHeardRanges([...takes].reverse()).sort()).toEqual(listHeardRanges(takes).sort())
    }))
  })

  test('never splits a take where nothing covers it', () => {
    fc.assert(fc.property(takesArbitrary, (takes) => {
      const segments = arrangeTakes(takes)
      return !segments.some((first) => segments.some((second) => first.take === second.take && first.endMs === second.startMs))
    }))
  })
})

test('measureCoverage names the takes heard in place of a take and sums their overlap', () => {
  const verse = createTakeFixture({ number: 1, durationMs: 10000 })
  const line = createTakeFixture({ number: 2, startMs: 2000, durationMs: 1000 })
  const hook = createTakeFixture({ number: 3, startMs: 9500, durationMs: 5000 })
  const layer = createTakeFixture({ number: 4, isLayer: true })
  expect(measureCoverage(arrangeTakes([verse, line, hook, layer]), verse)).toEqual({ coveringTakes: [line, hook], coveredMs: 1500 })
})

describe('assignRows', () => {
  test('keeps adjacent ranges in one row', () => {
    expect(assignRows([{ startMs: 0, endMs: 10 }, { startMs: 10, endMs: 20 }])).toEqual([0, 0])
  })

  test('uses the first row that is free', () => {
    expect(assignRows([{ startMs: 0, endMs: 10 }, { startMs: 5, endMs: 30 }, { startMs: 20, endMs: 25 }])).toEqual([0, 1, 0])
  })

  test('never puts overlapping ranges in one row', () => {
    fc.assert(fc.property(takesArbitrary, (takes) => {
      const ranges = takes.map(getTrimmedRange)
      const rowIndices = assignRows(ranges)
      return ranges.every((range, index) =>
        ranges.slice(0, index).every((other, otherIndex) => rowIndices[index] !== rowIndices[otherIndex] || !doRangesOverlap(range, other))
      )
    }))
  })
})
