// Changes to takes. Takes are nested in their song, so this reducer works on the state of the songs slice.
// Each payload names its take with `songId` and `takeId`, as `getTakeReference` returns them.
import { createSlice } from '@reduxjs/toolkit'

import { MAX_LABEL_LENGTH, snapFields } from '#core/limits.js'
import { convertFramesToMs, createSongEdit, createSongUpdate } from '#core/songs/index.js'
import { normalizeLine } from '#core/support/text.js'

import { findPunchIns } from './arrangement.js'
import { clampTrim, computeInitialTrim } from './trim.js'

export function getTakeReference (take) {
  return { songId: take.songId, takeId: take.id }
}

/** Adapts `changeTake(take, payload, song)` for `createSongEdit` and `createSongUpdate`. A purged take is skipped. */
export function applyToTake (changeTake) {
  return (song, payload) => {
    const take = song.takes.find(({ id }) => id === payload.takeId)
    if (take) changeTake(take, payload, song)
  }
}

const listStackOrders = (song) => [0, ...song.takes.map((take) => take.stackOrder)]
const getNextStackOrder = (song) => Math.max(...listStackOrders(song)) + 1
const getDefaultLabel = (takeNumber) => `T${takeNumber}`

// A take without sound stays below the others, so that its silence covers none of them.
function raiseTake (song, take) {
  if (take.hasSound !== false) take.stackOrder = getNextStackOrder(song)
}

function removeTakeFromSong (song, take) {
  song.takes = song.takes.filter(({ id }) => id !== take.id)
  if (song.activeTakeId === take.id) song.activeTakeId = null
}

const slice = createSlice({
  name: 'takes',
  initialState: null,
  reducers: {
    addTake: createSongEdit((song, { take }) => {
      const number = ++song.lastTakeNumber
      song.takes.push({ ...take, number, label: getDefaultLabel(number), stackOrder: getNextStackOrder(song) })
    }),
    /** `state` is "complete" or "recovered". */
    finishTake: createSongEdit(applyToTake((take, { frameCount, state }, song) => {
      const durationMs = convertFramesToMs({ frameCount, sampleRate: song.beat.sampleRate })
      Object.assign(take, { frameCount, durationMs, trimEndMs: durationMs, state })
      song.activeTakeId = take.id
    })),
    /** Removes a take that never got any audio, and frees its number. */
    discardEmptyTake: createSongUpdate(applyToTake((take, payload, song) => {
      removeTakeFromSong(song, take)
      if (song.lastTakeNumber === take.number) song.lastTakeNumber--
    })),
    /** Ends a recording whose file cannot be repaired. `isMissing` is not stored, so it lasts until the next launch. */
    markTakeMissing: createSongUpdate(applyToTake((take) => { Object.assign(take, { state: 'complete', isMissing: true }) })),
    /** Trims a take to its sound, or moves one without any below the others. */
    storeSoundBounds: createSongUpdate(applyToTake((take, { soundBounds }, song) => {
      if (soundBounds) Object.assign(take, computeInitialTrim(soundBounds, take.durationMs))
      else take.stackOrder = Math.min(...listStackOrders(song)) - 1
      take.hasSound = soundBounds !== null
    })),

    activateTake: createSongEdit(applyToTake((take, payload, song) => {
      const punchIns = findPunchIns(song.takes, take).sort((first, second) => first.stackOrder - second.stackOrder)
      for (const raisedTake of [take, ...punchIns]) raiseTake(song, raisedTake)
      song.activeTakeId = take.id
    })),
    activateWholeTake: createSongEdit(applyToTake((take, payload, song) => {
      raiseTake(song, take)
      song.activeTakeId = take.id
    })),
    renameTake: createSongEdit(applyToTake((take, { label }) => {
      take.label = normalizeLine(label, MAX_LABEL_LENGTH) || getDefaultLabel(take.number)
    })),
    /** `settings` holds any of `nudgeMs`, `gainDb`, `pan`, `muted` and `isLayer`. */
    setTakeSettings: createSongEdit(applyToTake((take, { settings }) => { Object.assign(take, snapFields(settings)) })),
    /** The payload holds `trimStartMs`, `trimEndMs` or both. */
    trimTake: createSongEdit(applyToTake((take, trim) => { Object.assign(take, clampTrim({ ...take, ...trim }, take.durationMs)) })),
    acknowledgeRecoveredTakes: createSongUpdate((song) => {
      for (const take of song.takes.filter(({ state }) => state === 'recovered')) take.state = 'complete'
    }),

    setTakeDeletedAt: createSongEdit(applyToTake((take, { deletedAt }) => { take.deletedAt = deletedAt })),
    removeTake: createSongUpdate(applyToTake((take, payload, song) => removeTakeFromSong(song, take)))
  }
})

export const takesReducer = slice.reducer
export const {
  addTake, finishTake, discardEmptyTake, markTakeMissing, storeSoundBounds, activateTake, activateWholeTake,
  renameTake, setTakeSettings, trimTake, acknowledgeRecoveredTakes, setTakeDeletedAt, removeTake
} = slice.actions
