import { createTemporaryDirectory } from '#test/support/cleanup.js'
import { interruptDuringWrite } from '#test/support/engine-faults.js'
import { createSine } from '#test/support/signals.js'
import { createTestEngine } from '#test/support/test-engine.js'

import { createBeatGraph, startTake } from './transport-support.js'

test('keeps the screen awake during a take', async () => {
  const { audioEngine } = await startTake()
  expect(await audioEngine.isWakeLockHeld()).toBe(true)
})

test('releases the wake lock after a take', async () => {
  const { audioEngine } = await startTake()
  await audioEngine.stopRecording()
  expect(await audioEngine.isWakeLockHeld()).toBe(false)
})

test('holds the wake lock for as long as an export runs', async () => {
  const audioEngine = createTestEngine()
  const directory = createTemporaryDirectory()
  const options = { graph: createBeatGraph(createSine({ durationMs: 100 })), format: 'wav', content: 'mix', outputPath: `${directory}/mix.wav` }
  await interruptDuringWrite(audioEngine, directory, () => audioEngine.exportMix(options), async () => {
    expect(await audioEngine.isWakeLockHeld()).toBe(true)
  })
  expect(await audioEngine.isWakeLockHeld()).toBe(false)
})
