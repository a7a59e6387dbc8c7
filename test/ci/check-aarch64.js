// Renders one song on this machine and, cross-compiled for the phones' processor, under qemu. The files must
// be identical. Needs g++-aarch64-linux-gnu, qemu-user, ffmpeg and the packages of check-turbo-module.js.
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { cpSync, readFileSync } from 'node:fs'
import { after, test } from 'node:test'

import { createTemporaryDirectory, runCleanups } from '#test/support/cleanup.js'
import { convertCentsToHz } from '#test/support/pitch-meter.js'
import { concatenateSignals, createNoise, createSine } from '#test/support/signals.js'
import { writeWav } from '#test/support/wav-file.js'

import { buildDriver } from './build-driver.js'

// A beat that must be decoded, resampled and limited, and three off-key notes with a breath between them.
function writeInputs () {
  const directory = createTemporaryDirectory()
  const beat = [1, 2].map((seed) => createNoise({ durationMs: 4000, amplitude: 0.7, seed }))
  execFileSync('ffmpeg', ['-v', 'error', '-i', writeWav(beat), '-ar', '32000', `${directory}/beat.mp3`])

  const sampleRate = 48000
  const parts = [5730, 6360, 6935].flatMap((cents) => [
    createSine({ durationMs: 800, frequencyHz: convertCentsToHz(cents), sampleRate }),
    createNoise({ durationMs: 200, amplitude: 0.02, sampleRate })
  ])
  writeWav([concatenateSignals(...parts)], { sampleRate, path: `${directory}/raw.wav` })
  return directory
}

const inputDirectory = writeInputs()

function renderSong (command, ...args) {
  const directory = createTemporaryDirectory()
  cpSync(inputDirectory, directory, { recursive: true })
  execFileSync(command, args, { cwd: directory, stdio: 'inherit' })
  return directory
}

const hostDirectory = renderSong(buildDriver('render-song', 'clang'))
const armDirectory = renderSong('qemu-aarch64', '-L', '/usr/aarch64-linux-gnu', buildDriver('render-song', 'aarch64'))

after(runCleanups)

test('tuning changes the take on aarch64', () => {
  assert.ok(!readFileSync(`${armDirectory}/tuned.wav`).equals(readFileSync(`${armDirectory}/raw.wav`)))
})

for (const fileName of ['song/beat.wav', 'take.pitch', 'tuned.wav', 'mix.wav']) {
  test(`${fileName} is identical on aarch64`, () => {
    assert.ok(readFileSync(`${armDirectory}/${fileName}`).equals(readFileSync(`${hostDirectory}/${fileName}`)))
  })
}
