import { createDefaultLoop } from '#core/playback/index.js'
import { appendTempoTap, computeTapTempo, listBeatsBefore } from '#core/tempo/index.js'
import { createSongFixture } from '#test/support/song-fixtures.js'

// Slightly uneven, as a played beat is.
const ANALYSIS = { bpm: 120, beatTimesMs: [100, 610, 1100, 1590, 2100], keys: [] }
const createAnalyzedSong = (bpm) => createSongFixture({ bpm, beat: { analysis: ANALYSIS } })

describe('listBeatsBefore', () => {
  test('assumes 120 BPM from 0:00 until the song has a tempo', () => {
    expect(listBeatsBefore(createSongFixture(), 1200, 4)).toEqual([-500, 0, 500, 1000])
  })

  test('returns the detected beats, without the one at the position', () => {
    expect(listBeatsBefore(createAnalyzedSong(120), 2100, 4)).toEqual([100, 610, 1100, 1590])
  })

  test('continues the pulse before the first detected beat', () => {
    expect(listBeatsBefore(createAnalyzedSong(120), 0, 2)).toEqual([-900, -400])
  })

  test('continues the pulse after the last detected beat', () => {
    expect(listBeatsBefore(createAnalyzedSong(120), 3200, 3)).toEqual([2100, 2600, 3100])
  })

  test('adds the midpoints when the tempo is doubled', () => {
    expect(listBeatsBefore(createAnalyzedSong(240), 1100, 4)).toEqual([100, 355, 610, 855])
  })

  test('skips every other beat when the tempo is halved', () => {
    expect(listBeatsBefore(createAnalyzedSong(60), 2200, 3)).toEqual([100, 1100, 2100])
  })

  test('counts an unrelated tempo from the first detected beat', () => {
    expect(listBeatsBefore(createAnalyzedSong(150), 1400, 4)).toEqual([100, 500, 900, 1300])
  })
})

describe('createDefaultLoop', () => {
  test.each([[1100, 1100], [1300, 1100], [0, 0]])('at %d ms spans two bars from %d ms', (positionMs, startMs) => {
    expect(createDefaultLoop(createAnalyzedSong(120), positionMs)).toEqual({ startMs, endMs: startMs + 4000 })
  })
})

describe('tap tempo', () => {
  const measureTaps = (tapTimesMs) => computeTapTempo(tapTimesMs.reduce(appendTempoTap, []))
  const createTaps = (startMs, intervalMs, tapCount) => Array.from({ length: tapCount }, (_, index) => startMs + index * intervalMs)

  test('needs four taps', () => {
    expect(measureTaps([0, 500, 1000])).toBeNull()
  })

  test('averages uneven taps', () => {
    expect(measureTaps([0, 690, 1310, 2000])).toBe(90)
  })

  test('starts again after a pause', () => {
    expect(measureTaps([...createTaps(0, 500, 4), ...createTaps(5000, 400, 4)])).toBe(150)
  })

  test('follows a change of tempo within a series', () => {
    expect(measureTaps([...createTaps(0, 500, 8), ...createTaps(4000, 600, 12)])).toBe(100)
  })
})
