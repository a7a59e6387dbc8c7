// A take that is 30 cents above A4, so that its pitch tells whether it is heard raw or tuned.
import { sliceMs } from '#test/support/measurements.js'
import { convertCentsToHz, measurePitchCents } from '#test/support/pitch-meter.js'
import { writeToneBeat } from '#test/support/user-actions.js'

import { exportChannels } from './listening.js'
import { launchStudio, recordTone } from './studio.js'

export const RAW_CENTS = 6930
export const TUNED_CENTS = 6900
export const SHARP_HZ = convertCentsToHz(RAW_CENTS)
export const HARD_TUNE = { key: 0, scale: 'chromatic', strength: 100, speedMs: 0, keepVibrato: false }

/** Resolves with `{ app, take }`. The take spans the first 2 s, and the beat is silent. */
export async function launchWithSharpTake () {
  const app = await launchStudio({ beatPath: writeToneBeat({ amplitude: 0 }) })
  return { app, take: await recordTone(app, SHARP_HZ) }
}

export function measurePitchAt (samples, timeMs) {
  return Math.round(measurePitchCents(sliceMs(samples, timeMs, timeMs + 200)))
}

/** Resolves with the exported pitch of the take from `launchWithSharpTake`. */
export async function exportPitchCents (app, content) {
  const [samples] = await exportChannels(app, content)
  return measurePitchAt(samples, 1000)
}
