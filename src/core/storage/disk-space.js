// Checks and frees disk space.
import { call, getContext, select } from 'redux-saga/effects'

import { createCodedError } from '#core/errors.js'

import { selectAbsolutePath } from './slice.js'

// Left free by large writes, so that songs can still be saved.
const RESERVED_BYTE_COUNT = 2e6

export function * getUsableByteCount () {
  const fileSystem = yield getContext('fileSystem')
  return Math.max(0, (yield call(fileSystem.getFreeByteCount)) - RESERVED_BYTE_COUNT)
}

export function * requireFreeSpace (byteCount) {
  const usableByteCount = yield call(getUsableByteCount)
  if (byteCount > usableByteCount) throw createCodedError('NO_SPACE', `byteCount is ${byteCount}; ${usableByteCount} bytes are usable`)
}

export function * removeStoredFiles (storedPaths) {
  const fileSystem = yield getContext('fileSystem')
  for (const storedPath of storedPaths) yield call(fileSystem.removePath, yield select(selectAbsolutePath, storedPath))
}
