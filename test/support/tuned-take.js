// Tunes samples with the real engine.
import path from 'node:path'

import { createTemporaryDirectory } from './cleanup.js'
import { createTestEngine } from './test-engine.js'
import { readWav, writeWav } from './wav-file.js'

export const TAKE_ID = 'take-1'
export const PITCH_FRAME_MS = 10

const HARD_TUNE = { key: 0, scale: 'chromatic', strength: 100, speedMs: 0, keepVibrato: false }

/** Writes `samples` as a raw take in a new directory, and returns settings for `renderTune`: a hard tune by default. */
export function createTuneSettings (samples, { sampleRate, bitDepth, ...overrides } = {}) {
  const directory = createTemporaryDirectory()
  return {
    rawPath: writeWav([samples], { sampleRate, bitDepth, path: path.join(directory, 'raw.wav') }),
    tunedPath: path.join(directory, 'tuned.wav'),
    pitchCurvePath: path.join(directory, 'take.pitch'),
    ...HARD_TUNE,
    ...overrides
  }
}

/** Resolves with `{ raw, tuned, detectedCents, tunedCents }`: the samples of both files and the pitch curve. */
export async function tuneSamples (samples, options, audioEngine = createTestEngine()) {
  const settings = createTuneSettings(samples, options)
  await audioEngine.renderTune(TAKE_ID, settings)
  return {
    raw: readWav(settings.rawPath).channels[0],
    tuned: readWav(settings.tunedPath).channels[0],
    ...await audioEngine.readPitchCurve(settings.pitchCurvePath)
  }
}
