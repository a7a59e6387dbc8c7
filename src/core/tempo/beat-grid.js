// Where a song's beats fall. A grid is { anchorTimesMs, anchorIntervalMs, anchorsPerBeat }: the detected beats,
// continued at a constant interval before the first and after the last, and how many of them one beat spans.
import { clampValue } from '#core/limits.js'

export const DEFAULT_BPM = 120

// A tempo this close to the detected one, or to its double or half, describes the same pulse.
const TEMPO_TOLERANCE = 0.04

export function getBeatIntervalMs (song) {
  return 60000 / (song.bpm ?? DEFAULT_BPM)
}

function createGrid (song) {
  const { bpm: detectedBpm, beatTimesMs = [] } = song.beat.analysis ?? {}
  const beatIntervalMs = getBeatIntervalMs(song)
  if (beatTimesMs.length > 0) {
    const anchorIntervalMs = 60000 / detectedBpm
    const ratio = beatIntervalMs / anchorIntervalMs
    const anchorsPerBeat = 2 ** Math.round(Math.log2(ratio))
    if (Math.abs(ratio / anchorsPerBeat - 1) <= TEMPO_TOLERANCE) return { anchorTimesMs: beatTimesMs, anchorIntervalMs, anchorsPerBeat }
  }
  return { anchorTimesMs: [beatTimesMs[0] ?? 0], anchorIntervalMs: beatIntervalMs, anchorsPerBeat: 1 }
}

function getBeatTimeMs ({ anchorTimesMs, anchorIntervalMs, anchorsPerBeat }, beatIndex) {
  const position = beatIndex * anchorsPerBeat
  const anchorIndex = clampValue(Math.floor(position), 0, anchorTimesMs.length - 1)
  const isBetweenAnchors = position > 0 && position < anchorTimesMs.length - 1
  const intervalMs = isBetweenAnchors ? anchorTimesMs[anchorIndex + 1] - anchorTimesMs[anchorIndex] : anchorIntervalMs
  return anchorTimesMs[anchorIndex] + (position - anchorIndex) * intervalMs
}

/** Returns the times of the last `beatCount` beats before `positionMs`, which may be negative. */
export function listBeatsBefore (song, positionMs, beatCount) {
  const grid = createGrid(song)
  let nextBeatIndex = 0
  while (getBeatTimeMs(grid, nextBeatIndex) >= positionMs) nextBeatIndex--
  while (getBeatTimeMs(grid, nextBeatIndex) < positionMs) nextBeatIndex++
  return Array.from({ length: beatCount }, (_, index) => getBeatTimeMs(grid, nextBeatIndex - beatCount + index))
}
