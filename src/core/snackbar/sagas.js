import { call, delay, put, race, select, take, takeEvery } from 'redux-saga/effects'

import { describeError } from '#core/errors.js'
import { waitForState } from '#core/support/effects.js'

import { hideSnackbar, requestUndo, selectSnackbars, selectVisibleSnackbars, showSnackbar } from './slice.js'

function * runSnackbar ({ payload: { id, durationMs, undoAction, expiryAction } }) {
  const hasThisId = (snackbar) => snackbar.id === id
  if (!(yield select(selectSnackbars)).some(hasThisId)) return
  // The time starts once the snackbar is on screen, so a queued one still gets all of it.
  yield call(waitForState, (state) => selectVisibleSnackbars(state).some(hasThisId))
  const { undoRequest } = yield race({
    undoRequest: take((action) => requestUndo.match(action) && action.payload === id),
    timeout: delay(durationMs)
  })
  yield put(hideSnackbar(id))
  const closingAction = undoRequest ? undoAction : expiryAction
  // The store has frozen the action, and `put` adds a property to what it dispatches.
  if (closingAction) yield put({ ...closingAction })
}

export function * showErrorSnackbar (error) {
  const { title, advice } = describeError(error)
  yield put(showSnackbar({ message: `${title}. ${advice}` }))
}

export function * watchSnackbars () {
  yield takeEvery(showSnackbar.match, runSnackbar)
}
