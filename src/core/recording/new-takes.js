// Trims and levels each take once, after it has been recorded or recovered.
import { call, getContext, put, select } from 'redux-saga/effects'

import { levelNewTake } from '#core/mix/index.js'
import { selectAbsolutePath } from '#core/storage/index.js'
import { getTakeReference, processEachTakeOnce, storeSoundBounds } from '#core/takes/index.js'

function * prepareNewTake (take) {
  const audioEngine = yield getContext('audioEngine')
  const soundBounds = yield call(audioEngine.findSoundBounds, yield select(selectAbsolutePath, take.rawPath))
  yield put(storeSoundBounds({ ...getTakeReference(take), soundBounds }))
  yield call(levelNewTake, getTakeReference(take))
}

export function * watchNewTakes () {
  yield call(processEachTakeOnce, (take) => take.hasSound === null, prepareNewTake)
}
