// Tune settings are { key, scale, strength, speedMs, keepVibrato }.
import { parseKeyFromFileName } from '#core/songs/index.js'
import { DEFAULT_TUNE_SETTINGS } from '#core/takes/index.js'

export const TUNE_PRESETS = [
  { name: 'Natural', settings: { strength: 60, speedMs: 120, keepVibrato: true } },
  { name: 'Tight', settings: { strength: 80, speedMs: 40, keepVibrato: true } },
  { name: 'Hard', settings: { strength: 100, speedMs: 0, keepVibrato: false } }
]

const SUGGESTED_KEY_COUNT = 3
// A wrong key pulls notes off pitch while chromatic never does, so only a likely key is preselected.
const MIN_PRESELECTION_CONFIDENCE = 0.6

export function getTuneSettings ({ key, scale, strength, speedMs, keepVibrato }) {
  return { key, scale, strength, speedMs, keepVibrato }
}

/** Whether `settings` has every value of `expectedValues`. */
export function matchesSettings (settings, expectedValues) {
  return Object.entries(expectedValues).every(([name, value]) => settings[name] === value)
}

/** Returns up to three `{ key, scale, confidence }`, best first. A key in the beat's file name wins. */
export function listSuggestedKeys (beat) {
  const detectedKeys = beat.analysis?.keys ?? []
  const namedKey = parseKeyFromFileName(beat.originalName)
  if (!namedKey) return detectedKeys
  const otherKeys = detectedKeys.filter((detectedKey) => !matchesSettings(detectedKey, namedKey))
  return [{ ...namedKey, confidence: 1 }, ...otherKeys].slice(0, SUGGESTED_KEY_COUNT)
}

/** The settings that the Tune panel opens with. */
export function getInitialTuneSettings (song, take) {
  if (take.tune.renderState !== 'none') return getTuneSettings(take.tune)
  if (song.lastTuneSettings) return song.lastTuneSettings
  const [bestKey] = listSuggestedKeys(song.beat)
  const isConfident = bestKey?.confidence >= MIN_PRESELECTION_CONFIDENCE
  return isConfident ? getTuneSettings({ ...DEFAULT_TUNE_SETTINGS, ...bestKey }) : DEFAULT_TUNE_SETTINGS
}
