// Trims and levels each take once, after it has been recorded or recovered.
import { call, getContext, put, select } from 'redux-saga/effects'

import { levelNewTake } from '#core/mix/index.js'
import { selectAbsolutePath } from '#core/storage/index.js'
import { computeInitialTrim, getTakeReference, processEachTakeOnce, storeSoundBounds } from '#core/takes/index.js'

function * prepareNewTake (take) {
  const audioEngine = yield getContext('audioEngine')
  const soundBounds = yield call(audioEngine.findSoundBounds, yield select(selectAbsolutePath, take.rawPath))
  try {
    if (soundBounds) yield call(levelNewTake, { ...take, ...computeInitialTrim(soundBounds, take.durationMs) })
  } finally {
    // This marks the take as examined, so it comes last: a crash before it repeats both steps at the next launch.
    yield put(storeSoundBounds({ ...getTakeReference(take), soundBounds }))
  }
}

export function * watchNewTakes () {
  yield call(processEachTakeOnce, (take) => take.hasSound === null, prepareNewTake)
}
