// Loads the library and finishes whatever the previous run left unfinished.
import { all, call, getContext, put } from 'redux-saga/effects'

import { addCalibrations, refreshRoute } from '#core/calibration/index.js'
import { createCodedError, describeError } from '#core/errors.js'
import { addDamagedSongs, addSongs, isUndeleted, removeSong } from '#core/songs/index.js'
import { CACHE_DIRECTORIES, emptyCacheDirectory, removeStoredFiles, setDocumentsDirectory } from '#core/storage/index.js'

import { inspectSong } from './inspect-song.js'
import { recoverInterruptedTakes } from './recovery.js'

function * repairSong ({ song, hasBeat, obsoletePaths, unlistedRawPaths }) {
  try {
    if (!hasBeat) throw createCodedError('FILE_NOT_FOUND', `${song.beat.filePath} does not exist`)
    yield call(removeStoredFiles, obsoletePaths)
    yield call(recoverInterruptedTakes, song, unlistedRawPaths)
  } catch (error) {
    yield put(removeSong(song.id))
    yield put(addDamagedSongs([{ id: song.id, title: song.title, error: describeError(error) }]))
  }
}

function * loadSongs () {
  const songRepository = yield getContext('songRepository')
  const entries = yield call(songRepository.readSongs)
  const unreadableEntries = entries.filter(({ error }) => error)
  const deletedEntries = entries.filter(({ song }) => song && !isUndeleted(song))
  const inspections = entries.filter(({ song }) => song && isUndeleted(song)).map(({ song, fileNames }) => inspectSong(song, fileNames))

  yield all(deletedEntries.map(({ songId }) => call(songRepository.purgeSong, songId)))
  yield put(addDamagedSongs(unreadableEntries.map(({ songId, error }) => ({ id: songId, title: 'Unreadable song', error: describeError(error) }))))
  yield put(addSongs(inspections.map(({ song }) => song)))
  yield all(inspections.map((inspection) => call(repairSong, inspection)))
}

function * loadCalibrations () {
  const calibrationRepository = yield getContext('calibrationRepository')
  yield put(addCalibrations(yield call(calibrationRepository.readCalibrations)))
}

export function * launchApp () {
  const fileSystem = yield getContext('fileSystem')
  yield put(setDocumentsDirectory(fileSystem.documentsDirectory))
  yield all([
    call(loadSongs),
    call(loadCalibrations),
    call(refreshRoute),
    ...Object.values(CACHE_DIRECTORIES).map((name) => call(emptyCacheDirectory, name))
  ])
}
