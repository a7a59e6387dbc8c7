// The visible part of the song: where it starts, how long it is, and how far the rows of takes are scrolled.
import { useEffect } from 'react'
import { clamp, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated'
import { useSelector } from 'react-redux'

import { selectSongLengthMs } from '#core/mix/index.js'

import { END_MARGIN, START_MARGIN, getWholeSongSpanMs } from './view-margins.js'

const MIN_SPAN_MS = 2000
const DEFAULT_SPAN_MS = 8000
// The view scrolls once the playhead has crossed this much of it.
const FOLLOW_FRACTION = 0.65
// How long after a scroll the view stays where the user left it.
const FOLLOW_PAUSE_MS = 2500
// A longer move of the playhead is a seek, not playback.
const MAX_PLAYBACK_STEP_MS = 250

/** Returns where the view should start after the playhead has moved by `advanceMs`. */
export function computeFollowingStartMs ({ startMs, spanMs, playheadMs, advanceMs, activeLoop }) {
  'worklet'
  const endMs = startMs + spanMs
  // A return to 0:00 also restores the margin before the song, which a short scroll has only narrowed.
  if (playheadMs === 0 || playheadMs < startMs || playheadMs > endMs) return playheadMs - (1 - FOLLOW_FRACTION) * spanMs / 2
  const isLoopInView = activeLoop !== null && activeLoop.endMs <= endMs && playheadMs <= activeLoop.endMs
  const isPlaying = advanceMs > 0 && advanceMs < MAX_PLAYBACK_STEP_MS
  if (isLoopInView || !isPlaying) return startMs
  // Moving at up to twice the playhead's speed eases a playhead near the right edge back, without a jump.
  return startMs + clamp(playheadMs - FOLLOW_FRACTION * spanMs - startMs, 0, 2 * advanceMs)
}

// Scrolls the rows so that the take being recorded, or else the active one, is in view.
function useRowScroll ({ blocks }, { rowHeight, height, maxScroll }) {
  const rowIndex = blocks.find(({ isLive, isActive }) => isLive || isActive)?.rowIndex ?? 0
  const rowScroll = useSharedValue(0)
  useEffect(() => {
    const revealingScroll = clamp(rowScroll.get(), (rowIndex + 1) * rowHeight - height, rowIndex * rowHeight)
    rowScroll.set(withTiming(clamp(revealingScroll, 0, maxScroll)))
  }, [rowScroll, rowIndex, rowHeight, height, maxScroll])
  return rowScroll
}

export function useViewport ({ scene, layout, playheadMs }) {
  const songLengthMs = useSelector(selectSongLengthMs)
  const maxSpanMs = Math.max(MIN_SPAN_MS, getWholeSongSpanMs(songLengthMs))
  // A take can run past the end of the song.
  const scrollableMs = scene.isRecording ? Infinity : songLengthMs
  const activeLoop = scene.isLoopOn ? scene.loopRange : null
  const initialSpanMs = Math.min(DEFAULT_SPAN_MS, maxSpanMs)
  const startMs = useSharedValue(-START_MARGIN * initialSpanMs)
  const spanMs = useSharedValue(initialSpanMs)
  const lastScrollTimeMs = useSharedValue(0)

  /** The least and the greatest `startMs` at the current zoom. */
  function getScrollLimits () {
    'worklet'
    const minStartMs = -START_MARGIN * spanMs.get()
    return [minStartMs, Math.max(minStartMs, scrollableMs - (1 - END_MARGIN) * spanMs.get())]
  }

  function scrollTo (newStartMs) {
    'worklet'
    startMs.set(clamp(newStartMs, ...getScrollLimits()))
    lastScrollTimeMs.set(Date.now())
  }

  /** Keeps `anchorMs` at `anchorFraction` of the view's width. */
  function zoomBy (factor, anchorMs, anchorFraction) {
    'worklet'
    spanMs.set(clamp(spanMs.get() / factor, MIN_SPAN_MS, maxSpanMs))
    scrollTo(anchorMs - anchorFraction * spanMs.get())
  }

  useAnimatedReaction(() => playheadMs.get(), (positionMs, previousPositionMs) => {
    const advanceMs = positionMs - (previousPositionMs ?? -Infinity)
    const isUserScrolling = Math.abs(advanceMs) < MAX_PLAYBACK_STEP_MS && Date.now() - lastScrollTimeMs.get() < FOLLOW_PAUSE_MS
    if (advanceMs === 0 || isUserScrolling) return
    const followingStartMs = computeFollowingStartMs({ startMs: startMs.get(), spanMs: spanMs.get(), playheadMs: positionMs, advanceMs, activeLoop })
    startMs.set(clamp(followingStartMs, ...getScrollLimits()))
  })

  return { startMs, spanMs, rowScroll: useRowScroll(scene, layout.rows), getScrollLimits, scrollTo, zoomBy }
}
