// Keeps the engine's player in step with the store.
import { call, getContext, put, race, select, takeEvery } from 'redux-saga/effects'

import { matchAppState } from '#core/app/index.js'
import { createCodedError } from '#core/errors.js'
import { selectSongLengthMs } from '#core/mix/index.js'
import { showErrorSnackbar } from '#core/snackbar/index.js'
import { waitForEngineEvent, waitForState } from '#core/support/effects.js'

import { selectActiveLoop, selectCue, selectIsPlaying, selectIsSettling, selectPlaybackGraph } from './selectors.js'
import { endPlayback, pausePlayback, seekPlayback, settlePlayhead } from './slice.js'

function selectStartPositionMs (state) {
  const { positionMs } = selectCue(state)
  const { startMs, endMs } = selectActiveLoop(state) ?? { startMs: 0, endMs: selectSongLengthMs(state) }
  return positionMs >= startMs && positionMs < endMs ? positionMs : startMs
}

function selectPlayerInputs (state) {
  return { graph: selectPlaybackGraph(state), loop: selectActiveLoop(state), cue: selectCue(state) }
}

function selectChangedInputs (state, sentInputs) {
  if (!selectIsPlaying(state)) return null
  const inputs = selectPlayerInputs(state)
  return Object.keys(inputs).some((name) => inputs[name] !== sentInputs[name]) ? inputs : null
}

// Runs until it is cancelled or the engine fails. Changes that arrive while the engine is busy are sent together.
function * drivePlayer () {
  const audioEngine = yield getContext('audioEngine')
  yield put(seekPlayback(yield select(selectStartPositionMs)))
  let sentInputs = yield select(selectPlayerInputs)
  yield call(audioEngine.mixPlay, sentInputs.graph, { startMs: sentInputs.cue.positionMs, loop: sentInputs.loop })
  while (true) {
    const inputs = yield call(waitForState, selectChangedInputs, sentInputs)
    yield call(audioEngine.updateMix, inputs.graph, { loop: inputs.loop })
    if (inputs.cue !== sentInputs.cue) yield call(audioEngine.seekPlayback, inputs.cue.positionMs)
    sentInputs = inputs
  }
}

function * playUntilStopped () {
  try {
    const { playbackEnd } = yield race({
      playbackEnd: call(waitForEngineEvent, 'playbackEnd'),
      pause: call(waitForState, (state) => !selectIsPlaying(state)),
      player: call(drivePlayer)
    })
    if (playbackEnd?.reason === 'readFailed') throw createCodedError('IO_FAILED', 'the player could not read its audio')
    return playbackEnd?.reason ?? 'paused'
  } catch (error) {
    yield call(showErrorSnackbar, error)
    return 'failed'
  }
}

function * runPlayback () {
  const audioEngine = yield getContext('audioEngine')
  const reason = yield call(playUntilStopped)
  if (reason !== 'paused') yield put(endPlayback({ reason }))
  const { positionMs } = yield call(audioEngine.pausePlayback)
  const restPositionsMs = { ended: 0, failed: (yield select(selectCue)).positionMs }
  yield put(settlePlayhead(restPositionsMs[reason] ?? positionMs))
}

function * pauseInBackground () {
  if (yield select(selectIsPlaying)) yield put(endPlayback({ reason: 'background' }))
}

/** Pauses, and returns the playhead once the engine has reported where it stopped. */
export function * pauseAndGetPositionMs () {
  yield put(pausePlayback())
  yield call(waitForState, (state) => !selectIsSettling(state))
  return (yield select(selectCue)).positionMs
}

export function * watchPlayback () {
  yield takeEvery(matchAppState('background'), pauseInBackground)
  while (true) {
    yield call(waitForState, selectIsPlaying)
    yield call(runPlayback)
  }
}
