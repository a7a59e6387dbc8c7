import { format as formatDate } from 'date-fns/format'
import { all, call, getContext, put, select, takeLatest, takeLeading } from 'redux-saga/effects'

import { openSystemScreen } from '#core/app/index.js'
import { describeError, isCancellation } from '#core/errors.js'
import { shareFile } from '#core/sharing/index.js'
import { showErrorSnackbar } from '#core/snackbar/index.js'
import { getFileName, getSongDirectory, selectListedSongs } from '#core/songs/index.js'
import { CACHE_DIRECTORIES, emptyCacheDirectory, processLocalCopy, requireFreeSpace, selectAbsolutePath, storeNewSongs } from '#core/storage/index.js'
import { awaitEngineCall, waitForState } from '#core/support/effects.js'

import { assignNewIds } from './assign-new-ids.js'
import { createManifestJson, listBackupFiles, readManifestSongs } from './manifest.js'
import {
  beginBackup, beginRestore, failBackup, finishBackup, finishRestore, requestBackup, requestLibrarySize, requestRestore,
  resetBackup, selectBackup, setBackupProgress, setLibraryByteCount
} from './slice.js'

const ENGINE_CALL_OPTIONS = {
  createProgressAction: setBackupProgress,
  cancelEffect: call(waitForState, (state) => selectBackup(state).isCancelled)
}

const sumByteCounts = (files) => files.reduce((total, { byteCount }) => total + byteCount, 0)

function * listSongBackupFiles (song) {
  const fileSystem = yield getContext('fileSystem')
  const files = yield call(fileSystem.listDirectory, yield select(selectAbsolutePath, getSongDirectory(song.id)))
  const fileNames = listBackupFiles(song).map(getFileName)
  return files.filter(({ name }) => fileNames.includes(name))
}

function * measureLibrary () {
  const songs = yield select(selectListedSongs)
  const filesBySong = yield all(songs.map((song) => call(listSongBackupFiles, song)))
  const byteCount = sumByteCounts(filesBySong.flat())
  yield put(setLibraryByteCount(byteCount))
  return byteCount
}

function * refreshLibrarySize () {
  try {
    yield call(measureLibrary)
  } catch (error) {
    yield call(showErrorSnackbar, error)
  }
}

function * createBackup () {
  const audioEngine = yield getContext('audioEngine')
  const state = yield select()
  const songs = selectListedSongs(state)
  if (songs.length === 0) return
  yield put(beginBackup())
  const directory = yield call(emptyCacheDirectory, CACHE_DIRECTORIES.backups)
  yield call(requireFreeSpace, yield call(measureLibrary))

  const outputPath = `${directory}/Truetake backup ${formatDate(new Date(), 'yyyy-MM-dd')}.zip`
  const entries = songs.flatMap(listBackupFiles).map((name) => ({ name, path: selectAbsolutePath(state, name) }))
  const creation = audioEngine.createArchive({ outputPath, manifestJson: createManifestJson(songs), entries })
  const { byteCount } = yield call(awaitEngineCall, creation, ENGINE_CALL_OPTIONS)

  const file = { path: outputPath, mimeType: 'application/zip', byteCount }
  yield put(finishBackup(file))
  yield put(shareFile(file))
}

// Returns the songs with their new ids.
function * extractSongs (archivePath, archivedSongs, stagingDirectory) {
  const audioEngine = yield getContext('audioEngine')
  const songs = archivedSongs.map(assignNewIds)
  const entries = archivedSongs.flatMap((archivedSong, index) =>
    listBackupFiles(archivedSong).map((name) => ({ name, outputPath: `${stagingDirectory}/${songs[index].id}/${getFileName(name)}` }))
  )
  yield call(awaitEngineCall, audioEngine.extractArchive({ archivePath, entries }), ENGINE_CALL_OPTIONS)
  return songs
}

// Returns the number of songs restored.
function * restoreArchive (archivePath) {
  const audioEngine = yield getContext('audioEngine')
  const index = yield call(audioEngine.readArchiveIndex, archivePath)
  const archivedSongs = readManifestSongs(index)
  yield call(requireFreeSpace, sumByteCounts(index.entries))
  const songs = yield call(storeNewSongs, (stagingDirectory) => extractSongs(archivePath, archivedSongs, stagingDirectory))
  return songs.length
}

function * restoreBackup () {
  const documentPicker = yield getContext('documentPicker')
  yield put(openSystemScreen())
  const pickedFile = yield call(documentPicker.pickBackupFile)
  if (!pickedFile) return
  yield put(beginRestore())
  yield put(finishRestore(yield call(processLocalCopy, pickedFile.uri, restoreArchive)))
}

function * runBackupRequest (action) {
  try {
    yield call(requestBackup.match(action) ? createBackup : restoreBackup)
  } catch (error) {
    if (requestBackup.match(action)) yield call(emptyCacheDirectory, CACHE_DIRECTORIES.backups)
    yield put(isCancellation(error) ? resetBackup() : failBackup(describeError(error)))
  }
}

export function * watchBackup () {
  yield takeLeading([requestBackup.match, requestRestore.match], runBackupRequest)
  yield takeLatest(requestLibrarySize.match, refreshLibrarySize)
}
