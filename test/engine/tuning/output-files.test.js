import { createHash } from 'node:crypto'
import { readFileSync, readdirSync, symlinkSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import { createTemporaryPath } from '#test/support/cleanup.js'
import { cancelDuringWrite } from '#test/support/engine-faults.js'
import { concatenateSignals } from '#test/support/signals.js'
import { collectEvents, createTestEngine } from '#test/support/test-engine.js'
import { TAKE_ID, createTuneSettings } from '#test/support/tuned-take.js'
import { readWav, writeWav } from '#test/support/wav-file.js'

import { A3, createSibilant, createVoice } from './generated-voice.js'
import { measureNoteError } from './pitch-contour.js'

const voice = createVoice({ cents: A3 + 30 })

/** The checksum of every file in the take's directory, by file name. */
function computeChecksums ({ rawPath }) {
  const directory = path.dirname(rawPath)
  return Object.fromEntries(readdirSync(directory).map((fileName) =>
    [fileName, createHash('sha256').update(readFileSync(path.join(directory, fileName))).digest('hex')]
  ))
}

test.each([[44100, 16], [48000, 24], [48000, 32]])('the tuned file of a %i Hz, %i-bit take has its format and length', async (sampleRate, bitDepth) => {
  const settings = createTuneSettings(voice, { sampleRate, bitDepth })
  expect(await createTestEngine().renderTune(TAKE_ID, settings)).toEqual({ sampleRate, frameCount: voice.length })
  expect(readWav(settings.tunedPath)).toMatchObject({ sampleRate, bitDepth, frameCount: voice.length })
})

test('tunes a stereo file to mono', async () => {
  const settings = createTuneSettings(voice, { rawPath: writeWav([voice, voice]) })
  await createTestEngine().renderTune(TAKE_ID, settings)
  const { channels } = readWav(settings.tunedPath)
  expect(channels).toHaveLength(1)
  expect(measureNoteError(channels[0], A3)).toBeLessThan(1)
})

test.each([0, 1, 300, 1500])('tunes a take of %i samples', async (frameCount) => {
  const settings = createTuneSettings(voice.subarray(0, frameCount), { keepVibrato: true })
  await createTestEngine().renderTune(TAKE_ID, settings)
  expect(readWav(settings.tunedPath).frameCount).toBe(frameCount)
})

test('leaves the raw file unchanged', async () => {
  const settings = createTuneSettings(voice)
  const checksums = computeChecksums(settings)
  await createTestEngine().renderTune(TAKE_ID, settings)
  expect(computeChecksums(settings)).toMatchObject(checksums)
})

test('writes the same files for any thread count', async () => {
  const take = concatenateSignals(...Array(6).fill([voice, createSibilant()]).flat())
  const [expectedChecksums, ...otherChecksums] = await Promise.all([1, 2, 4].map(async (threadCount) => {
    const settings = createTuneSettings(take, { bitDepth: 32, speedMs: 40, keepVibrato: true })
    await createTestEngine({ threadCount }).renderTune(TAKE_ID, settings)
    return computeChecksums(settings)
  }))
  expect(otherChecksums).toEqual([expectedChecksums, expectedChecksums])
})

test('reports progress that rises to 1', async () => {
  const audioEngine = createTestEngine()
  const events = collectEvents(audioEngine, 'progress')
  await audioEngine.renderTune(TAKE_ID, createTuneSettings(voice))
  expect(events[0].fraction).toBeLessThan(0.5)
  expect(events.at(-1).fraction).toBe(1)
})

describe('a second render leaves the files of the first', () => {
  let audioEngine, settings, checksums

  beforeEach(async () => {
    audioEngine = createTestEngine()
    settings = createTuneSettings(voice)
    await audioEngine.renderTune(TAKE_ID, { ...settings, strength: 50 })
    checksums = computeChecksums(settings)
  })

  test('when the disk fills', async () => {
    await audioEngine.configureVirtualDevice({ writableByteCount: 20000 })
    await expect(audioEngine.renderTune(TAKE_ID, settings)).rejects.toMatchObject({ code: 'NO_SPACE' })
    expect(computeChecksums(settings)).toEqual(checksums)
  })

  test('when it is cancelled while it writes', async () => {
    const pitchCurvePath = createTemporaryPath('take.pitch')
    const startRender = () => audioEngine.renderTune(TAKE_ID, { ...settings, pitchCurvePath })
    await expect(cancelDuringWrite(audioEngine, path.dirname(pitchCurvePath), startRender)).rejects.toMatchObject({ code: 'CANCELLED' })
    expect(computeChecksums(settings)).toEqual(checksums)
  })
})

test.each([
  ['renderTune', 'tunedPath', 'rawPath'],
  ['renderTune', 'pitchCurvePath', 'rawPath'],
  ['renderTune', 'pitchCurvePath', 'tunedPath'],
  ['analyzeTake', 'pitchCurvePath', 'rawPath']
])('%s refuses a %s that is the %s', async (method, fieldName, otherFieldName) => {
  const settings = createTuneSettings(voice)
  await expect(createTestEngine()[method](TAKE_ID, { ...settings, [fieldName]: settings[otherFieldName] })).rejects.toMatchObject({
    code: 'INVALID_ARGUMENT',
    message: `${fieldName} is ${settings[otherFieldName]}; expected a file other than ${otherFieldName}`
  })
})

test('refuses a tunedPath that reaches the raw file through a symbolic link', async () => {
  const settings = createTuneSettings(voice)
  const linkPath = createTemporaryPath('link')
  symlinkSync(path.dirname(settings.rawPath), linkPath)
  const render = createTestEngine().renderTune(TAKE_ID, { ...settings, tunedPath: path.join(linkPath, 'raw.wav') })
  await expect(render).rejects.toMatchObject({ code: 'INVALID_ARGUMENT' })
})

test.each([['key', 12], ['scale', 'dorian'], ['strength', 101], ['speedMs', -1], ['keepVibrato', 'yes'], ['sampleRate', 4000]])(
  'rejects a %s of %p',
  async (fieldName, value) => {
    const render = createTestEngine().renderTune(TAKE_ID, createTuneSettings(voice, { [fieldName]: value }))
    await expect(render).rejects.toMatchObject({ code: 'INVALID_ARGUMENT', message: expect.stringContaining(fieldName) })
  }
)

test('rejects a missing raw file', async () => {
  const settings = createTuneSettings(voice, { rawPath: createTemporaryPath('missing.wav') })
  await expect(createTestEngine().renderTune(TAKE_ID, settings)).rejects.toMatchObject({ code: 'FILE_NOT_FOUND' })
})

test('rejects a raw file that is not audio', async () => {
  const settings = createTuneSettings(voice)
  writeFileSync(settings.rawPath, 'lyrics')
  await expect(createTestEngine().renderTune(TAKE_ID, settings)).rejects.toMatchObject({ code: 'DECODE_FAILED' })
})
