import { createNoise, createSilence } from '#test/support/signals.js'
import { createTestEngine } from '#test/support/test-engine.js'
import { writeWav } from '#test/support/wav-file.js'

import { DRUM_PATTERNS, addSound, createDrumBeat, createProgression } from './generated-music.js'

async function findKeys (samples, sampleRate) {
  return (await createTestEngine().analyzeBeat(writeWav([samples], { sampleRate }))).keys
}

test.each([
  [0, 'major', 44100],
  [8, 'major', 48000],
  [9, 'minor', 44100],
  [6, 'minor', 48000]
])('is confident of key %i %s under drums at %i Hz', async (key, scale, sampleRate) => {
  const drums = createDrumBeat({ bpm: 120, pattern: DRUM_PATTERNS.boomBap, durationMs: 5000, sampleRate })
  const [first] = await findKeys(addSound(drums, createProgression({ key, scale, sampleRate })), sampleRate)
  expect(first).toMatchObject({ key, scale })
  expect(first.confidence).toBeGreaterThanOrEqual(0.6)
})

test.each([-40, 40])('finds the key of music that is detuned by %i cents', async (detuneCents) => {
  const [first] = await findKeys(createProgression({ key: 2, scale: 'minor', detuneCents }))
  expect(first).toMatchObject({ key: 2, scale: 'minor' })
})

test('returns three probabilities in decreasing order', async () => {
  const confidences = (await findKeys(createProgression({ key: 5, scale: 'major' }))).map(({ confidence }) => confidence)
  expect(confidences).toHaveLength(3)
  expect(confidences).toEqual(confidences.toSorted((first, second) => second - first))
  expect(confidences.reduce((sum, confidence) => sum + confidence)).toBeLessThanOrEqual(1)
})

test.each([
  ['a kick and hi-hats', () => createDrumBeat({ bpm: 124 })],
  ['a kick, a snare and hi-hats', () => createDrumBeat({ bpm: 90, pattern: DRUM_PATTERNS.boomBap })],
  ['noise', () => createNoise({ durationMs: 5000 })],
  ['silence', () => createSilence({ durationMs: 1000 })]
])('has low confidence for %s', async (_, createSignal) => {
  const [first] = await findKeys(createSignal())
  expect(first.confidence).toBeLessThan(0.4)
})
