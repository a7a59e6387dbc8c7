import { findPeakIndex, measureMaxDifference, measureMaxStep, measurePeak } from '#test/support/measurements.js'
import { createNoise, createSine } from '#test/support/signals.js'
import { readWav, writeWav } from '#test/support/wav-file.js'

import { convertMsToFrames, createBeatGraph, createImpulse } from '../transport/transport-support.js'
import { createConstant, createSegment, createVocalGraph, exportGraph, renderGraph } from './mix-support.js'

async function renderVocalLevels (segmentFields, vocalFields) {
  const segment = createSegment(createConstant({ durationMs: 100 }), segmentFields)
  return (await renderGraph(createVocalGraph([segment], vocalFields))).map(measurePeak)
}

describe('the beat', () => {
  test.each([44100, 48000])('passes sample for sample at 0 dB and %i Hz', async (sampleRate) => {
    const path = writeWav([1, 2].map((seed) => createNoise({ durationMs: 300, seed, sampleRate })), { sampleRate })
    const channels = await renderGraph({ sampleRate, beat: { path, gainDb: 0 } })
    expect(readWav(path).channels.map((source, index) => measureMaxDifference(channels[index], source))).toEqual([0, 0])
  })

  test.each([-24, -6, 6])('plays a mono file in both channels at %i dB', async (gainDb) => {
    const graph = createBeatGraph(createConstant({ durationMs: 100 }))
    const channels = await renderGraph({ ...graph, beat: { ...graph.beat, gainDb } })
    const expectedLevel = expect.closeTo(0.25 * 10 ** (gainDb / 20), 4)
    expect(channels.map(measurePeak)).toEqual([expectedLevel, expectedLevel])
  })
})

describe('a segment', () => {
  test.each([
    [0, 1, 1],
    [-1, Math.SQRT2, 0],
    [0.5, Math.sqrt(0.5), Math.sqrt(1.5)]
  ])('keeps its power at pan %f', async (pan, leftGain, rightGain) => {
    expect(await renderVocalLevels({ pan })).toEqual([expect.closeTo(0.25 * leftGain, 4), expect.closeTo(0.25 * rightGain, 4)])
  })

  test('adds its gainDb to that of the vocal', async () => {
    const [level] = await renderVocalLevels({ gainDb: -12 }, { gainDb: 3 })
    expect(level).toBeCloseTo(0.25 * 10 ** (-9 / 20), 4)
  })

  test.each([500, -50])('plays from sourceOffsetMs at startMs %i', async (startMs) => {
    const segment = createSegment(createImpulse({ durationMs: 1000, impulseMs: 300 }), { startMs, sourceOffsetMs: 200, durationMs: 400 })
    const [left] = await renderGraph(createVocalGraph([segment]))
    expect(findPeakIndex(left)).toBe(convertMsToFrames(startMs + 100))
  })

  test('adds to a segment that it overlaps', async () => {
    const segments = [0, 50].map((startMs) => createSegment(createConstant({ durationMs: 100 }), { startMs }))
    const [left] = await renderGraph(createVocalGraph(segments))
    expect(left[convertMsToFrames(75)]).toBe(0.5)
  })
})

describe('muteFromMs', () => {
  const renderMutedVocal = () => renderGraph(createVocalGraph([createSegment(createConstant({ durationMs: 1000 }))], { reverb: 1, muteFromMs: 200 }))

  test('silences the vocal and its reverb', async () => {
    const [left] = await renderMutedVocal()
    expect(left.findLastIndex((sample) => sample !== 0) / convertMsToFrames(200)).toBeCloseTo(1, 3)
  })

  test('makes no click', async () => {
    const [left] = await renderMutedVocal()
    expect(measureMaxStep(left)).toBeLessThan(0.005)
  })
})

test.each([
  ['the end of the beat', { startMs: 0, reverb: 0 }, 1000],
  ['the end of a later segment', { startMs: 900, reverb: 0 }, 1400],
  ['the end of the reverb tail', { startMs: 900, reverb: 0.1 }, 3400]
])('the mix lasts until %s', async (_, { startMs, reverb }, expectedMs) => {
  const segment = createSegment(createSine({ durationMs: 500 }), { startMs })
  const [left] = await renderGraph({ ...createBeatGraph(createSine({ durationMs: 1000 })), ...createVocalGraph([segment], { reverb }) })
  expect(left.length).toBe(convertMsToFrames(expectedMs))
})

test.each([
  ['a pan above 1', { pan: 2 }, 'INVALID_ARGUMENT'],
  ['a negative durationMs', { durationMs: -1 }, 'INVALID_ARGUMENT'],
  ['a missing file', { path: '/missing/take.wav' }, 'FILE_NOT_FOUND']
])('rejects a segment with %s', async (_, fields, code) => {
  const graph = createVocalGraph([createSegment(createSine({ durationMs: 100 }), fields)])
  await expect(exportGraph(graph)).rejects.toMatchObject({ code })
})

test('rejects a file whose sample rate is not that of the graph', async () => {
  const graph = { ...createBeatGraph(createSine({ durationMs: 100 })), sampleRate: 48000 }
  await expect(exportGraph(graph)).rejects.toMatchObject({ code: 'INVALID_ARGUMENT', message: expect.stringContaining('44100') })
})
