import fc from 'fast-check'

import { ROUTE_TYPES } from '#core/calibration/index.js'
import { INITIAL_INPUT_STATUS, getPreRollCount, planRecording, updateInputStatus } from '#core/recording/index.js'
import { createSongFixture } from '#test/support/song-fixtures.js'

function createPlan ({ bpm = null, positionMs = 8000, loop = null, routeType = 'wired', routeOffsetMs = 0 } = {}) {
  return planRecording({ song: createSongFixture({ bpm }), positionMs, loop, route: { routeType }, routeOffsetMs })
}

describe('planRecording', () => {
  test('plays and captures one bar at 120 BPM before the playhead', () => {
    expect(createPlan()).toEqual({ playFromMs: 6000, startMs: 6000, clickTimesMs: [6000, 6500, 7000, 7500], recordPointMs: 8000 })
  })

  test("takes the bar's length from the song's tempo", () => {
    expect(createPlan({ bpm: 60 })).toMatchObject({ playFromMs: 4000, clickTimesMs: [4000, 5000, 6000, 7000] })
  })

  test('counts in before 0:00 and captures from 0:00', () => {
    expect(createPlan({ positionMs: 0 })).toMatchObject({ playFromMs: -2000, startMs: 0 })
  })

  test('keeps the clicks on the beat when the playhead is between beats', () => {
    expect(createPlan({ positionMs: 8200 })).toMatchObject({ playFromMs: 6200, clickTimesMs: [6500, 7000, 7500, 8000] })
  })

  test('does not click on the beat that the playhead narrowly missed', () => {
    expect(createPlan({ positionMs: 8030 }).clickTimesMs.at(-1)).toBe(7500)
  })

  test.each([[0, 7750], [200, 7950], [-100, 7750]])('on a speaker with routeOffsetMs %d captures from %d ms, after the last click', (routeOffsetMs, startMs) => {
    expect(createPlan({ routeType: 'speaker', routeOffsetMs }).startMs).toBe(startMs)
  })

  test("gives each loop pass the loop's start as its effective start", () => {
    expect(createPlan({ loop: { startMs: 4000, endMs: 6000 }, routeOffsetMs: 120 })).toMatchObject({ recordPointMs: 4000, startMs: 4120 })
  })

  test('always starts playback before the capture and the clicks, and clicks only in the pre-roll', () => {
    const conditionsArbitrary = fc.record({
      bpm: fc.integer({ min: 30, max: 300 }),
      positionMs: fc.nat(900000),
      loop: fc.option(fc.nat(900000).map((startMs) => ({ startMs, endMs: startMs + 500 }))),
      routeType: fc.constantFrom(...ROUTE_TYPES),
      routeOffsetMs: fc.integer({ min: -200, max: 300 })
    })
    fc.assert(fc.property(conditionsArbitrary, (conditions) => {
      const { playFromMs, startMs, clickTimesMs, recordPointMs } = createPlan(conditions)
      return Number.isInteger(startMs) && playFromMs <= Math.min(startMs, clickTimesMs[0]) && clickTimesMs.at(-1) < recordPointMs
    }))
  })
})

test.each([[5990, 1], [6000, 1], [6500, 2], [7499, 3], [7999, 4], [8000, null]])('the pre-roll count at %d ms is %s', (positionMs, expectedCount) => {
  expect(getPreRollCount(createPlan(), positionMs)).toBe(expectedCount)
})

describe('input monitor', () => {
  // Each level is [recordedMs, peak].
  const findProblem = (...levels) => levels.map(([recordedMs, peak]) => ({ recordedMs, peak })).reduce(updateInputStatus, INITIAL_INPUT_STATUS).problem

  test('accepts a loud signal below full scale', () => {
    expect(findProblem([100, 0.95])).toBeNull()
  })

  test.each([[2099, 'clipping'], [2100, null]])('after clipping at 100 ms, the problem at %d ms is %s', (recordedMs, expectedProblem) => {
    expect(findProblem([100, 1], [recordedMs, 0.5])).toBe(expectedProblem)
  })

  test.each([[2099, null], [2100, 'silence']])('with digital silence from 100 ms, the problem at %d ms is %s', (recordedMs, expectedProblem) => {
    expect(findProblem([100, 0.5], [recordedMs, 0])).toBe(expectedProblem)
  })

  test('does not take room noise for silence', () => {
    expect(findProblem([1000, 0.0001], [5000, 0.0001])).toBeNull()
  })

  test('clears the silence notice when sound returns', () => {
    expect(findProblem([3000, 0], [3030, 0.2])).toBeNull()
  })
})
