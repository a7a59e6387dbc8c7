// The render that is running, and why the last one failed.
import { createSlice } from '@reduxjs/toolkit'

import { failRender } from './take-tune-slice.js'

const slice = createSlice({
  name: 'tuning',
  initialState: { progress: 0, lastError: null },
  reducers: {
    setRenderProgress (state, { payload: progress }) { state.progress = progress }
  },
  extraReducers: (builder) => builder.addCase(failRender, (state, { payload }) => { state.lastError = payload.error }),
  selectors: {
    selectRenderProgress: (state) => state.progress,
    selectLastRenderError: (state) => state.lastError
  }
})

export const tuningReducer = slice.reducer
export const { setRenderProgress } = slice.actions
export const { selectRenderProgress, selectLastRenderError } = slice.selectors
