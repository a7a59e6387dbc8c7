// Background pitch detection and rendering. Every render writes new files, so a failure leaves the previous ones in use.
import { call, fork, getContext, put, select } from 'redux-saga/effects'

import { describeError, isCancellation } from '#core/errors.js'
import { discardFiles } from '#core/deletion/index.js'
import { getPitchCurvePath, getTunedPath } from '#core/songs/index.js'
import { selectAbsolutePath } from '#core/storage/index.js'
import { awaitEngineCall, waitForState } from '#core/support/effects.js'
import { createId } from '#core/support/ids.js'
import { getTakeReference, processEachTakeOnce, selectAllUsableTakes, selectTake } from '#core/takes/index.js'

import { getTuneSettings, matchesSettings } from './settings.js'
import { setRenderProgress } from './slice.js'
import { failRender, finishRender, storeDetectedPitch } from './take-tune-slice.js'

const selectNextTakeToRender = (state) => selectAllUsableTakes(state).find(({ tune }) => tune.renderState === 'rendering')

// A take that is deleted mid-render stays in the "rendering" state, so Undo starts its render again.
function selectIsRenderObsolete (state, takeId, settings) {
  return !selectAllUsableTakes(state).some((take) => take.id === takeId && matchesSettings(take.tune, settings))
}

// Returns the files that are no longer needed.
function * renderTake (take) {
  const audioEngine = yield getContext('audioEngine')
  const reference = getTakeReference(take)
  const settings = getTuneSettings(take.tune)
  const renderId = createId()
  const tunedPath = getTunedPath(take.songId, renderId)
  const pitchCurvePath = getPitchCurvePath(take.songId, renderId)
  try {
    const render = audioEngine.renderTune(take.id, {
      ...settings,
      rawPath: yield select(selectAbsolutePath, take.rawPath),
      tunedPath: yield select(selectAbsolutePath, tunedPath),
      pitchCurvePath: yield select(selectAbsolutePath, pitchCurvePath)
    })
    yield call(awaitEngineCall, render, {
      createProgressAction: setRenderProgress,
      cancelEffect: call(waitForState, selectIsRenderObsolete, take.id, settings)
    })
    const { tune: previousTune } = yield select(selectTake, reference)
    yield put(finishRender({ ...reference, tunedPath, pitchCurvePath }))
    return [previousTune.tunedPath, previousTune.pitchCurvePath].filter(Boolean)
  } catch (error) {
    if (!isCancellation(error)) yield put(failRender({ ...reference, error: describeError(error) }))
    return [tunedPath, pitchCurvePath]
  }
}

// Gives the TUNE lane its grey line, and fills the engine's cache so that Apply only has to synthesise.
function * detectPitch (take) {
  const audioEngine = yield getContext('audioEngine')
  const pitchCurvePath = getPitchCurvePath(take.songId, createId())
  yield call(audioEngine.analyzeTake, take.id, {
    rawPath: yield select(selectAbsolutePath, take.rawPath),
    pitchCurvePath: yield select(selectAbsolutePath, pitchCurvePath)
  })
  const currentTake = yield select(selectTake, getTakeReference(take))
  const isStillNeeded = currentTake?.tune.pitchCurvePath === null
  if (isStillNeeded) yield put(storeDetectedPitch({ ...getTakeReference(take), pitchCurvePath }))
  else yield call(discardFiles, [pitchCurvePath])
}

export function * watchTuning () {
  yield fork(processEachTakeOnce, ({ tune }) => tune.pitchCurvePath === null && tune.renderState !== 'rendering', detectPitch)
  while (true) {
    const take = yield call(waitForState, selectNextTakeToRender)
    const obsoletePaths = yield call(renderTake, take)
    yield put(setRenderProgress(0))
    yield fork(discardFiles, obsoletePaths)
  }
}
