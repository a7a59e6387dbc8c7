// What happens around a recording: the checks before it and the notice after it.
import { call, put, select, takeEvery, takeLeading } from 'redux-saga/effects'

import { matchAppState } from '#core/app/index.js'
import { refreshRoute, selectRoute, selectRouteOffsetMs } from '#core/calibration/index.js'
import { createCodedError, describeError } from '#core/errors.js'
import { MAX_TAKE_MS } from '#core/limits.js'
import { selectMixGraph } from '#core/mix/index.js'
import { pauseAndGetPositionMs, seekPlayback, selectActiveLoop } from '#core/playback/index.js'
import { getPassPathPrefix, openSong, selectOpenSong, selectOpenSongId } from '#core/songs/index.js'
import { getUsableByteCount, selectAbsolutePath } from '#core/storage/index.js'
import { finishPreparation, selectIsSongReady } from '#core/studio/index.js'
import { createTake, removeTake } from '#core/takes/index.js'

import { captureTake } from './capture.js'
import { obtainMicrophonePermission, openSystemSettings, recheckMicrophonePermission } from './microphone.js'
import { planRecording } from './plan.js'
import {
  finishRecording, openMicrophoneSettings, prepareRecording, requestRecording, selectRecording, selectStopReason, setRecordableMs
} from './slice.js'

// 16-bit mono at 48 kHz, the larger of the two rates.
const TAKE_BYTES_PER_MS = 96
const MIN_RECORDABLE_MS = 10000

function * refreshRecordableMs () {
  const recordableMs = Math.floor((yield call(getUsableByteCount)) / TAKE_BYTES_PER_MS)
  yield put(setRecordableMs(recordableMs))
  return recordableMs
}

// Returns a new take at `positionMs` and the engine's options for recording it.
function createRecordingRequest (state, positionMs) {
  const song = selectOpenSong(state)
  const loop = selectActiveLoop(state)
  const routeOffsetMs = selectRouteOffsetMs(state)
  const isLayer = selectRecording(state).isNextTakeLayer
  const plan = planRecording({ song, positionMs, loop, route: selectRoute(state), routeOffsetMs })
  const take = createTake({ songId: song.id, startMs: plan.startMs, routeOffsetMs, isLayer })

  const graph = selectMixGraph(state)
  const options = {
    ...plan,
    graph: isLayer ? graph : { ...graph, vocal: { ...graph.vocal, muteFromMs: plan.recordPointMs } },
    loop: loop && { ...loop, passPathPrefix: selectAbsolutePath(state, getPassPathPrefix(take.rawPath)) },
    maxDurationMs: MAX_TAKE_MS
  }
  return { take, options }
}

// Returns the notice to show, or null after an ordinary stop.
function * recordAtPlayhead () {
  const positionMs = yield call(pauseAndGetPositionMs)
  if (!(yield call(obtainMicrophonePermission))) return { type: 'microphoneDenied' }
  const recordableMs = yield call(refreshRecordableMs)
  if (recordableMs < MIN_RECORDABLE_MS) throw createCodedError('NO_SPACE', `recordableMs is ${recordableMs}; expected ${MIN_RECORDABLE_MS} or more`)
  yield call(refreshRoute)
  if (yield select(selectStopReason)) return null

  const { take, options } = createRecordingRequest(yield select(), positionMs)
  const result = yield call(captureTake, take, options)
  // Back at the record point, Play auditions the take and Record tries it again.
  if ((yield select(selectOpenSongId)) === take.songId) yield put(seekPlayback(options.recordPointMs))
  const reason = result.reason === 'stopped' ? yield select(selectStopReason) : result.reason
  return reason === 'stopped' ? null : { type: 'ended', reason, isTakeKept: result.passes.length > 0 }
}

function * runRecording () {
  if (!(yield select(selectIsSongReady))) return
  yield put(prepareRecording())
  try {
    yield put(finishRecording(yield call(recordAtPlayhead)))
  } catch (error) {
    yield put(finishRecording({ type: 'error', error: describeError(error) }))
  }
}

// Nothing else runs in this watcher, because an error in a sibling saga would cancel the take.
export function * watchRecording () {
  yield takeLeading(requestRecording.match, runRecording)
}

export function * watchRecordingConditions () {
  yield takeEvery(openMicrophoneSettings.match, openSystemSettings)
  yield takeEvery(matchAppState('active'), recheckMicrophonePermission)
  // Preparing a compressed beat can take hundreds of megabytes of the cache.
  yield takeEvery([openSong.match, finishPreparation.match, finishRecording.match, removeTake.match, matchAppState('active')], refreshRecordableMs)
}
