// `trimStartMs` and `trimEndMs` are positions in the raw file, which trimming never changes.
import { MIN_TRIMMED_TAKE_MS, clampValue } from '#core/limits.js'

// Room for the attack of a consonant and for the decay of the last note.
const LEAD_MARGIN_MS = 80
const TAIL_MARGIN_MS = 200

export function clampTrim ({ trimStartMs, trimEndMs }, durationMs) {
  const minLengthMs = Math.min(MIN_TRIMMED_TAKE_MS, durationMs)
  const clampedStartMs = clampValue(Math.round(trimStartMs), 0, durationMs - minLengthMs)
  return { trimStartMs: clampedStartMs, trimEndMs: clampValue(Math.round(trimEndMs), clampedStartMs + minLengthMs, durationMs) }
}

/** `soundBounds` is the result of the engine's `findSoundBounds`. */
export function computeInitialTrim (soundBounds, durationMs) {
  return clampTrim({ trimStartMs: soundBounds.startMs - LEAD_MARGIN_MS, trimEndMs: soundBounds.endMs + TAIL_MARGIN_MS }, durationMs)
}
