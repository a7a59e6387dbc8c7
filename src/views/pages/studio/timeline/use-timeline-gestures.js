// Tap seeks or chooses a take, drag scrolls, sets the loop or trims, and pinch zooms.
import { useEffect, useState } from 'react'
import { useCompetingGestures, usePanGesture, usePinchGesture, useSimultaneousGestures, useTapGesture } from 'react-native-gesture-handler'
import { cancelAnimation, clamp, useSharedValue, withDecay } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { beginDrag, findTouchedBlock, getDraggedRange } from './touch-targets.js'

const DRAG_DISTANCE = 8

/** Returns the gesture, and `draft`: the `{ type, range }` of the loop or trim that is being dragged, or null. */
export function useTimelineGestures ({ scene, layout, viewport, edits }) {
  const { startMs, spanMs, rowScroll, getScrollLimits, scrollTo, zoomBy } = viewport
  const { seekTo, setLoop, chooseTake, trimActiveTake } = edits
  const isEnabled = !scene.isRecording
  const drag = useSharedValue(null)
  const draft = useSharedValue(null)
  const pinchAnchorMs = useSharedValue(0)
  const [commitCount, setCommitCount] = useState(0)

  // The draft stays until the store's version of it arrives, so that nothing jumps back in between.
  // `commitCount` covers a drag that leaves `scene` unchanged.
  useEffect(() => { draft.set(null) }, [draft, scene, commitCount])

  function commitDrag (type, range) {
    if (type === 'loop') setLoop(range)
    else trimActiveTake(range)
    setCommitCount((count) => count + 1)
  }

  function describeTouch ({ x, y }) {
    'worklet'
    const msPerPixel = spanMs.get() / layout.width
    return { y, timeMs: startMs.get() + clamp(x, 0, layout.width) * msPerPixel, msPerPixel, rowScroll: rowScroll.get() }
  }

  function scrollWithFinger (event) {
    'worklet'
    scrollTo(startMs.get() - event.changeX * describeTouch(event).msPerPixel)
    if (drag.get().isInRows) rowScroll.set(clamp(rowScroll.get() - event.changeY, 0, layout.rows.maxScroll))
  }

  function scrollWithMomentum (event) {
    'worklet'
    startMs.set(withDecay({ velocity: -event.velocityX * describeTouch(event).msPerPixel, clamp: getScrollLimits() }))
    if (drag.get().isInRows) rowScroll.set(withDecay({ velocity: -event.velocityY, clamp: [0, layout.rows.maxScroll] }))
  }

  const tapGesture = useTapGesture({
    enabled: isEnabled,
    maxDistance: DRAG_DISTANCE,
    onActivate: (event) => {
      const touch = describeTouch(event)
      const block = findTouchedBlock(scene, layout, touch)
      if (block) scheduleOnRN(chooseTake, block.takeId)
      else scheduleOnRN(seekTo, touch.timeMs)
    }
  })

  const panGesture = usePanGesture({
    testID: 'timeline-pan',
    enabled: isEnabled,
    minDistance: DRAG_DISTANCE,
    maxPointers: 1,
    onBegin: (event) => {
      cancelAnimation(startMs)
      drag.set(beginDrag(scene, layout, describeTouch(event)))
    },
    onUpdate: (event) => {
      if (drag.get() === null) return
      if (drag.get().type === 'scroll') scrollWithFinger(event)
      else draft.set({ type: drag.get().type, range: getDraggedRange(drag.get(), describeTouch(event).timeMs) })
    },
    onDeactivate: (event) => {
      if (drag.get() === null) return
      const { type } = drag.get()
      if (event.canceled) draft.set(null)
      else if (type === 'scroll') scrollWithMomentum(event)
      else scheduleOnRN(commitDrag, type, getDraggedRange(drag.get(), describeTouch(event).timeMs))
    }
  })

  const pinchGesture = usePinchGesture({
    testID: 'timeline-pinch',
    enabled: isEnabled,
    onActivate: ({ focalX, focalY }) => {
      // A second finger cancels the pan on Android only, so the pinch discards the drag itself.
      drag.set(null)
      draft.set(null)
      pinchAnchorMs.set(describeTouch({ x: focalX, y: focalY }).timeMs)
    },
    onUpdate: ({ scaleChange, focalX, numberOfPointers }) => {
      // When one finger lifts, the focal point jumps to the other.
      if (numberOfPointers >= 2) zoomBy(scaleChange, pinchAnchorMs.get(), focalX / layout.width)
    }
  })

  return { gesture: useCompetingGestures(useSimultaneousGestures(panGesture, pinchGesture), tapGesture), draft }
}
