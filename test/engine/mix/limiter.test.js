import { measureWithFfmpeg } from '#test/support/ffmpeg-meter.js'
import { convertGainToDb, measureMaxDifference, measurePeak, measureToneAmplitude, sliceMs } from '#test/support/measurements.js'
import { concatenateSignals, createNoise, createSilence, createSine } from '#test/support/signals.js'
import { writeWav } from '#test/support/wav-file.js'

import { SAMPLE_RATE, createBeatGraph, readSamples } from '../transport/transport-support.js'
import { exportGraph, renderGraph } from './mix-support.js'

const DURATION_MS = 500

const createSignal = (getSample) => createSilence({ durationMs: DURATION_MS }).map((_, index) => getSample(index))
const createLoudGraph = (...channels) => ({ sampleRate: SAMPLE_RATE, beat: { path: writeWav(channels), gainDb: 6 } })

test.each([
  ['white noise', createNoise({ durationMs: DURATION_MS, amplitude: 1 })],
  ['clipped noise', createNoise({ durationMs: DURATION_MS }).map(Math.sign)],
  ['a square wave', createSine({ durationMs: DURATION_MS, frequencyHz: 3001 }).map(Math.sign)],
  ['a tone whose peaks all lie between samples', createSignal((index) => Math.sin(Math.PI * (index + 0.5) / 2))],
  ['a sweep to 20 kHz', createSignal((index) => Math.sin(index ** 2 / 15500))],
  ['pairs of full-scale samples', createSignal((index) => index % 4999 < 2 ? 1 : 0)]
])('keeps the true peak of %s at or below −1 dBTP', async (_, samples) => {
  const { truePeakDb } = measureWithFfmpeg(await exportGraph(createLoudGraph(samples)))
  expect(truePeakDb).toBeLessThanOrEqual(-1)
})

test('passes a tone 0.2 dB below the ceiling sample for sample', async () => {
  const graph = createBeatGraph(createSine({ durationMs: DURATION_MS, amplitude: 10 ** (-1.2 / 20) }))
  const [left] = await renderGraph(graph)
  expect(measureMaxDifference(left, readSamples(graph.beat.path))).toBe(0)
})

test('leaves a loud tone within 0.2 dB of the ceiling', async () => {
  const [left] = await renderGraph(createLoudGraph(createSine({ durationMs: DURATION_MS, amplitude: 0.9 })))
  expect(convertGainToDb(measurePeak(left))).toBeGreaterThan(-1.2)
})

test('does not distort a loud bass note', async () => {
  const [left] = await renderGraph(createLoudGraph(createSine({ durationMs: DURATION_MS, frequencyHz: 40, amplitude: 0.9 })))
  expect(convertGainToDb(measureToneAmplitude(left, 120) / measureToneAmplitude(left, 40))).toBeLessThan(-70)
})

test('lowers both channels alike', async () => {
  const channels = [0.9, 0.09].map((amplitude) => createSine({ durationMs: DURATION_MS, amplitude }))
  const [left, right] = await renderGraph(createLoudGraph(...channels))
  expect(measurePeak(right) / measurePeak(left)).toBeCloseTo(0.1, 3)
})

test.each([['until 10 ms before', 0, 190], ['from 700 ms after', 1000, 1200]])('changes no sample %s a loud passage', async (_, startMs, endMs) => {
  const graph = createBeatGraph(concatenateSignals(
    createSine({ durationMs: 200 }), createSine({ durationMs: 100, amplitude: 0.99 }), createSine({ durationMs: 900 })
  ))
  const [left] = await renderGraph(graph)
  expect(measureMaxDifference(sliceMs(left, startMs, endMs), sliceMs(readSamples(graph.beat.path), startMs, endMs))).toBe(0)
})
