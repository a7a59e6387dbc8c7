// What a touch on the timeline lands on, and what dragging it does.
// A touch is { y, timeMs, msPerPixel, rowScroll }, and a drag has a `type`: scroll, loop or trim.
import { clamp } from 'react-native-reanimated'

import { MIN_LOOP_MS, MIN_TRIMMED_TAKE_MS } from '#core/limits.js'
import { MIN_TOUCH_SIZE } from '#styles/index.js'

const TOUCH_RADIUS = MIN_TOUCH_SIZE / 2

// Returns -1 outside the rows.
function findRowIndex ({ rows }, { y, rowScroll }) {
  'worklet'
  const isInRows = y >= rows.top && y < rows.top + rows.height
  return isInRows ? Math.floor((y - rows.top + rowScroll) / rows.rowHeight) : -1
}

// Returns "startMs", "endMs" or null.
function findTouchedEdge (range, { timeMs, msPerPixel }) {
  'worklet'
  const edge = timeMs < (range.startMs + range.endMs) / 2 ? 'startMs' : 'endMs'
  return Math.abs(timeMs - range[edge]) <= TOUCH_RADIUS * msPerPixel ? edge : null
}

/** A block narrower than a finger is treated as a finger wide. */
export function findTouchedBlock ({ blocks }, layout, touch) {
  'worklet'
  const rowBlocks = blocks.filter(({ rowIndex }) => rowIndex === findRowIndex(layout, touch))
  return rowBlocks.find(({ startMs, endMs }) => touch.timeMs >= startMs && touch.timeMs <= endMs) ??
    rowBlocks.find(({ startMs, endMs }) => Math.abs(touch.timeMs - (startMs + endMs) / 2) <= TOUCH_RADIUS * touch.msPerPixel)
}

function beginLoopDrag ({ loopRange }, touch) {
  'worklet'
  const edge = loopRange && findTouchedEdge(loopRange, touch)
  if (!edge) return { type: 'loop', touchMs: touch.timeMs, edge: null }
  return { type: 'loop', touchMs: touch.timeMs, edge, range: loopRange, minMs: 0, maxMs: Infinity, minLengthMs: MIN_LOOP_MS }
}

function beginTrimDrag ({ blocks }, layout, touch) {
  'worklet'
  const block = blocks.find(({ isActive, rowIndex }) => isActive && rowIndex === findRowIndex(layout, touch))
  const edge = block && findTouchedEdge(block, touch)
  if (!edge) return null
  const { startMs, endMs, sourceStartMs, sourceEndMs } = block
  return { type: 'trim', touchMs: touch.timeMs, edge, range: { startMs, endMs }, minMs: Math.max(0, sourceStartMs), maxMs: sourceEndMs, minLengthMs: MIN_TRIMMED_TAKE_MS }
}

export function beginDrag (scene, layout, touch) {
  'worklet'
  // The ruler's touch area reaches over the header of the BEAT lane.
  if (touch.y < MIN_TOUCH_SIZE) return beginLoopDrag(scene, touch)
  return beginTrimDrag(scene, layout, touch) ?? { type: 'scroll', isInRows: findRowIndex(layout, touch) >= 0 }
}

/** The range that a loop or trim drag has made once the finger is at `timeMs`. */
export function getDraggedRange ({ touchMs, edge, range, minMs, maxMs, minLengthMs }, timeMs) {
  'worklet'
  if (edge === null) return { startMs: Math.max(0, Math.min(touchMs, timeMs)), endMs: Math.max(0, touchMs, timeMs) }
  const edgeMs = range[edge] + timeMs - touchMs
  return edge === 'startMs'
    ? { startMs: clamp(edgeMs, minMs, range.endMs - minLengthMs), endMs: range.endMs }
    : { startMs: range.startMs, endMs: clamp(edgeMs, range.startMs + minLengthMs, maxMs) }
}
