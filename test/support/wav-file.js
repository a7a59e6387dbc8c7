// Reads and writes WAV files independently of the engine. A channel is a Float32Array.
import { readFileSync, writeFileSync } from 'node:fs'

import { HEADER_BYTE_COUNT, encodeWav } from '#dev/audio/encode-wav.js'

import { createTemporaryPath } from './cleanup.js'

/** Writes `channels` to `path`, by default a temporary file, and returns the path. */
export function writeWav (channels, { sampleRate = 44100, bitDepth = 16, path = createTemporaryPath('audio.wav') } = {}) {
  writeFileSync(path, encodeWav(channels, { sampleRate, bitDepth }))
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
