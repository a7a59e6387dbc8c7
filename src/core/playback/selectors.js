import { createSelector } from '@reduxjs/toolkit'

import { selectMixGraph } from '#core/mix/index.js'
import { selectOpenSong } from '#core/songs/index.js'

export const selectIsPlaying = (state) => state.playback.isPlaying
export const selectIsSettling = (state) => state.playback.isSettling
export const selectCue = (state) => state.playback.cue
export const selectIsLoopOn = (state) => state.playback.isLoopOn
export const selectIsRawHeard = (state) => state.playback.isRawHeard

/** The open song's stored loop as `{ startMs, endMs }`, or null. */
export const selectLoopRange = createSelector(
  [(state) => selectOpenSong(state).loopStartMs, (state) => selectOpenSong(state).loopEndMs],
  (startMs, endMs) => startMs === null ? null : { startMs, endMs }
)

export const selectActiveLoop = (state) => selectIsLoopOn(state) ? selectLoopRange(state) : null
export const selectPlaybackGraph = (state) => selectMixGraph(state, selectIsRawHeard(state) ? 'raw' : 'tuned')
