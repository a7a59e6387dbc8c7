// The transport. While playing, the moving playhead reaches the views as engine events, not through the store.
import { createSlice, isAnyOf } from '@reduxjs/toolkit'

import { closeSong, openSong, setLoopRange } from '#core/songs/index.js'

const initialState = {
  isPlaying: false,
  // Playback has been stopped, and the engine has yet to report where.
  isSettling: false,
  // Where playback starts or rests. It is a new object after every seek, even one to the same position.
  cue: { positionMs: 0 },
  isLoopOn: false,
  isRawHeard: false
}

function stopPlaying (state) {
  if (state.isPlaying) state.isSettling = true
  state.isPlaying = false
}

function moveCue (state, { payload: positionMs }) {
  state.cue = { positionMs: Math.max(0, Math.round(positionMs)) }
  state.isSettling = false
}

const slice = createSlice({
  name: 'playback',
  initialState,
  reducers: {
    startPlayback (state) { state.isPlaying = true },
    pausePlayback: stopPlaying,
    /** Playback stopped without the user pausing it. The payload is `{ reason }`. */
    endPlayback: stopPlaying,
    seekPlayback: moveCue,
    /** A seek made since the pause wins over the engine's report. */
    settlePlayhead (state, action) {
      if (state.isSettling) moveCue(state, action)
    },
    setIsLoopOn (state, { payload: isLoopOn }) { state.isLoopOn = isLoopOn },
    setIsRawHeard (state, { payload: isRawHeard }) { state.isRawHeard = isRawHeard }
  },
  extraReducers: (builder) => builder
    .addCase(setLoopRange, (state) => { state.isLoopOn = true })
    .addMatcher(isAnyOf(openSong, closeSong), () => initialState)
})

export const playbackReducer = slice.reducer
export const { startPlayback, pausePlayback, endPlayback, seekPlayback, settlePlayhead, setIsLoopOn, setIsRawHeard } = slice.actions
