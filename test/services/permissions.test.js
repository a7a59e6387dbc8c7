import { Platform } from 'react-native'
import { check, openSettings, request } from 'react-native-permissions'

import { permissions } from '#services/permissions.js'

jest.mock('react-native', () => ({ Platform: {} }))
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'))

test.each([
  ['ios', 'ios.permission.MICROPHONE'],
  ['android', 'android.permission.RECORD_AUDIO']
])('requests the microphone permission of %s', async (platform, expectedPermission) => {
  Platform.OS = platform
  await permissions.requestMicrophone()
  expect(request).toHaveBeenLastCalledWith(expectedPermission)
})

describe.each([['requestMicrophone', request], ['checkMicrophone', check]])('%s', (method, libraryFunction) => {
  test.each([
    ['granted', true], ['denied', false], ['blocked', false], ['unavailable', false]
  ])('maps %s to %s', async (status, expected) => {
    libraryFunction.mockResolvedValueOnce(status)
    expect(await permissions[method]()).toBe(expected)
  })
})

test('requests again after blocked, because the user may have changed the setting', async () => {
  request.mockResolvedValueOnce('blocked').mockResolvedValueOnce('granted')
  await permissions.requestMicrophone()
  expect(await permissions.requestMicrophone()).toBe(true)
})

test('opens the settings of the app', async () => {
  await permissions.openSettings()
  expect(openSettings).toHaveBeenCalledWith()
})
