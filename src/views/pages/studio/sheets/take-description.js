import { getTrimmedRange } from '#core/takes/index.js'
import { formatClock, formatDuration } from '#views/format.js'

const RENDER_STATE_TEXTS = { none: 'raw', rendering: 'tuning', ready: 'tuned', failed: 'tuning failed' }

/** "0:26.0 · 4.0 s long · tuned" */
export function describeTake (take) {
  const { startMs, endMs } = getTrimmedRange(take)
  const stateText = take.isMissing ? 'audio missing' : RENDER_STATE_TEXTS[take.tune.renderState]
  return `${formatClock(startMs, 1)} · ${formatDuration(endMs - startMs)} long · ${stateText}`
}
