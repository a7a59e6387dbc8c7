// Every song, with its beat and takes nested as they are stored, and the one that is open.
import { createSlice } from '@reduxjs/toolkit'

import { MAX_LYRICS_LENGTH, MAX_TITLE_LENGTH, MIN_LOOP_MS, snapFields } from '#core/limits.js'
import { normalizeLine } from '#core/support/text.js'

/** Returns a case reducer that applies `changeSong(song, payload)` to `payload.songId`, unless it has been purged. */
export function createSongUpdate (changeSong) {
  return (state, { payload }) => {
    const song = state.byId[payload.songId]
    if (song) changeSong(song, payload)
  }
}

/** Like `createSongUpdate` for a change made by the user, which also sets `updatedAt`. */
export function createSongEdit (changeSong) {
  return {
    prepare: (payload) => ({ payload: { ...payload, editedAt: new Date().toISOString() } }),
    reducer: createSongUpdate((song, payload) => {
      changeSong(song, payload)
      song.updatedAt = payload.editedAt
    })
  }
}

const slice = createSlice({
  name: 'songs',
  // A damaged song is { id, title, error, deletedAt }. Nothing is ever written to its directory.
  initialState: { byId: {}, damagedById: {}, openSongId: null },
  reducers: {
    addSongs (state, { payload: songs }) {
      // Immer does not walk into an object that is already frozen, which saves a pass over the whole library.
      for (const song of songs) state.byId[song.id] = Object.freeze(song)
    },
    addDamagedSongs (state, { payload: damagedSongs }) {
      for (const song of damagedSongs) state.damagedById[song.id] = { ...song, deletedAt: null }
    },
    setSongDeletedAt (state, { payload: { songId, deletedAt } }) {
      const song = state.byId[songId] ?? state.damagedById[songId]
      song.deletedAt = deletedAt
    },
    removeSong (state, { payload: songId }) {
      delete state.byId[songId]
      delete state.damagedById[songId]
    },
    openSong (state, { payload: songId }) { state.openSongId = songId },
    closeSong (state) { state.openSongId = null },

    renameSong: createSongEdit((song, { title }) => {
      song.title = normalizeLine(title, MAX_TITLE_LENGTH) || song.title
    }),
    /** `settings` holds any of `vocalDb`, `beatDb` and `reverb`. */
    setMixSettings: createSongEdit((song, { settings }) => {
      Object.assign(song, snapFields(settings))
      if ('vocalDb' in settings || 'beatDb' in settings) song.hasCustomLevels = true
    }),
    /** `levels` holds `gainDbByTakeId` and optionally `vocalDb` and `beatDb`. */
    applyLevels: createSongEdit((song, { levels: { gainDbByTakeId, ...songLevels } }) => {
      Object.assign(song, songLevels)
      for (const take of song.takes) take.gainDb = gainDbByTakeId[take.id] ?? take.gainDb
    }),
    /** The ends may come in either order, as a drag can run backwards. */
    setLoopRange: createSongEdit((song, { startMs, endMs }) => {
      song.loopStartMs = Math.round(Math.max(0, Math.min(startMs, endMs)))
      song.loopEndMs = Math.round(Math.max(song.loopStartMs + MIN_LOOP_MS, startMs, endMs))
    }),
    setTempo: createSongEdit((song, { bpm }) => { Object.assign(song, snapFields({ bpm })) }),
    setLyrics: createSongEdit((song, { lyrics }) => { song.lyrics = lyrics.slice(0, MAX_LYRICS_LENGTH) }),

    storeBeatAnalysis: createSongUpdate((song, { analysis }) => {
      song.beat.analysis = analysis
      if (song.bpm === null && analysis.bpm !== null) Object.assign(song, snapFields({ bpm: analysis.bpm }))
    }),
    storeExportRecord: createSongUpdate((song, { record }) => { song.lastExport = record })
  }
})

export const songsReducer = slice.reducer
export const {
  addSongs, addDamagedSongs, setSongDeletedAt, removeSong, openSong, closeSong,
  renameSong, setMixSettings, applyLevels, setLoopRange, setTempo, setLyrics, storeBeatAnalysis, storeExportRecord
} = slice.actions
