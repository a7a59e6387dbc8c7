import { Platform } from 'react-native'

import { deviceInfo } from '#services/device-info.js'

jest.mock('react-native', () => ({ Platform: {} }))
jest.mock('react-native-device-info', () => ({
  getDeviceId: () => 'hardware id',
  getModel: () => 'model name',
  getVersion: () => '1.2.3'
}))

test.each([['ios', 'hardware id'], ['android', 'model name']])('identifies an %s phone by its %s', (platform, expected) => {
  Platform.OS = platform
  expect(deviceInfo.getModelId()).toBe(expected)
})

test('returns the version of the app', () => {
  expect(deviceInfo.getAppVersion()).toBe('1.2.3')
})
