// Drawing operations. `frame` is the argument of createTimelinePicture, with a `canvas` and a reusable `paint`.
import { ClipOp, PaintStyle, PointMode, Skia } from '@shopify/react-native-skia'

import { TIMELINE_FONT_SIZE } from '#styles/index.js'

// The font is monospaced.
export const CHARACTER_WIDTH = 0.6 * TIMELINE_FONT_SIZE

export function convertTimeToX ({ startMs, spanMs, layout }, timeMs) {
  'worklet'
  return (timeMs - startMs) / spanMs * layout.width
}

// Without `strokeWidth` the paint fills.
function preparePaint ({ paint }, color, strokeWidth) {
  'worklet'
  paint.setColor(Skia.Color(color))
  paint.setStyle(strokeWidth ? PaintStyle.Stroke : PaintStyle.Fill)
  paint.setStrokeWidth(strokeWidth ?? 0)
  return paint
}

export function fillRect (frame, color, rect) {
  'worklet'
  frame.canvas.drawRect(rect, preparePaint(frame, color))
}

export function outlineRect (frame, color, { x, y, width, height }) {
  'worklet'
  frame.canvas.drawRect({ x: x + 0.5, y: y + 0.5, width: width - 1, height: height - 1 }, preparePaint(frame, color, 1))
}

/** Draws a line between each pair of `points`. */
export function drawLines (frame, color, strokeWidth, points) {
  'worklet'
  if (points.length > 0) frame.canvas.drawPoints(PointMode.Lines, points, preparePaint(frame, color, strokeWidth))
}

/** Draws the polylines once for each of `styles`, `{ color, strokeWidth? }`. */
export function drawPolylines (frame, polylines, styles) {
  'worklet'
  const builder = Skia.PathBuilder.Make()
  for (const points of polylines) builder.addPoly(points, false)
  const path = builder.detach()
  for (const { color, strokeWidth } of styles) frame.canvas.drawPath(path, preparePaint(frame, color, strokeWidth))
  path.dispose()
  builder.dispose()
}

/** `y` is the baseline. */
export function drawText (frame, color, text, { x, y }) {
  'worklet'
  frame.canvas.drawText(text, x, y, preparePaint(frame, color), frame.font)
}

export function drawClipped ({ canvas }, rect, drawContent) {
  'worklet'
  canvas.save()
  canvas.clipRect(rect, ClipOp.Intersect, false)
  drawContent()
  canvas.restore()
}
