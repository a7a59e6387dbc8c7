import { createSungPhrase } from '#dev/audio/sung-phrase.js'
import { measureWithFfmpeg } from '#test/support/ffmpeg-meter.js'
import { concatenateSignals, createNoise, createSilence, createSine } from '#test/support/signals.js'
import { createTestEngine } from '#test/support/test-engine.js'
import { writeWav } from '#test/support/wav-file.js'

import { createDrumBeat } from './generated-music.js'

async function measureLufs (path, range) {
  return (await createTestEngine().measureLoudness(path, range)).loudnessLufs
}

// In both channels, its loudness in LUFS is its peak level in dBFS.
function createReferenceTone (levelDb, durationMs = 1000) {
  return createSine({ durationMs, frequencyHz: 997, amplitude: 10 ** (levelDb / 20) })
}

test.each([1, 2])('measures the reference tone in %i channels at its level', async (channelCount) => {
  expect(await measureLufs(writeWav(Array(channelCount).fill(createReferenceTone(-23))))).toBeCloseTo(-23, 1)
})

test.each([
  ['a voice with rests', 44100, (sampleRate) => [createSungPhrase(sampleRate)]],
  ['different channels', 48000, (sampleRate) => [createDrumBeat({ bpm: 90, durationMs: 3000, sampleRate }), createNoise({ durationMs: 3000, amplitude: 0.05, sampleRate })]],
  ['a passage below the relative gate', 44100, () => [concatenateSignals(createReferenceTone(-40, 2000), createReferenceTone(-15, 2000))]],
  ['a bass note', 44100, () => [createSine({ durationMs: 1000, frequencyHz: 40 })]]
])('agrees with FFmpeg to within 0.1 LU on %s', async (_, sampleRate, createChannels) => {
  const path = writeWav(createChannels(sampleRate), { sampleRate })
  expect(Math.abs(await measureLufs(path) - measureWithFfmpeg(path).loudnessLufs)).toBeLessThanOrEqual(0.1)
})

test.each([
  ['only the range', { startMs: 0, endMs: 1000 }, -30],
  ['a range shorter than one block', { startMs: 1200, endMs: 1400 }, -20],
  ['the part of a range that is inside the file', { startMs: 1500, endMs: 9000 }, -20]
])('measures %s', async (_, range, expectedLufs) => {
  const path = writeWav([concatenateSignals(createReferenceTone(-30), createReferenceTone(-20))])
  expect(await measureLufs(path, range)).toBeCloseTo(expectedLufs, 1)
})

test.each([
  ['silence', createSilence({ durationMs: 1000 }), undefined],
  ['a tone below the absolute gate', createReferenceTone(-75), undefined],
  ['a range past the end of the file', createReferenceTone(-20), { startMs: 2000, endMs: 3000 }]
])('is null for %s', async (_, samples, range) => {
  expect(await measureLufs(writeWav([samples]), range)).toBeNull()
})
