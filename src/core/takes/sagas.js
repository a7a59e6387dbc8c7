import { call } from 'redux-saga/effects'

import { showErrorSnackbar } from '#core/snackbar/index.js'
import { waitForState } from '#core/support/effects.js'

import { selectAllUsableTakes } from './selectors.js'

/**
 * Runs the saga `processTake` on each take that `needsProcessing`, one at a time and for as long as the app runs.
 * The need is stored with the take, so work that fails or is cut off by a crash is done at the next launch.
 */
export function * processEachTakeOnce (needsProcessing, processTake) {
  const attemptedTakeIds = new Set()
  const selectNextTake = (state) => selectAllUsableTakes(state).find((take) => needsProcessing(take) && !attemptedTakeIds.has(take.id))
  while (true) {
    const take = yield call(waitForState, selectNextTake)
    attemptedTakeIds.add(take.id)
    try {
      yield call(processTake, take)
    } catch (error) {
      yield call(showErrorSnackbar, error)
    }
  }
}
