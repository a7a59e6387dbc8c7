import { createSelector } from '@reduxjs/toolkit'

import { isUndeleted, selectListedSongs, selectOpenSong, selectSong } from '#core/songs/index.js'

import { arrangeTakes, isTakeUsable } from './arrangement.js'

export function listRecoveredTakes (song) {
  return song.takes.filter((take) => isUndeleted(take) && take.state === 'recovered')
}

export function selectTake (state, { songId, takeId }) {
  return selectSong(state, songId)?.takes.find(({ id }) => id === takeId)
}

/** The open song's undeleted takes, by number. */
export const selectTakes = createSelector([(state) => selectOpenSong(state)?.takes], (takes = []) => takes.filter(isUndeleted))

export const selectHeardSegments = createSelector([selectTakes], arrangeTakes)

/** While the active take is deleted, the take that was chosen before it stands in. */
export const selectActiveTake = createSelector([selectTakes, (state) => selectOpenSong(state)?.activeTakeId], (takes, activeTakeId) => {
  const [topTake] = [...takes].sort((first, second) => second.stackOrder - first.stackOrder)
  return takes.find(({ id }) => id === activeTakeId) ?? topTake
})

/** The usable takes of every song, in which background work is looked for. */
export const selectAllUsableTakes = createSelector([selectListedSongs], (songs) =>
  songs.flatMap((song) => song.takes).filter(isTakeUsable)
)
