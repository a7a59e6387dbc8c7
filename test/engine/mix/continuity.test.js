import { measureMaxDifference, measureMaxStep, measureRms, sliceMs } from '#test/support/measurements.js'
import { createSine } from '#test/support/signals.js'
import { advanceClock } from '#test/support/virtual-device.js'

import { createBeatGraph, readSamples, startPlayback } from '../transport/transport-support.js'
import { createSegment, createVocalGraph, renderGraph } from './mix-support.js'

// The largest step of these tones is 0.005, and a cut through one is about 0.2.
const MAX_SMOOTH_STEP = 0.015

const createTone = (frequencyHz = 131) => createSine({ durationMs: 2000, frequencyHz })

describe.each([
  ['the vocal level', (segment) => createVocalGraph([segment], { gainDb: -24 })],
  ['the reverb', (segment) => createVocalGraph([segment], { reverb: 1 })],
  ['the nudge', (segment) => createVocalGraph([{ ...segment, startMs: 4 }])],
  ['the pan', (segment) => createVocalGraph([{ ...segment, pan: 1 }])],
  ['muteFromMs', (segment) => createVocalGraph([segment], { muteFromMs: 0 })],
  ['the take', () => createVocalGraph([createSegment(createTone(98))])]
])('a change of %s during playback', (_, createChangedGraph) => {
  async function playWithChange () {
    const segment = createSegment(createTone())
    const changedGraph = createChangedGraph(segment)
    const { audioEngine, runToEnd, outputCapturePath } = await startPlayback(createVocalGraph([segment]))
    await advanceClock(audioEngine, 300)
    await audioEngine.updateMix(changedGraph)
    await runToEnd()
    return { output: readSamples(outputCapturePath), changedGraph }
  }

  test('makes no click', async () => {
    expect(measureMaxStep((await playWithChange()).output)).toBeLessThan(MAX_SMOOTH_STEP)
  })

  test('then sounds like the export of the new graph', async () => {
    const { output, changedGraph } = await playWithChange()
    const [exported] = await renderGraph(changedGraph)
    expect(measureMaxDifference(sliceMs(output, 600, 1500), sliceMs(exported, 600, 1500))).toBeLessThan(0.0001)
  })
})

describe('the seam of a loop', () => {
  async function playLoop (graph, loop) {
    const { audioEngine, outputCapturePath } = await startPlayback(graph, { options: { loop } })
    await advanceClock(audioEngine, 1600)
    await audioEngine.pausePlayback()
    return sliceMs(readSamples(outputCapturePath), 0, 1500)
  }

  test.each([0, 101])('makes no click when the loop starts at %i ms', async (startMs) => {
    const output = await playLoop(createBeatGraph(createTone()), { startMs, endMs: 502 })
    expect(measureMaxStep(output)).toBeLessThan(MAX_SMOOTH_STEP)
  })

  test('carries the reverb into the next pass', async () => {
    const graph = createVocalGraph([createSegment(createTone(440), { startMs: 300, durationMs: 150 })], { reverb: 1 })
    const output = await playLoop(graph, { startMs: 0, endMs: 500 })
    const [unlooped] = await renderGraph(graph)
    expect(measureRms(sliceMs(output, 500, 800)) / measureRms(sliceMs(unlooped, 500, 800))).toBeCloseTo(1, 2)
  })
})
