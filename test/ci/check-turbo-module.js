// Compiles the core and the real TurboModules with Clang and libc++, and runs the app's AudioEngine through
// them on JavaScriptCore. Needs clang-19, libc++-19-dev, libc++abi-19-dev and libjavascriptcoregtk-4.1-dev.
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { writeFileSync } from 'node:fs'
import { afterEach, test } from 'node:test'

import { build } from 'vite'

import { PROJECT_DIRECTORY } from '#dev/engine/build-addon.js'
import { createTemporaryDirectory, createTemporaryPath, runCleanups } from '#test/support/cleanup.js'
import { sliceMs } from '#test/support/measurements.js'
import { convertCentsToHz, measurePitchCents } from '#test/support/pitch-meter.js'
import { createSine } from '#test/support/signals.js'
import { readWav, writeWav } from '#test/support/wav-file.js'

import { buildDriver } from './build-driver.js'

async function bundleScenarios () {
  const lib = { entry: `${PROJECT_DIRECTORY}/test/ci/turbo-module-scenarios.js`, formats: ['iife'], name: 'scenarios' }
  const [{ output }] = await build({ configFile: false, logLevel: 'warn', build: { lib, write: false, minify: false } })
  return output[0].code
}

const driverPath = buildDriver('run-scripts', 'clang')
const bundle = await bundleScenarios()

/** Runs the scenarios in one process, with a reload after each, and returns their results. */
function runScenarios (scenarioNames, options) {
  const directory = createTemporaryDirectory()
  for (const name of scenarioNames) {
    writeFileSync(`${directory}/${name}`, `${bundle}
      scenarios.${name}(${JSON.stringify({ directory, ...options })})
        .then((result) => ({ result }), (error) => ({ error: String(error) }))
        .then((outcome) => finishScript(JSON.stringify(outcome)))`)
  }
  const output = execFileSync(driverPath, scenarioNames, { cwd: directory, encoding: 'utf8', timeout: 60000 })
  return output.trim().split('\n').map((line) => {
    const { result, error } = JSON.parse(line)
    assert.ifError(error)
    return result
  })
}

function writeBeat () {
  return writeWav([createSine({ durationMs: 2000, frequencyHz: 1000, amplitude: 0.5 })])
}

afterEach(runCleanups)

test('imports, records, tunes and exports a song', () => {
  const microphonePath = writeWav([createSine({ durationMs: 2000, frequencyHz: convertCentsToHz(6930) })])
  const [{ recording, outputPath }] = runScenarios(['produceSong'], { beatPath: writeBeat(), microphonePath })

  assert.equal(recording.frameCount, 44100)
  const exportedCents = measurePitchCents(sliceMs(readWav(outputPath).channels[0], 400, 600))
  assert.ok(Math.abs(exportedCents - 6900) < 2, `the export is at ${exportedCents} cents; expected 6900`)
})

test('returns bytes as a Uint8Array', () => {
  const [{ isUint8Array, peaks }] = runScenarios(['readWaveform'], { beatPath: writeBeat() })
  assert.ok(isUint8Array)
  assert.ok(Math.abs(peaks[1] - 128) <= 1, `the peak is ${peaks[1]}; expected half of 255`)
})

test('delivers an event with its payload', () => {
  const [{ callId, progress }] = runScenarios(['waitForProgress'], { beatPath: writeBeat() })
  assert.equal(progress.callId, callId)
  assert.equal(progress.method, 'importBeat')
})

test('rejects with the code and the UTF-8 message of an engine error', () => {
  const [{ code, message }] = runScenarios(['decodeMissingFile'], { path: createTemporaryPath('Café 🎤.mp3') })
  assert.equal(code, 'FILE_NOT_FOUND')
  assert.match(message, /Café 🎤\.mp3/)
})

test('cancels a call', () => {
  const [{ code }] = runScenarios(['cancelImport'], { beatPath: writeBeat() })
  assert.equal(code, 'CANCELLED')
})

test('finalises a running take on reload', () => {
  const path = createTemporaryPath('take.wav')
  const [{ recordedMs }] = runScenarios(['leaveRecordingRunning'], { path })
  assert.ok(readWav(path).channels[0].length >= Math.floor(recordedMs * 44.1))
})

test('starts a new engine after a reload during a call', () => {
  const [, { peaks }] = runScenarios(['waitForProgress', 'readWaveform'], { beatPath: writeBeat() })
  assert.ok(peaks.length > 0)
})

const files = [{ uri: 'file:///Inbox/C%23%20beat.mp3', name: 'C# beat.mp3' }, { uri: 'content://media/7', name: null }]

test('keeps incoming files until they are taken, and does not return them after a reload', () => {
  assert.deepEqual(runScenarios(['addFiles', 'takeFiles', 'takeFiles'], { files }), [null, files, []])
})

test('emits an event for an incoming file', () => {
  assert.deepEqual(runScenarios(['takeFilesOnEvent'], { files }), [files])
})
