import { combineReducers } from '@reduxjs/toolkit'

import { adsReducer } from '#core/ads/index.js'
import { appReducer } from '#core/app/index.js'
import { backupReducer } from '#core/backup/index.js'
import { calibrationReducer } from '#core/calibration/index.js'
import { exportsReducer } from '#core/exports/index.js'
import { importerReducer } from '#core/importer/index.js'
import { mixReducer } from '#core/mix/index.js'
import { playbackReducer } from '#core/playback/index.js'
import { recordingReducer } from '#core/recording/index.js'
import { snackbarReducer } from '#core/snackbar/index.js'
import { songsReducer } from '#core/songs/index.js'
import { storageReducer } from '#core/storage/index.js'
import { studioReducer } from '#core/studio/index.js'
import { takesReducer } from '#core/takes/index.js'
import { takeTuneReducer, tuningReducer } from '#core/tuning/index.js'

export const rootReducer = combineReducers({
  ads: adsReducer,
  app: appReducer,
  backup: backupReducer,
  calibration: calibrationReducer,
  exports: exportsReducer,
  importer: importerReducer,
  mix: mixReducer,
  playback: playbackReducer,
  recording: recordingReducer,
  snackbar: snackbarReducer,
  // A song holds its takes and their tuning, so three slices change one state.
  songs: (state, action) => takeTuneReducer(takesReducer(songsReducer(state, action), action), action),
  storage: storageReducer,
  studio: studioReducer,
  tuning: tuningReducer
})
