import { formatByteCount, formatClock, formatRelativeTime, formatSigned, formatTakeLabels } from '#views/format.js'

test.each([[168000, 0, '2:48'], [28499, 1, '0:28.4'], [59999, 1, '0:59.9'], [5333, 3, '0:05.333'], [-500, 1, '0:00.0']])(
  'formats %d ms with %d decimals as %s',
  (timeMs, decimalCount, expected) => expect(formatClock(timeMs, decimalCount)).toBe(expected)
)

test.each([[1.5, '+1.5'], [-4, '−4.0'], [-0.01, '0.0']])('formats the signed value %d as %s', (value, expected) => {
  expect(formatSigned(value, 1)).toBe(expected)
})

test.each([[4e6, '4.0 MB'], [212e6, '212 MB'], [4.6e9, '4.6 GB']])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected)
})

test.each([[1, 'T1'], [3, 'T1, T2 and T3'], [8, 'T1, T2, T3 and 5 more']])('lists %d takes as "%s"', (takeCount, expected) => {
  expect(formatTakeLabels(Array.from({ length: takeCount }, (_, index) => ({ label: `T${index + 1}` })))).toBe(expected)
})

test.each([
  ['2027-01-09T11:59:30', 'just now'],
  ['2027-01-09T11:15:00', '45 min ago'],
  ['2027-01-09T10:00:00', '2 h ago'],
  ['2027-01-08T23:00:00', 'yesterday'],
  ['2027-01-03T10:00:00', '3 Jan'],
  ['2026-12-24T10:00:00', '24 Dec 2026']
])('formats the time %s as "%s"', (timestamp, expected) => {
  expect(formatRelativeTime(timestamp, new Date('2027-01-09T12:00:00'))).toBe(expected)
})
