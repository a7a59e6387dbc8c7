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

// The engine loops only playback that reaches the loop's end from before it.
function * enterLoop ({ startMs, endMs }) {
  const { positionMs } = yield call(waitForEngineEvent, 'position')
  if (positionMs >= endMs) yield put(seekPlayback(startMs))
}

// Runs until it is cancelled or the engine fails, and keeps `player.sentInputs` at what the engine has accepted.
// Changes that arrive while the engine is busy are sent together.
function * drivePlayer (player) {
  const audioEngine = yield getContext('audioEngine')
  yield put(seekPlayback(yield select(selectStartPositionMs)))
  let inputs = yield select(selectPlayerInputs)
  yield call(audioEngine.mixPlay, inputs.graph, { startMs: inputs.cue.positionMs, loop: inputs.loop })
  while (true) {
    player.sentInputs = inputs
    inputs = yield call(waitForState, selectChangedInputs, player.sentInputs)
    yield call(audioEngine.updateMix, inputs.graph, { loop: inputs.loop })
    if (inputs.cue !== player.sentInputs.cue) yield call(audioEngine.seekPlayback, inputs.cue.positionMs)
    else if (inputs.loop && inputs.loop !== player.sentInputs.loop) yield call(enterLoop, inputs.loop)
  }
}

function * playUntilStopped (player) {
  try {
    const { playbackEnd } = yield race({
      playbackEnd: call(waitForEngineEvent, 'playbackEnd'),
      pause: call(waitForState, (state) => !selectIsPlaying(state)),
      failure: call(drivePlayer, player)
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
  const player = { sentInputs: null }
  const reason = yield call(playUntilStopped, player)
  if (reason !== 'paused') yield put(endPlayback({ reason }))
  const enginePosition = yield call(audioEngine.pausePlayback)
  const cue = yield select(selectCue)
  // The engine's position is out of date if the latest seek never reached it.
  const { positionMs } = cue === player.sentInputs?.cue ? enginePosition : cue
  yield put(settlePlayhead(reason === 'ended' ? 0 : positionMs))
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
