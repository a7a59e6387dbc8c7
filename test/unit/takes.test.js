import fc from 'fast-check'

import {
  acknowledgeRecoveredTakes, activateTake, activateWholeTake, addTake, clampTrim, computeInitialTrim, createTake, discardEmptyTake,
  findPunchIns, getTakeReference, listRecoveredTakes, removeTake, renameTake, selectActiveTake, setTakeDeletedAt, setTakeSettings,
  storeSoundBounds, trimTake
} from '#core/takes/index.js'
import { SONG_ID, createSongFixture, createTakeFixture, listHeardRanges } from '#test/support/song-fixtures.js'

import { reduceSong, reduceState } from './reduce-actions.js'
import { takesArbitrary } from './take-arbitraries.js'

const verse = createTakeFixture({ number: 1, startMs: 1000, durationMs: 10000 })
const verseReference = getTakeReference(verse)
const createLine = (fields) => createTakeFixture({ number: 2, startMs: 4000, durationMs: 2000, ...fields })
const reduceTakes = (takes, ...actions) => reduceSong(createSongFixture({ takes }), ...actions).takes
const tapTake = (take) => activateTake(getTakeReference(take))

describe('findPunchIns', () => {
  test.each([
    ['lies inside the take', {}],
    ['starts slightly before the take', { startMs: 800 }],
    ['ends slightly after the take', { startMs: 9300 }],
    ['is just under half as long', { durationMs: 4999 }]
  ])('finds a short take that %s', (description, fields) => {
    const line = createLine(fields)
    expect(findPunchIns([verse, line], verse)).toEqual([line])
  })

  test.each([
    ['is half as long', { durationMs: 5000 }],
    ['runs well past the end', { startMs: 10000 }],
    ['only adjoins the take', { startMs: 11000, durationMs: 400 }],
    ['is muted', { muted: true }],
    ['is a layer', { isLayer: true }],
    ['lies below the take', { stackOrder: 0, startMs: 500, durationMs: 800 }]
  ])('ignores a take that %s', (description, fields) => {
    expect(findPunchIns([verse, createLine(fields)], verse)).toEqual([])
  })

  test('ignores a rejected attempt of which only an edge is heard', () => {
    const secondAttempt = createLine({ number: 3, startMs: 4100 })
    expect(findPunchIns([verse, createLine(), secondAttempt], verse)).toEqual([secondAttempt])
  })

  test('finds a punch-in that the next one mostly covers', () => {
    const punchIns = [createLine({ durationMs: 4000 }), createLine({ number: 3, startMs: 5500, durationMs: 4000 })]
    expect(findPunchIns([verse, ...punchIns], verse)).toEqual(punchIns)
  })
})

describe('choosing a take', () => {
  const secondVerse = createTakeFixture({ number: 2, startMs: 1000, durationMs: 10000 })

  test('makes a tapped take active', () => {
    expect(reduceSong(createSongFixture({ takes: [verse, secondVerse] }), tapTake(verse)).activeTakeId).toBe(verse.id)
  })

  test('keeps a punch-in on top of the tapped take', () => {
    expect(listHeardRanges(reduceTakes([verse, secondVerse, createLine({ number: 3 })], tapTake(verse))))
      .toEqual([['T1', 1000, 4000], ['T3', 4000, 6000], ['T1', 6000, 11000]])
  })

  test('covers the punch-in after "Use whole take", also on a later tap', () => {
    expect(listHeardRanges(reduceTakes([verse, createLine()], activateWholeTake(verseReference), tapTake(verse)))).toEqual([['T1', 1000, 11000]])
  })

  test('leaves the verse as it is when a hook is chosen', () => {
    const hooks = [3, 4].map((number) => createTakeFixture({ number, startMs: 20000 }))
    expect(listHeardRanges(reduceTakes([verse, secondVerse, ...hooks], tapTake(hooks[0])))).toEqual([['T2', 1000, 11000], ['T3', 20000, 30000]])
  })

  test('changes nothing that is heard when any layer is tapped', () => {
    fc.assert(fc.property(takesArbitrary, (otherTakes) => {
      const layer = createTakeFixture({ number: 21, durationMs: 20000, isLayer: true })
      const takes = [...otherTakes, layer]
      expect(listHeardRanges(reduceTakes(takes, tapTake(layer)))).toEqual(listHeardRanges(takes))
    }))
  })

  test('changes nothing that is heard on the second tap of any take', () => {
    fc.assert(fc.property(takesArbitrary, (takes) => {
      const tappedTakes = reduceTakes(takes, tapTake(takes[0]))
      expect(listHeardRanges(reduceTakes(tappedTakes, tapTake(takes[0])))).toEqual(listHeardRanges(tappedTakes))
    }))
  })

  test('falls back to the highest take while the active one is deleted', () => {
    const deletion = setTakeDeletedAt({ ...getTakeReference(secondVerse), deletedAt: new Date().toISOString() })
    expect(selectActiveTake(reduceState(createSongFixture({ takes: [verse, secondVerse] }), deletion))).toBe(verse)
  })
})

