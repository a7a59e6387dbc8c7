// Turns numbers and dates into screen text. The clock formats also run on the UI thread.
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { differenceInMinutes } from 'date-fns/differenceInMinutes'
import { format as formatDate } from 'date-fns/format'
import { isSameYear } from 'date-fns/isSameYear'

/** "2:48", or "2:48.4" with one decimal. The time is rounded down. */
export function formatClock (timeMs, decimalCount = 0) {
  'worklet'
  const wholeMs = Math.max(0, Math.floor(timeMs))
  const seconds = String(Math.floor(wholeMs / 1000) % 60).padStart(2, '0')
  const decimals = String(wholeMs % 1000).padStart(3, '0').slice(0, decimalCount)
  return `${Math.floor(wholeMs / 60000)}:${seconds}${decimalCount > 0 ? '.' : ''}${decimals}`
}

export function formatSigned (value, decimalCount = 0) {
  const magnitude = Math.abs(value).toFixed(decimalCount)
  if (Number(magnitude) === 0) return magnitude
  return `${value > 0 ? '+' : '−'}${magnitude}`
}

export const formatDb = (levelDb) => `${formatSigned(levelDb, 1)} dB`
export const formatOffset = (offsetMs) => `${formatSigned(offsetMs)} ms`
export const formatPercent = (fraction) => `${Math.round(100 * fraction)} %`
export const formatCount = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`

export function formatDuration (durationMs) {
  return durationMs < 60000 ? `${(durationMs / 1000).toFixed(1)} s` : formatClock(durationMs)
}

export function formatByteCount (byteCount) {
  if (byteCount >= 1e9) return `${(byteCount / 1e9).toFixed(1)} GB`
  return `${Math.max(0.1, byteCount / 1e6).toFixed(byteCount < 1e7 ? 1 : 0)} MB`
}

const MAX_NAMED_TAKE_COUNT = 4

/** "T1", "T1 and T2", or "T1, T2, T3 and 5 more". */
export function formatTakeLabels (takes) {
  const labels = takes.map(({ label }) => label)
  if (labels.length > MAX_NAMED_TAKE_COUNT) labels.splice(MAX_NAMED_TAKE_COUNT - 1, Infinity, `${labels.length - MAX_NAMED_TAKE_COUNT + 1} more`)
  return [labels.slice(0, -1).join(', '), labels.at(-1)].filter(Boolean).join(' and ')
}

export function formatRelativeTime (timestamp, now = new Date()) {
  const minuteCount = differenceInMinutes(now, timestamp)
  const dayCount = differenceInCalendarDays(now, timestamp)
  if (minuteCount < 1) return 'just now'
  if (minuteCount < 60) return `${minuteCount} min ago`
  if (dayCount === 0) return `${Math.floor(minuteCount / 60)} h ago`
  if (dayCount === 1) return 'yesterday'
  return formatDate(timestamp, isSameYear(now, timestamp) ? 'd MMM' : 'd MMM yyyy')
}

export function formatRecoveredTakes (takes) {
  return `${takes.length === 1 ? takes[0].label : formatCount(takes.length, 'take')} recovered`
}
