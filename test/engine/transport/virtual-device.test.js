import { createTemporaryPath } from '#test/support/cleanup.js'
import { measureMaxDifference } from '#test/support/measurements.js'
import { concatenateSignals, createNoise, createSilence } from '#test/support/signals.js'
import { createTestEngine } from '#test/support/test-engine.js'
import { writeWav } from '#test/support/wav-file.js'

import { SAMPLE_RATE, readSamples, startTake } from './transport-support.js'

test.each([
  ['is followed by silence', false],
  ['repeats with isMicrophoneRepeated', true]
])('the microphone file %s', async (_, isMicrophoneRepeated) => {
  const microphonePath = writeWav([createNoise({ durationMs: 100 })])
  const { runToEnd, path } = await startTake({ settings: { microphonePath, isMicrophoneRepeated }, options: { maxDurationMs: 200 } })
  await runToEnd()
  const fileSamples = readSamples(microphonePath)
  const expected = concatenateSignals(fileSamples, isMicrophoneRepeated ? fileSamples : createSilence({ durationMs: 100 }))
  expect(measureMaxDifference(readSamples(path), expected)).toBe(0)
})

test('writableByteCount falls by the size of a take, and not by the output capture', async () => {
  const { audioEngine, runToEnd } = await startTake({ settings: { writableByteCount: 10000 }, options: { maxDurationMs: 100 } })
  await runToEnd()
  expect(await audioEngine.getVirtualDeviceStatus()).toMatchObject({ writableByteCount: 10000 - 44 - 2 * 4410 })
})

test('a full disk does not outlive its engine', async () => {
  const audioEngine = createTestEngine()
  await audioEngine.configureVirtualDevice({ writableByteCount: 0 })
  audioEngine.close()
  await expect(createTestEngine().startRecording(createTemporaryPath('take.wav'), SAMPLE_RATE)).resolves.toBeNull()
})
