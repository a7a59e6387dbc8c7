// The app's directories inside the cache directory, the only one that Android can share files from.
// Each holds the files of the latest operation only, and is emptied at launch.
import { call, getContext } from 'redux-saga/effects'

import { removeObsoletePath } from './obsolete-paths.js'

export const CACHE_DIRECTORIES = { picked: 'picked', exports: 'exports', backups: 'backups' }

/** Returns the absolute path of the directory. */
export function * emptyCacheDirectory (directoryName) {
  const fileSystem = yield getContext('fileSystem')
  const directory = `${fileSystem.cacheDirectory}/${directoryName}`
  yield call(removeObsoletePath, fileSystem, directory)
  return directory
}

/** Copies a picked file into the cache for as long as the saga `processFile` runs on its path. */
export function * processLocalCopy (uri, processFile) {
  const documentPicker = yield getContext('documentPicker')
  const fileSystem = yield getContext('fileSystem')
  const { path, directory } = yield call(documentPicker.copyToCache, uri)
  try {
    return yield call(processFile, path)
  } finally {
    yield call(removeObsoletePath, fileSystem, directory)
  }
}
