// Reads and writes WAV files independently of the engine. A channel is a Float32Array.
import { readFileSync, writeFileSync } from 'node:fs'

import { createTemporaryPath } from './cleanup.js'

const HEADER_BYTE_COUNT = 44

// `bitDepth` is 16 or 24 for integers, and 32 for floats.
function createHeader ({ sampleRate, channelCount, bitDepth, dataByteCount }) {
  const bytesPerFrame = channelCount * bitDepth / 8
  const header = Buffer.alloc(HEADER_BYTE_COUNT)
  header.write('RIFF', 0)
  header.writeUInt32LE(HEADER_BYTE_COUNT - 8 + dataByteCount, 4)
  header.write('WAVEfmt ', 8)
  header.writeUInt32LE(16, 16)
  header.writeUInt16LE(bitDepth === 32 ? 3 : 1, 20)
  header.writeUInt16LE(channelCount, 22)
  header.writeUInt32LE(sampleRate, 24)
  header.writeUInt32LE(sampleRate * bytesPerFrame, 28)
  header.writeUInt16LE(bytesPerFrame, 32)
  header.writeUInt16LE(bitDepth, 34)
  header.write('data', 36)
  header.writeUInt32LE(dataByteCount, 40)
  return header
}

/** Writes `channels` to `path`, by default a temporary file, and returns the path. */
export function writeWav (channels, { sampleRate = 44100, bitDepth = 16, path = createTemporaryPath('audio.wav') } = {}) {
  const bytesPerSample = bitDepth / 8
  const scale = 2 ** (bitDepth - 1)
  const data = Buffer.alloc(channels[0].length * channels.length * bytesPerSample)
  channels.forEach((samples, channelIndex) => {
    for (let frame = 0; frame < samples.length; frame++) {
      const offset = (frame * channels.length + channelIndex) * bytesPerSample
      if (bitDepth === 32) data.writeFloatLE(samples[frame], offset)
      else data.writeIntLE(Math.max(-scale, Math.min(scale - 1, Math.round(samples[frame] * scale))), offset, bytesPerSample)
    }
  })
  const header = createHeader({ sampleRate, channelCount: channels.length, bitDepth, dataByteCount: data.length })
  writeFileSync(path, Buffer.concat([header, data]))
  return path
}

/** Reads a file with the 44-byte header that `writeWav` and the engine write, trusting its declared length. */
export function readWav (path) {
  const bytes = readFileSync(path)
  const channelCount = bytes.readUInt16LE(22)
  const bitDepth = bytes.readUInt16LE(34)
  const bytesPerSample = bitDepth / 8
  const scale = 2 ** (bitDepth - 1)
  const frameCount = bytes.readUInt32LE(40) / bytesPerSample / channelCount
  const channels = Array.from({ length: channelCount }, (_, channelIndex) =>
    new Float32Array(frameCount).map((_, frame) => {
      const offset = HEADER_BYTE_COUNT + (frame * channelCount + channelIndex) * bytesPerSample
      return bitDepth === 32 ? bytes.readFloatLE(offset) : bytes.readIntLE(offset, bytesPerSample) / scale
    })
  )
  return { sampleRate: bytes.readUInt32LE(24), bitDepth, frameCount, channels }
}
