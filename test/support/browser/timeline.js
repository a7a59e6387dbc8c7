// Finds points on the Studio's timeline. `fraction` is across its width.
import { RULER_HEIGHT, computeLaneLayout } from '#views/pages/studio/timeline/lane-layout.js'
import { START_MARGIN } from '#views/pages/studio/timeline/view-margins.js'

/** Where `timeMs` is while the timeline shows its first 8 s, as it does when a song opens. */
export const getInitialFraction = (timeMs) => START_MARGIN + timeMs / 8000

const getTimeline = (page) => page.getByRole('slider', { name: 'Timeline' })

export async function getRulerPoint ({ page }, fraction) {
  const { x, y, width } = await getTimeline(page).boundingBox()
  return { x: x + fraction * width, y: y + RULER_HEIGHT / 2 }
}

export async function getTuneLanePoint ({ page }, fraction) {
  const { x, y, width, height } = await getTimeline(page).boundingBox()
  return { x: x + fraction * width, y: y + height - 100 }
}

export async function getTakeRowPoint ({ page }, fraction, { rowIndex, rowCount }) {
  const { x, y, width, height } = await getTimeline(page).boundingBox()
  const { rows } = computeLaneLayout({ height, rowCount })
  return { x: x + fraction * width, y: y + rows.top + (rowIndex + 0.6) * rows.rowHeight }
}

/** The playhead's position, to the 100 ms that the clock shows. */
export async function readClockMs ({ page }) {
  const [minutes, seconds] = (await page.getByTestId('clock').inputValue()).split(':').map(Number)
  return Math.round(60000 * minutes + 1000 * seconds)
}
