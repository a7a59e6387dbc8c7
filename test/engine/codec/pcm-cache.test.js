import { copyFileSync, existsSync, mkdirSync, rmSync, truncateSync, utimesSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import { createTemporaryDirectory } from '#test/support/cleanup.js'
import { convertAudio } from '#test/support/encoded-audio.js'
import { interruptDuringWrite } from '#test/support/engine-faults.js'
import { listFiles } from '#test/support/files.js'
import { createSine } from '#test/support/signals.js'
import { collectEvents, createTestEngine } from '#test/support/test-engine.js'
import { readWav, writeWav } from '#test/support/wav-file.js'

let cacheDirectory
let audioEngine

beforeEach(() => {
  cacheDirectory = createTemporaryDirectory()
  audioEngine = createTestEngine({ cacheDirectory })
})

function writeFlac (durationMs = 1000) {
  return convertAudio(writeWav([createSine({ durationMs })]), 'flac')
}

function listCachedFrameCounts () {
  return listFiles(cacheDirectory).map((filePath) => readWav(filePath).frameCount)
}

function writeSparseCacheFile (relativePath, { byteCount = 0, lastUseSeconds = 0 } = {}) {
  const filePath = path.join(cacheDirectory, relativePath)
  mkdirSync(path.dirname(filePath), { recursive: true })
  writeFileSync(filePath, '')
  truncateSync(filePath, byteCount)
  utimesSync(filePath, lastUseSeconds, lastUseSeconds)
  return filePath
}

test('reads a plain WAV in place', async () => {
  await audioEngine.prepareAudio(writeWav([createSine({ durationMs: 100 })]))
  expect(listFiles(cacheDirectory)).toEqual([])
})

test('decodes a file once for calls at the same time and later', async () => {
  const flacPath = writeFlac()
  const progressEvents = collectEvents(audioEngine, 'progress')
  await Promise.all([1, 2, 3].map(() => audioEngine.prepareAudio(flacPath)))
  await audioEngine.prepareAudio(flacPath)
  expect(new Set(progressEvents.map(({ callId }) => callId)).size).toBe(1)
})

test('decodes a file again after it has changed', async () => {
  const flacPath = writeFlac()
  await audioEngine.prepareAudio(flacPath)
  copyFileSync(writeFlac(500), flacPath)
  await audioEngine.prepareAudio(flacPath)
  expect(listCachedFrameCounts()).toContain(22050)
})

test.each([
  ['the cache directory is removed', () => rmSync(cacheDirectory, { recursive: true })],
  ['the cached file is cut off', () => truncateSync(listFiles(cacheDirectory)[0], 1000)],
  ['the cached file is emptied', () => truncateSync(listFiles(cacheDirectory)[0], 0)]
])('rebuilds the cached file after %s', async (_, damageCache) => {
  const flacPath = writeFlac()
  await audioEngine.prepareAudio(flacPath)
  damageCache()
  await audioEngine.prepareAudio(flacPath)
  expect(listCachedFrameCounts()).toEqual([44100])
})

test('succeeds when the cache directory is removed during decoding', async () => {
  const flacPath = writeFlac()
  const removeCache = () => rmSync(cacheDirectory, { recursive: true })
  await expect(interruptDuringWrite(audioEngine, cacheDirectory, () => audioEngine.prepareAudio(flacPath), removeCache)).resolves.toBeNull()
})

test('evicts the least recently used file above 500 MB', async () => {
  const filePaths = [1000, 2000].map((lastUseSeconds) => writeSparseCacheFile(`pcm/${lastUseSeconds}.wav`, { byteCount: 250e6, lastUseSeconds }))
  await audioEngine.prepareAudio(writeFlac())
  expect(filePaths.map((filePath) => existsSync(filePath))).toEqual([false, true])
})

test('a new engine removes only the partial files in the cache directory', () => {
  writeSparseCacheFile('pcm/first.wav.0.partial')
  writeSparseCacheFile('other/nested/second.1.partial')
  const completePath = writeSparseCacheFile('pcm/third.wav')
  createTestEngine({ cacheDirectory })
  expect(listFiles(cacheDirectory)).toEqual([completePath])
})

test('a full disk gives NO_SPACE and leaves no file', async () => {
  await audioEngine.configureVirtualDevice({ writableByteCount: 1000 })
  await expect(audioEngine.prepareAudio(writeFlac())).rejects.toMatchObject({ code: 'NO_SPACE' })
  expect(listFiles(cacheDirectory)).toEqual([])
})
