// Encodes WAV files independently of the engine.

export const HEADER_BYTE_COUNT = 44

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

/** Each of `channels` is a Float32Array. */
export function encodeWav (channels, { sampleRate, bitDepth }) {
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
  return Buffer.concat([header, data])
}
