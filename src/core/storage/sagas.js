// Autosave.
import { call, delay, getContext, put, race, select, take } from 'redux-saga/effects'

import { matchAppState, selectIsAppActive } from '#core/app/index.js'
import { selectCalibrations } from '#core/calibration/index.js'
import { describeError } from '#core/errors.js'
import { selectSongsById } from '#core/songs/index.js'
import { waitForState } from '#core/support/effects.js'

import { selectSaveError, setSaveError } from './slice.js'

// Counted from the first unsaved change, so that an edit is on disk within 2 s even while more keep coming.
const AUTOSAVE_DELAY_MS = 1000

/** Writes whatever has changed. A failure is shown until a later save succeeds, and is not thrown. */
export function * saveChanges () {
  const songRepository = yield getContext('songRepository')
  const calibrationRepository = yield getContext('calibrationRepository')
  const songs = Object.values(yield select(selectSongsById))
  const calibrations = yield select(selectCalibrations)
  const outcomes = yield Promise.allSettled([...songs.map(songRepository.saveSong), calibrationRepository.saveCalibrations(calibrations)])
  const failure = outcomes.find(({ status }) => status === 'rejected')
  yield put(setSaveError(failure ? describeError(failure.reason) : null))
}

export function * watchAutosave () {
  while (true) {
    const songsById = yield select(selectSongsById)
    const calibrations = yield select(selectCalibrations)
    const hasChanges = (state) => selectSongsById(state) !== songsById || selectCalibrations(state) !== calibrations
    yield call(saveChanges)
    yield call(waitForState, (state) => hasChanges(state) || selectSaveError(state))
    yield race([
      delay(AUTOSAVE_DELAY_MS),
      // Timers stop in the background, so neither a pending retry nor a change made there can wait.
      take(matchAppState('inactive', 'background')),
      call(waitForState, (state) => hasChanges(state) && !selectIsAppActive(state))
    ])
  }
}
