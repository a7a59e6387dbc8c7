import { truncateSync } from 'node:fs'
import { setTimeout as sleep } from 'node:timers/promises'

import { createTemporaryPath } from '#test/support/cleanup.js'
import { createLayeredGraph } from '#test/support/layered-graph.js'
import { measureMaxDifference, measureMaxStep, measurePeak, sliceMs } from '#test/support/measurements.js'
import { concatenateSignals, createNoise, createSine } from '#test/support/signals.js'
import { createTestEngine, waitForEvent } from '#test/support/test-engine.js'
import { NO_CLOCK_LIMIT, PHONE_LIKE_SETTINGS, advanceClock, createFastEngine } from '#test/support/virtual-device.js'
import { waitUntil } from '#test/support/wait-until.js'
import { readWav } from '#test/support/wav-file.js'

import { SAMPLE_RATE, createBeatGraph, readSamples, startPlayback } from './transport-support.js'

const createSineGraph = () => createBeatGraph(createSine({ durationMs: 2000 }))

test.each([1, 3, 8])('equals the export to within 16-bit rounding, with %i panned takes, reverb and limiting', async (layerCount) => {
  const graph = createLayeredGraph({ layerCount, durationMs: 500 })
  const { audioEngine, runToEnd, outputCapturePath } = await startPlayback(graph, { settings: { isCallbackSizeVaried: true } })
  await runToEnd()
  const outputPath = createTemporaryPath('export.wav')
  await audioEngine.exportMix({ graph, format: 'wav', content: 'mix', outputPath })

  const playedChannels = readWav(outputCapturePath).channels
  const differences = readWav(outputPath).channels.map((exported, index) => measureMaxDifference(playedChannels[index].subarray(0, exported.length), exported))
  expect(Math.max(...differences)).toBeLessThanOrEqual(0.51 / 32768)
})

test('converts the mix to the sample rate of the hardware', async () => {
  const { runToEnd, outputCapturePath } = await startPlayback(createSineGraph(), { settings: { hardwareSampleRate: 48000 } })
  await runToEnd()
  const [played, expected] = [readSamples(outputCapturePath), createSine({ durationMs: 2000, sampleRate: 48000 })].map((samples) => sliceMs(samples, 10, 1990, 48000))
  expect(measureMaxDifference(played, expected)).toBeLessThan(0.0001)
})

test('starts at startMs', async () => {
  const graph = createBeatGraph(createNoise({ durationMs: 1000 }))
  const { runToEnd, outputCapturePath } = await startPlayback(graph, { options: { startMs: 600 } })
  await runToEnd()
  expect(measureMaxDifference(sliceMs(readSamples(outputCapturePath), 10, 400), sliceMs(readSamples(graph.beat.path), 610, 1000))).toBe(0)
})

test('leaves the microphone closed', async () => {
  const { audioEngine } = await startPlayback(createSineGraph())
  expect(await audioEngine.getVirtualDeviceStatus()).toMatchObject({ isOutputOpen: true, isInputOpen: false })
})

test('repeats a loop without a gap', async () => {
  const graph = createBeatGraph(createSine({ durationMs: 500, frequencyHz: 100 }))
  const { audioEngine, outputCapturePath } = await startPlayback(graph, { options: { loop: { startMs: 200, endMs: 500 } } })
  await advanceClock(audioEngine, 2000)
  await audioEngine.pausePlayback()
  expect(measureMaxDifference(readSamples(outputCapturePath), createSine({ durationMs: 2000, frequencyHz: 100 }))).toBeLessThan(0.0001)
})

test('keeps its timing through underruns', async () => {
  const graph = createBeatGraph(createNoise({ durationMs: 30000 }))
  const { audioEngine, outputCapturePath } = await startPlayback(graph, { settings: { isClockFreeRunning: true, clockSpeed: 100000, framesPerCallback: 4096 } })
  let clockMs = 0
  async function countDropoutsInNext (durationMs) {
    const getDropoutCount = async () => (await audioEngine.getVirtualDeviceStatus()).outputCallbacks.dropoutCount
    const previousCount = await getDropoutCount()
    await advanceClock(audioEngine, clockMs += durationMs)
    return await getDropoutCount() - previousCount
  }
  await waitUntil(async () => await countDropoutsInNext(400) > 0)
  // Each step is longer than a callback and no faster than real time, so the render thread catches up.
  await waitUntil(async () => {
    await sleep(100)
    return await countDropoutsInNext(100) === 0
  })
  await audioEngine.pausePlayback()

  const [played, expected] = [outputCapturePath, graph.beat.path].map((path) => sliceMs(readSamples(path), clockMs - 1, clockMs))
  expect(measureMaxDifference(played, expected)).toBe(0)
})

