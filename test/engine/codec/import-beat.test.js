import { existsSync, readFileSync, readdirSync } from 'node:fs'
import path from 'node:path'

import { createTemporaryDirectory, createTemporaryPath } from '#test/support/cleanup.js'
import { collectEvents, createTestEngine } from '#test/support/test-engine.js'
import { cancelDuringWrite } from '#test/support/engine-faults.js'
import { convertGainToDb, measureMaxDifference, measurePeak } from '#test/support/measurements.js'
import { createNoise, createSine } from '#test/support/signals.js'
import { writeSilentWav } from '#test/support/silent-wav.js'
import { readWav, writeWav } from '#test/support/wav-file.js'

const MAX_BEAT_SECONDS = 900

function importSamples (samples, sampleRate, engineOptions) {
  return createTestEngine(engineOptions).importBeat(writeWav([samples], { sampleRate, bitDepth: 32 }), createTemporaryPath('song'))
}

async function resampleSamples (...importArguments) {
  return readWav((await importSamples(...importArguments)).path).channels[0]
}

/** Removes both ends, where the resampler's filter rings. */
function trimEdges (samples) {
  return samples.subarray(1000, -1000)
}

test('describes the stored beat', async () => {
  const outputDirectory = createTemporaryPath('song')
  expect(await createTestEngine().importBeat(writeWav([createSine({ durationMs: 1000 })]), outputDirectory)).toEqual({
    path: path.join(outputDirectory, 'beat.wav'),
    waveformPath: path.join(outputDirectory, 'beat.peaks'),
    sampleRate: 44100,
    channels: 1,
    frameCount: 44100,
    convertedFromRate: null,
    overviewPeaks: Array(96).fill(expect.closeTo(0.25))
  })
})

test.each([44100, 48000])('stores a %d Hz file as it came', async (sampleRate) => {
  const sourcePath = writeWav([createNoise({ durationMs: 4000 })], { sampleRate })
  const beat = await createTestEngine().importBeat(sourcePath, createTemporaryPath('song'))
  expect(readFileSync(beat.path).equals(readFileSync(sourcePath))).toBe(true)
})

describe('resampling', () => {
  test('reports the original and the stored rate', async () => {
    expect(await importSamples(createSine({ durationMs: 100 }), 32000)).toMatchObject({ sampleRate: 48000, convertedFromRate: 32000 })
  })

  // At 32 kHz, 87382 frames are exactly one chunk of the resampler.
  test.each([[8000, 1], [11025, 40001], [32000, 87381], [32000, 87382], [32000, 87383], [192000, 1003]])(
    'keeps the duration at %d Hz and %d frames', async (sampleRate, frameCount) => {
      const samples = await resampleSamples(new Float32Array(frameCount), sampleRate)
      expect(samples.length).toBe(Math.round(frameCount * 48000 / sampleRate))
    })

  test.each([8000, 22050, 32000, 44101, 88200, 96000])('reproduces a tone from %d Hz without delay or seams', async (sampleRate) => {
    const tone = { durationMs: 4000, frequencyHz: 997, amplitude: 1 }
    const samples = await resampleSamples(createSine({ ...tone, sampleRate }), sampleRate)
    const expected = createSine({ ...tone, sampleRate: 48000 })
    expect(convertGainToDb(measureMaxDifference(trimEdges(samples), trimEdges(expected)))).toBeLessThan(-100)
  })

  test('removes a tone above the new Nyquist frequency', async () => {
    const samples = await resampleSamples(createSine({ durationMs: 200, frequencyHz: 24500, amplitude: 1, sampleRate: 96000 }), 96000)
    expect(convertGainToDb(measurePeak(trimEdges(samples)))).toBeLessThan(-110)
  })

  test('does not clip a peak that lies between samples', async () => {
    const samples = Float32Array.from({ length: 8000 }, (_, index) => index % 4 < 2 ? 1 : -1)
    expect(measurePeak(trimEdges(await resampleSamples(samples, 32000)))).toBeGreaterThan(1.3)
  })

  test('gives the same samples on one thread and on four', async () => {
    const noise = createNoise({ durationMs: 10000, sampleRate: 32000 })
    const serial = await resampleSamples(noise, 32000, { threadCount: 1 })
    expect(measureMaxDifference(serial, await resampleSamples(noise, 32000, { threadCount: 4 }))).toBe(0)
  })
})

describe('duration limit', () => {
  test('accepts exactly 15:00', async () => {
    const frameCount = MAX_BEAT_SECONDS * 44100
    expect(await createTestEngine().importBeat(writeSilentWav({ frameCount }), createTemporaryPath('song'))).toMatchObject({ frameCount })
  })

  test.each([44100, 8000])('rejects one frame more at %d Hz', async (sampleRate) => {
    const sourcePath = writeSilentWav({ frameCount: MAX_BEAT_SECONDS * sampleRate + 1, sampleRate })
    await expect(createTestEngine().importBeat(sourcePath, createTemporaryPath('song'))).rejects.toMatchObject({ code: 'DURATION_LIMIT' })
  })

  test('stops decoding an hour-long file after its first quarter', async () => {
    const audioEngine = createTestEngine()
    const progressEvents = collectEvents(audioEngine, 'progress')
    await expect(audioEngine.importBeat(writeSilentWav({ frameCount: 3600 * 44100 }), createTemporaryPath('song'))).rejects.toThrow()
    expect(progressEvents.at(-1).fraction).toBeCloseTo(0.25, 1)
  })
})

describe('failure', () => {
  test('a full disk gives NO_SPACE and removes the directories that the call created', async () => {
    const audioEngine = createTestEngine()
    const parentDirectory = createTemporaryDirectory()
    await audioEngine.configureVirtualDevice({ writableByteCount: 1000 })
    await expect(audioEngine.importBeat(writeSilentWav({ frameCount: 44100 }), path.join(parentDirectory, 'songs/new')))
      .rejects.toMatchObject({ code: 'NO_SPACE' })
    expect(readdirSync(parentDirectory)).toEqual([])
  })

  test('a cancelled call leaves nothing behind', async () => {
    const audioEngine = createTestEngine()
    const sourcePath = writeSilentWav({ frameCount: 320000, sampleRate: 32000 })
    const outputDirectory = createTemporaryPath('song')
    await expect(cancelDuringWrite(audioEngine, outputDirectory, () => audioEngine.importBeat(sourcePath, outputDirectory)))
      .rejects.toMatchObject({ code: 'CANCELLED' })
    expect(existsSync(outputDirectory)).toBe(false)
  })
})
