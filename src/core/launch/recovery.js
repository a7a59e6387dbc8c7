// Recovers the takes that were being recorded when the app was killed.
import { call, getContext, put, select } from 'redux-saga/effects'

import { getPassPathPrefix, selectSong } from '#core/songs/index.js'
import { removeObsoletePath, selectAbsolutePath } from '#core/storage/index.js'
import {
  addTake, chooseLastFullPass, createPassTake, createTake, discardEmptyTake, finishTake, getTakeReference, markTakeMissing
} from '#core/takes/index.js'

const isLaterPassOf = (firstTake, rawPath) => rawPath.startsWith(getPassPathPrefix(firstTake.rawPath))

// A loop pass can start while JavaScript is stalled, so its file may have no take yet.
function createTakeForFile (song, rawPath) {
  const firstTake = song.takes.find((take) => isLaterPassOf(take, rawPath))
  return firstTake ? createPassTake(firstTake, rawPath) : createTake({ songId: song.id, rawPath })
}

function * countRecoverableFrames (path) {
  const audioEngine = yield getContext('audioEngine')
  const fileSystem = yield getContext('fileSystem')
  if (!(yield call(fileSystem.hasPath, path))) return 0
  return (yield call(audioEngine.repairRecording, path)).frameCount
}

function * recoverTake (take) {
  const fileSystem = yield getContext('fileSystem')
  const path = yield select(selectAbsolutePath, take.rawPath)
  const reference = getTakeReference(take)
  try {
    const frameCount = yield call(countRecoverableFrames, path)
    if (frameCount === 0) yield call(removeObsoletePath, fileSystem, path)
    yield put(frameCount > 0 ? finishTake({ ...reference, frameCount, state: 'recovered' }) : discardEmptyTake(reference))
  } catch {
    // The take keeps its file and its frameCount of 0, so the next launch tries again.
    yield put(markTakeMissing(reference))
  }
}

const isInterrupted = (take) => take.frameCount === 0

export function needsRecovery ({ song, unlistedRawPaths }) {
  return unlistedRawPaths.length > 0 || song.takes.some(isInterrupted)
}

export function * recoverInterruptedTakes (song, unlistedRawPaths) {
  for (const rawPath of unlistedRawPaths) yield put(addTake({ songId: song.id, take: createTakeForFile(song, rawPath) }))
  const { takes } = yield select(selectSong, song.id)
  const interruptedTakes = takes.filter(isInterrupted)
  for (const take of interruptedTakes) yield call(recoverTake, take)

  const firstPass = takes.find((take) => interruptedTakes.some(({ rawPath }) => isLaterPassOf(take, rawPath)))
  if (firstPass) yield call(chooseLastFullPass, [firstPass, ...takes.filter(({ rawPath }) => isLaterPassOf(firstPass, rawPath))])
}
