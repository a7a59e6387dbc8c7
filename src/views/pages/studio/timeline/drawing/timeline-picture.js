// Records one frame of the timeline. Only what is in view is visited, so the cost follows the screen's width.
import { Skia, StrokeJoin } from '@shopify/react-native-skia'

import { colors } from '#styles/index.js'

import { LANE_HEADER_HEIGHT } from '../lane-layout.js'
import { fillRect } from './primitives.js'
import { drawLoop, drawPlayhead, drawRuler } from './ruler.js'
import { drawTuneLane } from './tune-lane.js'
import { drawVocalLane } from './vocal-lane.js'
import { drawWaveform, getWaveformDurationMs } from './waveform.js'

const BEAT_BOTTOM_PADDING = 6

function drawLaneBackgrounds (frame) {
  'worklet'
  const { beat, vocal, tune, width } = frame.layout
  for (const { top, height } of [beat, vocal, tune]) fillRect(frame, colors.panelLane, { x: 0, y: top + 1, width, height: height - 1 })
}

function drawBeatLane (frame) {
  'worklet'
  const waveform = frame.waveforms[frame.scene.beatId]
  if (!waveform) return
  const { beat } = frame.layout
  const height = beat.height - LANE_HEADER_HEIGHT - BEAT_BOTTOM_PADDING
  drawWaveform(frame, waveform, {
    sourceStartMs: 0,
    startMs: 0,
    endMs: getWaveformDurationMs(waveform),
    centerY: beat.top + LANE_HEADER_HEIGHT + height / 2,
    height,
    // The coarsest level holds the beat's highest peak, which is drawn at full height.
    fullScale: Math.max(1, ...waveform.levels[waveform.levels.length - 1]),
    exponent: 1,
    brightColor: colors.beatWaveform,
    dimColor: colors.upcomingWaveform,
    isBright: (timeMs) => timeMs < frame.playheadMs
  })
}

// `liveRange` is what the take being recorded has captured so far. Unless it is a layer, it is also `coveringRange`.
function getLiveRanges ({ scene, liveWaveform }) {
  'worklet'
  const liveBlock = scene.blocks.find(({ isLive }) => isLive)
  if (!liveBlock) return { liveRange: null, coveringRange: null }
  const liveRange = { startMs: liveBlock.startMs, endMs: liveBlock.sourceStartMs + getWaveformDurationMs(liveWaveform) }
  return { liveRange, coveringRange: liveBlock.isLayer ? null : liveRange }
}

export function createTimelinePicture (view) {
  'worklet'
  const recorder = Skia.PictureRecorder()
  const paint = Skia.Paint()
  paint.setStrokeJoin(StrokeJoin.Round)
  const frame = { ...view, ...getLiveRanges(view), paint, canvas: recorder.beginRecording() }

  drawLaneBackgrounds(frame)
  drawRuler(frame)
  drawBeatLane(frame)
  drawVocalLane(frame)
  drawTuneLane(frame)
  drawLoop(frame)
  drawPlayhead(frame)

  const picture = recorder.finishRecordingAsPicture()
  paint.dispose()
  recorder.dispose()
  return picture
}
