import { createSelector } from '@reduxjs/toolkit'

export const isUndeleted = ({ deletedAt }) => deletedAt === null

export const selectSongsById = (state) => state.songs.byId
export const selectSong = (state, songId) => state.songs.byId[songId]
export const selectDamagedSong = (state, songId) => state.songs.damagedById[songId]
export const selectOpenSongId = (state) => state.songs.openSongId
export const selectOpenSong = (state) => selectSong(state, selectOpenSongId(state))

/** Undeleted songs, most recently edited first. */
export const selectListedSongs = createSelector([selectSongsById], (songsById) =>
  Object.values(songsById).filter(isUndeleted).sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt))
)

export const selectDamagedSongs = createSelector([(state) => state.songs.damagedById], (damagedById) =>
  Object.values(damagedById).filter(isUndeleted)
)
