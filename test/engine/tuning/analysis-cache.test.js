import { readFileSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import { createTemporaryDirectory } from '#test/support/cleanup.js'
import { interruptDuringWrite } from '#test/support/engine-faults.js'
import { collectEvents, createTestEngine } from '#test/support/test-engine.js'
import { TAKE_ID, createTuneSettings } from '#test/support/tuned-take.js'
import { readWav, writeWav } from '#test/support/wav-file.js'

import { A3, A4, createVoice } from './generated-voice.js'
import { measureNoteError } from './pitch-contour.js'

const voice = createVoice({ cents: A3 + 30 })
let audioEngine, entryDirectory, settings

function getEntryPath () {
  return path.join(entryDirectory, readdirSync(entryDirectory)[0])
}

async function renderTunedBytes () {
  await audioEngine.renderTune(TAKE_ID, settings)
  return readFileSync(settings.tunedPath)
}

beforeEach(() => {
  const cacheDirectory = createTemporaryDirectory()
  audioEngine = createTestEngine({ cacheDirectory })
  entryDirectory = path.join(cacheDirectory, 'pitch')
  settings = createTuneSettings(voice)
})

test('renderTune reuses the entry that analyzeTake wrote', async () => {
  await audioEngine.analyzeTake(TAKE_ID, settings)
  const inode = statSync(getEntryPath()).ino
  await audioEngine.renderTune(TAKE_ID, settings)
  expect(statSync(getEntryPath()).ino).toBe(inode)
})

test('overlapping calls analyse a take once', async () => {
  const events = collectEvents(audioEngine, 'progress')
  await Promise.all([audioEngine.analyzeTake(TAKE_ID, settings), audioEngine.renderTune(TAKE_ID, settings)])
  // A call that finds the entry reports no progress in its first half.
  const analyzingMethods = new Set(events.filter(({ fraction }) => fraction < 0.5).map(({ method }) => method))
  expect(analyzingMethods.size).toBe(1)
})

test('analyses again after the raw file changes', async () => {
  await audioEngine.renderTune(TAKE_ID, settings)
  writeWav([createVoice({ cents: A4 - 30, durationMs: 700 })], { path: settings.rawPath })
  await audioEngine.renderTune(TAKE_ID, settings)
  expect(measureNoteError(readWav(settings.tunedPath).channels[0], A4)).toBeLessThan(1)
})

test('renders the same file after the cache directory is removed', async () => {
  const expectedBytes = await renderTunedBytes()
  rmSync(path.dirname(entryDirectory), { recursive: true })
  expect(expectedBytes.equals(await renderTunedBytes())).toBe(true)
})

test('completes a render if the cache is emptied while the entry is written', async () => {
  const emptyCache = () => rmSync(entryDirectory, { recursive: true })
  await interruptDuringWrite(audioEngine, entryDirectory, () => audioEngine.renderTune(TAKE_ID, settings), emptyCache)
  expect(measureNoteError(readWav(settings.tunedPath).channels[0], A3)).toBeLessThan(1)
})

test.each([
  ['intact', (bytes) => bytes],
  ['empty', () => Buffer.alloc(0)],
  ['truncated', (bytes) => bytes.subarray(0, -20)],
  ['zeroed', (bytes) => bytes.fill(0)],
  ['overwritten in its header', (bytes) => bytes.fill(0xff, 0, 8)],
  ['overwritten in its marks', (bytes) => bytes.fill(0x7f, 1000, 1008)]
])('renders the same file from an entry that is %s', async (_, damageBytes) => {
  const expectedBytes = await renderTunedBytes()
  writeFileSync(getEntryPath(), damageBytes(readFileSync(getEntryPath())))
  expect(expectedBytes.equals(await renderTunedBytes())).toBe(true)
})