describe('numbering', () => {
  const addNewTake = () => addTake({ songId: SONG_ID, take: createTake({ songId: SONG_ID }) })

  test('labels takes T1, T2 and so on', () => {
    expect(reduceTakes([], addNewTake(), addNewTake()).map(({ label }) => label)).toEqual(['T1', 'T2'])
  })

  test('does not reuse the number of a purged take', () => {
    expect(reduceTakes([verse], removeTake(verseReference), addNewTake())).toMatchObject([{ number: 2 }])
  })

  test('reuses the number of a take that never got audio', () => {
    expect(reduceTakes([verse], discardEmptyTake(verseReference), addNewTake())).toMatchObject([{ number: 1 }])
  })
})

describe('take settings', () => {
  test.each([
    [{ nudgeMs: -300 }, { nudgeMs: -250 }],
    [{ nudgeMs: 12.6 }, { nudgeMs: 13 }],
    [{ gainDb: 30 }, { gainDb: 24 }],
    [{ pan: -2 }, { pan: -1 }],
    [{ muted: true }, { muted: true }]
  ])('stores %j as %j', (settings, expectedFields) => {
    expect(reduceTakes([verse], setTakeSettings({ ...verseReference, settings }))).toMatchObject([expectedFields])
  })

  test.each([[' Verse 1 ', 'Verse 1'], ['  ', 'T1'], ['x'.repeat(40), 'x'.repeat(30)]])('stores the label "%s" as "%s"', (label, expectedLabel) => {
    expect(reduceTakes([verse], renameTake({ ...verseReference, label }))).toMatchObject([{ label: expectedLabel, number: 1 }])
  })

  test('stops listing a recovered take once it is acknowledged', () => {
    const song = createSongFixture({ takes: [{ ...verse, state: 'recovered' }] })
    expect(listRecoveredTakes(song)).toHaveLength(1)
    expect(listRecoveredTakes(reduceSong(song, acknowledgeRecoveredTakes({ songId: SONG_ID })))).toEqual([])
  })
})

describe('trim', () => {
  test('starts just before the first sound and ends just after the last', () => {
    expect(computeInitialTrim({ startMs: 1000, endMs: 3000 }, 5000)).toEqual({ trimStartMs: 920, trimEndMs: 3200 })
  })

  test('stays inside the file and keeps 100 ms for any handle positions', () => {
    const timeArbitrary = fc.integer({ min: -1000, max: 3000 })
    fc.assert(fc.property(timeArbitrary, timeArbitrary, fc.integer({ min: 1, max: 2000 }), (startMs, endMs, durationMs) => {
      const { trimStartMs, trimEndMs } = clampTrim({ trimStartMs: startMs, trimEndMs: endMs }, durationMs)
      return trimStartMs >= 0 && trimEndMs <= durationMs && trimEndMs - trimStartMs >= Math.min(100, durationMs)
    }))
  })

  test('moves one handle without the other', () => {
    expect(reduceTakes([verse], trimTake({ ...verseReference, trimStartMs: 700.4 }))).toMatchObject([{ trimStartMs: 700, trimEndMs: 10000 }])
  })
})

describe('a take without sound', () => {
  const silentTake = createLine({ hasSound: null })
  const examination = storeSoundBounds({ ...getTakeReference(silentTake), soundBounds: null })

  test('goes below the others', () => {
    expect(listHeardRanges(reduceTakes([verse, silentTake], examination))).toEqual([['T1', 1000, 11000]])
  })

  test('stays below the others when it is tapped', () => {
    expect(listHeardRanges(reduceTakes([verse, silentTake], examination, tapTake(silentTake)))).toEqual([['T1', 1000, 11000]])
  })
})
