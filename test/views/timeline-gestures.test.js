import { act } from '@testing-library/react-native'
import { createGestureController } from 'react-native-gesture-handler/jest-utils'

import { selectLoopRange } from '#core/playback/index.js'

import { layOutTimeline, renderStudio } from './render-app.js'

// The view is 390 pixels wide and shows −1 s to 7 s.
const RULER_AT_3_S = { x: 195, y: 10 }
const RULER_AT_7_S = { x: 390, y: 10 }

async function beginRulerDrag () {
  const { store } = await renderStudio()
  await layOutTimeline()
  const pan = createGestureController('timeline-pan')
  pan.begin(RULER_AT_3_S)
  pan.activate(RULER_AT_3_S)
  pan.update(RULER_AT_7_S)
  return { store, pan }
}

function endRulerDrag (pan) {
  return act(async () => {
    pan.end(RULER_AT_7_S)
    await jest.advanceTimersByTimeAsync(0)
  })
}

test('a drag on the ruler sets the loop', async () => {
  const { store, pan } = await beginRulerDrag()
  await endRulerDrag(pan)
  expect(selectLoopRange(store.getState())).toEqual({ startMs: 3000, endMs: 7000 })
})

test('a drag on the ruler that becomes a pinch sets no loop', async () => {
  const { store, pan } = await beginRulerDrag()
  const pinch = createGestureController('timeline-pinch')
  pinch.begin()
  pinch.activate()
  pinch.end()
  await endRulerDrag(pan)
  expect(selectLoopRange(store.getState())).toBeNull()
})
