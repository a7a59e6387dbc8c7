import { useSelector } from 'react-redux'
import { scheduleOnUI } from 'react-native-worklets'

import { selectSongLengthMs } from '#core/mix/index.js'
import { selectCue } from '#core/playback/index.js'
import { formatClock } from '#views/format.js'

const ZOOM_FACTOR = 2
// One swipe moves the playhead by this share of the view, so zooming sets the size of the step.
const SEEK_STEP_SHARE = 0.125

/** Returns View props that give a screen reader an action for each gesture. The take list stands in for tapping a take. */
export function useTimelineAccessibility ({ scene, viewport, playheadMs, edits }) {
  const { positionMs } = useSelector(selectCue)
  const songLengthMs = useSelector(selectSongLengthMs)
  const loopRange = scene.loopRange ?? { startMs: 0, endMs: songLengthMs }
  const activeBlock = scene.blocks.find(({ isActive }) => isActive)
  const getSeekStepMs = () => SEEK_STEP_SHARE * viewport.spanMs.get()

  // Each `run` gets the playhead's position.
  const actions = [
    { name: 'increment', label: 'Forward', run: (timeMs) => edits.seekTo(timeMs + getSeekStepMs()) },
    { name: 'decrement', label: 'Backward', run: (timeMs) => edits.seekTo(timeMs - getSeekStepMs()) },
    { name: 'zoomIn', label: 'Zoom in', run: (timeMs) => scheduleOnUI(viewport.zoomBy, ZOOM_FACTOR, timeMs, 0.5) },
    { name: 'zoomOut', label: 'Zoom out', run: (timeMs) => scheduleOnUI(viewport.zoomBy, 1 / ZOOM_FACTOR, timeMs, 0.5) },
    { name: 'setLoopStart', label: 'Start the loop here', run: (startMs) => edits.setLoop({ ...loopRange, startMs }) },
    { name: 'setLoopEnd', label: 'End the loop here', run: (endMs) => edits.setLoop({ ...loopRange, endMs }) },
    activeBlock && { name: 'trimStart', label: 'Start the take here', run: (startMs) => edits.trimActiveTake({ ...activeBlock, startMs }) },
    activeBlock && { name: 'trimEnd', label: 'End the take here', run: (endMs) => edits.trimActiveTake({ ...activeBlock, endMs }) }
  ].filter((action) => action && !scene.isRecording)

  return {
    accessible: true,
    // iOS gives role='slider' no trait, so VoiceOver could not adjust it.
    accessibilityRole: 'adjustable',
    'aria-label': 'Timeline',
    'aria-valuetext': `${formatClock(positionMs, 1)} of ${formatClock(songLengthMs)}`,
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) => actions.find(({ name }) => name === nativeEvent.actionName)?.run(playheadMs.get())
  }
}
