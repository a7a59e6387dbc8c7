import { truncateSync } from 'node:fs'

import { createTemporaryPath } from '#test/support/cleanup.js'
import { measureMaxDifference, sliceMs } from '#test/support/measurements.js'
import { createNoise, createSine } from '#test/support/signals.js'
import { waitForEvent } from '#test/support/test-engine.js'
import { NO_CLOCK_LIMIT, advanceClock, removeClockLimit } from '#test/support/virtual-device.js'
import { writeWav } from '#test/support/wav-file.js'

import { SAMPLE_RATE, createBeatGraph, readSamples, startTake, waitForRecordedMs } from './transport-support.js'

const FAULT_TIME_MS = 1000

async function stallCallbacks (audioEngine) {
  await audioEngine.injectDeviceFault({ type: 'callbackStall' })
  await removeClockLimit(audioEngine)
}

describe.each([
  { cause: 'a call', reason: 'interruption', injectFault: (audioEngine) => audioEngine.injectDeviceFault({ type: 'interruption' }) },
  { cause: 'a screen lock', reason: 'background', injectFault: (audioEngine) => audioEngine.injectDeviceFault({ type: 'background' }) },
  { cause: 'unplugging', reason: 'routeChange', injectFault: (audioEngine) => audioEngine.configureVirtualDevice({ route: { type: 'speaker', name: 'Speaker' } }) },
  { cause: 'a change from 48 to 16 kHz', reason: 'deviceReset', injectFault: (audioEngine) => audioEngine.injectDeviceFault({ type: 'rateChange', sampleRate: 16000 }) },
  { cause: 'callbacks that stop', reason: 'inputStalled', injectFault: stallCallbacks },
  // The last write ends in the middle of a frame.
  { cause: 'a full disk', reason: 'noSpace', injectFault: removeClockLimit, settings: { writableByteCount: 44 + 2 * SAMPLE_RATE + 1 } }
])('after $cause in the middle of a take', ({ reason, injectFault, settings }) => {
  async function recordUntilFault () {
    const microphoneSamples = createSine({ durationMs: 2000 })
    const take = await startTake({ settings: { microphonePath: writeWav([microphoneSamples]), hardwareSampleRate: 48000, ...settings } })
    await advanceClock(take.audioEngine, FAULT_TIME_MS)
    await injectFault(take.audioEngine)
    return { ...take, microphoneSamples, result: await take.endEvent }
  }

  test(`the take ends with reason ${reason} and holds everything that was sung`, async () => {
    const { result, path, microphoneSamples } = await recordUntilFault()
    expect(result).toMatchObject({ reason, frameCount: SAMPLE_RATE })
    // The resampler rings at the two abrupt edges.
    const [recorded, sung] = [readSamples(path), microphoneSamples].map((samples) => sliceMs(samples, 5, FAULT_TIME_MS - 5))
    expect(measureMaxDifference(recorded, sung)).toBeLessThan(0.001)
  })

  test('the microphone is closed', async () => {
    const { audioEngine } = await recordUntilFault()
    expect(await audioEngine.getVirtualDeviceStatus()).toMatchObject({ isInputOpen: false, isOutputOpen: false })
  })

  test('playback and recording work', async () => {
    const { audioEngine, path } = await recordUntilFault()
    await audioEngine.configureVirtualDevice({ clockLimitMs: NO_CLOCK_LIMIT, writableByteCount: -1 })
    const [playbackEnd] = await Promise.all([waitForEvent(audioEngine, 'playbackEnd'), audioEngine.mixPlay({ sampleRate: SAMPLE_RATE, beat: { path } })])
    const [recordingEnd] = await Promise.all([
      waitForEvent(audioEngine, 'recordingEnd'),
      audioEngine.startRecording(createTemporaryPath('next.wav'), SAMPLE_RATE, { maxDurationMs: 100 })
    ])
    expect([playbackEnd, recordingEnd]).toMatchObject([{ reason: 'ended', positionMs: FAULT_TIME_MS }, { reason: 'durationLimit', frameCount: 4410 }])
  })
})

test.each([
  ['the JavaScript thread', () => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 3000)],
  ['the disk', (audioEngine) => audioEngine.injectDeviceFault({ type: 'diskStall', durationMs: 3000 })]
])('has no gap and no shift when %s stalls for 3 s in real time', async (_, startStall) => {
  const microphonePath = writeWav([createNoise({ durationMs: 3200 })])
  const { audioEngine, endEvent, path } = await startTake({
    settings: { microphonePath, clockSpeed: 1, isClockFreeRunning: true, clockLimitMs: NO_CLOCK_LIMIT },
    options: { maxDurationMs: 3200 }
  })
  await startStall(audioEngine)
  await endEvent
  expect(measureMaxDifference(readSamples(path), readSamples(microphonePath))).toBe(0)
})

test('keeps capturing and metering through 8 s in which no write completes', async () => {
  const take = await startTake({ settings: { outputCapturePath: '', framesPerCallback: 1024 } })
  await take.audioEngine.injectDeviceFault({ type: 'diskStall', durationMs: 60000 })
  await advanceClock(take.audioEngine, 8000)
  await waitForRecordedMs(take, 8000)
  await take.audioEngine.injectDeviceFault({ type: 'diskStall', durationMs: 0 })
  expect(await take.audioEngine.stopRecording()).toMatchObject({ frameCount: 8 * SAMPLE_RATE })
})

test('continues the take when the beat can no longer be read', async () => {
  const graph = createBeatGraph(createSine({ durationMs: 100 }))
  const { runToEnd } = await startTake({ options: { graph, startMs: -8000, maxDurationMs: 15000 } })
  truncateSync(graph.beat.path)
  expect(await runToEnd()).toMatchObject({ reason: 'durationLimit', frameCount: 15 * SAMPLE_RATE })
})
