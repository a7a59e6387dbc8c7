// Files by absolute, decoded path, with the same behaviour on both phones.
import {
  CachesDirectoryPath, DocumentDirectoryPath, exists, mkdir, moveFile, readDir, readFile, unlink, writeFile
} from '@dr.pogodin/react-native-fs'

import { getFreeByteCount, throwWriteError } from './free-space.js'

async function listDirectory (path) {
  if (!await exists(path)) return []
  const entries = await readDir(path)
  return entries.map((entry) => ({
    name: entry.name,
    isDirectory: entry.isDirectory(),
    byteCount: entry.isDirectory() ? 0 : entry.size
  }))
}

// moveFile rejects an existing destination on iOS, but overwrites it on Android.
async function movePath (source, destination) {
  if (await exists(destination)) {
    throw Object.assign(new Error(`destination "${destination}" already exists`), { code: 'EEXIST' })
  }
  await moveFile(source, destination).catch(throwWriteError)
}

async function removePath (path) {
  if (await exists(path)) await unlink(path)
}

export const fileSystem = {
  documentsDirectory: DocumentDirectoryPath,
  cacheDirectory: CachesDirectoryPath,
  readText: (path) => readFile(path, 'utf8'),
  writeText: (path, text) => writeFile(path, text, 'utf8').catch(throwWriteError),
  hasPath: (path) => exists(path),
  listDirectory,
  // Nothing is uploaded, so nothing goes to iCloud either.
  makeDirectory: (path) => mkdir(path, { NSURLIsExcludedFromBackupKey: true }).catch(throwWriteError),
  movePath,
  removePath,
  getFreeByteCount
}
