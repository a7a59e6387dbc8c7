// Tuning changes the pitch and nothing else.
import {
  convertGainToDb, measureMaxDifference, measureMaxStep, measureRms, measureToneAmplitude, sliceMs
} from '#test/support/measurements.js'
import { convertCentsToHz } from '#test/support/pitch-meter.js'
import { concatenateSignals, createSilence, createSine } from '#test/support/signals.js'
import { tuneSamples } from '#test/support/tuned-take.js'

import { A3, A4, createBreath, createPlosive, createSibilant, createVoice, createWhisper } from './generated-voice.js'

// The tuned audio rejoins the raw audio within this time of a vowel.
const JOIN_MS = 30

test.each([['a breath', createBreath], ['a whisper', createWhisper], ['an "s"', createSibilant], ['a "t"', createPlosive]])(
  '%s between two vowels keeps its raw samples',
  async (_, createSound) => {
    const vowel = createVoice({ cents: A3 + 30, durationMs: 300 })
    const sound = createSound()
    const { raw, tuned } = await tuneSamples(concatenateSignals(vowel, sound, vowel))
    const sliceSound = (samples) => sliceMs(samples.subarray(vowel.length, -vowel.length), JOIN_MS, -JOIN_MS)
    expect(measureMaxDifference(sliceSound(tuned), sliceSound(raw))).toBe(0)
  }
)

test('mains hum in a pause keeps its raw samples', async () => {
  const hum = createSine({ durationMs: 1000, frequencyHz: 120, amplitude: 0.0005 })
  const { raw, tuned } = await tuneSamples(concatenateSignals(hum, createVoice({ cents: A3 + 30 })))
  expect(measureMaxDifference(sliceMs(tuned, 0, 1000 - JOIN_MS), sliceMs(raw, 0, 1000 - JOIN_MS))).toBe(0)
})

test('adds no click where voicing starts or ends', async () => {
  // With two harmonics the waveform is so smooth that any splice is the steepest step. Each note ends at another phase.
  const notes = [150, 163, 177, 191, 204, 218].flatMap((durationMs) => [
    createVoice({ cents: A3 + 40, durationMs, getHarmonicLevel: (harmonicNumber) => harmonicNumber <= 2 ? 1 : 0 }),
    createSilence({ durationMs: 80 })
  ])
  const { raw, tuned } = await tuneSamples(concatenateSignals(...notes))
  expect(measureMaxStep(tuned)).toBeLessThan(1.1 * measureMaxStep(raw))
})

test.each([310, 322, 335])('adds no click to a take that stops in mid-note after %i ms', async (durationMs) => {
  const { raw, tuned } = await tuneSamples(createSine({ durationMs, frequencyHz: convertCentsToHz(A3 - 40) }))
  expect(measureMaxStep(tuned)).toBeLessThan(2 * measureMaxStep(raw))
})

test('keeps the level of a shifted voice', async () => {
  const { raw, tuned } = await tuneSamples(createVoice({ cents: A3 + 45 }))
  expect(Math.abs(convertGainToDb(measureRms(tuned) / measureRms(raw)))).toBeLessThan(0.3)
})

test('keeps a formant at its frequency', async () => {
  const [sungCents, targetCents] = [A3 - 1070, A3 - 1200]
  const getHarmonicLevel = (harmonicNumber) => 0.3 * Math.exp(-(((harmonicNumber * convertCentsToHz(sungCents) - 1000) / 400) ** 2))
  const { tuned } = await tuneSamples(createVoice({ cents: sungCents, getHarmonicLevel }), { key: 9, scale: 'minorPentatonic' })

  // Resampling would move the formant to 928 Hz, and set these two harmonics 6 dB apart.
  const [below, above] = [7, 11].map((harmonicNumber) => measureToneAmplitude(tuned, harmonicNumber * convertCentsToHz(targetCents)))
  expect(Math.abs(convertGainToDb(above / below))).toBeLessThan(1)
})

test('a tuned sine stays a sine', async () => {
  const { tuned } = await tuneSamples(createSine({ durationMs: 1000, frequencyHz: convertCentsToHz(A4 + 30) }))
  for (const harmonicHz of [880, 1320, 1760]) {
    expect(convertGainToDb(measureToneAmplitude(tuned, harmonicHz) / measureToneAmplitude(tuned, 440))).toBeLessThan(-60)
  }
})

test('a note at minute 10 has the same timing as at second 1', async () => {
  // A low rate keeps the file small. Its frames are not a whole number of samples, so rounding would accumulate.
  const sampleRate = 11025
  const note = createVoice({ cents: A3 + 30, sampleRate })
  const take = createSilence({ durationMs: 600000, sampleRate })
  take.set(note, sampleRate)
  take.set(note, 599 * sampleRate)

  const { tuned } = await tuneSamples(take, { sampleRate })
  const [early, late] = [900, 598900].map((startMs) => sliceMs(tuned, startMs, startMs + 800, sampleRate))
  expect(measureMaxDifference(late, early)).toBeLessThan(0.001)
})

test('a long shifted note ends within half a period of the raw one', async () => {
  const take = concatenateSignals(createVoice({ cents: A3 + 45, durationMs: 3000 }), createSilence({ durationMs: 200 }))
  const { raw, tuned } = await tuneSamples(take)
  const [rawEnd, tunedEnd] = [raw, tuned].map((samples) => samples.findLastIndex((sample) => sample !== 0))
  expect(Math.abs(tunedEnd - rawEnd)).toBeLessThan(44100 / 220 / 2)
})
