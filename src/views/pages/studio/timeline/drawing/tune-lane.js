import { colors } from '#styles/index.js'

import { LANE_HEADER_HEIGHT } from '../lane-layout.js'
import { getVisibleIndexes } from '../use-pitch-range.js'
import { CHARACTER_WIDTH, convertTimeToX, drawClipped, drawLines, drawPolylines, drawText, fillRect } from './primitives.js'

const NOTE_LABEL = { x: 8, width: 3 * CHARACTER_WIDTH, height: 12 }
const MIN_NOTE_LABEL_SPACING = 15
// A larger leap between two points is a new note, and a line would suggest a slide that was not sung.
const MAX_JOINED_CENTS = 700

const DETECTED_STYLES = [{ color: colors.detectedPitch, strokeWidth: 1.25 }]
const TUNED_STYLES = [{ color: colors.tunedPitchGlow, strokeWidth: 5 }, { color: colors.tunedPitch, strokeWidth: 2 }]

function convertCentsToY ({ pitchRange: { lowCents, highCents } }, area, cents) {
  'worklet'
  return area.y + area.height * (highCents - cents) / (highCents - lowCents)
}

// Returns `{ name, y }` for as many of the scale's notes as have room for a label.
function placeNotes (frame, area) {
  'worklet'
  const notes = []
  let lowestFreeY = area.y + area.height - NOTE_LABEL.height / 2
  for (const { name, cents } of frame.scene.scaleNotes) {
    const y = convertCentsToY(frame, area, cents)
    if (y > lowestFreeY || y < area.y + NOTE_LABEL.height / 2) continue
    notes.push({ name, y })
    lowestFreeY = y - MIN_NOTE_LABEL_SPACING
  }
  return notes
}

// Returns one polyline for each voiced stretch in view. `seriesName` is "detectedCents" or "tunedCents".
function tracePitch (frame, area, seriesName) {
  'worklet'
  const { pitchCurves, coveringRange } = frame
  const polylines = []
  for (const curve of pitchCurves) {
    const { firstIndex, lastIndex } = getVisibleIndexes(curve, frame.startMs, frame.spanMs)
    let previousCents = 0
    for (let index = firstIndex; index <= lastIndex; index++) {
      const timeMs = curve.startMs + index * curve.stepMs
      const isCovered = coveringRange !== null && timeMs >= coveringRange.startMs && timeMs < coveringRange.endMs
      const cents = isCovered ? 0 : curve[seriesName][index]
      if (cents > 0) {
        if (Math.abs(cents - previousCents) > MAX_JOINED_CENTS) polylines.push([])
        polylines[polylines.length - 1].push({ x: convertTimeToX(frame, timeMs), y: convertCentsToY(frame, area, cents) })
      }
      previousCents = cents
    }
  }
  return polylines
}

export function drawTuneLane (frame) {
  'worklet'
  const { tune, width } = frame.layout
  const area = { x: 0, y: tune.top + LANE_HEADER_HEIGHT, width, height: tune.height - LANE_HEADER_HEIGHT }
  if (area.height <= 0 || frame.pitchRange.highCents === 0 || frame.scene.blocks.length === 0) return

  const notes = placeNotes(frame, area)
  drawClipped(frame, area, () => {
    drawLines(frame, colors.panelGrid, 1, notes.flatMap(({ y }) => [{ x: NOTE_LABEL.x + NOTE_LABEL.width + 4, y }, { x: width, y }]))
    drawPolylines(frame, tracePitch(frame, area, 'detectedCents'), DETECTED_STYLES)
    drawPolylines(frame, tracePitch(frame, area, 'tunedCents'), TUNED_STYLES)
    for (const { name, y } of notes) {
      fillRect(frame, colors.panelLane, { ...NOTE_LABEL, width: name.length * CHARACTER_WIDTH, y: y - NOTE_LABEL.height / 2 })
      drawText(frame, colors.panelCaptionText, name, { x: NOTE_LABEL.x, y: y + 4 })
    }
  })
}
