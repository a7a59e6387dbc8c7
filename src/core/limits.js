// The range of every value that a user sets. Sliders, reducers and the storage schema all read these.

export const RANGES = {
  vocalDb: { min: -24, max: 6, step: 0.5 },
  beatDb: { min: -24, max: 6, step: 0.5 },
  reverb: { min: 0, max: 1, step: 0.01 },
  bpm: { min: 30, max: 300, step: 0.1 },
  nudgeMs: { min: -250, max: 250, step: 1 },
  gainDb: { min: -24, max: 24, step: 0.5 },
  pan: { min: -1, max: 1, step: 0.05 },
  strength: { min: 0, max: 100, step: 1 },
  speedMs: { min: 0, max: 400, step: 5 }
}

export const MAX_TITLE_LENGTH = 60
export const MAX_LABEL_LENGTH = 30
export const MAX_LYRICS_LENGTH = 20000
export const MAX_BEAT_MS = 15 * 60000
export const MAX_TAKE_MS = 10 * 60000
export const MIN_TRIMMED_TAKE_MS = 100
export const MIN_LOOP_MS = 500

export function clampValue (value, min, max) {
  return Math.min(Math.max(value, min), max)
}

/** Returns the step of the range that is nearest to `value`. */
export function snapToRange (value, { min, max, step }) {
  // toFixed removes the binary rounding error of steps such as 0.01.
  return Number((Math.round(clampValue(value, min, max) / step) * step).toFixed(2))
}

/** Applies `snapToRange` to each of `fields` that has a range. */
export function snapFields (fields) {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [name, name in RANGES ? snapToRange(value, RANGES[name]) : value])
  )
}
