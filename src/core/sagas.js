import { all, call, fork, put, take } from 'redux-saga/effects'

import { watchAds } from '#core/ads/index.js'
import { dismissUnexpectedError, finishLoading, reportUnexpectedError, watchAppState } from '#core/app/index.js'
import { watchBackup } from '#core/backup/index.js'
import { watchCalibration } from '#core/calibration/index.js'
import { watchDeletion } from '#core/deletion/index.js'
import { describeError } from '#core/errors.js'
import { watchExports } from '#core/exports/index.js'
import { watchImporter } from '#core/importer/index.js'
import { launchApp } from '#core/launch/index.js'
import { watchMix } from '#core/mix/index.js'
import { watchPlayback } from '#core/playback/index.js'
import { watchNewTakes, watchRecording, watchRecordingConditions } from '#core/recording/index.js'
import { watchSharing } from '#core/sharing/index.js'
import { watchSnackbars } from '#core/snackbar/index.js'
import { watchAutosave } from '#core/storage/index.js'
import { watchStudio } from '#core/studio/index.js'
import { watchTuning } from '#core/tuning/index.js'

const WATCHERS = [
  watchSnackbars, watchAds, watchAutosave, watchBackup, watchCalibration, watchDeletion, watchExports, watchImporter,
  watchMix, watchNewTakes, watchPlayback, watchRecording, watchRecordingConditions, watchSharing, watchStudio, watchTuning
]

// An error in one saga leaves the others running, autosave above all. It restarts once the user has seen the error.
function * superviseSaga (saga) {
  while (true) {
    try {
      return yield call(saga)
    } catch (error) {
      console.error(`${saga.name} failed`, error)
      yield put(reportUnexpectedError(describeError(error)))
      yield take(dismissUnexpectedError.match)
    }
  }
}

export function * runRootSaga () {
  yield fork(superviseSaga, watchAppState)
  yield call(superviseSaga, launchApp)
  yield all(WATCHERS.map((watcher) => fork(superviseSaga, watcher)))
  yield put(finishLoading())
}
