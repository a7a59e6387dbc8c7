import { createAction } from '@reduxjs/toolkit'
import { buffers } from 'redux-saga'
import { actionChannel, call, fork, getContext, put, select, take, takeLeading } from 'redux-saga/effects'

import { openSystemScreen } from '#core/app/index.js'
import { describeError, isCancellation } from '#core/errors.js'
import { selectIsExporting } from '#core/exports/index.js'
import { selectIsRecording } from '#core/recording/index.js'
import { selectListedSongs } from '#core/songs/index.js'
import { storeNewSongs } from '#core/storage/index.js'
import { handleEvents, waitForState } from '#core/support/effects.js'
import { createId } from '#core/support/ids.js'

import { DEMO_TITLE, buildDemoSong, buildSongFromFile } from './build-song.js'
import { beginImport, failImport, finishImport, requestDemo, requestNewSong, resetImport, selectImportStatus } from './slice.js'

// The payload is `{ uri, name }` or `{ isDemo: true, name }`.
const queueImport = createAction('importer/queueImport')

const selectIsImporting = (state) => selectImportStatus(state) === 'importing'

function * runImport (source) {
  const songId = createId()
  const buildSong = source.isDemo ? buildDemoSong : buildSongFromFile
  // An import takes the user to the song list, which must not cut off a take or an export.
  yield call(waitForState, (state) => !selectIsRecording(state) && !selectIsExporting(state))
  yield put(beginImport(source.name))
  try {
    yield call(storeNewSongs, function * (stagingDirectory) {
      return [yield call(buildSong, { songId, directory: `${stagingDirectory}/${songId}` }, source)]
    })
    yield put(finishImport(songId))
  } catch (error) {
    yield put(isCancellation(error) ? resetImport() : failImport(describeError(error)))
  }
}

function * importFile ({ uri, name }) {
  yield put(queueImport({ uri, name: name ?? 'Untitled beat' }))
}

function * importPickedFile () {
  const documentPicker = yield getContext('documentPicker')
  if (yield select(selectIsImporting)) return
  yield put(openSystemScreen())
  try {
    const pickedFile = yield call(documentPicker.pickAudioFile)
    if (pickedFile) yield call(importFile, pickedFile)
  } catch (error) {
    yield put(failImport(describeError(error)))
  }
}

function * openDemo () {
  if (yield select(selectIsImporting)) return
  const existingDemo = (yield select(selectListedSongs)).find(({ isDemo }) => isDemo)
  yield put(existingDemo ? finishImport(existingDemo.id) : queueImport({ isDemo: true, name: DEMO_TITLE }))
}

export function * watchImporter () {
  const incomingFiles = yield getContext('incomingFiles')
  // Another app can send a file at any time, so imports wait for each other.
  const queue = yield actionChannel(queueImport.match, buffers.expanding())
  yield fork(handleEvents, incomingFiles.addListener, importFile)
  yield takeLeading(requestNewSong.match, importPickedFile)
  yield takeLeading(requestDemo.match, openDemo)
  while (true) yield call(runImport, (yield take(queue)).payload)
}
