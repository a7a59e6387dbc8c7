// Finger input for a page from `openPhonePage`. A point is { x, y } on the page.
import { setTimeout as sleep } from 'node:timers/promises'

const MOVE_COUNT = 12
const FRAME_MS = 16
// Resting this long before lifting leaves no momentum.
const REST_MS = 120
const SLIDER_THUMB_RADIUS = 10

export function tapControl ({ page }, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).last().tap()
}

export function tapPoint ({ page }, { x, y }) {
  return page.touchscreen.tap(x, y)
}

/** Moves one finger along each of `strokes`, `{ from, to }`, at the same time. */
async function moveFingers ({ session }, strokes, { restMs = REST_MS, isReleased = true } = {}) {
  const sendTouch = (type, fraction) => session.send('Input.dispatchTouchEvent', {
    type,
    touchPoints: strokes.map(({ from, to }, id) => ({ id, x: from.x + fraction * (to.x - from.x), y: from.y + fraction * (to.y - from.y) }))
  })
  await sendTouch('touchStart', 0)
  for (let moveIndex = 1; moveIndex <= MOVE_COUNT; moveIndex++) {
    await sleep(FRAME_MS)
    await sendTouch('touchMove', moveIndex / MOVE_COUNT)
  }
  await sleep(restMs)
  if (isReleased) await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
}

export function dragFinger (phone, from, { deltaX = 0, deltaY = 0, ...options }) {
  return moveFingers(phone, [{ from, to: { x: from.x + deltaX, y: from.y + deltaY } }], options)
}

/** Moves two fingers from `fromGap` to `toGap` pixels apart, around `center`. */
export function pinchFingers (phone, center, { fromGap, toGap }) {
  const createStroke = (side) => ({ from: { ...center, x: center.x + side * fromGap / 2 }, to: { ...center, x: center.x + side * toGap / 2 } })
  return moveFingers(phone, [-1, 1].map(createStroke))
}

/** Taps a slider's track at `fraction` of its range. */
export async function tapSlider ({ page }, name, fraction) {
  const slider = page.getByRole('slider', { name, exact: true })
  const { width } = await slider.boundingBox()
  await slider.tap({ position: { x: SLIDER_THUMB_RADIUS + fraction * (width - 2 * SLIDER_THUMB_RADIUS), y: 38 } })
}

/** Taps `buttonName` and picks `file`: a path, or `{ name, mimeType, buffer }`. */
export async function pickFile (phone, buttonName, file) {
  const [fileChooser] = await Promise.all([phone.page.waitForEvent('filechooser'), tapControl(phone, buttonName)])
  await fileChooser.setFiles(file)
}

export async function swipeSongRow (phone, title, deltaX = -100) {
  const { x, y, width, height } = await phone.page.getByRole('button', { name: title }).boundingBox()
  await dragFinger(phone, { x: x + width - 20, y: y + height / 2 }, { deltaX })
}

export async function openSongRow (phone, title) {
  await phone.page.getByRole('button', { name: title }).tap()
  await phone.page.getByRole('slider', { name: 'Timeline' }).waitFor()
}
