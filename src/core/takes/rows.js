import { doRangesOverlap } from './arrangement.js'

/** Returns a row index for each of `ranges`: the first row in which it overlaps no earlier range. */
export function assignRows (ranges) {
  const rows = []
  return ranges.map((range) => {
    const freeRowIndex = rows.findIndex((row) => !row.some((other) => doRangesOverlap(range, other)))
    const rowIndex = freeRowIndex === -1 ? rows.length : freeRowIndex
    rows[rowIndex] = [...rows[rowIndex] ?? [], range]
    return rowIndex
  })
}
