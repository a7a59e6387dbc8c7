import { readFileSync } from 'node:fs'

import { writeTemporaryFile } from '#test/support/files.js'
import { createSine } from '#test/support/signals.js'
import { createTestEngine } from '#test/support/test-engine.js'
import { writeWav } from '#test/support/wav-file.js'

const FRAME_COUNT = 4410

function createChunk (id, body, declaredByteCount = body.length) {
  const header = Buffer.alloc(8, id)
  header.writeUInt32LE(declaredByteCount, 4)
  return Buffer.concat([header, Buffer.from(body), Buffer.alloc(body.length % 2)])
}

/** Resolves with the frame count of a WAV file of the chunks that `arrangeChunks(formatChunk, sampleBytes)` returns. */
async function countFrames (arrangeChunks, declaredRiffByteCount) {
  const bytes = readFileSync(writeWav([createSine({ durationMs: 100 })]))
  const chunks = arrangeChunks(bytes.subarray(12, 36), bytes.subarray(44))
  const filePath = writeTemporaryFile(createChunk('RIFF', Buffer.concat([Buffer.from('WAVE'), ...chunks]), declaredRiffByteCount))
  return (await createTestEngine().decodeInfo(filePath)).frameCount
}

test('skips a chunk of odd size before the format', async () => {
  expect(await countFrames((format, samples) => [createChunk('bext', 'data!'), format, createChunk('data', samples)])).toBe(FRAME_COUNT)
})

test('skips a chunk of odd size that lacks its pad byte', async () => {
  const unpaddedChunk = createChunk('bext', 'odd').subarray(0, -1)
  expect(await countFrames((format, samples) => [format, unpaddedChunk, createChunk('data', samples)])).toBe(FRAME_COUNT)
})

test('reads a file in which only the data size is 0 to its end', async () => {
  expect(await countFrames((format, samples) => [format, createChunk('data', samples, 0)])).toBe(FRAME_COUNT)
})

test('does not read a chunk after the data as audio', async () => {
  expect(await countFrames((format, samples) => [format, createChunk('data', samples), createChunk('LIST', 'INFO')])).toBe(FRAME_COUNT)
})

test('does not read a chunk after empty data as audio', async () => {
  await expect(countFrames((format) => [format, createChunk('data', ''), createChunk('LIST', 'INFO')]))
    .rejects.toMatchObject({ code: 'DECODE_FAILED' })
})

test.each([0, 0x7fffffff, 0xffffffff])('reads a streamed file that declares %d bytes to its end', async (byteCount) => {
  expect(await countFrames((format, samples) => [format, createChunk('data', samples, byteCount)], byteCount)).toBe(FRAME_COUNT)
})
