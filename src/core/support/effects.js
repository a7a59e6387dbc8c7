// Saga building blocks that several domains share.
import { buffers, eventChannel } from 'redux-saga'
import { call, cancel, delay, fork, getContext, put, select, take } from 'redux-saga/effects'

import { createCodedError } from '#core/errors.js'

const PROGRESS_INTERVAL_MS = 150

/** Returns the result of `selector` as soon as it is truthy. */
export function * waitForState (selector, ...selectorArgs) {
  while (true) {
    const result = yield select(selector, ...selectorArgs)
    if (result) return result
    yield take('*')
  }
}

/** Runs `handleEvent` for each event, in order, until cancelled. `addListener` returns its own remover. */
export function * handleEvents (addListener, handleEvent, buffer = buffers.expanding()) {
  const channel = eventChannel(addListener, buffer)
  try {
    while (true) yield call(handleEvent, yield take(channel))
  } finally {
    channel.close()
  }
}

export function * handleEngineEvents (eventName, handleEvent) {
  const audioEngine = yield getContext('audioEngine')
  yield call(handleEvents, (listener) => audioEngine.addListener(eventName, listener), handleEvent)
}

/** Returns the payload of the next `eventName` event. */
export function * waitForEngineEvent (eventName) {
  const audioEngine = yield getContext('audioEngine')
  const channel = eventChannel((listener) => audioEngine.addListener(eventName, listener))
  try {
    return yield take(channel)
  } finally {
    channel.close()
  }
}

// A fast call reports every percent within milliseconds, and rendering each would take longer than the call.
function * forwardProgress (callId, createProgressAction) {
  const audioEngine = yield getContext('audioEngine')
  const addListener = (listener) => audioEngine.addListener('progress', (event) => event.callId === callId && listener(event.fraction))
  yield call(handleEvents, addListener, function * (fraction) {
    yield put(createProgressAction(fraction))
    yield delay(PROGRESS_INTERVAL_MS)
  }, buffers.sliding(1))
}

/**
 * Awaits a long engine call.
 * @param promise what the AudioEngine method returned
 * @param options.createProgressAction creates the action that is dispatched for each progress fraction
 * @param options.cancelEffect once it completes, the call is cancelled and this saga throws CANCELLED. It throws
 *   only after the engine has stopped writing, and also if the engine finished first.
 */
export function * awaitEngineCall (promise, { createProgressAction, cancelEffect }) {
  const audioEngine = yield getContext('audioEngine')
  const progressTask = yield fork(forwardProgress, promise.callId, createProgressAction)
  const cancellationTask = yield fork(function * () {
    yield cancelEffect
    audioEngine.cancelCall(promise.callId)
  })
  try {
    const result = yield promise
    if (!cancellationTask.isRunning()) throw createCodedError('CANCELLED', `call ${promise.callId} was cancelled`)
    return result
  } finally {
    yield cancel([progressTask, cancellationTask])
  }
}
