// Opening a song decodes its beat and, the first time, finds its key and tempo.
import { call, getContext, put, select, take, takeEvery } from 'redux-saga/effects'

import { describeError, isCancellation } from '#core/errors.js'
import { showSnackbar } from '#core/snackbar/index.js'
import { closeSong, openSong, selectOpenSong, storeBeatAnalysis } from '#core/songs/index.js'
import { selectAbsolutePath } from '#core/storage/index.js'
import { awaitEngineCall } from '#core/support/effects.js'

import { failPreparation, finishPreparation, retryPreparation, setPreparationProgress } from './slice.js'

function * analyzeBeat (songId, beatPath) {
  const audioEngine = yield getContext('audioEngine')
  try {
    const { bpm, beatTimesMs, keys } = yield call(audioEngine.analyzeBeat, beatPath)
    yield put(storeBeatAnalysis({ songId, analysis: { bpm, beatTimesMs: beatTimesMs.map(Math.round), keys } }))
  } catch {
    yield put(showSnackbar({ message: "Couldn't find the beat's key and tempo" }))
  }
}

function * prepareOpenSong () {
  const audioEngine = yield getContext('audioEngine')
  const { id: songId, beat } = yield select(selectOpenSong)
  const beatPath = yield select(selectAbsolutePath, beat.filePath)
  try {
    yield call(awaitEngineCall, audioEngine.prepareAudio(beatPath), {
      createProgressAction: setPreparationProgress,
      cancelEffect: take([openSong.match, closeSong.match])
    })
    yield put(finishPreparation())
    if (!beat.analysis) yield call(analyzeBeat, songId, beatPath)
  } catch (error) {
    if (!isCancellation(error)) yield put(failPreparation(describeError(error)))
  }
}

export function * watchStudio () {
  yield takeEvery([openSong.match, retryPreparation.match], prepareOpenSong)
}
