// Loads the library and finishes whatever the previous run left unfinished. No song keeps another from opening.
import { all, call, getContext, put } from 'redux-saga/effects'

import { addCalibrations, refreshRoute } from '#core/calibration/index.js'
import { createCodedError, describeError } from '#core/errors.js'
import { addDamagedSongs, addSongs, getFileName, isUndeleted } from '#core/songs/index.js'
import { CACHE_DIRECTORIES, emptyCacheDirectory, removeObsoletePath, setDocumentsDirectory } from '#core/storage/index.js'

import { inspectSong, isDerivedFile, revertDeletions } from './inspect-song.js'
import { recoverInterruptedTakes } from './recovery.js'

function * listAsDamaged (id, title, error) {
  yield put(addDamagedSongs([{ id, title, error: describeError(error) }]))
}

function * finishPurge (songId) {
  const songRepository = yield getContext('songRepository')
  // The song stays hidden after a failure, and the next launch tries again.
  yield songRepository.purgeSong(songId).catch(() => {})
}

function * loadUnreadableSong ({ songId, fileNames, error }) {
  // An engine call that outlives the purge of its song creates the directory again, for its output.
  if (fileNames?.every(isDerivedFile)) yield call(finishPurge, songId)
  else yield call(listAsDamaged, songId, 'Unreadable song', error)
}

function * addRepairedSong (storedSong, fileNames) {
  const fileSystem = yield getContext('fileSystem')
  const { song, obsoletePaths, unlistedRawPaths } = inspectSong(storedSong, fileNames)
  for (const path of obsoletePaths) yield call(removeObsoletePath, fileSystem, `${fileSystem.documentsDirectory}/${path}`)
  yield put(addSongs([song]))
  yield call(recoverInterruptedTakes, song, unlistedRawPaths)
}

function * loadReadableSong ({ song: storedSong, fileNames, hasInvalidSlot }) {
  // An invalid slot is a later save that was cut off, and that save may have been an Undo.
  const song = hasInvalidSlot ? revertDeletions(storedSong, fileNames) : storedSong
  if (!isUndeleted(song)) {
    yield call(finishPurge, song.id)
  } else if (fileNames.includes(getFileName(song.beat.filePath))) {
    yield call(addRepairedSong, song, fileNames)
  } else {
    yield call(listAsDamaged, song.id, song.title, createCodedError('FILE_NOT_FOUND', `${song.beat.filePath} does not exist`))
  }
}

function * loadSongs () {
  const songRepository = yield getContext('songRepository')
  const entries = yield call(songRepository.readSongs)
  yield all(entries.map((entry) => call(entry.error ? loadUnreadableSong : loadReadableSong, entry)))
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
