// What a user does in the preview, by touch.
import { execFileSync } from 'node:child_process'

import { tapControl } from '#test/support/browser/touch.js'
import { createTemporaryPath } from '#test/support/cleanup.js'
import { concatenateSignals, createSilence, createSine } from '#test/support/signals.js'
import { writeToneBeat } from '#test/support/user-actions.js'
import { waitUntil } from '#test/support/wait-until.js'

export const JOURNEY_TIMEOUT_MS = 240000
// One bar at the 120 BPM that the beat's file name states.
const PRE_ROLL_MS = 2000
const FADE_FRAME_COUNT = 900

/** Returns the path of an 8 s MP3. */
export function writeMp3Beat () {
  const mp3Path = createTemporaryPath('Night Drive 120bpm.mp3')
  execFileSync('ffmpeg', ['-v', 'error', '-i', writeToneBeat({ durationMs: 8000 }), '-b:a', '320k', mp3Path])
  return mp3Path
}

/** A sine without a click at either end. */
export function createNote (frequencyHz, durationMs) {
  return createSine({ frequencyHz, durationMs })
    .map((sample, index, { length }) => sample * Math.min(1, index / FADE_FRAME_COUNT, (length - index) / FADE_FRAME_COUNT))
}

export const createRest = (durationMs) => createSilence({ durationMs })

export function waitForSheetToClose ({ page }) {
  return page.getByRole('dialog').waitFor({ state: 'detached' })
}

export async function closeSheet (phone) {
  await tapControl(phone, 'Close')
  await waitForSheetToClose(phone)
}

/** Taps Record, sings `signals` in sequence from the record point, and taps Stop when they end. */
export async function recordSignals (phone, ...signals) {
  const microphoneSignal = concatenateSignals(createRest(PRE_ROLL_MS), ...signals)
  const clockLimitMs = Math.floor(microphoneSignal.length / 44.1)
  await phone.setMicrophone(microphoneSignal)
  await phone.controlPhone('configureDevice', { clockSpeed: 20, clockLimitMs })
  await tapControl(phone, 'Record')
  await waitUntil(async () => (await phone.controlPhone('getDeviceStatus')).clockMs >= clockLimitMs)
  await tapControl(phone, 'Stop')
  await phone.page.getByRole('button', { name: 'Record' }).waitFor()
}

/** Resolves with Playwright's download of the file that `buttonName`, Save or Share, hands over. */
export async function exportFromStudio (phone, { formatName, buttonName }) {
  await tapControl(phone, 'Export')
  await tapControl(phone, formatName, 'radio')
  await tapControl(phone, 'Export')
  const [download] = await Promise.all([phone.page.waitForEvent('download'), tapControl(phone, buttonName)])
  return download
}
