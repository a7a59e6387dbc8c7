import fc from 'fast-check'

import { createExportFileName, estimateExportByteCount, isPeakTooHigh } from '#core/exports/index.js'
import { MAX_TITLE_LENGTH } from '#core/limits.js'

describe('createExportFileName', () => {
  test.each([
    ['Midnight', 'mix', 'm4a', 'Midnight.m4a'],
    ['Midnight', 'vocal', 'wav', 'Midnight (vocal).wav'],
    ['C# 100% 🔥', 'mix', 'wav', 'C# 100% 🔥.wav'],
    ['AC/DC: "live"?', 'mix', 'wav', 'AC_DC_ _live__.wav'],
    ['..', 'mix', 'wav', 'Song.wav']
  ])('names "%s" as %s in %s "%s"', (title, content, format, expectedFileName) => {
    expect(createExportFileName({ title, content, format })).toBe(expectedFileName)
  })

  test('returns one visible file name for any title', () => {
    fc.assert(fc.property(fc.string({ unit: 'binary-ascii', minLength: 1 }), (title) => {
      expect(createExportFileName({ title, content: 'mix', format: 'wav' })).not.toMatch(/^\.|[/\\\0]/)
    }))
  })

  test('fits the longest title in 255 bytes', () => {
    const fileName = createExportFileName({ title: '🔥'.repeat(MAX_TITLE_LENGTH), content: 'vocal', format: 'm4a' })
    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255)
  })
})

test.each([['wav', 11520000], ['m4a', 1440000]])('estimates a minute of %s at 48 kHz as %d bytes', (format, expectedByteCount) => {
  expect(estimateExportByteCount({ format, sampleRate: 48000, lengthMs: 60000 })).toBe(expectedByteCount)
})

test.each([[-1, false], [-0.9, true]])('isPeakTooHigh for %d dBFS is %s', (peakDbfs, expectedResult) => {
  expect(isPeakTooHigh(peakDbfs)).toBe(expectedResult)
})
