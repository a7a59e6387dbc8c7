// Loads the pitch of what is heard, for the view and its surroundings only and at about one point for each pixel.
import { useCallback, useEffect, useRef } from 'react'
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { useSelector } from 'react-redux'

import { selectDocumentsDirectory } from '#core/storage/index.js'
import { doRangesOverlap, getEffectiveStartMs, intersectRanges, selectHeardSegments } from '#core/takes/index.js'
import { useServices } from '#views/hooks/use-services.js'

const PITCH_FRAME_MS = 10
// A page is the least length, in powers of two, that covers the view with this many points.
const POINTS_PER_PAGE = 512

function getPitchWindow (viewStartMs, spanMs) {
  'worklet'
  const stepMs = PITCH_FRAME_MS * 2 ** Math.max(0, Math.ceil(Math.log2(spanMs / POINTS_PER_PAGE / PITCH_FRAME_MS)))
  const pageMs = stepMs * POINTS_PER_PAGE
  const pageStartMs = Math.floor(viewStartMs / pageMs) * pageMs
  return { startMs: pageStartMs - pageMs, endMs: pageStartMs + 3 * pageMs, stepMs }
}

async function readSegmentCurve ({ audioEngine, documentsDirectory }, segment, pitchWindow) {
  const { stepMs } = pitchWindow
  const range = intersectRanges(segment, pitchWindow)
  const takeStartMs = getEffectiveStartMs(segment.take)
  // Points sit on multiples of stepMs in the take, so the line keeps its shape from one window to the next.
  const sourceStartMs = Math.ceil((range.startMs - takeStartMs) / stepMs) * stepMs
  const sourceRange = { startMs: sourceStartMs, endMs: Math.max(sourceStartMs, range.endMs - takeStartMs), stepMs }
  const curve = await audioEngine.readPitchCurve(`${documentsDirectory}/${segment.take.tune.pitchCurvePath}`, sourceRange)
  // A typed array reaches the UI thread in one copy, and a plain array in one native call for each number.
  return { startMs: takeStartMs + sourceStartMs, stepMs, detectedCents: Float32Array.from(curve.detectedCents), tunedCents: Float32Array.from(curve.tunedCents) }
}

/** Returns a shared array of `{ startMs, stepMs, detectedCents, tunedCents }`, in song time. */
export function usePitchCurves ({ startMs, spanMs }) {
  const { audioEngine } = useServices()
  const documentsDirectory = useSelector(selectDocumentsDirectory)
  const segments = useSelector(selectHeardSegments)
  const curves = useSharedValue([])
  const lastRequestIdRef = useRef(0)

  const loadCurves = useCallback(async () => {
    const requestId = ++lastRequestIdRef.current
    const pitchWindow = getPitchWindow(startMs.get(), spanMs.get())
    const nearbySegments = segments.filter((segment) => segment.take.tune.pitchCurvePath && doRangesOverlap(segment, pitchWindow))
    // A read fails when a new render has just replaced the file, and then a newer request is on its way.
    const outcomes = await Promise.allSettled(nearbySegments.map((segment) => readSegmentCurve({ audioEngine, documentsDirectory }, segment, pitchWindow)))
    if (requestId === lastRequestIdRef.current) curves.set(outcomes.flatMap(({ value }) => value ?? []))
  }, [audioEngine, documentsDirectory, segments, curves, startMs, spanMs])

  useEffect(() => { loadCurves() }, [loadCurves])
  useAnimatedReaction(() => getPitchWindow(startMs.get(), spanMs.get()), (current, previous) => {
    if (previous && (current.startMs !== previous.startMs || current.stepMs !== previous.stepMs)) scheduleOnRN(loadCurves)
  })
  return curves
}
