// Decides when the pre-roll, the clicks and the capture of a take begin.
import { hasHeadphones } from '#core/calibration/index.js'
import { getBeatIntervalMs, listBeatsBefore } from '#core/tempo/index.js'

export const PRE_ROLL_BEAT_COUNT = 4

// A playhead this close after a beat was aimed at that beat, so the count ends before it.
const BEAT_TOLERANCE_MS = 60
// How long a click from the speaker can still be heard in a room.
const CLICK_DECAY_MS = 250

function computeCaptureStartMs ({ loop, route, routeOffsetMs }, { playFromMs, clickTimesMs, recordPointMs }) {
  // The engine cuts passes from this point, so adding the offset makes each pass's effective start the loop's start.
  if (loop) return Math.max(playFromMs, loop.startMs + routeOffsetMs)
  // Capturing the pre-roll keeps an early syllable, but the microphone hears a speaker's clicks, late by the route's delay.
  const clicksEndMs = Math.min(clickTimesMs.at(-1) + CLICK_DECAY_MS, recordPointMs) + Math.max(0, routeOffsetMs)
  return Math.max(0, Math.round(hasHeadphones(route) ? playFromMs : clicksEndMs))
}

/**
 * Returns the timing options of the engine's `startRecording`.
 * @param conditions `{ song, positionMs, loop, route, routeOffsetMs }`, where `loop` is null unless it is on
 */
export function planRecording (conditions) {
  const { song, positionMs, loop } = conditions
  const recordPointMs = loop?.startMs ?? positionMs
  const clickTimesMs = listBeatsBefore(song, recordPointMs - BEAT_TOLERANCE_MS, PRE_ROLL_BEAT_COUNT)
  const playFromMs = Math.floor(Math.min(clickTimesMs[0], recordPointMs - PRE_ROLL_BEAT_COUNT * getBeatIntervalMs(song)))
  const preRoll = { playFromMs, clickTimesMs, recordPointMs }
  return { ...preRoll, startMs: computeCaptureStartMs(conditions, preRoll) }
}

/** The count to show at `positionMs`, from 1 to 4, or null from the record point on. */
export function getPreRollCount ({ clickTimesMs, recordPointMs }, positionMs) {
  if (positionMs >= recordPointMs) return null
  return Math.max(1, clickTimesMs.filter((clickTimeMs) => clickTimeMs <= positionMs).length)
}
