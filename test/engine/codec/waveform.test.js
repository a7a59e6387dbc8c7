import { readFileSync } from 'node:fs'

import { createTemporaryPath } from '#test/support/cleanup.js'
import { writeTemporaryFile } from '#test/support/files.js'
import { concatenateSignals, createSilence, createSine } from '#test/support/signals.js'
import { collectEvents, createTestEngine } from '#test/support/test-engine.js'
import { writeWav } from '#test/support/wav-file.js'

// The .peaks file of `writeShortTone`: magic, version 1, 10 ms buckets, 2 peaks, 1808 bytes of audio, the peaks.
const VERSION_1_FILE = Buffer.from('54545746' + '01000000' + '0a000000' + '02000000' + '1007000000000000' + '3333', 'hex')

function writeShortTone () {
  return writeWav([createSine({ durationMs: 20, amplitude: 0.2 })])
}

async function readLevels (audioPath, waveformPath = createTemporaryPath('audio.peaks'), audioEngine = createTestEngine()) {
  const { levels } = await audioEngine.readWaveform(audioPath, waveformPath)
  return levels.map((level) => [...level])
}

describe('readWaveform', () => {
  test('halves the resolution down to a level of at most 64 peaks', async () => {
    const levels = await readLevels(writeWav([createSilence({ durationMs: 2565 })]))
    expect(levels.map((level) => level.length)).toEqual([257, 129, 65, 33])
  })

  test('shows a peak of either channel at its time on every level', async () => {
    const silence = createSilence({ durationMs: 2000 })
    const audioPath = writeWav([silence, silence.with(44100, -1)])
    const { bucketMs, levels } = await createTestEngine().readWaveform(audioPath, createTemporaryPath('audio.peaks'))
    expect(levels.map((level, index) => level.indexOf(255) * bucketMs * 2 ** index)).toEqual([1000, 1000, 1000])
  })

  test('limits a peak above full scale to 255', async () => {
    expect(await readLevels(writeWav([Float32Array.of(1.6)], { bitDepth: 32 }))).toEqual([[255]])
  })

  test('writes format version 1', async () => {
    const waveformPath = createTemporaryPath('audio.peaks')
    await readLevels(writeShortTone(), waveformPath)
    expect(readFileSync(waveformPath)).toEqual(VERSION_1_FILE)
  })

  test('reads the file of an import without decoding the beat again', async () => {
    const audioEngine = createTestEngine()
    const beat = await audioEngine.importBeat(writeShortTone(), createTemporaryPath('song'))
    const progressEvents = collectEvents(audioEngine, 'progress')
    expect(await readLevels(beat.path, beat.waveformPath, audioEngine)).toEqual([[51, 51]])
    expect(progressEvents).toEqual([])
  })

  test.each([
    ['is cut off', VERSION_1_FILE.subarray(0, -1)],
    ['has another magic', VERSION_1_FILE.with(0, 0)],
    ['has another version', VERSION_1_FILE.with(4, 2)],
    ['describes audio of another size', VERSION_1_FILE.with(16, 0)]
  ])('replaces a file that %s', async (_, bytes) => {
    const waveformPath = writeTemporaryFile(bytes)
    await readLevels(writeShortTone(), waveformPath)
    expect(readFileSync(waveformPath)).toEqual(VERSION_1_FILE)
  })

  test('returns the peaks when the disk is full', async () => {
    const audioEngine = createTestEngine()
    await audioEngine.configureVirtualDevice({ writableByteCount: 0 })
    expect(await readLevels(writeShortTone(), createTemporaryPath('audio.peaks'), audioEngine)).toEqual([[51, 51]])
  })
})

describe('readBack', () => {
  test('measures the file', async () => {
    const samples = concatenateSignals(createSilence({ durationMs: 480 }), createSine({ durationMs: 480, amplitude: 0.5 }))
    expect(await createTestEngine().readBack(writeWav([samples, samples]))).toEqual({
      sampleRate: 44100,
      channels: 2,
      frameCount: samples.length,
      peakDbfs: expect.closeTo(-6.02),
      byteCount: 44 + 4 * samples.length,
      overviewPeaks: [...Array(48).fill(0), ...Array(48).fill(expect.closeTo(0.5))]
    })
  })

  test('reports −120 dBFS for silence', async () => {
    expect(await createTestEngine().readBack(writeWav([createSilence({ durationMs: 10 })]))).toMatchObject({ peakDbfs: -120 })
  })

  test('reads samples that are not finite as silence', async () => {
    const audioPath = writeWav([Float32Array.of(NaN, Infinity, 1)], { bitDepth: 32 })
    expect(await createTestEngine().readBack(audioPath)).toMatchObject({ peakDbfs: 0 })
  })
})
