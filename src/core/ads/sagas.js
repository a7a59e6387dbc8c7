import { call, fork, getContext, put, select, take, takeEvery } from 'redux-saga/effects'

import { matchAppState } from '#core/app/index.js'
import { closeExportReport } from '#core/exports/index.js'

import { readInterstitialTimeMs, writeInterstitialTimeMs } from './interstitial-time.js'
import { selectCanShowInterstitial } from './policy.js'
import { consumeReturnExemption, selectIsNextReturnExempt, selectLastInterstitialAtMs, setLastInterstitialTime } from './slice.js'

// AdService shows only an interstitial that has already loaded, so a slow vendor never shows one late.
function * offerInterstitial (reason) {
  const adService = yield getContext('adService')
  const fileSystem = yield getContext('fileSystem')
  const nowMs = Date.now()
  if (!(yield select(selectCanShowInterstitial, nowMs)) || adService.isSuppressed()) return
  const previousTimeMs = yield select(selectLastInterstitialAtMs)
  // The gap starts now, so that no second request is made while this one is pending.
  yield put(setLastInterstitialTime(nowMs))
  const isShown = yield adService.maybeShowInterstitial(reason).catch(() => false)
  if (isShown) yield call(writeInterstitialTimeMs, fileSystem, nowMs)
  else yield put(setLastInterstitialTime(previousTimeMs))
}

export function * loadInterstitialTime () {
  const fileSystem = yield getContext('fileSystem')
  yield put(setLastInterstitialTime(yield call(readInterstitialTimeMs, fileSystem)))
}

export function * watchAds () {
  yield takeEvery(closeExportReport.match, () => offerInterstitial('export'))
  while (true) {
    yield take(matchAppState('background'))
    yield take(matchAppState('active'))
    if (yield select(selectIsNextReturnExempt)) yield put(consumeReturnExemption())
    else yield fork(offerInterstitial, 'appReturn')
  }
}
