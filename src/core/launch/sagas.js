// Loads the library and finishes whatever the previous run left unfinished. No song keeps another from opening.
import { all, call, getContext, put } from 'redux-saga/effects'

import { loadInterstitialTime } from '#core/ads/index.js'
import { addCalibrations, refreshRoute } from '#core/calibration/index.js'
import { createCodedError, describeError } from '#core/errors.js'
import { addDamagedSongs, addSongs, getFileName, isUndeleted } from '#core/songs/index.js'
import { CACHE_DIRECTORIES, emptyCacheDirectory, removeObsoletePath, setDocumentsDirectory } from '#core/storage/index.js'

import { inspectSong, isDerivedFile, revertDeletions } from './inspect-song.js'
import { needsRecovery, recoverInterruptedTakes } from './recovery.js'

function * listAsDamaged (id, title, error) {
  yield put(addDamagedSongs([{ id, title, error: describeError(error) }]))
}

function * finishPurge (songId) {
  const songRepository = yield getContext('songRepository')
  // The song stays hidden after a failure, and the next launch tries again.
  yield songRepository.purgeSong(songId).catch(() => {})
}

// An invalid slot is a later save that was cut off, and that save may have been an Undo.
function revertUnconfirmedDeletions (entry) {
  return entry.hasInvalidSlot ? { ...entry, song: revertDeletions(entry.song, entry.fileNames) } : entry
}

function canOpenSong ({ song, fileNames }) {
  return song !== undefined && isUndeleted(song) && fileNames.includes(getFileName(song.beat.filePath))
}

function * handleUnopenableSong ({ songId, song, fileNames, error }) {
  // An engine call that outlives the purge of its song creates the directory again, for its output.
  const isPurgeDue = song ? !isUndeleted(song) : fileNames?.every(isDerivedFile)
  if (isPurgeDue) yield call(finishPurge, songId)
  else if (song) yield call(listAsDamaged, songId, song.title, createCodedError('FILE_NOT_FOUND', `${song.beat.filePath} does not exist`))
  else yield call(listAsDamaged, songId, 'Unreadable song', error)
}

function * loadSongs () {
  const fileSystem = yield getContext('fileSystem')
  const songRepository = yield getContext('songRepository')
  const entries = (yield call(songRepository.readSongs)).map(revertUnconfirmedDeletions)
  yield all(entries.filter((entry) => !canOpenSong(entry)).map((entry) => call(handleUnopenableSong, entry)))

  const inspections = entries.filter(canOpenSong).map(({ song, fileNames }) => inspectSong(song, fileNames))
  const obsoletePaths = inspections.flatMap((inspection) => inspection.obsoletePaths)
  yield all(obsoletePaths.map((path) => call(removeObsoletePath, fileSystem, `${fileSystem.documentsDirectory}/${path}`)))
  yield put(addSongs(inspections.map(({ song }) => song)))
  for (const { song, unlistedRawPaths } of inspections.filter(needsRecovery)) yield call(recoverInterruptedTakes, song, unlistedRawPaths)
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
    call(loadInterstitialTime),
    call(refreshRoute),
    ...Object.values(CACHE_DIRECTORIES).map((name) => call(emptyCacheDirectory, name))
  ])
}
