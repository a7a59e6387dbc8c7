// When ads may appear. These rules are applied before AdService is called.
import { selectIsCalibrating } from '#core/calibration/index.js'
import { selectIsExporting } from '#core/exports/index.js'
import { selectIsPlaying } from '#core/playback/index.js'
import { selectIsRecording } from '#core/recording/index.js'

import { selectLastInterstitialAtMs } from './slice.js'

const MIN_INTERSTITIAL_GAP_MS = 3 * 60000

export function selectAreAdsSuppressed (state) {
  return selectIsRecording(state) || selectIsPlaying(state) || selectIsExporting(state) || selectIsCalibrating(state)
}

export function selectCanShowInterstitial (state, nowMs) {
  const lastInterstitialAtMs = selectLastInterstitialAtMs(state)
  const hasGapPassed = lastInterstitialAtMs === null || nowMs - lastInterstitialAtMs >= MIN_INTERSTITIAL_GAP_MS
  return hasGapPassed && !selectAreAdsSuppressed(state)
}
