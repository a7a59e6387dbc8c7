import { formatKey, listScaleNotes } from '#core/scales.js'
import { DEFAULT_TUNE_SETTINGS, getTakeReference } from '#core/takes/index.js'
import {
  TUNE_PRESETS, applyTune, applyTuneToAllTakes, getInitialTuneSettings, listSuggestedKeys, matchesSettings, retryFailedRenders
} from '#core/tuning/index.js'
import { SONG_ID as songId, createSongFixture, createTakeFixture } from '#test/support/song-fixtures.js'

import { reduceSong } from './reduce-actions.js'

const HARD_D_MINOR = { key: 2, scale: 'minor', strength: 100, speedMs: 0, keepVibrato: false }
const untunedTake = createTakeFixture()

function createAnalyzedSong ({ confidence = 0.8, originalName = 'Beat.mp3', ...fields } = {}) {
  const keys = [{ key: 9, scale: 'minor', confidence }, { key: 0, scale: 'major', confidence: 0.1 }, { key: 4, scale: 'minor', confidence: 0.05 }]
  return createSongFixture({ beat: { originalName, analysis: { bpm: null, beatTimesMs: [], keys } }, ...fields })
}

test.each([
  ['major', 'C# D E F# G# A B'],
  ['minor', 'C D E F G A B'],
  ['harmonicMinor', 'C D E F G# A B'],
  ['majorPentatonic', 'C# E F# A B'],
  ['minorPentatonic', 'C D E G A'],
  ['blues', 'C D D# E G A'],
  ['chromatic', 'C C# D D# E F F# G G# A A# B']
])('the notes of A %s are %s', (scale, expectedNames) => {
  const fourthOctave = listScaleNotes({ key: 9, scale }).filter(({ cents }) => cents >= 6000 && cents < 7200)
  expect(fourthOctave.map(({ name }) => name)).toEqual(expectedNames.split(' ').map((name) => `${name}4`))
})

describe('listSuggestedKeys', () => {
  test.each([
    ['Beat.mp3', ['A minor', 'C major', 'E minor']],
    ['Beat F#m.mp3', ['F# minor', 'A minor', 'C major']],
    ['Beat Cmaj.mp3', ['C major', 'A minor', 'E minor']]
  ])('for "%s" offers %j', (originalName, expectedKeys) => {
    expect(listSuggestedKeys(createAnalyzedSong({ originalName }).beat).map(formatKey)).toEqual(expectedKeys)
  })

  test('offers nothing before the analysis', () => {
    expect(listSuggestedKeys(createSongFixture().beat)).toEqual([])
  })
})

describe('getInitialTuneSettings', () => {
  test('starts at C, chromatic, 80 %, 40 ms and Keep vibrato', () => {
    expect(getInitialTuneSettings(createSongFixture(), untunedTake)).toEqual({ key: 0, scale: 'chromatic', strength: 80, speedMs: 40, keepVibrato: true })
  })

  test('preselects a confident key', () => {
    expect(getInitialTuneSettings(createAnalyzedSong(), untunedTake)).toEqual({ ...DEFAULT_TUNE_SETTINGS, key: 9, scale: 'minor' })
  })

  test('stays chromatic when the key is uncertain', () => {
    expect(getInitialTuneSettings(createAnalyzedSong({ confidence: 0.4 }), untunedTake).scale).toBe('chromatic')
  })

  test("prefers the song's last applied settings to a detected key", () => {
    expect(getInitialTuneSettings(createAnalyzedSong({ lastTuneSettings: HARD_D_MINOR }), untunedTake)).toEqual(HARD_D_MINOR)
  })

  test("prefers a tuned take's own settings to the song's", () => {
    const tunedTake = createTakeFixture({ tune: { ...HARD_D_MINOR, renderState: 'ready' } })
    expect(getInitialTuneSettings(createSongFixture({ lastTuneSettings: DEFAULT_TUNE_SETTINGS }), tunedTake)).toEqual(HARD_D_MINOR)
  })
})

describe('presets', () => {
  test('the default settings match Tight only', () => {
    expect(TUNE_PRESETS.filter(({ settings }) => matchesSettings(DEFAULT_TUNE_SETTINGS, settings))).toMatchObject([{ name: 'Tight' }])
  })

  test.each(TUNE_PRESETS)('$name keeps the key and is stored unchanged', ({ settings }) => {
    const action = applyTune({ ...getTakeReference(untunedTake), settings: { ...HARD_D_MINOR, ...settings } })
    expect(reduceSong(createSongFixture({ takes: [untunedTake] }), action).takes[0].tune).toMatchObject({ ...settings, key: 2, scale: 'minor' })
  })
})

test.each([
  ['Apply to all takes', applyTuneToAllTakes({ songId, settings: HARD_D_MINOR })],
  ['Retry', retryFailedRenders({ songId })]
])('%s queues no render for a take whose file is missing', (description, action) => {
  const takes = [false, true].map((isMissing, index) => createTakeFixture({ number: index + 1, isMissing, tune: { renderState: 'failed' } }))
  expect(reduceSong(createSongFixture({ takes }), action).takes.map(({ tune }) => tune.renderState)).toEqual(['rendering', 'failed'])
})
