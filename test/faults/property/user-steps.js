// The steps of the property test. Each takes the app and its generated values, and a step that relaunches the app
// resolves with the new one. None waits for the background work that it starts, so that later steps overlap with it.
import fc from 'fast-check'

import { deleteSong, deleteTake } from '#core/deletion/index.js'
import { setIsLoopOn } from '#core/playback/index.js'
import { selectIsRecording, stopRecording } from '#core/recording/index.js'
import { closeSong, renameSong, selectListedSongs, selectOpenSong, setLoopRange, setLyrics, setMixSettings, setTempo } from '#core/songs/index.js'
import { DEFAULT_TUNE_SETTINGS, activateTake, getTakeReference, renameTake, selectTakes, setTakeSettings, trimTake } from '#core/takes/index.js'
import { applyTune } from '#core/tuning/index.js'
import { saveBackup, tapUndo } from '#test/support/scenarios.js'
import { launchTestApp, relaunchTestApp } from '#test/support/test-app.js'
import { UNDO_PERIOD_MS, advanceTime } from '#test/support/timers.js'
import { exportSong, openNewSong, openStudio, restoreBackup, startTake, writeToneBeat } from '#test/support/user-actions.js'

const MAX_BACKED_UP_SONG_COUNT = 3

const pickElement = (elements, index) => elements[index % elements.length]
const importBeat = async (app) => { await openNewSong(app, { beatPath: writeToneBeat({ durationMs: 1000 }) }) }

async function openAnySong (app, { index }) {
  const songs = [...app.select(selectListedSongs)].sort((first, second) => first.createdAt.localeCompare(second.createdAt))
  await (songs.length > 0 ? openStudio(app, pickElement(songs, index)) : importBeat(app))
}

const inStudio = (runStep) => async (app, values) => {
  if (!app.select(selectOpenSong)) await openAnySong(app, values)
  return runStep(app, { ...values, songId: app.select(selectOpenSong).id })
}

const dispatchForSong = (createActions) => inStudio((app, values) => { createActions(values).forEach(app.dispatch) })

const dispatchForTake = (createActions) => inStudio((app, values) => {
  const take = pickElement(app.select(selectTakes), values.index)
  if (take) createActions(getTakeReference(take), values).forEach(app.dispatch)
})

// A negative duration ends in the pre-roll.
const startAnyTake = (app, { index, fraction }) => startTake(app, { positionMs: 250 * index, durationMs: Math.round(1500 * fraction) - 200 })

async function recordAnyTake (app, values) {
  await startAnyTake(app, values)
  app.dispatch(stopRecording())
  await app.waitForState((state) => !selectIsRecording(state))
}

const STEPS = {
  importBeat,
  openSong: openAnySong,
  record: inStudio(recordAnyTake),
  recordLoop: inStudio(async (app, values) => {
    app.dispatch(setLoopRange({ songId: values.songId, startMs: 0, endMs: 500 }))
    await recordAnyTake(app, values)
  }),
  turnLoopOff: dispatchForSong(() => [setIsLoopOn(false)]),
  editSong: dispatchForSong(({ songId, text, number }) => [
    renameSong({ songId, title: text }),
    setLyrics({ songId, lyrics: text }),
    setTempo({ songId, bpm: number }),
    setMixSettings({ songId, settings: { vocalDb: number, reverb: number / 100 } })
  ]),
  editTake: dispatchForTake((reference, { text, number, index }) => [
    activateTake(reference),
    renameTake({ ...reference, label: text }),
    trimTake({ ...reference, trimStartMs: number, trimEndMs: 2 * number }),
    setTakeSettings({ ...reference, settings: { nudgeMs: number, gainDb: number, pan: number / 100, isLayer: index % 2 === 0 } })
  ]),
  tune: dispatchForTake((reference, { fraction }) => [applyTune({ ...reference, settings: { ...DEFAULT_TUNE_SETTINGS, strength: 100 * fraction } })]),
  deleteTake: dispatchForTake((reference) => [deleteTake(reference)]),
  deleteSong: dispatchForSong(({ songId }) => [closeSong(), deleteSong(songId)]),
  undo: tapUndo,
  wait: (app, { fraction }) => advanceTime(app, Math.round(1.5 * UNDO_PERIOD_MS * fraction)),
  export: inStudio(async (app) => { expect((await exportSong(app)).error).toBeNull() }),
  async backUpAndRestore (app) {
    const songCount = app.select(selectListedSongs).length
    if (songCount === 0 || songCount > MAX_BACKED_UP_SONG_COUNT) return
    expect(await restoreBackup(app, await saveBackup(app))).toMatchObject({ error: null, restoredSongCount: songCount })
  },
  relaunch: (app) => relaunchTestApp(app),
  // Nobody closes an app in the milliseconds that a write takes; crash/ covers those. The autosave timer does not run.
  async forceClose (app) {
    await app.phone.waitForFileOperations()
    return launchTestApp(app.phone)
  },
  forceCloseMidTake: inStudio(async (app, values) => {
    await startAnyTake(app, values)
    return launchTestApp(app.phone)
  })
}

// Without extra weight, too few runs would have takes to delete and deletions to undo.
const FREQUENT_STEP_NAMES = ['record', 'record', 'tune', 'deleteTake', 'undo']

export const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS), ...FREQUENT_STEP_NAMES),
  index: fc.nat(5),
  fraction: fc.noBias(fc.nat(100)).map((percent) => percent / 100),
  number: fc.integer({ min: -4000, max: 4000 }).map((tenths) => tenths / 10),
  text: fc.constantFrom('', ' \n ', 'Verse', '../"x"\u0000', '\ud83d', '🔥'.repeat(61))
})

/** Resolves with the app that runs after the step. */
export async function runStep (app, { name, ...values }) {
  return await STEPS[name](app, values) ?? app
}
