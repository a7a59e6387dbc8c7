// Which take plays where. A range is { startMs, endMs } in song time.

// A punch-in of the first or last line never starts or ends exactly where the verse did.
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

/**
 * Returns the segments that are heard, `{ take, startMs, endMs }`, by start time. Among overlapping takes only
 * the one with the highest `stackOrder` is heard; a layer neither covers nor is covered.
 */
export function arrangeTakes (takes) {
  const unmutedTakes = takes.filter((take) => isTakeUsable(take) && !take.muted)
  const segments = unmutedTakes.flatMap((take) => {
    const coveringTakes = unmutedTakes.filter((other) => !take.isLayer && !other.isLayer && other.stackOrder > take.stackOrder)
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

/**
 * The takes that stay on top when `take` is tapped: those inside it, under half its length and mostly heard.
 * A rejected attempt of which only an edge shows is not a punch-in.
 */
export function findPunchIns (takes, take) {
  const range = getTrimmedRange(take)
  const segments = arrangeTakes(takes)
  return takes.filter((other) => {
    const otherRange = getTrimmedRange(other)
    const isInside = otherRange.startMs >= range.startMs - EDGE_TOLERANCE_MS && otherRange.endMs <= range.endMs + EDGE_TOLERANCE_MS
    const isShort = getLengthMs(otherRange) < getLengthMs(range) / 2
    return !other.isLayer && isInside && isShort && measureHeardMs(segments, other) >= getLengthMs(otherRange) / 2
  })
}

/** Returns `{ coveringTakes, coveredMs }`: the takes that are heard in place of parts of `take`. */
export function measureCoverage (segments, take) {
  const range = getTrimmedRange(take)
  const coveringSegments = segments.filter((segment) =>
    !take.isLayer && !segment.take.isLayer && segment.take.stackOrder > take.stackOrder && doRangesOverlap(segment, range)
  )
  return {
    coveringTakes: [...new Set(coveringSegments.map((segment) => segment.take))],
    coveredMs: coveringSegments.reduce((totalMs, segment) => totalMs + getLengthMs(intersectRanges(segment, range)), 0)
  }
}
