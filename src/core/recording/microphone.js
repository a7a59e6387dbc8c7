// The microphone permission. A refusal is never remembered, because only a request tells whether it still holds.
import { call, getContext, put, select } from 'redux-saga/effects'

import { openSystemScreen, selectIsAppActive } from '#core/app/index.js'
import { waitForState } from '#core/support/effects.js'

import { dismissRecordingNotice, selectRecording } from './slice.js'

export function * obtainMicrophonePermission () {
  const permissions = yield getContext('permissions')
  if (yield call(permissions.checkMicrophone)) return true
  yield put(openSystemScreen())
  const isGranted = yield call(permissions.requestMicrophone)
  // Android's dialog pauses the app, and a paused app captures silence.
  yield call(waitForState, selectIsAppActive)
  return isGranted
}

export function * openSystemSettings () {
  const permissions = yield getContext('permissions')
  yield put(openSystemScreen())
  yield call(permissions.openSettings)
}

export function * recheckMicrophonePermission () {
  const permissions = yield getContext('permissions')
  const { notice } = yield select(selectRecording)
  if (notice?.type === 'microphoneDenied' && (yield call(permissions.checkMicrophone))) yield put(dismissRecordingNotice())
}
