import { readFileSync, readdirSync } from 'node:fs'
import path from 'node:path'

import { createLayeredGraph } from '#test/support/layered-graph.js'
import { measureMaxDifference, sliceMs } from '#test/support/measurements.js'
import { concatenateSignals, createNoise, createSilence, createSine } from '#test/support/signals.js'
import { collectEvents, createTestEngine, waitForEvent } from '#test/support/test-engine.js'
import { writeWav } from '#test/support/wav-file.js'

import { createBeatGraph, readSamples, startPlayback } from '../transport/transport-support.js'
import { INT16_STEP, createExportOptions, createSegment, createVocalGraph, exportGraph, renderGraph } from './mix-support.js'

const createShortGraph = () => createBeatGraph(createSine({ durationMs: 1000 }))
const listOutputDirectory = ({ outputPath }) => readdirSync(path.dirname(outputPath))

// The reverb and the limiter are at work where the second chunk of a WAV export starts, at 47.55 s.
function createTwoChunkGraph () {
  const { vocal } = createLayeredGraph({ layerCount: 4, durationMs: 4000 })
  return createVocalGraph(vocal.segments.map((segment) => ({ ...segment, startMs: 44000 })), { gainDb: 6, reverb: 1 })
}

describe.each(['wav', 'm4a'])('as %s', (format) => {
  test('resolves with the format and length that the file decodes to', async () => {
    const audioEngine = createTestEngine()
    const options = createExportOptions(createShortGraph(), { format })
    const expected = { sampleRate: 44100, channels: 2, frameCount: 44100 }
    expect(await audioEngine.exportMix(options)).toEqual(expected)
    expect(await audioEngine.readBack(options.outputPath)).toMatchObject(expected)
  })

  test('reports progress up to 1', async () => {
    const audioEngine = createTestEngine()
    const events = collectEvents(audioEngine, 'progress')
    await exportGraph(createShortGraph(), { audioEngine, format })
    expect(events.length).toBeGreaterThan(2)
    expect(events.at(-1)).toMatchObject({ method: 'exportMix', fraction: 1 })
  })

  test('leaves no file when it is cancelled', async () => {
    const audioEngine = createTestEngine({ threadCount: 1 })
    const options = createExportOptions(createVocalGraph([createSegment(createSine({ durationMs: 100 }), { startMs: 1500000 })]), { format })
    const call = audioEngine.exportMix(options)
    await waitForEvent(audioEngine, 'progress', () => listOutputDirectory(options).length > 0)
    audioEngine.cancelCall(call.callId)
    await expect(call).rejects.toMatchObject({ code: 'CANCELLED' })
    expect(listOutputDirectory(options)).toEqual([])
  })

  test('leaves no file when the disk fills', async () => {
    const audioEngine = createTestEngine()
    const options = createExportOptions(createShortGraph(), { format })
    await audioEngine.configureVirtualDevice({ writableByteCount: 2000 })
    await expect(audioEngine.exportMix(options)).rejects.toMatchObject({ code: 'NO_SPACE' })
    expect(listOutputDirectory(options)).toEqual([])
  })
})

test('the vocal content has no beat and the length of the mix', async () => {
  const vocalGraph = createVocalGraph([createSegment(createSine({ durationMs: 300, frequencyHz: 700 }), { startMs: 100 })])
  const [vocalAlone] = await renderGraph(vocalGraph)
  const [actual] = await renderGraph({ ...createShortGraph(), ...vocalGraph }, { content: 'vocal' })
  expect(measureMaxDifference(actual, concatenateSignals(vocalAlone, createSilence({ durationMs: 600 })))).toBe(0)
})

test('a WAV equals playback to within 16-bit rounding where two chunks meet', async () => {
  const graph = createTwoChunkGraph()
  const { runToEnd, outputCapturePath } = await startPlayback(graph, { settings: { framesPerCallback: 2048 } })
  await runToEnd()
  const [played, exported] = [outputCapturePath, await exportGraph(graph)].map((wavPath) => sliceMs(readSamples(wavPath), 47000, 50000))
  expect(measureMaxDifference(played, exported)).toBeLessThan(0.6 * INT16_STEP)
})

test('a WAV is identical for any thread count', async () => {
  const graph = createTwoChunkGraph()
  const [first, second] = await Promise.all([1, 3].map((threadCount) => exportGraph(graph, { audioEngine: createTestEngine({ threadCount }) })))
  expect(readFileSync(first).equals(readFileSync(second))).toBe(true)
})

describe('the decoded peak of an M4A', () => {
  async function measureDecodedPeakDb (graph) {
    const audioEngine = createTestEngine()
    return (await audioEngine.readBack(await exportGraph(graph, { audioEngine, format: 'm4a' }))).peakDbfs
  }

  test.each([['a limited', 0.99], ['an unlimited', 0.65]])('is at most −1 dBFS for %s square wave, which AAC overshoots', async (_, amplitude) => {
    const samples = createSine({ durationMs: 1000, frequencyHz: 220 }).map((sample) => amplitude * Math.sign(sample))
    const peakDb = await measureDecodedPeakDb(createBeatGraph(samples))
    expect(peakDb).toBeLessThanOrEqual(-1)
    expect(peakDb).toBeGreaterThan(-6)
  })

  // Its spectrum is too wide to encode exactly, and its constant envelope leaves the error no headroom.
  function createNoiseModulatedTone (seed) {
    let phaseRadians = 0
    return createNoise({ durationMs: 1000, amplitude: 0.6, seed }).map((noiseSample) => {
      phaseRadians += 1 + noiseSample
      return Math.sin(phaseRadians)
    })
  }

  test('is at most −1 dBFS for a mix that needs a second pass', async () => {
    const beat = { path: writeWav([1, 2].map(createNoiseModulatedTone)), gainDb: 0 }
    expect(await measureDecodedPeakDb({ sampleRate: 44100, beat })).toBeLessThanOrEqual(-1)
  })

  test('is that of the mix if the mix is quiet', async () => {
    expect(await measureDecodedPeakDb(createShortGraph())).toBeCloseTo(-12, 0)
  })
})

test.each([
  ['an unknown format', { format: 'ogg' }],
  ['an unknown content', { content: 'beat' }],
  ['a graph without audio', { graph: { sampleRate: 44100 } }]
])('rejects %s', async (_, fields) => {
  const options = { ...createExportOptions(createShortGraph()), ...fields }
  await expect(createTestEngine().exportMix(options)).rejects.toMatchObject({ code: 'INVALID_ARGUMENT' })
})
