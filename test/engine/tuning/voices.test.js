import { addInterference } from '#test/support/interference.js'
import { convertHzToCents } from '#test/support/pitch-meter.js'
import { concatenateSignals, createNoise, createSilence, createSine } from '#test/support/signals.js'
import { tuneSamples } from '#test/support/tuned-take.js'

import { A3, A4, createSlide, createVoice } from './generated-voice.js'
import { measureMaxError, measureNoteError, sliceCurve } from './pitch-contour.js'

async function measureDetectionError (samples, expectedCents, startMs = 100) {
  const { detectedCents } = await tuneSamples(samples)
  return measureMaxError(sliceCurve(detectedCents, startMs, startMs + 400), expectedCents)
}

describe.each([65, 84, 133, 266, 515, 800, 1030, 1100])('a voice at %i Hz', (frequencyHz) => {
  const cents = convertHzToCents(frequencyHz)

  test('is detected within 1 cent', async () => {
    expect(await measureDetectionError(createVoice({ cents }), cents)).toBeLessThan(1)
  })

  test('is tuned within 1 cent', async () => {
    const { tuned } = await tuneSamples(createVoice({ cents }))
    expect(measureNoteError(tuned, 100 * Math.round(cents / 100))).toBeLessThan(1)
  })
})

test.each([A3 - 1200, A3, A4, A4 + 700])('detects the missing fundamental of a voice at %i cents', async (cents) => {
  const voice = createVoice({ cents, getHarmonicLevel: (harmonicNumber) => harmonicNumber === 1 ? 0 : 1 / harmonicNumber })
  expect(await measureDetectionError(voice, cents)).toBeLessThan(1)
})

test('detects a fundamental that is 20 dB below its second harmonic', async () => {
  const voice = createVoice({ cents: A4, getHarmonicLevel: (harmonicNumber) => harmonicNumber === 2 ? 1 : 0.1 / harmonicNumber })
  expect(await measureDetectionError(voice, A4)).toBeLessThan(1)
})

test('keeps the octave of the melody through a growl with subharmonics', async () => {
  const growl = createVoice({ cents: A3 - 1200, getHarmonicLevel: (harmonicNumber) => (harmonicNumber % 2 ? 0.1 : 1) / harmonicNumber })
  const take = concatenateSignals(createVoice({ cents: A3, durationMs: 1000 }), growl)
  expect(await measureDetectionError(take, A3, 1100)).toBeLessThan(10)
})

test.each([1200, -1200])('follows a short leap of %i cents', async (leapCents) => {
  const getRise = createSlide({ fromCents: A3, toCents: A3 + leapCents, startMs: 600, endMs: 610 })
  const getFall = createSlide({ fromCents: 0, toCents: -leapCents, startMs: 800, endMs: 810 })
  const { detectedCents } = await tuneSamples(createVoice({ cents: (timeMs) => getRise(timeMs) + getFall(timeMs), durationMs: 1400 }))
  expect(measureMaxError(sliceCurve(detectedCents, 650, 770), A3 + leapCents)).toBeLessThan(1)
})

test.each([16000, 48000, 96000])('tunes a take at %i Hz', async (sampleRate) => {
  const { tuned } = await tuneSamples(createVoice({ cents: A3 + 30, sampleRate }), { sampleRate })
  expect(measureNoteError(tuned, A3, { sampleRate })).toBeLessThan(1)
})

test.each([
  ['at −40 dBFS', (sample) => sample * 0.04],
  ['that is clipped by 12 dB', (sample) => sample * 16],
  ['with a DC offset', (sample) => sample + 0.3]
])('tunes a take %s', async (_, distortSample) => {
  const { tuned } = await tuneSamples(createVoice({ cents: A3 + 30 }).map(distortSample))
  expect(measureNoteError(tuned, A3)).toBeLessThan(1)
})

test('tunes the note that follows a damaged sample in a float take', async () => {
  const take = concatenateSignals(createVoice({ cents: A3 - 1800, durationMs: 300 }), Float32Array.of(1e30), createVoice({ cents: A3 + 30, durationMs: 1500 }))
  const { tuned } = await tuneSamples(take, { bitDepth: 32 })
  expect(measureNoteError(tuned, A3, { startMs: 1200 })).toBeLessThan(1)
})

test('tunes a quiet verse before and after a hook that is 38 dB louder', async () => {
  const verse = createVoice({ cents: A3 + 30, amplitude: 0.01 })
  const { tuned } = await tuneSamples(concatenateSignals(verse, createVoice({ cents: A4 - 30, amplitude: 0.8 }), verse))
  expect(measureNoteError(tuned, A3)).toBeLessThan(1)
  expect(measureNoteError(tuned, A3, { startMs: 1300 })).toBeLessThan(1)
})

test('detects short, quiet syllables after a hook that is 30 dB louder', async () => {
  const syllable = [createVoice({ cents: A3, durationMs: 120, amplitude: 0.025 }), createSilence({ durationMs: 80 })]
  const { detectedCents } = await tuneSamples(concatenateSignals(createVoice({ cents: A4, amplitude: 0.8 }), ...Array(5).fill(syllable).flat()))
  expect(measureMaxError(sliceCurve(detectedCents, 840, 890), A3)).toBeLessThan(1)
})

test.each([
  ['noise', -10, createNoise({ durationMs: 600 })],
  ['a bass note an octave lower', -20, createSine({ durationMs: 600, frequencyHz: 110 })]
])('detects a voice over %s at %i dB', async (_, levelDb, interference) => {
  const take = addInterference(createVoice({ cents: A3 + 30 }), interference, levelDb)
  expect(await measureDetectionError(take, A3 + 30)).toBeLessThan(5)
})
