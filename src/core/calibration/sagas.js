import { call, delay, fork, getContext, put, race, takeEvery, takeLatest } from 'redux-saga/effects'

import { matchAppState } from '#core/app/index.js'
import { showErrorSnackbar, showSnackbar } from '#core/snackbar/index.js'
import { handleEngineEvents, waitForEngineEvent, waitForState } from '#core/support/effects.js'

import { describeRoute } from './audio-route.js'
import { CLICK_COUNT, CLICK_INTERVAL_MS, MAX_TAP_DELAY_MS } from './estimate.js'
import { selectIsCalibrating } from './selectors.js'
import {
  addCalibrations, finishTapping, removeCalibration, resetCalibration, setCountdownNumber, setRoute, startCalibration, startTapping
} from './slice.js'

// The countdown is out of time with the clicks, so that it cannot be used to predict them.
const COUNTDOWN_STEP_MS = 700
const FIRST_CLICK_DELAY_MS = 3000

function * countDown (clickTimesMs) {
  for (const countdownNumber of [3, 2, 1]) {
    yield put(setCountdownNumber(countdownNumber))
    yield delay(COUNTDOWN_STEP_MS)
  }
  yield put(startTapping(clickTimesMs))
}

function * collectTaps () {
  const audioEngine = yield getContext('audioEngine')
  const { clickTimesMs } = yield call(audioEngine.playClicks, { count: CLICK_COUNT, intervalMs: CLICK_INTERVAL_MS, delayMs: FIRST_CLICK_DELAY_MS })
  yield fork(countDown, clickTimesMs)
  const { reason } = yield call(waitForEngineEvent, 'playbackEnd')
  if (reason === 'ended') {
    yield delay(MAX_TAP_DELAY_MS)
    yield put(finishTapping())
  } else {
    yield put(showSnackbar({ message: 'Calibration was interrupted' }))
    yield put(resetCalibration())
  }
}

function * runCalibration () {
  const audioEngine = yield getContext('audioEngine')
  try {
    yield race([call(collectTaps), call(waitForState, (state) => !selectIsCalibrating(state))])
    yield call(audioEngine.pausePlayback)
  } catch (error) {
    yield put(resetCalibration())
    yield call(showErrorSnackbar, error)
  }
}

function * offerCalibrationUndo ({ payload: calibration }) {
  yield put(showSnackbar({ message: `Timing for ${calibration.displayName} removed`, undoAction: addCalibrations([calibration]) }))
}

function * storeRoute (engineRoute) {
  const deviceInfo = yield getContext('deviceInfo')
  yield put(setRoute(describeRoute(engineRoute, deviceInfo.getModelId())))
}

/** A suspended app gets no route events, so the route is also read whenever it matters. */
export function * refreshRoute () {
  const audioEngine = yield getContext('audioEngine')
  yield call(storeRoute, yield call(audioEngine.getRoute))
}

export function * watchCalibration () {
  yield fork(handleEngineEvents, 'routeChange', storeRoute)
  yield takeEvery(matchAppState('active'), refreshRoute)
  yield takeLatest(startCalibration.match, runCalibration)
  yield takeEvery(removeCalibration.match, offerCalibrationUndo)
}
