import { measureMaxDifference, measureMaxStep } from '#test/support/measurements.js'
import { tuneSamples } from '#test/support/tuned-take.js'

import { A3, A4, createOscillation, createSlide, createVoice } from './generated-voice.js'
import { measureMaxError, measureNoteError, measurePitchAt, measurePitchContour } from './pitch-contour.js'

test.each([[100, 0], [80, 6], [50, 15]])('strength %i leaves a tone that is 30 cents sharp %i cents sharp', async (strength, remainingCents) => {
  const { tuned } = await tuneSamples(createVoice({ cents: A4 + 30 }), { strength })
  expect(measureNoteError(tuned, A4 + remainingCents)).toBeLessThan(1)
})

test('raises a flat tone', async () => {
  const { tuned } = await tuneSamples(createVoice({ cents: A4 - 30 }))
  expect(measureNoteError(tuned, A4)).toBeLessThan(1)
})

test.each([16, 24, 32])('strength 0 returns the raw samples of a %i-bit take', async (bitDepth) => {
  const { raw, tuned } = await tuneSamples(createVoice({ cents: A4 + 30 }), { strength: 0, bitDepth })
  expect(measureMaxDifference(tuned, raw)).toBe(0)
})

test.each([40, 150, 400])('the error at the start of a note decays with the time constant of speedMs %i', async (speedMs) => {
  const { tuned } = await tuneSamples(createVoice({ cents: A4 + 30, durationMs: 4 * speedMs }), { speedMs })
  for (const timeConstantCount of [1, 2, 3]) {
    const expectedCents = A4 + 30 * Math.exp(-timeConstantCount)
    expect(Math.abs(measurePitchAt(tuned, timeConstantCount * speedMs) - expectedCents)).toBeLessThan(1)
  }
})

test('a step within a note decays with the time constant of speedMs', async () => {
  const cents = createSlide({ fromCents: A4, toCents: A4 + 30, startMs: 299, endMs: 301 })
  const { tuned } = await tuneSamples(createVoice({ cents }), { speedMs: 100 })
  expect(measurePitchAt(tuned, 400)).toBeCloseTo(A4 + 30 / Math.E, 0)
})

test.each([2, 6])('a note that wavers at %i Hz midway between two targets stays on one', async (rateHz) => {
  const cents = createOscillation({ centerCents: A3 + 50, depthCents: 12, rateHz })
  const { tuned } = await tuneSamples(createVoice({ cents, durationMs: 2000 }))
  const contour = measurePitchContour(tuned, 50, 1950)
  expect(Math.min(measureMaxError(contour, A3), measureMaxError(contour, A3 + 100))).toBeLessThan(2)
})

test('a note held slightly past the midpoint moves to the nearer target', async () => {
  const cents = createSlide({ fromCents: A3, toCents: A3 + 60, startMs: 300, endMs: 350 })
  const { tuned } = await tuneSamples(createVoice({ cents, durationMs: 1000 }))
  expect(measureNoteError(tuned, A3 + 100, { startMs: 400 })).toBeLessThan(1)
})

describe('a slide over four semitones', () => {
  const cents = createSlide({ fromCents: A3, toCents: A3 + 400, startMs: 200, endMs: 1000 })

  test('moves in steps at speedMs 0', async () => {
    const { tuned } = await tuneSamples(createVoice({ cents, durationMs: 1200 }))
    expect(measureMaxError(measurePitchContour(tuned, 530, 680), A3 + 200)).toBeLessThan(2)
  })

  test.each([false, true])('stays smooth at speedMs 200 with keepVibrato %s', async (keepVibrato) => {
    const { tuned } = await tuneSamples(createVoice({ cents, durationMs: 1200 }), { speedMs: 200, keepVibrato })
    // The slide itself moves 5 cents in each frame.
    expect(measureMaxStep(Float64Array.from(measurePitchContour(tuned, 100, 1100)))).toBeLessThan(10)
  })
})
