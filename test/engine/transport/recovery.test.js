import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { appendFileSync, readFileSync, statSync, truncateSync, writeFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'

import { createTemporaryDirectory, createTemporaryPath, registerCleanup } from '#test/support/cleanup.js'
import { measureMaxDifference, sliceMs } from '#test/support/measurements.js'
import { createSine } from '#test/support/signals.js'
import { createTestEngine } from '#test/support/test-engine.js'
import { advanceClock } from '#test/support/virtual-device.js'
import { waitUntil } from '#test/support/wait-until.js'
import { readWav, writeWav } from '#test/support/wav-file.js'

import { SAMPLE_RATE, convertMsToFrames, readSamples, startTake } from './transport-support.js'

const RECORDER_SCRIPT_PATH = fileURLToPath(new URL('record-until-killed.js', import.meta.url))
// Under a sanitizer, capture can run several times slower than real time.
const CAPTURE_TIMEOUT_MS = 120000

test('recovers all but 0.1 s of a 20 s take after SIGKILL', async () => {
  const microphoneSamples = createSine({ durationMs: 20000 })
  const path = createTemporaryPath('take.wav')
  const scriptArguments = [createTemporaryDirectory(), writeWav([microphoneSamples]), path, 20000]
  const recorder = spawn(process.execPath, [RECORDER_SCRIPT_PATH, ...scriptArguments], { stdio: 'inherit' })
  registerCleanup(() => recorder.kill('SIGKILL'))
  await waitUntil(() => statSync(path, { throwIfNoEntry: false })?.size > 44 + 2 * convertMsToFrames(19900), CAPTURE_TIMEOUT_MS)
  recorder.kill('SIGKILL')
  await once(recorder, 'exit')

  await createTestEngine().repairRecording(path)
  const [recovered, sung] = [readSamples(path), microphoneSamples].map((samples) => sliceMs(samples, 5, 19900))
  expect(measureMaxDifference(recovered, sung)).toBeLessThan(0.001)
})

test('finalises the take when the engine is destroyed', async () => {
  const { audioEngine, path } = await startTake()
  await advanceClock(audioEngine, 1000)
  audioEngine.close()
  expect(readWav(path).frameCount).toBe(SAMPLE_RATE)
})

describe('repairRecording', () => {
  test('declares the whole frames that follow a stale length', async () => {
    const path = writeWav([new Float32Array(100)])
    appendFileSync(path, Buffer.alloc(2 * 50 + 1))
    expect(await createTestEngine().repairRecording(path)).toEqual({ sampleRate: SAMPLE_RATE, frameCount: 150 })
    expect(readFileSync(path)).toEqual(readFileSync(writeWav([new Float32Array(150)])))
  })

  test('leaves a complete file unchanged', async () => {
    const path = writeWav([createSine({ durationMs: 10 })])
    const originalBytes = readFileSync(path)
    await createTestEngine().repairRecording(path)
    expect(readFileSync(path)).toEqual(originalBytes)
  })

  test.each([0, 20, 44])('finds no frames in the first %i bytes of a take', async (byteCount) => {
    const path = writeWav([createSine({ durationMs: 10 })])
    truncateSync(path, byteCount)
    expect(await createTestEngine().repairRecording(path)).toMatchObject({ frameCount: 0 })
  })

  test('rejects a file that is not a WAV, and leaves it unchanged', async () => {
    const path = createTemporaryPath('take.wav')
    const text = 'not audio '.repeat(10)
    writeFileSync(path, text)
    await expect(createTestEngine().repairRecording(path)).rejects.toMatchObject({ code: 'DECODE_FAILED' })
    expect(readFileSync(path, 'utf8')).toBe(text)
  })

  test('rejects a missing file', async () => {
    await expect(createTestEngine().repairRecording(createTemporaryPath('take.wav'))).rejects.toMatchObject({ code: 'FILE_NOT_FOUND' })
  })
})
