// Builds the engine's mix graph, which serves playback, recording and export.
import { getEffectiveStartMs } from '#core/takes/index.js'

// How long the engine lets the reverb ring after the last segment.
const REVERB_TAIL_MS = 2000

const VOCAL_SOURCES = {
  tuned: ({ tune, rawPath }) => tune.tunedPath ?? rawPath,
  tunedIfReady: ({ tune, rawPath }) => tune.renderState === 'ready' ? tune.tunedPath : rawPath,
  raw: ({ rawPath }) => rawPath
}

/** `segments` come from `arrangeTakes`, and `vocalSource` is a key of VOCAL_SOURCES. */
export function buildMixGraph (song, segments, documentsDirectory, vocalSource = 'tuned') {
  return {
    sampleRate: song.beat.sampleRate,
    beat: { path: `${documentsDirectory}/${song.beat.filePath}`, gainDb: song.beatDb },
    vocal: {
      gainDb: song.vocalDb,
      reverb: song.reverb,
      segments: segments.map(({ take, startMs, endMs }) => ({
        path: `${documentsDirectory}/${VOCAL_SOURCES[vocalSource](take)}`,
        startMs,
        sourceOffsetMs: startMs - getEffectiveStartMs(take),
        durationMs: endMs - startMs,
        gainDb: take.gainDb,
        pan: take.pan
      }))
    }
  }
}

export function computeSongLengthMs (song, segments) {
  const tailMs = song.reverb > 0 ? REVERB_TAIL_MS : 0
  return Math.max(song.beat.durationMs, ...segments.map(({ endMs }) => endMs + tailMs))
}
