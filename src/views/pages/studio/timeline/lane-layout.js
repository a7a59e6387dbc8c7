// The vertical layout of the timeline. A lane is { top, height }, and includes its header.
import { clampValue } from '#core/limits.js'

export const RULER_HEIGHT = 30
export const LANE_HEADER_HEIGHT = 24
export const ROW_GAP = 4

const BEAT_LANE_HEIGHT = { min: 52, max: 86 }
export const BEAT_ONLY_HEIGHT = RULER_HEIGHT + BEAT_LANE_HEIGHT.max

const ROW_HEIGHT = { min: 30, max: 58, singleRowMax: 84 }
// The most of the lanes' height that the beat and the takes get; the TUNE lane has the rest.
const BEAT_SHARE = 0.2
const VOCAL_SHARE = 0.42
// Beyond three rows the lane scrolls, and part of a fourth shows that it does.
const MAX_VISIBLE_ROW_COUNT = 3.3

export function computeLaneLayout ({ height, rowCount, isBeatOnly }) {
  const lanesHeight = height - RULER_HEIGHT
  const beatHeight = isBeatOnly ? BEAT_LANE_HEIGHT.max : clampValue(Math.round(BEAT_SHARE * lanesHeight), BEAT_LANE_HEIGHT.min, BEAT_LANE_HEIGHT.max)

  const visibleRowCount = clampValue(rowCount, 1, MAX_VISIBLE_ROW_COUNT)
  const fittingRowHeight = Math.floor((VOCAL_SHARE * lanesHeight - LANE_HEADER_HEIGHT) / visibleRowCount)
  const rowHeight = clampValue(fittingRowHeight, ROW_HEIGHT.min, visibleRowCount === 1 ? ROW_HEIGHT.singleRowMax : ROW_HEIGHT.max)
  const rowsHeight = Math.round(visibleRowCount * rowHeight)

  const beat = { top: RULER_HEIGHT, height: beatHeight }
  const vocal = { top: beat.top + beat.height, height: LANE_HEADER_HEIGHT + rowsHeight }
  const tuneTop = vocal.top + vocal.height
  return {
    beat,
    vocal,
    tune: { top: tuneTop, height: Math.max(0, height - tuneTop) },
    rows: { top: vocal.top + LANE_HEADER_HEIGHT, height: rowsHeight, rowHeight, maxScroll: Math.max(0, rowCount * rowHeight - rowsHeight) }
  }
}
