import { existsSync, readFileSync, statSync } from 'node:fs'

import { createTemporaryPath } from '#test/support/cleanup.js'
import { measureMaxDifference, measurePeak, sliceMs } from '#test/support/measurements.js'
import { measurePitchCents } from '#test/support/pitch-meter.js'
import { createNoise, createSine } from '#test/support/signals.js'
import { createTestEngine } from '#test/support/test-engine.js'
import { advanceClock, createFastEngine } from '#test/support/virtual-device.js'
import { waitUntil } from '#test/support/wait-until.js'
import { readWav, writeWav } from '#test/support/wav-file.js'

import { SAMPLE_RATE, createBeatGraph, createImpulse, readSamples, startPlayback, startTake } from './transport-support.js'

test('records the microphone file from its first sample', async () => {
  const microphonePath = writeWav([createNoise({ durationMs: 1000 })])
  const { audioEngine, path } = await startTake({ settings: { microphonePath } })
  await advanceClock(audioEngine, 1000)
  await audioEngine.stopRecording()
  expect(readFileSync(path).equals(readFileSync(microphonePath))).toBe(true)
})

test('describes the take in the result of stopRecording and in recordingEnd', async () => {
  const { audioEngine, path, events } = await startTake()
  await advanceClock(audioEngine, 100)
  const result = await audioEngine.stopRecording()
  expect(result).toEqual({ sampleRate: SAMPLE_RATE, frameCount: 4410, reason: 'stopped', passes: [{ path, frameCount: 4410 }] })
  expect(events.recordingEnd).toEqual([result])
})

test.each([16000, 48000])('keeps pitch and length on %i Hz hardware', async (hardwareSampleRate) => {
  const microphonePath = writeWav([createSine({ durationMs: 1000 })])
  const { audioEngine, path } = await startTake({ settings: { microphonePath, hardwareSampleRate } })
  await advanceClock(audioEngine, 1000)
  await audioEngine.stopRecording()
  expect(readWav(path)).toMatchObject({ sampleRate: SAMPLE_RATE, frameCount: SAMPLE_RATE })
  expect(measurePitchCents(sliceMs(readSamples(path), 400, 600))).toBeCloseTo(6900, 0)
})

test('stops by itself at exactly 10:00', async () => {
  const { runToEnd, path } = await startTake({ sampleRate: 8000, settings: { outputCapturePath: '', framesPerCallback: 1024 } })
  expect(await runToEnd()).toMatchObject({ reason: 'durationLimit', frameCount: 600 * 8000 })
  expect(statSync(path).size).toBe(44 + 2 * 600 * 8000)
})

test('continues past the end of the beat', async () => {
  const { runToEnd } = await startTake({ options: { graph: createBeatGraph(createSine({ durationMs: 100 })), maxDurationMs: 8000 } })
  expect(await runToEnd()).toMatchObject({ frameCount: 8 * SAMPLE_RATE })
})

test('returns the take from stopRecording after the engine has ended it', async () => {
  const { audioEngine, runToEnd } = await startTake({ options: { maxDurationMs: 100 } })
  const take = await runToEnd()
  expect(await audioEngine.stopRecording()).toEqual(take)
})

test('returns no passes from stopRecording when nothing was recorded', async () => {
  expect(await createTestEngine().stopRecording()).toMatchObject({ frameCount: 0, passes: [] })
})

describe('the pre-roll', () => {
  const options = { startMs: -2000, recordPointMs: 0, clickTimesMs: [-2000, -1500, -1000, -500], maxDurationMs: 2100 }

  test('leaves no file when it is stopped', async () => {
    const { audioEngine, path } = await startTake({ options })
    await advanceClock(audioEngine, 1990)
    expect(await audioEngine.stopRecording()).toMatchObject({ frameCount: 0, passes: [] })
    expect(existsSync(path)).toBe(false)
  })

  test('is kept in a take that passes the record point', async () => {
    const { audioEngine } = await startTake({ options })
    await advanceClock(audioEngine, 2010)
    expect(await audioEngine.stopRecording()).toMatchObject({ frameCount: 88641 })
  })

  test('keeps its clicks out of the take', async () => {
    const { runToEnd, path } = await startTake({ options })
    await runToEnd()
    expect(measurePeak(readSamples(path))).toBe(0)
  })

  test('reports negative song positions', async () => {
    const { audioEngine, events } = await startTake({ options })
    await advanceClock(audioEngine, 500)
    await waitUntil(() => events.position.at(-1)?.positionMs >= -1500)
    expect(events.position.at(-1)).toEqual({ positionMs: -1500 })
  })
})

