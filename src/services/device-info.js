// Facts about this phone and this build.
import { Platform } from 'react-native'
import { getDeviceId, getModel, getVersion } from 'react-native-device-info'

export const deviceInfo = {
  // Route keys hash this value. On iOS getModel() reads a lookup table that changes with library upgrades.
  getModelId: () => Platform.OS === 'ios' ? getDeviceId() : getModel(),
  getAppVersion: () => getVersion()
}
