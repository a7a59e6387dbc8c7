// Silent WAV files of any length that take no time to write and no space on disk.
import { truncateSync } from 'node:fs'

import { HEADER_BYTE_COUNT } from '#dev/audio/encode-wav.js'

import { writeWav } from './wav-file.js'

/** Returns the path of a sparse 16-bit file whose header, like that of a streamed file, declares no length. */
export function writeSilentWav ({ frameCount, sampleRate = 44100 }) {
  const filePath = writeWav([new Float32Array(0)], { sampleRate })
  truncateSync(filePath, HEADER_BYTE_COUNT + 2 * frameCount)
  return filePath
}
