import { convertGainToDb, measureMaxDifference, measureMaxStep, measurePeak, measureRms, sliceMs } from '#test/support/measurements.js'
import { createNoise, createSilence, createSine } from '#test/support/signals.js'

import { convertMsToFrames } from '../transport/transport-support.js'
import { INT16_STEP, createConstant, createSegment, createVocalGraph, renderGraph } from './mix-support.js'

const JOIN_MS = 200

// Joins two takes at JOIN_MS. Their files reach `afterMs` past the join and `beforeMs` ahead of it.
async function renderJoin (createOutgoing, createIncoming, { afterMs, beforeMs }) {
  const [left] = await renderGraph(createVocalGraph([
    createSegment(createOutgoing({ durationMs: JOIN_MS + afterMs }), { durationMs: JOIN_MS }),
    createSegment(createIncoming({ durationMs: beforeMs + 200 }), { startMs: JOIN_MS, sourceOffsetMs: beforeMs, durationMs: 200 })
  ]))
  return left
}

const createToneFactory = (frequencyHz) => ({ durationMs }) => createSine({ durationMs, frequencyHz })

describe('an edge without a neighbour', () => {
  const renderExcerpt = (durationMs) =>
    renderGraph(createVocalGraph([createSegment(createConstant({ durationMs: 400 }), { startMs: 100, sourceOffsetMs: 100, durationMs })]))

  test.each([['inside the file', 100], ['past the end of the file', 500]])('makes no click when the segment ends %s', async (_, durationMs) => {
    const [left] = await renderExcerpt(durationMs)
    expect(measureMaxStep(Float32Array.from([...left, 0]))).toBeLessThan(0.002)
  })

  test('plays nothing outside the segment', async () => {
    const [left] = await renderExcerpt(100)
    expect(measurePeak(sliceMs(left, 0, 100))).toBe(0)
  })
})

test('a join crossfades over the 10 ms around it', async () => {
  const output = await renderJoin(createConstant, createSilence, { afterMs: 50, beforeMs: 50 })
  expect([-5.1, 0, 5.1].map((offsetMs) => output[convertMsToFrames(JOIN_MS + offsetMs)])).toEqual([0.25, expect.closeTo(0.125, 2), 0])
})

test('a take that is split at a fractional time plays unchanged', async () => {
  const whole = createSegment(createNoise({ durationMs: 400 }), { startMs: 10.01 })
  const splitMs = 123.456
  const [expected] = await renderGraph(createVocalGraph([whole]))
  const [actual] = await renderGraph(createVocalGraph([
    { ...whole, durationMs: splitMs },
    { ...whole, startMs: whole.startMs + splitMs, sourceOffsetMs: splitMs, durationMs: whole.durationMs - splitMs }
  ]))
  expect(measureMaxDifference(actual, expected)).toBeLessThanOrEqual(INT16_STEP)
})

describe.each([
  ['inside both files', { afterMs: 50, beforeMs: 50 }],
  ['on the last sample of the first file', { afterMs: 0, beforeMs: 50 }],
  ['on the first sample of the second file', { afterMs: 50, beforeMs: 0 }],
  ['on the last sample of one file and the first of the other', { afterMs: 0, beforeMs: 0 }]
])('a join %s', (_, margins) => {
  test('keeps the level of identical signals', async () => {
    const output = await renderJoin(createConstant, createConstant, margins)
    expect(measureMaxDifference(sliceMs(output, 150, 250), createConstant({ durationMs: 100 }))).toBeLessThanOrEqual(INT16_STEP)
  })

  test('keeps the level of unrelated signals within 0.5 dB', async () => {
    const output = await renderJoin(createToneFactory(1000), createToneFactory(4000), margins)
    const levelsDb = Array.from({ length: 30 }, (_, index) => convertGainToDb(measureRms(sliceMs(output, 185 + index, 187 + index))))
    expect(Math.max(...levelsDb) - Math.min(...levelsDb)).toBeLessThan(0.5)
  })

  test('makes no click between two notes', async () => {
    const output = await renderJoin(createToneFactory(196), createToneFactory(247), margins)
    expect(measureMaxStep(output)).toBeLessThan(1.5 * measureMaxStep(sliceMs(output, 250, 350)))
  })
})
