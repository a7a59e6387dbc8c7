// Changes to a take's `tune`. Like the takes slice, it works on the state of the songs slice.
import { createSlice } from '@reduxjs/toolkit'

import { snapFields } from '#core/limits.js'
import { createSongEdit, createSongUpdate } from '#core/songs/index.js'
import { applyToTake, finishTake, isTakeUsable } from '#core/takes/index.js'

// The render saga picks up every take in the "rendering" state.
function queueRender (take, settings) {
  Object.assign(take.tune, settings, { renderState: 'rendering' })
}

function applySettings (song, takes, settings) {
  song.lastTuneSettings = snapFields(settings)
  for (const take of takes.filter(isTakeUsable)) queueRender(take, song.lastTuneSettings)
}

const slice = createSlice({
  name: 'takeTune',
  initialState: null,
  reducers: {
    applyTune: createSongEdit(applyToTake((take, { settings }, song) => applySettings(song, [take], settings))),
    applyTuneToAllTakes: createSongEdit((song, { settings }) => applySettings(song, song.takes, settings)),
    retryFailedRenders: createSongUpdate((song) => {
      for (const take of song.takes.filter(isTakeUsable).filter(({ tune }) => tune.renderState === 'failed')) queueRender(take)
    }),
    finishRender: createSongUpdate(applyToTake((take, { tunedPath, pitchCurvePath }) => {
      Object.assign(take.tune, { tunedPath, pitchCurvePath, renderState: 'ready' })
    })),
    failRender: createSongUpdate(applyToTake((take) => { take.tune.renderState = 'failed' })),
    storeDetectedPitch: createSongUpdate(applyToTake((take, { pitchCurvePath }) => { take.tune.pitchCurvePath = pitchCurvePath }))
  },
  // Once a song has been tuned, a new take is too, so that a punch-in does not play raw inside a tuned verse.
  extraReducers: (builder) => builder.addCase(finishTake, createSongUpdate(applyToTake((take, payload, song) => {
    if (song.lastTuneSettings) queueRender(take, song.lastTuneSettings)
  })))
})

export const takeTuneReducer = slice.reducer
export const { applyTune, applyTuneToAllTakes, retryFailedRenders, finishRender, failRender, storeDetectedPitch } = slice.actions
