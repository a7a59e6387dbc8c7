// Computes levels from loudness. Levels are { vocalDb, beatDb, gainDbByTakeId }.
import { RANGES, snapToRange } from '#core/limits.js'

// Keeps the mix above -16 LUFS even where nobody sings, and leaves the limiter little to do.
const BEAT_TARGET_LUFS = -15.5
const VOCAL_LEAD_LU = 1

export function getLevels ({ vocalDb, beatDb, takes }) {
  return { vocalDb, beatDb, gainDbByTakeId: Object.fromEntries(takes.map((take) => [take.id, take.gainDb])) }
}

/** `beatLufs` is null for a silent beat, and `takeLoudnesses` is a non-empty array of `{ takeId, lufs }`. */
export function computeBalancedLevels (beatLufs, takeLoudnesses) {
  const sourceLufs = beatLufs ?? BEAT_TARGET_LUFS
  const quietestTakeLufs = Math.min(...takeLoudnesses.map(({ lufs }) => lufs))
  const loudestTakeLufs = Math.max(...takeLoudnesses.map(({ lufs }) => lufs))
  // When no take can reach the target, the beat comes down to the voice.
  const reachableVocalLufs = loudestTakeLufs + RANGES.gainDb.max + RANGES.vocalDb.max
  const beatDb = snapToRange(Math.min(BEAT_TARGET_LUFS, reachableVocalLufs - VOCAL_LEAD_LU) - sourceLufs, RANGES.beatDb)

  const vocalTargetLufs = sourceLufs + beatDb + VOCAL_LEAD_LU
  // The vocal level supplies only the gain that a take's own level cannot.
  const vocalDb = snapToRange(Math.max(0, vocalTargetLufs - quietestTakeLufs - RANGES.gainDb.max), RANGES.vocalDb)
  const gainEntries = takeLoudnesses.map(({ takeId, lufs }) => [takeId, snapToRange(vocalTargetLufs - vocalDb - lufs, RANGES.gainDb)])
  return { vocalDb, beatDb, gainDbByTakeId: Object.fromEntries(gainEntries) }
}

/** The gain that makes a take as loud as a reference take is with its own gain. */
export function computeMatchingGainDb ({ lufs, referenceLufs, referenceGainDb }) {
  return snapToRange(referenceLufs + referenceGainDb - lufs, RANGES.gainDb)
}
