// Detects a full disk, for which the native libraries have no error code: iOS reports it as ENOENT.
import { getFSInfo } from '@dr.pogodin/react-native-fs'
import { Platform } from 'react-native'

// Android's freeSpace includes the blocks that only the system may use, 128 MB on most phones.
const ANDROID_RESERVED_BYTE_COUNT = 128 * 1024 * 1024
// A write can fail before the free space reaches 0, and a failed write returns what it had taken.
const FULL_DISK_BYTE_COUNT = 64 * 1024 * 1024

export async function getFreeByteCount () {
  const { freeSpace } = await getFSInfo()
  return Platform.OS === 'android' ? Math.max(0, freeSpace - ANDROID_RESERVED_BYTE_COUNT) : freeSpace
}

/** Rejects with the code NO_SPACE if the disk is full, and with `error` otherwise. */
export async function throwWriteError (error) {
  const isDiskFull = error.message.includes('ENOSPC') || await getFreeByteCount() < FULL_DISK_BYTE_COUNT
  throw isDiskFull ? Object.assign(new Error(error.message), { code: 'NO_SPACE' }) : error
}
