import Share from 'react-native-share'

import { share } from '#services/share.js'

// The user dismisses the sheet, on which the library throws by default.
jest.mock('react-native-share', () => ({
  open: jest.fn(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share')
  })
}))

const file = { path: '/cache/C# beat 100%?.m4a', mimeType: 'audio/mp4' }

test('shares a file URL with each segment encoded, and its type', async () => {
  await share.shareFile(file)
  expect(Share.open.mock.lastCall[0]).toMatchObject({ url: 'file:///cache/C%23%20beat%20100%25%3F.m4a', type: 'audio/mp4' })
})

test('resolves when the user dismisses the sheet', async () => {
  await expect(share.shareFile(file)).resolves.toBeUndefined()
})
