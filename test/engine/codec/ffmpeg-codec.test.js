import { execFileSync } from 'node:child_process'
import { readdirSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import { PROJECT_DIRECTORY } from '#dev/engine/build-addon.js'
import { createTemporaryDirectory, createTemporaryPath } from '#test/support/cleanup.js'
import { convertAudio } from '#test/support/encoded-audio.js'
import { cancelDuringWrite } from '#test/support/engine-faults.js'
import { writeTemporaryFile } from '#test/support/files.js'
import { createSine } from '#test/support/signals.js'
import { createTestEngine } from '#test/support/test-engine.js'
import { writeWav } from '#test/support/wav-file.js'

function writeTone (durationMs = 500) {
  return writeWav([createSine({ durationMs })])
}

function createM4aOptions (beatPath) {
  const graph = { sampleRate: 44100, beat: { path: beatPath, gainDb: 0 }, vocal: { gainDb: 0, reverb: 0, segments: [] } }
  return { graph, format: 'm4a', content: 'mix', outputPath: createTemporaryPath('mix.m4a') }
}

/** Makes one call in a new process whose PATH is `binaryDirectory`, and returns `{ result }` or `{ code, message }`. */
function callWithPath (binaryDirectory, method, argument) {
  const script = `
    import { createHostEngine } from '#dev/engine/host-engine.js'
    const [cacheDirectory, method, argument] = JSON.parse(process.argv[1])
    // A shell that stands in for ffmpeg crashes if it inherits the preloaded runtime of ThreadSanitizer.
    delete process.env.LD_PRELOAD
    const audioEngine = createHostEngine({ cacheDirectory })
    const outcome = await audioEngine[method](argument).then((result) => ({ result }), ({ code, message }) => ({ code, message }))
    console.log(JSON.stringify(outcome))
    audioEngine.close()`
  const callJson = JSON.stringify([createTemporaryDirectory(), method, argument])
  return JSON.parse(execFileSync(process.execPath, ['--input-type=module', '--eval', script, callJson], {
    cwd: PROJECT_DIRECTORY, env: { ...process.env, PATH: binaryDirectory }
  }))
}

function listFfmpegChildren () {
  // ps deadlocks if it inherits the preloaded runtime of a sanitizer.
  const lines = execFileSync('ps', ['-A', '-o', 'ppid=,comm='], { encoding: 'utf8', env: { PATH: process.env.PATH } }).split('\n')
  return lines.filter((line) => parseInt(line) === process.pid && /ffmpeg|ffprobe/.test(line))
}

test.each([1024, 22051])('an exported M4A reads back with the %d frames that went in', async (frameCount) => {
  const audioEngine = createTestEngine()
  const options = createM4aOptions(writeWav([createSine({ durationMs: 1000 }).subarray(0, frameCount)]))
  await audioEngine.exportMix(options)
  expect(await audioEngine.decodeInfo(options.outputPath)).toEqual({ sampleRate: 44100, channels: 2, frameCount })
})

test('a full disk while encoding gives NO_SPACE', async () => {
  const audioEngine = createTestEngine()
  await audioEngine.configureVirtualDevice({ writableByteCount: 1000 })
  await expect(audioEngine.exportMix(createM4aOptions(writeTone()))).rejects.toMatchObject({ code: 'NO_SPACE' })
})

test('an encoder that exits before reading its input gives its message', () => {
  const binaryDirectory = createTemporaryDirectory()
  writeFileSync(path.join(binaryDirectory, 'ffmpeg'), '#!/bin/sh\necho Unknown encoder >&2\nexit 1\n', { mode: 0o755 })
  expect(callWithPath(binaryDirectory, 'exportMix', createM4aOptions(writeTone(3000))))
    .toEqual({ code: 'IO_FAILED', message: expect.stringContaining('Unknown encoder') })
})

describe('a cancelled decode', () => {
  let cacheDirectory
  beforeEach(() => { cacheDirectory = createTemporaryDirectory() })

  async function cancelDecode (audioEngine) {
    // More frames than the socket buffers, so that ffmpeg is still running at the cancellation.
    const sourcePath = convertAudio(writeTone(10000), 'caf')
    await expect(cancelDuringWrite(audioEngine, cacheDirectory, () => audioEngine.prepareAudio(sourcePath)))
      .rejects.toMatchObject({ code: 'CANCELLED' })
  }

  test('leaves no child process', async () => {
    await cancelDecode(createTestEngine({ cacheDirectory }))
    expect(listFfmpegChildren()).toEqual([])
  })

  test('leaves no open descriptor', async () => {
    const audioEngine = createTestEngine({ cacheDirectory })
    await cancelDecode(audioEngine)
    const descriptorCount = readdirSync('/dev/fd').length
    await cancelDecode(audioEngine)
    expect(readdirSync('/dev/fd').length).toBeLessThanOrEqual(descriptorCount)
  })
})

describe('without ffmpeg', () => {
  const callWithoutFfmpeg = (method, argument) => callWithPath(createTemporaryDirectory(), method, argument)
  const codecUnavailable = { code: 'CODEC_UNAVAILABLE', message: expect.stringContaining('ffmpeg') }

  test('an MP3 decodes', () => {
    expect(callWithoutFfmpeg('decodeInfo', convertAudio(writeTone(), 'mp3'))).toMatchObject({ result: { frameCount: 22050 } })
  })

  test('decoding an M4A gives CODEC_UNAVAILABLE', () => {
    expect(callWithoutFfmpeg('decodeInfo', convertAudio(writeTone(), 'm4a'))).toEqual(codecUnavailable)
  })

  test('exporting an M4A gives CODEC_UNAVAILABLE', () => {
    expect(callWithoutFfmpeg('exportMix', createM4aOptions(writeTone()))).toEqual(codecUnavailable)
  })

  test('a file that is not audio gives DECODE_FAILED', () => {
    expect(callWithoutFfmpeg('decodeInfo', writeTemporaryFile('lyrics'))).toMatchObject({ code: 'DECODE_FAILED' })
  })
})
