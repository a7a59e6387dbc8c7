import { format as formatDate } from 'date-fns/format'
import { all, call, getContext, put, select, takeLatest, takeLeading } from 'redux-saga/effects'

import { openSystemScreen } from '#core/app/index.js'
import { describeError, isCancellation } from '#core/errors.js'
import { shareFile } from '#core/sharing/index.js'
import { addSongs, getFileName, getSongDirectory, selectListedSongs } from '#core/songs/index.js'
import { CACHE_DIRECTORIES, emptyCacheDirectory, processLocalCopy, requireFreeSpace, selectAbsolutePath } from '#core/storage/index.js'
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

// Returns the entries for the engine's extractArchive.
function * stageRestoredSong (archivedSong, newSongId) {
  const songRepository = yield getContext('songRepository')
  const directory = yield call(songRepository.stageSong, newSongId)
  return listBackupFiles(archivedSong).map((name) => ({ name, outputPath: `${directory}/${getFileName(name)}` }))
}

function * restoreArchive (archivePath) {
  const audioEngine = yield getContext('audioEngine')
  const songRepository = yield getContext('songRepository')
  const index = yield call(audioEngine.readArchiveIndex, archivePath)
  const archivedSongs = readManifestSongs(index)
  yield call(requireFreeSpace, sumByteCounts(index.entries))

  const songs = archivedSongs.map(assignNewIds)
  try {
    const entries = []
    for (const [songIndex, song] of songs.entries()) entries.push(...yield call(stageRestoredSong, archivedSongs[songIndex], song.id))
    yield call(awaitEngineCall, audioEngine.extractArchive({ archivePath, entries }), ENGINE_CALL_OPTIONS)
    yield call(songRepository.commitStagedSongs, songs)
    yield put(addSongs(songs))
    return songs.length
  } finally {
    yield all(songs.map((song) => call(songRepository.discardStagedSong, song.id)))
  }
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
    yield put(isCancellation(error) ? resetBackup() : failBackup(describeError(error)))
  }
}

export function * watchBackup () {
  yield takeLeading([requestBackup.match, requestRestore.match], runBackupRequest)
  yield takeLatest(requestLibrarySize.match, measureLibrary)
}
