import { createCodedError, describeError } from '#core/errors.js'

test.each([
  ['DECODE_FAILED', "Can't read this audio file"],
  ['DURATION_LIMIT', 'Beat is longer than 15 minutes'],
  ['NO_SPACE', 'Not enough space'],
  ['INVALID_ARCHIVE', "Backup can't be read"],
  ['EPERM', 'Something went wrong'],
  [undefined, 'Something went wrong']
])('shows the code %s as "%s"', (code, expectedTitle) => {
  expect(describeError(createCodedError(code, 'details')).title).toBe(expectedTitle)
})

test("passes on the platform's reason for a missing codec", () => {
  expect(describeError(createCodedError('CODEC_UNAVAILABLE', 'ffmpeg is not installed')).advice).toContain('ffmpeg is not installed')
})
