// fast-check generators for tests of which take plays where.
import fc from 'fast-check'

import { createTakeFixture } from '#test/support/song-fixtures.js'

// A coarse grid makes edges coincide often, which is where mistakes show.
const createTimeArbitrary = (minMs, maxMs) => fc.integer({ min: minMs / 250, max: maxMs / 250 }).map((stepCount) => 250 * stepCount)
const rareFlagArbitrary = fc.constantFrom(false, false, false, true)

const takeFieldsArbitrary = fc.record({
  stackOrder: fc.integer({ min: -20, max: 20 }),
  startMs: createTimeArbitrary(0, 8000),
  nudgeMs: createTimeArbitrary(-250, 250),
  routeOffsetMs: createTimeArbitrary(0, 250),
  trimStartMs: createTimeArbitrary(0, 750),
  trimEndMs: createTimeArbitrary(1000, 10000),
  isLayer: rareFlagArbitrary,
  muted: rareFlagArbitrary
})

export const positionArbitrary = createTimeArbitrary(0, 15000)

export const takesArbitrary = fc
  .uniqueArray(takeFieldsArbitrary, { minLength: 1, maxLength: 8, selector: ({ stackOrder }) => stackOrder })
  .map((fieldSets) => fieldSets.map((fields, index) => createTakeFixture({ number: index + 1, ...fields })))
