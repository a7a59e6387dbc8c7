import { put, select } from 'redux-saga/effects'

import { selectTake } from './selectors.js'
import { activateWholeTake, getTakeReference, setTakeSettings } from './slice.js'

/** `takes` are the passes of one loop recording, in order. */
export function * chooseLastFullPass (takes) {
  const state = yield select()
  const passTakes = takes.flatMap((take) => selectTake(state, getTakeReference(take)) ?? [])
  // A singer often lets a pass go by in silence before reaching for Stop.
  const chosenTake = passTakes.findLast((take) => take.frameCount >= passTakes[0].frameCount && take.hasSound !== false)
  if (!chosenTake) return
  yield put(activateWholeTake(getTakeReference(chosenTake)))
  // Layers do not cover each other, so the other passes would all play at once.
  for (const take of passTakes.filter((other) => other.isLayer && other !== chosenTake)) {
    yield put(setTakeSettings({ ...getTakeReference(take), settings: { muted: true } }))
  }
}
