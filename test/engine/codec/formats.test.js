import { readFileSync, renameSync } from 'node:fs'
import path from 'node:path'

import { createTemporaryPath } from '#test/support/cleanup.js'
import { convertAudio, createWithFfmpeg, readDecodedAudio } from '#test/support/encoded-audio.js'
import { writeTemporaryFile } from '#test/support/files.js'
import { findPeakIndex, measureMaxDifference, measureToneAmplitude } from '#test/support/measurements.js'
import { createNoise, createSilence, createSine } from '#test/support/signals.js'
import { createTestEngine } from '#test/support/test-engine.js'
import { readWav, writeWav } from '#test/support/wav-file.js'

const CLICK_FRAME = 10000

function writeClick () {
  const samples = createSilence({ durationMs: 500 })
  samples.set([0.4, 0.8, 0.4], CLICK_FRAME - 1)
  return writeWav([samples, samples])
}

test.each([
  ['32-bit integer WAV', 'wav', ['-c:a', 'pcm_s32le']],
  ['64-bit float WAV', 'wav', ['-c:a', 'pcm_f64le']],
  ['RF64', 'wav', ['-rf64', 'always']],
  ['AIFF', 'aiff', []],
  ['24-bit AIFF', 'aiff', ['-c:a', 'pcm_s24be']],
  ['FLAC', 'flac', []],
  ['ALAC', 'm4a', ['-c:a', 'alac']],
  ['CAF', 'caf', []]
])('decodes %s sample for sample', async (_, extension, options) => {
  const sourcePath = writeWav([createNoise({ durationMs: 500 }), createSine({ durationMs: 500 })])
  const { channels } = await readDecodedAudio(convertAudio(sourcePath, extension, options))
  const differences = readWav(sourcePath).channels.map((expected, index) => measureMaxDifference(channels[index], expected))
  expect(differences).toEqual([0, 0])
})

test('decodes silence in an 8-bit WAV without an offset', async () => {
  const audioPath = convertAudio(writeWav([createSilence({ durationMs: 10 })]), 'wav', ['-c:a', 'pcm_u8'])
  expect(await createTestEngine().readBack(audioPath)).toMatchObject({ peakDbfs: -120 })
})

test.each(['mp3', 'm4a', 'ogg'])('keeps the position of a click in an %s file', async (extension) => {
  const { channels } = await readDecodedAudio(convertAudio(writeClick(), extension))
  expect(findPeakIndex(channels[0])).toBe(CLICK_FRAME)
})

test('decodes the audio track of a video', async () => {
  const videoPath = createWithFfmpeg(['-f', 'lavfi', '-i', 'color=s=16x16:d=0.5', '-i', writeClick(), '-c:v', 'mpeg4'], 'mp4')
  expect(await createTestEngine().decodeInfo(videoPath)).toEqual({ sampleRate: 44100, channels: 2, frameCount: 22050 })
})

test.each(['mp3', 'wav', 'flac', 'm4a', 'aac'])('stores %s content under its own extension', async (extension) => {
  const sourcePath = createTemporaryPath('-i 100% [x] #1.aiff')
  renameSync(convertAudio(writeClick(), extension), sourcePath)
  const beat = await createTestEngine().importBeat(sourcePath, createTemporaryPath('song'))
  expect(path.basename(beat.path)).toBe(`beat.${extension}`)
})

describe('5.1 surround', () => {
  const frequenciesHz = [400, 600, 800, 60, 1000, 1200]
  const writeSurround = () => writeWav(frequenciesHz.map((frequencyHz) => createSine({ durationMs: 500, frequencyHz, amplitude: 0.1 })))

  test('decodeInfo reports the channels before the downmix', async () => {
    expect(await createTestEngine().decodeInfo(writeSurround())).toMatchObject({ channels: 6 })
  })

  test('importBeat reports the channels after the downmix', async () => {
    expect(await createTestEngine().importBeat(writeSurround(), createTemporaryPath('song'))).toMatchObject({ channels: 2 })
  })

  test('the downmix keeps every channel on its side', async () => {
    const { channels } = await readDecodedAudio(writeSurround())
    const gainPercents = channels.map((samples) =>
      frequenciesHz.map((frequencyHz) => Math.round(1000 * measureToneAmplitude(samples, frequencyHz))))
    expect(gainPercents).toEqual([[100, 0, 71, 50, 71, 0], [0, 100, 71, 50, 0, 71]])
  })
})

test.each([
  ['an empty file', () => writeTemporaryFile()],
  ['a web page', () => writeTemporaryFile('<html>404 Not Found</html>')],
  ['random bytes', () => writeTemporaryFile(Uint8Array.from(createNoise({ durationMs: 5000, amplitude: 128 })))],
  ['a WAV without frames', () => writeWav([createSilence({ durationMs: 0 })])],
  ['a sample rate of 1 Hz', () => writeWav([createSine({ durationMs: 10 })], { sampleRate: 1 })],
  ['an M4A that is cut off before its index', () => writeTemporaryFile(readFileSync(convertAudio(writeClick(), 'm4a')).subarray(0, 200))],
  ['a video without audio', () => createWithFfmpeg(['-f', 'lavfi', '-i', 'color=s=16x16:d=0.5', '-c:v', 'mpeg4'], 'mp4')],
  ['a playlist that names an audio file', () =>
    writeTemporaryFile(`#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\n${convertAudio(writeClick(), 'aac')}\n#EXT-X-ENDLIST\n`)]
])('rejects %s with DECODE_FAILED', async (_, createFile) => {
  await expect(createTestEngine().decodeInfo(createFile())).rejects.toMatchObject({ code: 'DECODE_FAILED' })
})

test('rejects a zip that holds an MP3 with DECODE_FAILED', async () => {
  const audioEngine = createTestEngine()
  const outputPath = createTemporaryPath('beats.mp3')
  await audioEngine.createArchive({ outputPath, manifestJson: '{}', entries: [{ name: 'beat', path: convertAudio(writeClick(), 'mp3') }] })
  await expect(audioEngine.decodeInfo(outputPath)).rejects.toMatchObject({ code: 'DECODE_FAILED' })
})

test('rejects a missing file with FILE_NOT_FOUND', async () => {
  await expect(createTestEngine().decodeInfo(createTemporaryPath('missing.mp3'))).rejects.toMatchObject({ code: 'FILE_NOT_FOUND' })
})
