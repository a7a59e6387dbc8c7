import { createSlice } from '@reduxjs/toolkit'

import { openSystemScreen } from '#core/app/index.js'
import { endPlayback } from '#core/playback/index.js'
import { finishRecording } from '#core/recording/index.js'

// The engine can report these before the app learns that it is in the background.
const DEPARTURE_REASONS = ['background', 'interruption']

function exemptReturnAfterDeparture (state, { payload }) {
  if (DEPARTURE_REASONS.includes(payload?.reason)) state.isNextReturnExempt = true
}

const slice = createSlice({
  name: 'ads',
  initialState: { lastInterstitialAtMs: null, isNextReturnExempt: false },
  reducers: {
    setLastInterstitialTime (state, { payload: timeMs }) { state.lastInterstitialAtMs = timeMs },
    consumeReturnExemption (state) { state.isNextReturnExempt = false }
  },
  extraReducers: (builder) => builder
    .addCase(openSystemScreen, (state) => { state.isNextReturnExempt = true })
    .addCase(endPlayback, exemptReturnAfterDeparture)
    .addCase(finishRecording, exemptReturnAfterDeparture),
  selectors: {
    selectLastInterstitialAtMs: (state) => state.lastInterstitialAtMs,
    selectIsNextReturnExempt: (state) => state.isNextReturnExempt
  }
})

export const adsReducer = slice.reducer
export const { setLastInterstitialTime, consumeReturnExemption } = slice.actions
export const { selectLastInterstitialAtMs, selectIsNextReturnExempt } = slice.selectors
