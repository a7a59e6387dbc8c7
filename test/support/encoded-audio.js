// Audio files in any format, encoded by FFmpeg, and their samples as the engine decodes them.
import { execFileSync } from 'node:child_process'

import { createTemporaryDirectory, createTemporaryPath } from './cleanup.js'
import { listFiles } from './files.js'
import { createTestEngine } from './test-engine.js'
import { readWav } from './wav-file.js'

/** Runs FFmpeg with `args` and an output file of `extension`, and returns the path of that file. */
export function createWithFfmpeg (args, extension) {
  const outputPath = createTemporaryPath(`audio.${extension}`)
  execFileSync('ffmpeg', ['-nostdin', '-v', 'error', ...args, outputPath])
  return outputPath
}

export function convertAudio (sourcePath, extension, outputOptions = []) {
  return createWithFfmpeg(['-i', sourcePath, ...outputOptions], extension)
}

/** Resolves with the result of `readWav` for the cached copy of `audioPath`, which must not be a plain WAV. */
export async function readDecodedAudio (audioPath, engineOptions = {}) {
  const cacheDirectory = createTemporaryDirectory()
  await createTestEngine({ cacheDirectory, ...engineOptions }).prepareAudio(audioPath)
  return readWav(listFiles(cacheDirectory)[0])
}
