// Which take plays where. A range is { startMs, endMs } in song time.

// Two attempts at one line never start or end at exactly the same time.
const EDGE_TOLERANCE_MS = 500

const getLengthMs = ({ startMs, endMs }) => endMs - startMs
const hasLength = (range) => getLengthMs(range) > 0

export function intersectRanges (first, second) {
  return { startMs: Math.max(first.startMs, second.startMs), endMs: Math.min(first.endMs, second.endMs) }
}

export function doRangesOverlap (first, second) {
  return hasLength(intersectRanges(first, second))
}

function subtractRange (range, coveredRange) {
  const before = { startMs: range.startMs, endMs: Math.min(range.endMs, coveredRange.startMs) }
  const after = { startMs: Math.max(range.startMs, coveredRange.endMs), endMs: range.endMs }
  return [before, after].filter(hasLength)
}

/** The song position of the take's first sample. */
export function getEffectiveStartMs (take) {
  return take.startMs - take.routeOffsetMs + take.nudgeMs
}

export function getTrimmedRange (take) {
  const effectiveStartMs = getEffectiveStartMs(take)
  return { startMs: effectiveStartMs + take.trimStartMs, endMs: effectiveStartMs + take.trimEndMs }
}

/** Whether the take has a finished raw file and has not been deleted. */
export function isTakeUsable (take) {
  return take.deletedAt === null && take.state !== 'recording' && !take.isMissing
}

function canCoverTake (upperTake, lowerTake) {
  return !upperTake.isLayer && !lowerTake.isLayer && upperTake.stackOrder > lowerTake.stackOrder
}

/**
 * Returns the segments that are heard, `{ take, startMs, endMs }`, by start time. Among overlapping takes only
 * the one with the highest `stackOrder` is heard; a layer neither covers nor is covered.
 */
export function arrangeTakes (takes) {
  const unmutedTakes = takes.filter((take) => isTakeUsable(take) && !take.muted)
  const segments = unmutedTakes.flatMap((take) => {
    const coveringTakes = unmutedTakes.filter((other) => canCoverTake(other, take))
    const coveredRanges = [{ startMs: -Infinity, endMs: 0 }, ...coveringTakes.map(getTrimmedRange)]
    let heardRanges = [getTrimmedRange(take)]
    for (const coveredRange of coveredRanges) heardRanges = heardRanges.flatMap((range) => subtractRange(range, coveredRange))
    return heardRanges.map((range) => ({ take, ...range }))
  })
  return segments.sort((first, second) => first.startMs - second.startMs)
}

function measureHeardMs (segments, take) {
  return segments.filter((segment) => segment.take.id === take.id).reduce((totalMs, segment) => totalMs + getLengthMs(segment), 0)
}

/** The takes that stay on top when `take` is tapped: those that are heard over it, inside it and under half its length. */
export function findPunchIns (takes, take) {
  const range = getTrimmedRange(take)
  const segments = arrangeTakes(takes)
  return measureCoverage(segments, take).coveringTakes.filter((other) => {
    const otherRange = getTrimmedRange(other)
    const isInside = otherRange.startMs >= range.startMs - EDGE_TOLERANCE_MS && otherRange.endMs <= range.endMs + EDGE_TOLERANCE_MS
    const isShort = getLengthMs(otherRange) < getLengthMs(range) / 2
    // A rejected attempt of which only an edge shows is not a punch-in.
    const isHeard = measureHeardMs(segments, other) >= Math.min(EDGE_TOLERANCE_MS, getLengthMs(otherRange) / 2)
    return isInside && isShort && isHeard
  })
}

/** Returns `{ coveringTakes, coveredMs }`: the takes that are heard in place of parts of `take`. */
export function measureCoverage (segments, take) {
  const range = getTrimmedRange(take)
  const coveringSegments = segments.filter((segment) => canCoverTake(segment.take, take) && doRangesOverlap(segment, range))
  return {
    coveringTakes: [...new Set(coveringSegments.map((segment) => segment.take))],
    coveredMs: coveringSegments.reduce((totalMs, segment) => totalMs + getLengthMs(intersectRanges(segment, range)), 0)
  }
}
