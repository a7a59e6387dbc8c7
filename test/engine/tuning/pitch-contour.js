// Measures the pitch of rendered audio over time, in cents.
import { sliceMs } from '#test/support/measurements.js'
import { measurePitchCents } from '#test/support/pitch-meter.js'
import { PITCH_FRAME_MS } from '#test/support/tuned-take.js'

const PITCH_WINDOW_MS = 20

export function measurePitchAt (samples, timeMs) {
  return measurePitchCents(sliceMs(samples, timeMs - PITCH_WINDOW_MS / 2, timeMs + PITCH_WINDOW_MS / 2))
}

/** The pitch at each 10 ms from `startMs` up to `endMs`. */
export function measurePitchContour (samples, startMs, endMs) {
  return Array.from({ length: (endMs - startMs) / PITCH_FRAME_MS }, (_, index) => measurePitchAt(samples, startMs + index * PITCH_FRAME_MS))
}

export function sliceCurve (curveCents, startMs, endMs) {
  return curveCents.slice(startMs / PITCH_FRAME_MS, endMs / PITCH_FRAME_MS)
}

/** The largest distance of a contour from `expectedCents`. */
export function measureMaxError (contourCents, expectedCents) {
  return contourCents.map((cents) => Math.abs(cents - expectedCents)).reduce((first, second) => Math.max(first, second))
}

/** The distance from `expectedCents` of the 400 ms from `startMs`, by default the middle of a generated voice. */
export function measureNoteError (samples, expectedCents, { startMs = 100, sampleRate } = {}) {
  return Math.abs(measurePitchCents(sliceMs(samples, startMs, startMs + 400, sampleRate), sampleRate) - expectedCents)
}
