import { measureMaxDifference, measureToneAmplitude } from '#test/support/measurements.js'
import { PITCH_FRAME_MS, tuneSamples } from '#test/support/tuned-take.js'

import { A3, createOscillation, createSlide, createVoice } from './generated-voice.js'
import { measureMaxError, measurePitchContour } from './pitch-contour.js'

const QUARTER_SEMITONE_CENTS = 25
const DEFAULT_SETTINGS = { strength: 80, speedMs: 40, keepVibrato: true }

function measureOscillation (samples, rateHz) {
  const deviations = measurePitchContour(samples, 500, 1500).map((cents) => cents - A3)
  return {
    offsetCents: deviations.reduce((sum, deviation) => sum + deviation) / deviations.length,
    depthCents: measureToneAmplitude(deviations, rateHz, 1000 / PITCH_FRAME_MS)
  }
}

/** Tunes an oscillation around a note that is 20 cents sharp. Resolves with the offset and the share of the depth that remain. */
async function tuneOscillation ({ depthCents, rateHz }, settings) {
  const cents = createOscillation({ centerCents: A3 + 20, depthCents, rateHz })
  const { raw, tuned } = await tuneSamples(createVoice({ cents, durationMs: 2000 }), settings)
  const [before, after] = [raw, tuned].map((samples) => measureOscillation(samples, rateHz))
  return { offsetCents: after.offsetCents, depthShare: after.depthCents / before.depthCents }
}

test.each([
  { depthCents: 40, rateHz: 4 },
  { depthCents: 40, rateHz: 6 },
  { depthCents: 40, rateHz: 8 },
  { depthCents: 110, rateHz: 5 }
])('a vibrato of ±$depthCents cents at $rateHz Hz keeps its depth around one note', async (vibrato) => {
  const { offsetCents, depthShare } = await tuneOscillation(vibrato, { keepVibrato: true })
  expect(Math.abs(offsetCents)).toBeLessThan(2)
  expect(depthShare).toBeCloseTo(1, 1)
})

test.each([2, 14])('keepVibrato still corrects a waver at %i Hz', async (rateHz) => {
  const { depthShare } = await tuneOscillation({ depthCents: 20, rateHz }, { keepVibrato: true })
  expect(depthShare).toBeLessThan(0.05)
})

test('flattens a vibrato without keepVibrato', async () => {
  const { depthShare } = await tuneOscillation({ depthCents: 25, rateHz: 6 }, { keepVibrato: false })
  expect(depthShare).toBeLessThan(0.05)
})

test('a wide vibrato stays on one note from its first cycle to its last', async () => {
  const cents = createOscillation({ centerCents: A3 + 20, depthCents: 70, rateHz: 5.5 })
  const { raw, tuned } = await tuneSamples(createVoice({ cents, durationMs: 1000 }), { keepVibrato: true })
  const expectedContour = measurePitchContour(raw, 30, 970).map((rawCents) => rawCents - 20)
  expect(measureMaxDifference(measurePitchContour(tuned, 30, 970), expectedContour)).toBeLessThan(QUARTER_SEMITONE_CENTS)
})

test('keepVibrato adds no wobble to the straight notes around a leap', async () => {
  const cents = createSlide({ fromCents: A3 + 30, toCents: A3 + 670, startMs: 500, endMs: 580 })
  const { tuned } = await tuneSamples(createVoice({ cents, durationMs: 1100 }), { keepVibrato: true })
  expect(measureMaxError(measurePitchContour(tuned, 50, 480), A3)).toBeLessThan(2)
  expect(measureMaxError(measurePitchContour(tuned, 610, 1050), A3 + 700)).toBeLessThan(2)
})

describe('a scoop into a sharp note, at the default settings,', () => {
  const cents = createSlide({ fromCents: A3 - 240, toCents: A3 + 30, startMs: 0, endMs: 120 })

  test('keeps its shape', async () => {
    const { raw, tuned } = await tuneSamples(createVoice({ cents }), DEFAULT_SETTINGS)
    expect(measureMaxDifference(measurePitchContour(tuned, 20, 120), measurePitchContour(raw, 20, 120))).toBeLessThan(QUARTER_SEMITONE_CENTS)
  })

  test('settles without a wobble', async () => {
    const { tuned } = await tuneSamples(createVoice({ cents }), DEFAULT_SETTINGS)
    expect(measureMaxError(measurePitchContour(tuned, 250, 550), A3 + 6)).toBeLessThan(2)
  })
})
