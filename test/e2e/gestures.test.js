import { rmSync } from 'node:fs'
import { setTimeout as sleep } from 'node:timers/promises'

import { openPhonePage } from '#test/support/browser/phone-page.js'
import { startPreview } from '#test/support/browser/preview-process.js'
import { getInitialFraction, getRulerPoint, getTakeRowPoint, getTuneLanePoint, readClockMs } from '#test/support/browser/timeline.js'
import { dragFinger, pickFile, pinchFingers, swipeSongRow, tapControl, tapPoint } from '#test/support/browser/touch.js'
import { detachCleanups } from '#test/support/cleanup.js'
import { writeToneBeat } from '#test/support/user-actions.js'
import { waitUntil } from '#test/support/wait-until.js'
import { START_MARGIN, getWholeSongSpanMs } from '#views/pages/studio/timeline/view-margins.js'

import { createNote, recordSignals, waitForSheetToClose } from './studio-steps.js'

const ONLY_ROW = { rowIndex: 0, rowCount: 1 }
let preview
let phone
let closePreview

beforeAll(async () => {
  preview = await startPreview()
  phone = await openPhonePage(preview)
  closePreview = detachCleanups()
})

afterAll(() => closePreview())

// Each test starts in the Studio of a new 20 s song called "audio", with the first 8 s in view.
beforeEach(async () => {
  await phone.page.goto('about:blank')
  rmSync(`${preview.dataDirectory}/documents/songs`, { recursive: true, force: true, maxRetries: 3 })
  await phone.launchApp()
  await pickFile(phone, 'New song', writeToneBeat({ durationMs: 20000 }))
})

// Taps the ruler, and resolves with the song position there.
async function seekToFraction (fraction) {
  const previousMs = await readClockMs(phone)
  await tapPoint(phone, await getRulerPoint(phone, fraction))
  await waitUntil(async () => await readClockMs(phone) !== previousMs)
  return readClockMs(phone)
}

function expectNear (actualMs, expectedMs, toleranceMs = 100) {
  expect(Math.abs(actualMs - expectedMs)).toBeLessThanOrEqual(toleranceMs)
}

async function pinchRepeatedly (gaps) {
  for (let count = 0; count < 2; count++) await pinchFingers(phone, await getTuneLanePoint(phone, 0.5), gaps)
}

test('a drag on the lanes scrolls', async () => {
  await dragFinger(phone, await getTuneLanePoint(phone, 0.9), { deltaX: -195 })
  expectNear(await seekToFraction(getInitialFraction(4000)), 8000, 500)
})

test('a pinch zooms in to 2 s at most', async () => {
  await pinchRepeatedly({ fromGap: 40, toGap: 340 })
  expectNear(await seekToFraction(0.75) - await seekToFraction(0.25), 1000)
})

test('a pinch zooms around the fingers', async () => {
  await pinchFingers(phone, await getTuneLanePoint(phone, getInitialFraction(5000)), { fromGap: 60, toGap: 200 })
  expectNear(await seekToFraction(getInitialFraction(5000)), 5000, 200)
})

test('a pinch zooms out to the whole song', async () => {
  await pinchRepeatedly({ fromGap: 340, toGap: 40 })
  expectNear(await seekToFraction(START_MARGIN + 18000 / getWholeSongSpanMs(20000)), 18000)
})

test('the view follows the playhead', async () => {
  await phone.controlPhone('configureDevice', { clockSpeed: 20, clockLimitMs: 15000 })
  await tapControl(phone, 'Play')
  await waitUntil(async () => await readClockMs(phone) >= 14900)
  await tapControl(phone, 'Pause')
  expect(await seekToFraction(0.02)).toBeGreaterThan(7000)
})

test('a drag on a handle trims the take', async () => {
  await recordSignals(phone, createNote(440, 6000))
  await waitUntil(async () => await readClockMs(phone) === 0)
  await dragFinger(phone, await getTakeRowPoint(phone, getInitialFraction(6000), ONLY_ROW), { deltaX: -97.5 })
  await tapPoint(phone, await getTakeRowPoint(phone, 0.25, ONLY_ROW))
  expect(await phone.page.getByText(/^Starts at/).textContent()).toContain('4.0 s long')
})

test('a drag on the header of a sheet closes it', async () => {
  await tapControl(phone, 'Mix')
  const heading = phone.page.getByRole('heading', { name: 'Mix' })
  await heading.tap()
  await dragFinger(phone, await heading.boundingBox(), { deltaY: 160 })
  await waitForSheetToClose(phone)
  expect(await phone.page.getByRole('button', { name: 'Record' }).isVisible()).toBe(true)
})

test('a swipe across a song deletes it', async () => {
  await tapControl(phone, 'Back')
  await swipeSongRow(phone, 'audio', -320)
  expect(await phone.page.getByRole('status').textContent()).toBe('“audio” deletedUndo')
})

test('a title that is still being typed survives a force-close after 3 s', async () => {
  await tapControl(phone, 'Rename audio')
  await phone.page.getByRole('textbox', { name: 'Song title' }).fill('Night Drive')
  await sleep(3000)
  await phone.launchApp()
  expect(await phone.page.getByRole('button', { name: 'audio.wav' }).getAttribute('aria-label')).toMatch(/^Night Drive,/)
})
