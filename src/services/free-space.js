// Detects a full disk, for which the native libraries have no error code: iOS reports it as ENOENT.
import { getFSInfo } from '@dr.pogodin/react-native-fs'

// Writes fail before freeSpace reaches 0, because it includes the blocks reserved for the system:
// 128 MB on most Android phones.
const FULL_DISK_BYTE_COUNT = 200 * 1024 * 1024

export async function getFreeByteCount () {
  const { freeSpace } = await getFSInfo()
  return freeSpace
}

/** Rejects with the code NO_SPACE if the disk is full, and with `error` otherwise. */
export async function throwWriteError (error) {
  const isDiskFull = error.message.includes('ENOSPC') || await getFreeByteCount() < FULL_DISK_BYTE_COUNT
  throw isDiskFull ? Object.assign(new Error(error.message), { code: 'NO_SPACE' }) : error
}
