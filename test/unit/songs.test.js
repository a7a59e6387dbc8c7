import { RANGES, snapToRange } from '#core/limits.js'
import {
  addSongs, createSong, createTitleFromFileName, renameSong, selectListedSongs, setLoopRange, setLyrics, setMixSettings, setTempo,
  storeBeatAnalysis
} from '#core/songs/index.js'
import { songSchema } from '#core/storage/index.js'
import { createId } from '#core/support/ids.js'
import { SONG_ID as songId, createSongFixture, createTakeFixture } from '#test/support/song-fixtures.js'

import { reduceSong, reduceState } from './reduce-actions.js'

const OLD_TIMESTAMP = '2020-01-01T00:00:00.000Z'
const song = createSongFixture({ updatedAt: OLD_TIMESTAMP })
const storeDetectedTempo = (bpm) => storeBeatAnalysis({ songId, analysis: { bpm, beatTimesMs: [], keys: [] } })

describe('a new song', () => {
  test('has vocal 0 dB, beat -6 dB and reverb 15 %', () => {
    expect(song).toMatchObject({ vocalDb: 0, beatDb: -6, reverb: 0.15 })
  })

  test('loses no field of its own or of a take to the storage schema', () => {
    const songWithTake = createSongFixture({ takes: [createTakeFixture()] })
    expect(songSchema.parse(songWithTake)).toEqual(songWithTake)
  })

  test('stores paths relative to the documents directory', () => {
    const importedBeat = { ...song.beat, path: '/documents/staging/beat.mp3', waveformPath: '/documents/staging/beat.peaks' }
    expect(createSong({ id: songId, originalName: 'Beat.mp3', importedBeat }).beat.filePath).toBe(`songs/${songId}/beat.mp3`)
  })
})

describe('titles', () => {
  test.each([
    ['Midnight.mp3', 'Midnight'],
    ['MIDNIGHT.WAV', 'MIDNIGHT'],
    ['beat.final.v2.wav.mp3', 'beat.final.v2.wav'],
    ['Beat 1.5', 'Beat 1.5'],
    [' spaces  around .m4a', 'spaces  around'],
    [' .mp3', 'Untitled song'],
    [`${'a'.repeat(59)}🔥 and more.mp3`, `${'a'.repeat(59)}🔥`]
  ])('titles the file "%s" as "%s"', (fileName, expectedTitle) => {
    expect(createTitleFromFileName(fileName)).toBe(expectedTitle)
  })

  test.each([[' Two\nlines ', 'Two lines'], ['   ', 'Beat'], ['x'.repeat(61), 'x'.repeat(60)]])('renaming to %j gives "%s"', (title, expectedTitle) => {
    expect(reduceSong(song, renameSong({ songId, title })).title).toBe(expectedTitle)
  })
})

test.each([
  ['vocalDb', -30, -24], ['vocalDb', 7, 6], ['beatDb', -3.3, -3.5], ['beatDb', -0.1, 0], ['reverb', 0.574, 0.57], ['reverb', 2, 1],
  ['strength', 101, 100], ['speedMs', 500, 400], ['speedMs', -1, 0], ['pan', 0.34, 0.35]
])('snaps %s %d to %d', (name, value, expectedValue) => {
  expect(snapToRange(value, RANGES[name])).toBe(expectedValue)
})

describe('song edits', () => {
  test.each([[{ vocalDb: 1 }, true], [{ beatDb: 1 }, true], [{ reverb: 1 }, false]])('%j sets hasCustomLevels to %s', (settings, hasCustomLevels) => {
    expect(reduceSong(song, setMixSettings({ songId, settings }))).toMatchObject({ ...settings, hasCustomLevels })
  })

  test.each([
    [[1000.4, 3000.6], [1000, 3001]],
    [[3000, 1000], [1000, 3000]],
    [[-200, 2000], [0, 2000]],
    [[1000, 1010], [1000, 1500]]
  ])('stores the loop %j as %j', ([startMs, endMs], [loopStartMs, loopEndMs]) => {
    expect(reduceSong(song, setLoopRange({ songId, startMs, endMs }))).toMatchObject({ loopStartMs, loopEndMs })
  })

  test('keeps the line breaks and spaces of lyrics', () => {
    expect(reduceSong(song, setLyrics({ songId, lyrics: 'One\n\n  two ' })).lyrics).toBe('One\n\n  two ')
  })

  test('lists the most recently edited song first', () => {
    const newerSong = createSongFixture({ id: createId(), updatedAt: '2021-01-01T00:00:00.000Z' })
    const state = reduceState(newerSong, addSongs([song]), setTempo({ songId, bpm: 90 }))
    expect(selectListedSongs(state).map(({ id }) => id)).toEqual([songId, newerSong.id])
  })
})

describe('beat analysis', () => {
  test('supplies the tempo of a song that has none', () => {
    expect(reduceSong(song, storeDetectedTempo(93.27)).bpm).toBe(93.3)
  })

  test('does not replace a tempo that is already set', () => {
    expect(reduceSong(song, setTempo({ songId, bpm: 140 }), storeDetectedTempo(70)).bpm).toBe(140)
  })

  test('leaves the tempo unset for a beat without a pulse', () => {
    expect(reduceSong(song, storeDetectedTempo(null)).bpm).toBeNull()
  })

  test('does not count as an edit', () => {
    expect(reduceSong(song, storeDetectedTempo(90)).updatedAt).toBe(OLD_TIMESTAMP)
  })
})
