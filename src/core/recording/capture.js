// Runs one recording on the engine, from the saved take row to the finished takes. A loop makes one take for each pass.
import { call, cancel, fork, getContext, join, put, race, select } from 'redux-saga/effects'

import { getFileName, getSongFilePath, selectSong } from '#core/songs/index.js'
import { saveChanges, selectAbsolutePath } from '#core/storage/index.js'
import { handleEngineEvents, waitForEngineEvent, waitForState } from '#core/support/effects.js'
import {
  activateWholeTake, addTake, createPassTake, discardEmptyTake, finishTake, getTakeReference, setTakeSettings
} from '#core/takes/index.js'

import { INITIAL_INPUT_STATUS, updateInputStatus } from './input-monitor.js'
import { getPreRollCount } from './plan.js'
import { selectRecording, selectStopReason, setInputProblem, setPreRollCount, setRecordingTakeId } from './slice.js'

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

function * chooseLastFullPass (takes, passes) {
  const chosenTake = takes[passes.findLastIndex(({ frameCount }) => frameCount >= passes[0].frameCount)]
  yield put(activateWholeTake(getTakeReference(chosenTake)))
  // Layers do not cover each other, so the other passes would all play at once.
  for (const take of takes.filter((other) => other.isLayer && other !== chosenTake)) {
    yield put(setTakeSettings({ ...getTakeReference(take), settings: { muted: true } }))
  }
}

/** `options` are those of the engine's `startRecording`. Returns the result of its `stopRecording`. */
export function * captureTake (firstTake, options) {
  const audioEngine = yield getContext('audioEngine')
  const songRepository = yield getContext('songRepository')
  const takes = [firstTake]
  const endTask = yield fork(waitForEngineEvent, 'recordingEnd')
  const listenerTasks = [yield fork(followPreRoll, options), yield fork(monitorInput), yield fork(followPasses, takes)]
  let passes = []
  try {
    yield call(beginPass, firstTake)
    const song = yield select(selectSong, firstTake.songId)
    // The row is on disk before any audio is, so that a crash always leaves a take to recover.
    yield call(songRepository.saveSong, song)
    yield call(audioEngine.startRecording, yield select(selectAbsolutePath, firstTake.rawPath), song.beat.sampleRate, options)
    yield race([join(endTask), call(waitForState, selectStopReason)])
    const result = yield call(audioEngine.stopRecording)
    passes = result.passes
    return result
  } finally {
    yield cancel([endTask, ...listenerTasks])
    yield call(endPass, takes.at(-1), passes[takes.length - 1]?.frameCount ?? 0)
    if (passes.length > 1) yield call(chooseLastFullPass, takes, passes)
    yield call(saveChanges)
  }
}
