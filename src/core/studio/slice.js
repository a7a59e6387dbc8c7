// Whether the open song's beat is ready to play.
import { createSlice } from '@reduxjs/toolkit'

import { closeSong, openSong } from '#core/songs/index.js'

// `status` is preparing, ready or failed.
const initialState = { status: 'preparing', progress: 0, error: null }

const slice = createSlice({
  name: 'studio',
  initialState,
  reducers: {
    retryPreparation: () => initialState,
    setPreparationProgress (state, { payload: progress }) { state.progress = progress },
    finishPreparation (state) { state.status = 'ready' },
    failPreparation: (state, { payload: error }) => ({ ...state, status: 'failed', error })
  },
  extraReducers: (builder) => builder
    .addCase(openSong, () => initialState)
    .addCase(closeSong, () => initialState),
  selectors: {
    selectPreparation: (state) => state,
    selectIsSongReady: (state) => state.status === 'ready'
  }
})

export const studioReducer = slice.reducer
export const { retryPreparation, setPreparationProgress, finishPreparation, failPreparation } = slice.actions
export const { selectPreparation, selectIsSongReady } = slice.selectors
