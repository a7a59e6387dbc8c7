import { fork, getContext, put, select, take, takeEvery } from 'redux-saga/effects'

import { matchAppState } from '#core/app/index.js'
import { closeExportReport } from '#core/exports/index.js'

import { selectCanShowInterstitial } from './policy.js'
import { consumeReturnExemption, selectIsNextReturnExempt, selectLastInterstitialAtMs, setLastInterstitialTime } from './slice.js'

// AdService shows only an interstitial that has already loaded, so a slow vendor never shows one late.
function * offerInterstitial (reason) {
  const adService = yield getContext('adService')
  if (!(yield select(selectCanShowInterstitial, Date.now())) || adService.isSuppressed()) return
  const previousTimeMs = yield select(selectLastInterstitialAtMs)
  // The gap starts now, so that no second request is made while this one is pending.
  yield put(setLastInterstitialTime(Date.now()))
  const isShown = yield adService.maybeShowInterstitial(reason).catch(() => false)
  if (!isShown) yield put(setLastInterstitialTime(previousTimeMs))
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
