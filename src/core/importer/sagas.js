import { call, fork, getContext, put, select, takeLeading } from 'redux-saga/effects'

import { openSystemScreen } from '#core/app/index.js'
import { describeError, isCancellation } from '#core/errors.js'
import { selectIsExporting } from '#core/exports/index.js'
import { selectIsRecording } from '#core/recording/index.js'
import { addSongs, selectListedSongs } from '#core/songs/index.js'
import { handleEvents, waitForState } from '#core/support/effects.js'
import { createId } from '#core/support/ids.js'

import { DEMO_TITLE, buildDemoSong, buildSongFromFile } from './build-song.js'
import { beginImport, failImport, finishImport, requestDemo, requestNewSong, resetImport, selectImportStatus } from './slice.js'

// An import takes the user to the song list, which must not cut off a take or an export.
const selectCanImport = (state) => selectImportStatus(state) !== 'importing' && !selectIsRecording(state) && !selectIsExporting(state)

function * addNewSong (buildSong, source) {
  const songRepository = yield getContext('songRepository')
  const songId = createId()
  yield call(waitForState, selectCanImport)
  yield put(beginImport(source.name))
  try {
    const directory = yield call(songRepository.stageSong, songId)
    const song = yield call(buildSong, { songId, directory }, source)
    yield call(songRepository.commitStagedSongs, [song])
    yield put(addSongs([song]))
    yield put(finishImport(songId))
  } catch (error) {
    yield call(songRepository.discardStagedSong, songId)
    yield put(isCancellation(error) ? resetImport() : failImport(describeError(error)))
  }
}

function * importFile ({ uri, name }) {
  yield call(addNewSong, buildSongFromFile, { uri, name: name ?? 'Untitled beat' })
}

function * importPickedFile () {
  const documentPicker = yield getContext('documentPicker')
  yield put(openSystemScreen())
  try {
    const pickedFile = yield call(documentPicker.pickAudioFile)
    if (pickedFile) yield call(importFile, pickedFile)
  } catch (error) {
    yield put(failImport(describeError(error)))
  }
}

function * openDemo () {
  const existingDemo = (yield select(selectListedSongs)).find(({ isDemo }) => isDemo)
  if (existingDemo) yield put(finishImport(existingDemo.id))
  else yield call(addNewSong, buildDemoSong, { name: DEMO_TITLE })
}

export function * watchImporter () {
  const incomingFiles = yield getContext('incomingFiles')
  yield fork(handleEvents, incomingFiles.addListener, importFile)
  yield takeLeading(requestNewSong.match, importPickedFile)
  yield takeLeading(requestDemo.match, openDemo)
}
