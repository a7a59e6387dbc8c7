import fc from 'fast-check'

import { buildMixGraph, computeBalancedLevels, computeMatchingGainDb, computeSongLengthMs } from '#core/mix/index.js'
import { arrangeTakes } from '#core/takes/index.js'
import { createSongFixture, createTakeFixture } from '#test/support/song-fixtures.js'

const buildGraph = (song, vocalSource) => buildMixGraph(song, arrangeTakes(song.takes), '/documents', vocalSource)

describe('buildMixGraph', () => {
  test("carries the song's levels and each take's level and pan, with absolute paths", () => {
    const take = createTakeFixture({ startMs: 1000, gainDb: 4, pan: -0.5 })
    const song = createSongFixture({ takes: [take], vocalDb: 2, beatDb: -9, reverb: 0.3 })
    expect(buildGraph(song)).toEqual({
      sampleRate: 44100,
      beat: { path: `/documents/${song.beat.filePath}`, gainDb: -9 },
      vocal: {
        gainDb: 2,
        reverb: 0.3,
        segments: [{ path: `/documents/${take.rawPath}`, startMs: 1000, sourceOffsetMs: 0, durationMs: 10000, gainDb: 4, pan: -0.5 }]
      }
    })
  })

  test('keeps a take in time after a trim and a punch-in', () => {
    const verse = createTakeFixture({ startMs: 1000, routeOffsetMs: 100, nudgeMs: 20, trimStartMs: 500 })
    const line = createTakeFixture({ number: 2, startMs: 4000, durationMs: 2000 })
    expect(buildGraph(createSongFixture({ takes: [verse, line] })).vocal.segments).toMatchObject([
      { startMs: 1420, sourceOffsetMs: 500, durationMs: 2580 },
      { startMs: 4000, sourceOffsetMs: 0, durationMs: 2000 },
      { startMs: 6000, sourceOffsetMs: 5080, durationMs: 4920 }
    ])
  })

  test.each([
    ['tuned', 'none', null, 'raw.wav'],
    ['tuned', 'ready', 'tuned.wav', 'tuned.wav'],
    ['tuned', 'rendering', 'tuned.wav', 'tuned.wav'],
    ['tuned', 'failed', 'tuned.wav', 'tuned.wav'],
    ['tunedIfReady', 'ready', 'tuned.wav', 'tuned.wav'],
    ['tunedIfReady', 'failed', 'tuned.wav', 'raw.wav'],
    ['raw', 'ready', 'tuned.wav', 'raw.wav']
  ])('with vocalSource %s, renderState %s and tunedPath %s plays %s', (vocalSource, renderState, tunedPath, expectedFileName) => {
    const takes = [createTakeFixture({ rawPath: 'raw.wav', tune: { renderState, tunedPath } })]
    expect(buildGraph(createSongFixture({ takes }), vocalSource).vocal.segments[0].path).toBe(`/documents/${expectedFileName}`)
  })
})

test.each([
  ['the end of the beat when the take ends earlier', { startMs: 0 }, 0.15, 60000],
  ['the end of a later take', { startMs: 55000 }, 0, 65000],
  ['the end of the reverb tail', { startMs: 49000 }, 0.15, 61000],
  ['the end of the beat when a later take is muted', { startMs: 55000, muted: true }, 0.15, 60000]
])('the song length is %s', (description, takeFields, reverb, expectedLengthMs) => {
  expect(computeSongLengthMs(createSongFixture({ reverb }), arrangeTakes([createTakeFixture(takeFields)]))).toBe(expectedLengthMs)
})

describe('computeBalancedLevels', () => {
  // Returns the loudness of the beat and of each take with the levels applied.
  function balanceLoudness (beatLufs, takeLufsValues) {
    const { beatDb, vocalDb, gainDbByTakeId } = computeBalancedLevels(beatLufs, takeLufsValues.map((lufs, takeId) => ({ takeId, lufs })))
    return { beatLufs: beatLufs + beatDb, takeLufsValues: takeLufsValues.map((lufs, takeId) => lufs + vocalDb + gainDbByTakeId[takeId]) }
  }

  test('puts every ordinary take 1 LU above any ordinary beat', () => {
    const createLufsArbitrary = (min, max) => fc.double({ min, max, noNaN: true })
    fc.assert(fc.property(createLufsArbitrary(-30, -4), fc.array(createLufsArbitrary(-44, -6), { minLength: 1 }), (sourceLufs, sourceTakeLufsValues) => {
      const { beatLufs, takeLufsValues } = balanceLoudness(sourceLufs, sourceTakeLufsValues)
      return takeLufsValues.every((lufs) => Math.abs(lufs - beatLufs - 1) < 0.3)
    }))
  })

  test('keeps a -8 LUFS beat above -16 LUFS under a -36 LUFS voice', () => {
    expect(balanceLoudness(-8, [-36])).toEqual({ beatLufs: -15.5, takeLufsValues: [-14.5] })
  })

  test('lowers the beat to a voice that cannot be raised enough', () => {
    expect(balanceLoudness(-8, [-50])).toEqual({ beatLufs: -21, takeLufsValues: [-20] })
  })

  test('does not lower the beat for one inaudible take among others', () => {
    expect(balanceLoudness(-8, [-20, -60]).beatLufs).toBe(-15.5)
  })

  test('levels the voice over a silent beat', () => {
    expect(computeBalancedLevels(null, [{ takeId: 'first', lufs: -30 }])).toEqual({ beatDb: 0, vocalDb: 0, gainDbByTakeId: { first: 15.5 } })
  })
})

test.each([[-30, 14], [-12, -4], [-60, 24]])('a take at %d LUFS matches one at -20 LUFS and +4 dB with gainDb %d', (lufs, expectedGainDb) => {
  expect(computeMatchingGainDb({ lufs, referenceLufs: -20, referenceGainDb: 4 })).toBe(expectedGainDb)
})
