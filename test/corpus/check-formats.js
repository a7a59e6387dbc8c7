// Usage: node test/corpus/check-formats.js DIRECTORY
// Imports every file that DIRECTORY/expected.json lists, and compares the result with its entry.
import assert from 'node:assert/strict'
import { existsSync, readFileSync } from 'node:fs'
import path from 'node:path'

import { buildAddon } from '#dev/engine/build-addon.js'
import { createTemporaryPath, runCleanups } from '#test/support/cleanup.js'
import { findPeakIndex } from '#test/support/measurements.js'
import { createTestEngine } from '#test/support/test-engine.js'
import { readWav } from '#test/support/wav-file.js'

const ERROR_CODES_BY_REJECT_REASON = { unreadable: 'DECODE_FAILED', tooLong: 'DURATION_LIMIT' }
const SONG_SAMPLE_RATES = [44100, 48000]
const CONVERTED_SAMPLE_RATE = 48000
// Keeps a click above full scale away from the limiter.
const BEAT_GAIN_DB = -12

function assertNear (name, actual, expected, tolerance = 0) {
  assert(Math.abs(actual - expected) <= tolerance, `${name} is ${actual}; expected ${expected} ± ${tolerance}`)
}

/** Finds the click in an export, which is the beat as it is heard. */
async function findClickFrame (audioEngine, beat) {
  const outputPath = createTemporaryPath('mix.wav')
  const graph = {
    sampleRate: beat.sampleRate,
    beat: { path: beat.path, gainDb: BEAT_GAIN_DB },
    vocal: { gainDb: 0, reverb: 0, segments: [] }
  }
  await audioEngine.exportMix({ graph, format: 'wav', content: 'mix', outputPath })
  return findPeakIndex(readWav(outputPath).channels[0])
}

async function checkRejectedFile (sourcePath, expected) {
  const outputDirectory = createTemporaryPath('song')
  await assert.rejects(createTestEngine().importBeat(sourcePath, outputDirectory), { code: ERROR_CODES_BY_REJECT_REASON[expected.rejectReason] })
  assert(!existsSync(outputDirectory), 'outputDirectory was left behind')
}

async function checkAcceptedFile (sourcePath, expected) {
  const audioEngine = createTestEngine()
  const info = await audioEngine.decodeInfo(sourcePath)
  assertNear('sampleRate', info.sampleRate, expected.sampleRate)
  assertNear('channels', info.channels, expected.channels)
  assertNear('frameCount', info.frameCount, expected.frameCount, expected.frameTolerance)

  const beat = await audioEngine.importBeat(sourcePath, createTemporaryPath('song'))
  const isConverted = !SONG_SAMPLE_RATES.includes(expected.sampleRate)
  const rateRatio = beat.sampleRate / expected.sampleRate
  const conversionTolerance = isConverted ? 1 : 0
  assertNear('stored sampleRate', beat.sampleRate, isConverted ? CONVERTED_SAMPLE_RATE : expected.sampleRate)
  assertNear('stored channels', beat.channels, Math.min(expected.channels, 2))
  assertNear('stored frameCount', beat.frameCount, info.frameCount * rateRatio, conversionTolerance)
  assert(isConverted || readFileSync(beat.path).equals(readFileSync(sourcePath)), 'the stored file differs from the source')

  if (expected.clickFrame === null) return
  const clickTolerance = expected.clickTolerance * rateRatio + conversionTolerance
  assertNear('clickFrame', await findClickFrame(audioEngine, beat), expected.clickFrame * rateRatio, clickTolerance)
}

if (process.argv.length !== 3) {
  console.error('Usage: node test/corpus/check-formats.js DIRECTORY')
  process.exit(2)
}
const directory = path.resolve(process.argv[2])
const entries = JSON.parse(readFileSync(path.join(directory, 'expected.json'), 'utf8'))

buildAddon()
let failedCount = 0
for (const expected of entries) {
  // The verdict "either" allows a refusal, but this engine is meant to accept those formats too.
  const checkFile = expected.verdict === 'reject' ? checkRejectedFile : checkAcceptedFile
  try {
    await checkFile(path.join(directory, expected.file), expected)
  } catch (error) {
    failedCount++
    console.error(`${expected.file}: ${error.message}`)
  }
  await runCleanups()
}
console.log(`${entries.length - failedCount} passed, ${failedCount} failed`)
process.exitCode = failedCount > 0 ? 1 : 0