describe('position', () => {
  test('is the position being heard, after the output latency', async () => {
    const { audioEngine, events } = await startPlayback(createSineGraph(), { settings: { outputLatencyMs: 250 }, options: { startMs: 100 } })
    await advanceClock(audioEngine, 1000)
    await waitUntil(() => events.position.at(-1)?.positionMs >= 850)
    expect(events.position.at(-1)).toEqual({ positionMs: 850 })
  })

  test('never moves backwards, whatever the timestamps do', async () => {
    const settings = { ...PHONE_LIKE_SETTINGS, clockSpeed: 4, clockLimitMs: NO_CLOCK_LIMIT }
    const { endEvent, events } = await startPlayback(createSineGraph(), { settings })
    await endEvent
    const positionsMs = events.position.map(({ positionMs }) => positionMs)
    expect(positionsMs).toEqual(positionsMs.toSorted((first, second) => first - second))
  })
})

describe('pausePlayback', () => {
  test('returns the position inside a loop', async () => {
    const { audioEngine } = await startPlayback(createSineGraph(), { options: { loop: { startMs: 200, endMs: 500 } } })
    await advanceClock(audioEngine, 1150)
    expect(await audioEngine.pausePlayback()).toEqual({ positionMs: 250 })
  })

  test('closes the output without a playbackEnd event', async () => {
    const { audioEngine, events } = await startPlayback(createSineGraph())
    await audioEngine.pausePlayback()
    expect(await audioEngine.getVirtualDeviceStatus()).toMatchObject({ isOutputOpen: false })
    expect(events.playbackEnd).toEqual([])
  })

  test('fades out, as a start inside the song fades in', async () => {
    const graph = createBeatGraph(new Float32Array(SAMPLE_RATE).fill(0.5))
    const { audioEngine, outputCapturePath } = await startPlayback(graph, {
      settings: { clockSpeed: 1, clockLimitMs: NO_CLOCK_LIMIT },
      options: { startMs: 100, loop: { startMs: 100, endMs: 900 } }
    })
    await waitForEvent(audioEngine, 'position', ({ positionMs }) => positionMs > 120)
    await audioEngine.pausePlayback()
    const samples = concatenateSignals([0], readSamples(outputCapturePath), [0])
    expect(measurePeak(samples)).toBeCloseTo(0.5)
    expect(measureMaxStep(samples)).toBeLessThan(0.005)
  })

  test('needs no earlier playback', async () => {
    expect(await createTestEngine().pausePlayback()).toEqual({ positionMs: 0 })
  })
})

describe('playbackEnd', () => {
  test('reports the end of the mix', async () => {
    const { runToEnd } = await startPlayback(createSineGraph())
    expect(await runToEnd()).toEqual({ positionMs: 2000, reason: 'ended' })
  })

  test('comes without timestamps too', async () => {
    const { runToEnd } = await startPlayback(createSineGraph(), { settings: { timestampDelayMs: 3600000 } })
    expect(await runToEnd()).toEqual({ positionMs: 2000, reason: 'ended' })
  })

  test('waits until the last frame has left the output', async () => {
    const { runToEnd, outputCapturePath } = await startPlayback(createSineGraph(), { settings: { outputLatencyMs: 1000 } })
    await runToEnd()
    expect(readWav(outputCapturePath).frameCount).toBeGreaterThanOrEqual(3 * SAMPLE_RATE)
  })

  test.each([
    ['interruption', { type: 'interruption' }],
    ['background', { type: 'background' }],
    ['deviceReset', { type: 'rateChange', sampleRate: 16000 }]
  ])('follows an interruption event with reason %s', async (reason, fault) => {
    const { audioEngine, endEvent, events } = await startPlayback(createSineGraph())
    await advanceClock(audioEngine, 500)
    await audioEngine.injectDeviceFault(fault)
    expect(await endEvent).toEqual({ positionMs: 500, reason })
    expect(events.interruption).toEqual([{ reason }])
  })

  test('reports unplugged headphones', async () => {
    const { audioEngine, endEvent } = await startPlayback(createSineGraph())
    await audioEngine.configureVirtualDevice({ route: { type: 'speaker', name: 'Speaker' } })
    expect(await endEvent).toMatchObject({ reason: 'routeChange' })
  })

  test('reports callbacks that stop', async () => {
    const { audioEngine, runToEnd } = await startPlayback(createSineGraph())
    await advanceClock(audioEngine, 500)
    await audioEngine.injectDeviceFault({ type: 'callbackStall' })
    expect(await runToEnd()).toEqual({ positionMs: 500, reason: 'deviceReset' })
  })

  test('reports a file that can no longer be read', async () => {
    const graph = createSineGraph()
    const { runToEnd } = await startPlayback(graph, { options: { startMs: -1000 } })
    truncateSync(graph.beat.path)
    expect(await runToEnd()).toMatchObject({ reason: 'readFailed' })
  })
})

test('rejects mixPlay when the device cannot be opened', async () => {
  const audioEngine = await createFastEngine({ isUnavailable: true })
  await expect(audioEngine.mixPlay(createSineGraph())).rejects.toMatchObject({ code: 'DEVICE_UNAVAILABLE' })
})
