import { colors } from '#styles/index.js'

import { ROW_GAP } from '../lane-layout.js'
import { CHARACTER_WIDTH, convertTimeToX, drawClipped, drawText, fillRect, outlineRect } from './primitives.js'
import { drawWaveform } from './waveform.js'

const LABEL_HEIGHT = 15
const LABEL_PADDING = 4
const HANDLE_WIDTH = 6
// In a lower block the label lies over the waveform.
const MIN_STACKED_HEIGHT = 40
const SCROLL_BAR_WIDTH = 2

function getBlockRect (frame, { startMs, endMs, rowIndex }) {
  'worklet'
  const { rows, width } = frame.layout
  // Limited to just outside the view, because a 10-minute take can be 100,000 pixels wide.
  const left = Math.max(-2 * HANDLE_WIDTH, convertTimeToX(frame, startMs))
  const right = Math.min(width + 2 * HANDLE_WIDTH, convertTimeToX(frame, endMs))
  return { x: left, y: rows.top + rowIndex * rows.rowHeight - frame.rowScroll, width: Math.max(2, right - left), height: rows.rowHeight - ROW_GAP }
}

function isHeardAt ({ coveringRange }, block, timeMs) {
  'worklet'
  const contains = (range) => timeMs >= range.startMs && timeMs < range.endMs
  if (block.isLive) return true
  if (coveringRange && !block.isLayer && contains(coveringRange)) return false
  return block.heardRanges.some(contains)
}

function drawBlockWaveform (frame, block, rect) {
  'worklet'
  const waveform = block.isLive ? frame.liveWaveform : frame.waveforms[block.takeId]
  if (!waveform) return
  const topInset = rect.height >= MIN_STACKED_HEIGHT ? LABEL_HEIGHT - 2 : 2
  const height = rect.height - topInset - 2
  drawWaveform(frame, waveform, {
    ...block,
    centerY: rect.y + topInset + height / 2,
    height,
    fullScale: 255,
    exponent: 0.4,
    brightColor: colors.vocalWaveform,
    dimColor: colors.unheardWaveform,
    isBright: (timeMs) => isHeardAt(frame, block, timeMs)
  })
}

// The label stays at the left edge of the view while its block scrolls past.
function drawLabel (frame, rect, { label, indent, textColor, backgroundColor }) {
  'worklet'
  const x = Math.max(0, rect.x + indent)
  drawClipped(frame, rect, () => {
    fillRect(frame, backgroundColor, { x, y: rect.y, width: label.length * CHARACTER_WIDTH + 2 * LABEL_PADDING, height: LABEL_HEIGHT })
    drawText(frame, textColor, label, { x: x + LABEL_PADDING, y: rect.y + 12 })
  })
}

function drawTrimHandles (frame, { x, y, width, height }) {
  'worklet'
  for (const handleX of [x, x + width - HANDLE_WIDTH]) fillRect(frame, colors.panelText, { x: handleX, y, width: HANDLE_WIDTH, height })
}

function chooseBlockColors ({ isActive, isLive, heardRanges }) {
  'worklet'
  if (isActive || isLive) return { fill: colors.activeTakeFill, outline: colors.vocalWaveform, label: colors.panelBackground, labelFill: colors.vocalWaveform }
  if (heardRanges.length > 0) return { fill: colors.takeFill, outline: colors.takeOutline, label: colors.vocalWaveform, labelFill: colors.takeFill }
  return { fill: colors.panelLane, outline: colors.unheardWaveform, label: colors.panelCaptionText, labelFill: colors.panelLane }
}

function drawBlock (frame, block) {
  'worklet'
  const { rows } = frame.layout
  const rect = getBlockRect(frame, block)
  const isInTimeRange = block.endMs > frame.startMs && block.startMs < frame.startMs + frame.spanMs && block.endMs > block.startMs
  if (!isInTimeRange || rect.y + rect.height < rows.top || rect.y > rows.top + rows.height) return

  const blockColors = chooseBlockColors(block)
  const hasHandles = block.isActive && rect.width >= 5 * HANDLE_WIDTH
  fillRect(frame, blockColors.fill, rect)
  drawBlockWaveform(frame, block, rect)
  drawLabel(frame, rect, { label: block.label, indent: hasHandles ? HANDLE_WIDTH : 0, textColor: blockColors.label, backgroundColor: blockColors.labelFill })
  outlineRect(frame, blockColors.outline, rect)
  if (hasHandles) drawTrimHandles(frame, rect)
}

// While a handle is dragged, the whole recording shows in grey behind the part that is kept.
function drawTrimmedBlock (frame, block, range) {
  'worklet'
  drawBlock(frame, { ...block, startMs: Math.max(0, block.sourceStartMs), endMs: block.sourceEndMs, label: '', heardRanges: [], isActive: false })
  drawBlock(frame, { ...block, ...range, heardRanges: [range] })
}

function drawScrollBar (frame) {
  'worklet'
  const { rows, width } = frame.layout
  const visibleShare = rows.height / (rows.height + rows.maxScroll)
  const rect = { x: width - SCROLL_BAR_WIDTH, y: rows.top + frame.rowScroll * visibleShare, width: SCROLL_BAR_WIDTH, height: rows.height * visibleShare }
  fillRect(frame, colors.panelCaptionText, rect)
}

export function drawVocalLane (frame) {
  'worklet'
  const { scene, draft, liveRange, layout: { rows, width } } = frame
  drawClipped(frame, { x: 0, y: rows.top, width, height: rows.height }, () => {
    for (const block of scene.blocks) {
      if (block.isActive && draft?.type === 'trim') drawTrimmedBlock(frame, block, draft.range)
      else drawBlock(frame, block.isLive ? { ...block, ...liveRange } : block)
    }
  })
  if (rows.maxScroll > 0) drawScrollBar(frame)
}
