import { getRawPath, getWaveformPath } from '#core/songs/index.js'
import { createId } from '#core/support/ids.js'

export const DEFAULT_TUNE_SETTINGS = { key: 0, scale: 'chromatic', strength: 80, speedMs: 40, keepVibrato: true }

/** Returns a take in the recording state. `addTake` gives it its number, label and stack order. */
export function createTake ({ songId, rawPath, startMs = 0, routeOffsetMs = 0, isLayer = false }) {
  const id = createId()
  return {
    id,
    songId,
    rawPath: rawPath ?? getRawPath(songId, id),
    waveformPath: getWaveformPath(songId, id),
    frameCount: 0,
    durationMs: 0,
    startMs,
    nudgeMs: 0,
    routeOffsetMs,
    trimStartMs: 0,
    trimEndMs: 0,
    gainDb: 0,
    pan: 0,
    isLayer,
    muted: false,
    state: 'recording',
    // Null until the take has been examined.
    hasSound: null,
    deletedAt: null,
    tune: { takeId: id, ...DEFAULT_TUNE_SETTINGS, tunedPath: null, pitchCurvePath: null, renderState: 'none' }
  }
}

/** Returns the take for a later pass of the loop recording that began with `firstTake`. */
export function createPassTake (firstTake, rawPath) {
  const { songId, startMs, routeOffsetMs, isLayer } = firstTake
  return createTake({ songId, rawPath, startMs, routeOffsetMs, isLayer })
}
