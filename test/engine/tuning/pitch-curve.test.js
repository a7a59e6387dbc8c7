import { readFileSync, writeFileSync } from 'node:fs'

import { createSungPhrase } from '#dev/audio/sung-phrase.js'
import { createTemporaryPath } from '#test/support/cleanup.js'
import { concatenateSignals, createSilence } from '#test/support/signals.js'
import { createTestEngine } from '#test/support/test-engine.js'
import { PITCH_FRAME_MS, TAKE_ID, createTuneSettings, tuneSamples } from '#test/support/tuned-take.js'

import { A3, createSlide, createVoice } from './generated-voice.js'
import { measureMaxError, measurePitchAt, sliceCurve } from './pitch-contour.js'

// Version 1 with four frames of (detected, tuned): (0, 0), (6930, 6900), (6940, 6900) and (7010, 7000).
const VERSION_1_FILE = Buffer.from(
  '54545043 01000000 04000000 0000000000000000 0090d84500a0d745 00e0d84500a0d745 0010db4500c0da45'.replaceAll(' ', ''),
  'hex'
)

function readCurveBytes (bytes, range) {
  const pitchCurvePath = createTemporaryPath('take.pitch')
  writeFileSync(pitchCurvePath, bytes)
  return createTestEngine().readPitchCurve(pitchCurvePath, range)
}

function replaceWord (offset, value) {
  const bytes = Buffer.from(VERSION_1_FILE)
  bytes.writeUInt32LE(value, offset)
  return bytes
}

test('analyzeTake writes the detected pitch and no tuned pitch', async () => {
  const { rawPath, pitchCurvePath } = createTuneSettings(createVoice({ cents: A3 + 30 }))
  const audioEngine = createTestEngine()
  await audioEngine.analyzeTake(TAKE_ID, { rawPath, pitchCurvePath })

  const { detectedCents, tunedCents } = await audioEngine.readPitchCurve(pitchCurvePath)
  expect(measureMaxError(sliceCurve(detectedCents, 50, 550), A3 + 30)).toBeLessThan(1)
  expect(tunedCents).toEqual(Array(60).fill(0))
})

test('entry i is centred at i × 10 ms', async () => {
  const cents = createSlide({ fromCents: A3, toCents: A3 + 600, startMs: 0, endMs: 600 })
  const { detectedCents } = await tuneSamples(createVoice({ cents }))
  expect(detectedCents[30]).toBeCloseTo(cents(300), 0)
})

test('both lines are 0 in a pause', async () => {
  const note = createVoice({ cents: A3, durationMs: 300 })
  const { detectedCents, tunedCents } = await tuneSamples(concatenateSignals(note, createSilence({ durationMs: 300 }), note))
  expect(new Set([...sliceCurve(detectedCents, 320, 590), ...sliceCurve(tunedCents, 320, 590)])).toEqual(new Set([0]))
})

test.each([
  { strength: 100, speedMs: 0, keepVibrato: false },
  { strength: 80, speedMs: 40, keepVibrato: true },
  { strength: 50, speedMs: 400, keepVibrato: false }
])('on steady frames, tunedCents is within 5 cents of the tuned file with %o', async (settings) => {
  const { tuned, tunedCents } = await tuneSamples(createSungPhrase(44100), settings)
  const isSteady = (frame) => tunedCents[frame] > 0 && measureMaxError(tunedCents.slice(frame - 2, frame + 3), tunedCents[frame]) < 20
  const errorsCents = [...tunedCents.keys()].filter(isSteady).map((frame) => measurePitchAt(tuned, frame * PITCH_FRAME_MS) - tunedCents[frame])
  expect(errorsCents.length).toBeGreaterThan(300)
  expect(measureMaxError(errorsCents, 0)).toBeLessThan(5)
})

test('renderTune writes the magic and version 1', async () => {
  const settings = createTuneSettings(createSilence({ durationMs: 40 }))
  await createTestEngine().renderTune(TAKE_ID, settings)
  expect(readFileSync(settings.pitchCurvePath).subarray(0, 12)).toEqual(VERSION_1_FILE.subarray(0, 12))
})

test('reads a version 1 file', async () => {
  expect(await readCurveBytes(VERSION_1_FILE)).toEqual({ detectedCents: [0, 6930, 6940, 7010], tunedCents: [0, 6900, 6900, 7000] })
})

test.each([
  ['excludes endMs', { startMs: 10, endMs: 30 }, [6930, 6940]],
  ['takes the frame nearest to each step', { startMs: 6, endMs: 40, stepMs: 20 }, [6930, 7010]],
  ['is unvoiced before the take', { startMs: -20, endMs: 20 }, [0, 0, 0, 6930]],
  ['stops at the end of the take', { startMs: 20, endMs: 1000 }, [6940, 7010]]
])('a range %s', async (_, range, expectedCents) => {
  expect((await readCurveBytes(VERSION_1_FILE, range)).detectedCents).toEqual(expectedCents)
})

test('rejects a stepMs of 0', async () => {
  await expect(readCurveBytes(VERSION_1_FILE, { startMs: 0, endMs: 40, stepMs: 0 })).rejects.toMatchObject({ code: 'INVALID_ARGUMENT' })
})

test.each([
  ['no bytes', Buffer.alloc(0)],
  ['another magic', replaceWord(0, 0x46464952)],
  ['a later version', replaceWord(4, 2)],
  ['a frame count beyond its size', replaceWord(8, 0xffffffff)],
  ['a missing byte', VERSION_1_FILE.subarray(0, -1)],
  ['a pitch that is not a number', replaceWord(20, 0x7fc00000)]
])('rejects a file with %s', async (_, bytes) => {
  await expect(readCurveBytes(bytes)).rejects.toMatchObject({ code: 'DECODE_FAILED' })
})
