import { readFileSync } from 'node:fs'

import { convertAudio, readDecodedAudio } from '#test/support/encoded-audio.js'
import { writeTemporaryFile } from '#test/support/files.js'
import { measureMaxDifference, measureToneAmplitude, sliceMs } from '#test/support/measurements.js'
import { createNoise, createSine } from '#test/support/signals.js'
import { createTestEngine } from '#test/support/test-engine.js'
import { writeWav } from '#test/support/wav-file.js'

const SINE_FRAME_COUNT = 44100
// 40 packets hold the sine, the encoder's delay and its padding.
const ENCODED_FRAME_COUNT = 40 * 1152
const WITHOUT_LAME_TAG = ['-write_xing', '0']

function encodeSine (options = []) {
  return readFileSync(convertAudio(writeWav([createSine({ durationMs: 1000 })]), 'mp3', ['-id3v2_version', '0', ...options]))
}

/** Longer than one chunk of the decoder. */
function encodeLongNoise (options) {
  return convertAudio(writeWav([1, 2].map((seed) => createNoise({ durationMs: 8000, seed }))), 'mp3', options)
}

function createId3Tag (body) {
  const sizeBytes = [21, 14, 7, 0].map((shift) => (body.length >> shift) & 0x7f)
  return Buffer.concat([Buffer.from('ID3\x03\0\0'), Buffer.from(sizeBytes), body])
}

function createItunesTag (frameCount, encoding) {
  const fields = [0, 576, ENCODED_FRAME_COUNT - SINE_FRAME_COUNT - 576, frameCount, 0]
  const text = fields.map((field) => field.toString(16).padStart(8, '0')).join(' ')
  return createId3Tag(Buffer.from(`iTunSMPB\0 ${text}`, encoding))
}

async function countFrames (...parts) {
  return (await createTestEngine().decodeInfo(writeTemporaryFile(...parts))).frameCount
}

test.each([
  ['320 kbps', ['-b:a', '320k']],
  ['a variable bit rate', ['-q:a', '5']],
  ['MPEG-2 at 8 kbps', ['-ar', '24000', '-b:a', '8k']]
])('decodes %s as FFmpeg does, across chunk boundaries', async (_, options) => {
  const mp3Path = encodeLongNoise(options)
  const expected = new Float32Array(Uint8Array.from(readFileSync(convertAudio(mp3Path, 'raw', ['-af', 'pan=mono|c0=c1', '-f', 'f32le']))).buffer)
  const { channels } = await readDecodedAudio(mp3Path)
  expect(measureMaxDifference(channels[1], expected)).toBeLessThan(1e-5)
})

test('decodes the same samples on one thread and on four', async () => {
  const mp3Path = encodeLongNoise()
  const serial = await readDecodedAudio(mp3Path, { threadCount: 1 })
  const parallel = await readDecodedAudio(mp3Path, { threadCount: 4 })
  expect(measureMaxDifference(serial.channels[0], parallel.channels[0])).toBe(0)
})

test('does not clip peaks above full scale', async () => {
  const squareWave = createSine({ durationMs: 500 }).map((sample) => 0.99 * Math.sign(sample))
  const { peakDbfs } = await createTestEngine().readBack(convertAudio(writeWav([squareWave]), 'mp3'))
  expect(peakDbfs).toBeGreaterThan(0.5)
})

test('removes the delay and padding that a LAME tag declares', async () => {
  expect(await countFrames(encodeSine())).toBe(SINE_FRAME_COUNT)
})

test('keeps every frame of a file without gapless data', async () => {
  expect(await countFrames(encodeSine(WITHOUT_LAME_TAG))).toBe(ENCODED_FRAME_COUNT)
})

test.each(['latin1', 'utf16le'])('removes the delay and padding that an iTunSMPB comment in %s declares', async (encoding) => {
  expect(await countFrames(createItunesTag(SINE_FRAME_COUNT, encoding), encodeSine(WITHOUT_LAME_TAG))).toBe(SINE_FRAME_COUNT)
})

test('ignores an iTunSMPB comment that describes another file', async () => {
  expect(await countFrames(createItunesTag(20000, 'latin1'), encodeSine(WITHOUT_LAME_TAG))).toBe(ENCODED_FRAME_COUNT)
})

test('does not decode packets inside an ID3 tag', async () => {
  const bytes = encodeSine()
  expect(await countFrames(createId3Tag(bytes), bytes)).toBe(SINE_FRAME_COUNT)
})

test('skips other data before the first packet and after the last', async () => {
  const randomBytes = Uint8Array.from(createNoise({ durationMs: 2000, amplitude: 128 }))
  expect(await countFrames(randomBytes, encodeSine(), randomBytes)).toBe(SINE_FRAME_COUNT)
})

test('counts the frames that are present in a cut-off file', async () => {
  const bytes = encodeSine()
  expect(await countFrames(bytes.subarray(0, -1))).toBe(ENCODED_FRAME_COUNT - 1152 - 1105)
})

test('decodes past the declared length of the first of two joined files', async () => {
  const bytes = encodeSine()
  expect(await countFrames(bytes, bytes)).toBeGreaterThan(2 * SINE_FRAME_COUNT)
})

test('plays mono packets of a stereo file in both channels', async () => {
  const { channels } = await readDecodedAudio(writeTemporaryFile(encodeSine(), encodeSine(['-ac', '2'])))
  const amplitudes = channels.map((samples) => measureToneAmplitude(sliceMs(samples, 100, 900), 440))
  expect(amplitudes).toEqual([expect.closeTo(0.25, 1), expect.closeTo(0.25, 1)])
})

test('rejects joined files of different sample rates', async () => {
  await expect(countFrames(encodeSine(), encodeSine(['-ar', '48000']))).rejects.toMatchObject({ code: 'DECODE_FAILED' })
})

test('keeps the length when the body of a packet is damaged', async () => {
  // At 48 kHz and 64 kbps every packet has 192 bytes.
  const bytes = encodeSine(['-ar', '48000', '-b:a', '64k'])
  expect(await countFrames(bytes.fill(0xff, 20 * 192 + 4, 21 * 192))).toBe(48000)
})
