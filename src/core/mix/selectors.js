import { createSelector } from '@reduxjs/toolkit'

import { selectOpenSong } from '#core/songs/index.js'
import { selectDocumentsDirectory } from '#core/storage/index.js'
import { selectHeardSegments } from '#core/takes/index.js'

import { buildMixGraph, computeSongLengthMs } from './graph.js'

export const selectMixGraph = createSelector(
  [selectOpenSong, selectHeardSegments, selectDocumentsDirectory, (state, vocalSource) => vocalSource],
  buildMixGraph
)

export const selectSongLengthMs = createSelector([selectOpenSong, selectHeardSegments], computeSongLengthMs)
