/** Returns `text` on one trimmed line of at most `maxLength` code points, so that no emoji is cut in half. */
export function normalizeLine (text, maxLength) {
  return Array.from(text.replace(/[\r\n\t]+/g, ' ').trim()).slice(0, maxLength).join('').trim()
}
