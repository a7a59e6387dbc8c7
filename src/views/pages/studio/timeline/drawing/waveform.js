import { convertTimeToX, drawLines } from './primitives.js'

const BAR_WIDTH = 2
const BAR_PITCH = 3

// Reads the coarsest level whose buckets are no wider than a bar, so each bar costs a few reads at any zoom.
function chooseLevel ({ bucketMs, levels }, barMs) {
  'worklet'
  const levelIndex = Math.min(Math.max(0, Math.floor(Math.log2(barMs / bucketMs))), levels.length - 1)
  return { peaks: levels[levelIndex], bucketMs: bucketMs * 2 ** levelIndex }
}

function findPeak ({ peaks, bucketMs }, startMs, endMs) {
  'worklet'
  let peak = 0
  const firstIndex = Math.round(startMs / bucketMs)
  const endIndex = Math.max(firstIndex + 1, Math.round(endMs / bucketMs))
  for (let index = firstIndex; index < endIndex; index++) peak = Math.max(peak, peaks[index] ?? 0)
  return peak
}

export function getWaveformDurationMs ({ bucketMs, levels }) {
  'worklet'
  return levels[0].length * bucketMs
}

/**
 * Draws the part of `waveform` from `startMs` to `endMs` as bars around `centerY`.
 * @param options.sourceStartMs the song position of the waveform's first bucket
 * @param options.fullScale the peak that is drawn at `height`
 * @param options.exponent below 1, it makes quiet audio taller
 * @param options.isBright chooses between `brightColor` and `dimColor` for the bar at a song position
 */
export function drawWaveform (frame, waveform, options) {
  'worklet'
  const { sourceStartMs, startMs, endMs, centerY, height, fullScale, exponent, brightColor, dimColor, isBright } = options
  const barMs = BAR_PITCH * frame.spanMs / frame.layout.width
  const level = chooseLevel(waveform, barMs)
  const brightPoints = []
  const dimPoints = []
  // Bars sit on multiples of barMs in the song, so they keep their heights while the view scrolls.
  const firstBarIndex = Math.max(Math.floor(frame.startMs / barMs), Math.ceil(startMs / barMs))
  const endBarIndex = Math.min(Math.ceil((frame.startMs + frame.spanMs) / barMs), Math.floor(endMs / barMs))
  for (let barIndex = firstBarIndex; barIndex < endBarIndex; barIndex++) {
    const sourceMs = barIndex * barMs - sourceStartMs
    const halfHeight = Math.max(0.5, (findPeak(level, sourceMs, sourceMs + barMs) / fullScale) ** exponent * height / 2)
    const centerMs = (barIndex + 0.5) * barMs
    const x = convertTimeToX(frame, centerMs)
    const points = isBright(centerMs) ? brightPoints : dimPoints
    points.push({ x, y: centerY - halfHeight }, { x, y: centerY + halfHeight })
  }
  drawLines(frame, dimColor, BAR_WIDTH, dimPoints)
  drawLines(frame, brightColor, BAR_WIDTH, brightPoints)
}
