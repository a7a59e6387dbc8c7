import { setTimeout as sleep } from 'node:timers/promises'

import { CLICK_INTERVAL_MS } from '#core/calibration/index.js'

import { tapControl } from './touch.js'

const FIRST_CLICK_DELAY_MS = 3000
const PAD_POINT = { x: 180, y: 400 }

/** Starts a calibration with `buttonName`, and taps about `delayMs` after each of the first `tapCount` clicks. */
export async function tapAlongWithClicks (phone, { buttonName, tapCount, delayMs }) {
  await tapControl(phone, buttonName)
  const firstTapTimeMs = Date.now() + FIRST_CLICK_DELAY_MS + delayMs
  for (let index = 0; index < tapCount; index++) {
    await sleep(Math.max(0, firstTapTimeMs + index * CLICK_INTERVAL_MS - Date.now()))
    await phone.page.touchscreen.tap(PAD_POINT.x, PAD_POINT.y)
  }
}
