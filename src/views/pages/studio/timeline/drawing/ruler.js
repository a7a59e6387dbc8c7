// The time labels with their grid lines, the loop and the playhead.
import { colors } from '#styles/index.js'
import { formatClock } from '#views/format.js'

import { RULER_HEIGHT } from '../lane-layout.js'
import { convertTimeToX, drawLines, drawPolylines, drawText, fillRect } from './primitives.js'

const LABEL_INTERVALS_MS = [1, 2, 4, 10, 20, 60, 120, 240, 600, 1200, 3600].map((seconds) => 1000 * seconds)
const MIN_LABEL_SPACING = 60
const TICKS_PER_LABEL = 4
const LOOP_BAR_HEIGHT = 4
const LOOP_HANDLE = { width: 3, height: 13 }

export function drawRuler (frame) {
  'worklet'
  const { startMs, spanMs, layout } = frame
  const labelIntervalMs = LABEL_INTERVALS_MS.find((intervalMs) => intervalMs / spanMs * layout.width >= MIN_LABEL_SPACING) ?? spanMs
  const tickMs = labelIntervalMs / TICKS_PER_LABEL
  const linePoints = []
  const firstLabelIndex = Math.max(0, Math.floor(startMs / labelIntervalMs))
  for (let tickIndex = firstLabelIndex * TICKS_PER_LABEL; tickIndex * tickMs < startMs + spanMs; tickIndex++) {
    const x = convertTimeToX(frame, tickIndex * tickMs)
    const hasLabel = tickIndex % TICKS_PER_LABEL === 0
    linePoints.push({ x, y: hasLabel ? 4 : RULER_HEIGHT - 6 }, { x, y: hasLabel ? layout.height : RULER_HEIGHT })
    if (hasLabel) drawText(frame, colors.panelCaptionText, formatClock(tickIndex * tickMs), { x: x + 6, y: 14 })
  }
  drawLines(frame, colors.panelGrid, 1, linePoints)
}

export function drawLoop (frame) {
  'worklet'
  const { scene, draft, layout } = frame
  const isDragged = draft?.type === 'loop'
  const range = isDragged ? draft.range : scene.loopRange
  if (!range) return
  const isOn = isDragged || scene.isLoopOn
  const color = isOn ? colors.panelText : colors.unheardWaveform
  const left = convertTimeToX(frame, range.startMs)
  const width = convertTimeToX(frame, range.endMs) - left
  if (isOn) fillRect(frame, colors.loopRegion, { x: left, y: 0, width, height: layout.height })
  fillRect(frame, color, { x: left, y: RULER_HEIGHT - LOOP_BAR_HEIGHT, width, height: LOOP_BAR_HEIGHT })
  for (const x of [left, left + width - LOOP_HANDLE.width]) fillRect(frame, color, { x, y: RULER_HEIGHT - LOOP_HANDLE.height, ...LOOP_HANDLE })
}

export function drawPlayhead (frame) {
  'worklet'
  const color = frame.scene.isRecording ? colors.vocalWaveform : colors.panelText
  const x = convertTimeToX(frame, frame.playheadMs)
  const top = RULER_HEIGHT - 11
  drawLines(frame, color, 1.5, [{ x, y: top }, { x, y: frame.layout.height }])
  drawPolylines(frame, [[{ x: x - 6, y: top }, { x: x + 6, y: top }, { x, y: top + 8 }]], [{ color }])
}
