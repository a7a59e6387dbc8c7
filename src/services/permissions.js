// The microphone permission.
import { Platform } from 'react-native'
import { check, openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions'

function getMicrophonePermission () {
  return Platform.OS === 'ios' ? PERMISSIONS.IOS.MICROPHONE : PERMISSIONS.ANDROID.RECORD_AUDIO
}

export const permissions = {
  /** Shows the system's dialog unless the permission is already granted or blocked. */
  requestMicrophone: async () => await request(getMicrophonePermission()) === RESULTS.GRANTED,
  checkMicrophone: async () => await check(getMicrophonePermission()) === RESULTS.GRANTED,
  openSettings: () => openSettings()
}
