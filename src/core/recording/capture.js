// Runs one recording on the engine, from the saved take row to the finished takes. A loop makes one take for each pass.
import { all, call, cancel, fork, getContext, join, put, race, select } from 'redux-saga/effects'

import { selectIsAppInBackground } from '#core/app/index.js'
import { getFileName, getSongFilePath, selectSong } from '#core/songs/index.js'
import { saveChanges, selectAbsolutePath } from '#core/storage/index.js'
import { handleEngineEvents, waitForEngineEvent, waitForState } from '#core/support/effects.js'
import { addTake, chooseLastFullPass, createPassTake, discardEmptyTake, finishTake, getTakeReference } from '#core/takes/index.js'

import { INITIAL_INPUT_STATUS, updateInputStatus } from './input-monitor.js'
import { getPreRollCount } from './plan.js'
import {
  selectRecording, selectStopReason, setInputProblem, setPreRollCount, setRecordingTakeId, stopRecordingForBackground
} from './slice.js'

function * followPreRoll (plan) {
  yield call(handleEngineEvents, 'position', function * ({ positionMs }) {
    const { phase, preRollCount } = yield select(selectRecording)
    const currentCount = getPreRollCount(plan, positionMs)
    if (phase === 'starting' || (phase === 'preRoll' && currentCount !== preRollCount)) yield put(setPreRollCount(currentCount))
  })
}

function * monitorInput () {
  let status = INITIAL_INPUT_STATUS
  yield call(handleEngineEvents, 'inputLevel', function * (inputLevel) {
    const previousProblem = status.problem
    status = updateInputStatus(status, inputLevel)
    if (status.problem !== previousProblem) yield put(setInputProblem(status.problem))
  })
}

function * beginPass (take) {
  yield put(addTake({ songId: take.songId, take }))
  yield put(setRecordingTakeId(take.id))
}

function * endPass (take, frameCount) {
  const reference = getTakeReference(take)
  yield put(frameCount > 0 ? finishTake({ ...reference, frameCount, state: 'complete' }) : discardEmptyTake(reference))
}

// Appends the take of each further pass to `takes`.
function * followPasses (takes) {
  yield call(handleEngineEvents, 'recordingPass', function * ({ path, previousFrameCount }) {
    yield call(endPass, takes.at(-1), previousFrameCount)
    takes.push(createPassTake(takes[0], getSongFilePath(takes[0].songId, getFileName(path))))
    yield call(beginPass, takes.at(-1))
  })
}

// The engine ends a running take by itself, but misses a departure that precedes `startRecording`.
function * stopInBackground () {
  yield call(waitForState, selectIsAppInBackground)
  yield put(stopRecordingForBackground())
}

function * startCapture (take, options) {
  const audioEngine = yield getContext('audioEngine')
  const songRepository = yield getContext('songRepository')
  yield call(beginPass, take)
  try {
    const song = yield select(selectSong, take.songId)
    // The row is on disk before any audio is, so that a crash always leaves a take to recover.
    yield call(songRepository.saveSong, song)
    yield call(audioEngine.startRecording, yield select(selectAbsolutePath, take.rawPath), song.beat.sampleRate, options)
  } catch (error) {
    yield put(discardEmptyTake(getTakeReference(take)))
    yield call(saveChanges)
    throw error
  }
}

/** `options` are those of the engine's `startRecording`. Returns the result of its `stopRecording`. */
export function * captureTake (firstTake, options) {
  const audioEngine = yield getContext('audioEngine')
  const takes = [firstTake]
  const endTask = yield fork(waitForEngineEvent, 'recordingEnd')
  const listenerTasks = yield all([fork(followPreRoll, options), fork(monitorInput), fork(followPasses, takes), fork(stopInBackground)])
  yield call(startCapture, firstTake, options)
  yield race([join(endTask), call(waitForState, selectStopReason)])
  const result = yield call(audioEngine.stopRecording)
  yield cancel([endTask, ...listenerTasks])

  yield call(endPass, takes.at(-1), result.passes[takes.length - 1]?.frameCount ?? 0)
  if (result.passes.length > 1) yield call(chooseLastFullPass, takes)
  yield call(saveChanges)
  return result
}