describe('inputLevel', () => {
  async function recordImpulse () {
    const microphonePath = writeWav([createImpulse({ durationMs: 1000, impulseMs: 255 })])
    const { runToEnd, events } = await startTake({ settings: { microphonePath }, options: { maxDurationMs: 1000 } })
    await runToEnd()
    return events.inputLevel
  }

  test('has one bucket peak for each 10 ms', async () => {
    const bucketPeaks = (await recordImpulse()).flatMap((level) => level.bucketPeaks)
    expect(bucketPeaks).toEqual(Array.from({ length: 100 }, (_, index) => index === 25 ? 0.5 : 0))
  })

  test('reports each peak once', async () => {
    expect((await recordImpulse()).map(({ peak }) => peak).filter((peak) => peak > 0)).toEqual([0.5])
  })
})

describe('startRecording', () => {
  test('never overwrites a file that has audio', async () => {
    const path = writeWav([createSine({ durationMs: 100 })])
    const originalBytes = readFileSync(path)
    await expect(createTestEngine().startRecording(path, SAMPLE_RATE)).rejects.toMatchObject({ code: 'INVALID_ARGUMENT' })
    expect(readFileSync(path).equals(originalBytes)).toBe(true)
  })

  test.each([
    ['DEVICE_UNAVAILABLE', { isUnavailable: true }],
    ['NO_SPACE', { writableByteCount: 10 }]
  ])('rejects with %s for %j, with no file and the microphone closed', async (code, settings) => {
    const audioEngine = await createFastEngine(settings)
    const path = createTemporaryPath('take.wav')
    await expect(audioEngine.startRecording(path, SAMPLE_RATE)).rejects.toMatchObject({ code })
    expect(existsSync(path)).toBe(false)
    expect(await audioEngine.getVirtualDeviceStatus()).toMatchObject({ isInputOpen: false })
  })

  test('rejects a playFromMs after startMs', async () => {
    const call = createTestEngine().startRecording(createTemporaryPath('take.wav'), SAMPLE_RATE, { playFromMs: 5, startMs: 0 })
    await expect(call).rejects.toMatchObject({ code: 'INVALID_ARGUMENT', message: expect.stringContaining('options.playFromMs is 5') })
  })

  test('stops playback without a playbackEnd event', async () => {
    const { audioEngine, events } = await startPlayback(createBeatGraph(createSine({ durationMs: 1000 })))
    await audioEngine.startRecording(createTemporaryPath('take.wav'), SAMPLE_RATE)
    expect(events.playbackEnd).toEqual([])
  })
})

describe('while a take runs', () => {
  test.each([
    ['mixPlay', () => [{ sampleRate: SAMPLE_RATE }]],
    ['playClicks', () => [{ count: 1, intervalMs: 500 }]],
    ['startRecording', () => [createTemporaryPath('second.wav'), SAMPLE_RATE]]
  ])('%s is rejected and the take continues', async (method, createArguments) => {
    const { audioEngine, runToEnd } = await startTake({ options: { maxDurationMs: 100 } })
    await expect(audioEngine[method](...createArguments())).rejects.toMatchObject({ code: 'DEVICE_UNAVAILABLE' })
    expect(await runToEnd()).toMatchObject({ reason: 'durationLimit' })
  })

  test('pausePlayback, seekPlayback and updateMix leave the beat unchanged', async () => {
    const graph = createBeatGraph(createNoise({ durationMs: 7000 }))
    const { audioEngine, runToEnd, outputCapturePath } = await startTake({ options: { graph, maxDurationMs: 9000 } })
    await audioEngine.pausePlayback()
    await audioEngine.seekPlayback(500)
    await audioEngine.updateMix({ sampleRate: SAMPLE_RATE })
    await runToEnd()
    expect(measureMaxDifference(sliceMs(readSamples(outputCapturePath), 0, 7000), readSamples(graph.beat.path))).toBe(0)
  })
})
