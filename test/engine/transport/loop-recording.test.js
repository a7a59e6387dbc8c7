import { existsSync, readFileSync } from 'node:fs'

import { createTemporaryPath } from '#test/support/cleanup.js'
import { findPeakIndex } from '#test/support/measurements.js'
import { createSine } from '#test/support/signals.js'
import { NO_CLOCK_LIMIT, advanceClock } from '#test/support/virtual-device.js'
import { writeWav } from '#test/support/wav-file.js'

import { convertMsToFrames, createBeatGraph, createImpulse, readSamples, startTake } from './transport-support.js'

async function startLoopTake ({ settings, endMs = 1500, maxDurationMs = 2500 } = {}) {
  const passPathPrefix = createTemporaryPath('pass-')
  const graph = createBeatGraph(createImpulse({ durationMs: 2000, impulseMs: 800 }))
  const options = { graph, playFromMs: 0, startMs: 500, loop: { startMs: 500, endMs, passPathPrefix }, maxDurationMs }
  return { ...await startTake({ settings, options }), getPassPath: (passNumber) => `${passPathPrefix}${passNumber}.wav` }
}

test('writes one file for each pass', async () => {
  const { runToEnd, path, getPassPath } = await startLoopTake()
  expect((await runToEnd()).passes).toEqual([
    { path, frameCount: 44100 },
    { path: getPassPath(2), frameCount: 44100 },
    { path: getPassPath(3), frameCount: 22050 }
  ])
})

test('announces each later pass', async () => {
  const { runToEnd, events, getPassPath } = await startLoopTake()
  await runToEnd()
  expect(events.recordingPass).toEqual([2, 3].map((passNumber) => ({ passNumber, path: getPassPath(passNumber), previousFrameCount: 44100 })))
})

test('aligns ten passes alike, for a loop of a fractional length on 48 kHz hardware', async () => {
  const settings = { loopbackGain: 1, hardwareSampleRate: 48000, outputLatencyMs: 250, clockLimitMs: NO_CLOCK_LIMIT }
  const { runToEnd } = await startLoopTake({ settings, endMs: 1166.68, maxDurationMs: 6600 })
  const impulseFrames = (await runToEnd()).passes.map(({ path }) => findPeakIndex(readSamples(path)))
  expect(impulseFrames).toEqual(Array(10).fill(convertMsToFrames(300)))
})

test('reports bucket peaks under the pass that they belong to', async () => {
  const { runToEnd, events } = await startLoopTake()
  await runToEnd()
  const countBuckets = (passNumber) => events.inputLevel.filter((level) => level.passNumber === passNumber).flatMap((level) => level.bucketPeaks).length
  expect([1, 2, 3].map(countBuckets)).toEqual([100, 100, 50])
})

test('creates no file for a pass that has no audio', async () => {
  const { audioEngine, getPassPath } = await startLoopTake()
  await advanceClock(audioEngine, 1500)
  expect((await audioEngine.stopRecording()).passes).toHaveLength(1)
  expect(existsSync(getPassPath(2))).toBe(false)
})

test('keeps the earlier passes when the disk fills between two', async () => {
  const { runToEnd, path, getPassPath } = await startLoopTake({ settings: { writableByteCount: 44 + 2 * 44100 } })
  expect(await runToEnd()).toMatchObject({ reason: 'noSpace', passes: [{ path, frameCount: 44100 }] })
  expect(existsSync(getPassPath(2))).toBe(false)
})

test('ends rather than overwrite a file that has audio', async () => {
  const { runToEnd, path, getPassPath } = await startLoopTake()
  const originalBytes = readFileSync(writeWav([createSine({ durationMs: 100 })], { path: getPassPath(2) }))
  expect(await runToEnd()).toMatchObject({ reason: 'writeFailed', passes: [{ path }] })
  expect(readFileSync(getPassPath(2)).equals(originalBytes)).toBe(true)
})
