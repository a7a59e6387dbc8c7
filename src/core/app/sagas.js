import { call, getContext, put } from 'redux-saga/effects'

import { handleEvents } from '#core/support/effects.js'

import { changeAppState } from './slice.js'

export function * watchAppState () {
  const { addListener } = yield getContext('appState')
  yield call(handleEvents, addListener, function * (appState) {
    yield put(changeAppState(appState))
  })
}
