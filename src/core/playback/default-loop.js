import { getBeatIntervalMs, listBeatsBefore } from '#core/tempo/index.js'

const DEFAULT_LOOP_BEAT_COUNT = 8

/** The loop for a song that has none yet: two bars from the beat at or before `positionMs`. */
export function createDefaultLoop (song, positionMs) {
  const [beatTimeMs] = listBeatsBefore(song, positionMs + 1, 1)
  const startMs = Math.max(0, beatTimeMs)
  return { startMs, endMs: startMs + DEFAULT_LOOP_BEAT_COUNT * getBeatIntervalMs(song) }
}
