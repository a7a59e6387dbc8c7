// Deleting sets `deletedAt`, Undo clears it, and the files go when the snackbar closes.
// A purge that a crash cuts off is finished at the next launch.
import { createAction } from '@reduxjs/toolkit'
import { call, getContext, put, select, takeEvery } from 'redux-saga/effects'

import { selectIsBackupRunning } from '#core/backup/index.js'
import { selectIsExporting } from '#core/exports/index.js'
import { selectRecording } from '#core/recording/index.js'
import { showErrorSnackbar, showSnackbar } from '#core/snackbar/index.js'
import { isUndeleted, listTakeFiles, removeSong, selectDamagedSong, selectSong, setSongDeletedAt } from '#core/songs/index.js'
import { removeStoredFiles, saveChanges } from '#core/storage/index.js'
import { waitForState } from '#core/support/effects.js'
import { removeTake, selectTake, setTakeDeletedAt } from '#core/takes/index.js'

export const deleteSong = createAction('deletion/deleteSong')
export const deleteTake = createAction('deletion/deleteTake')
const expireSong = createAction('deletion/expireSong')
const expireTake = createAction('deletion/expireTake')

// An export or a backup reads the files that were listed when it began, and a recording opens them as it starts.
function * waitUntilFilesAreUnused () {
  yield call(waitForState, (state) => !selectIsExporting(state) && !selectIsBackupRunning(state) && selectRecording(state).phase !== 'starting')
}

/**
 * Removes files that the store no longer uses, after saving so that the stored songs do not use them either.
 * Returns whether all of them are gone.
 */
export function * discardFiles (storedPaths) {
  yield call(saveChanges)
  yield call(waitUntilFilesAreUnused)
  try {
    yield call(removeStoredFiles, storedPaths)
    return true
  } catch (error) {
    yield call(showErrorSnackbar, error)
    return false
  }
}

function * markSongDeleted ({ payload: songId }) {
  const song = (yield select(selectSong, songId)) ?? (yield select(selectDamagedSong, songId))
  if (!song || !isUndeleted(song)) return
  yield put(setSongDeletedAt({ songId, deletedAt: new Date().toISOString() }))
  yield put(showSnackbar({
    message: `“${song.title}” deleted`,
    undoAction: setSongDeletedAt({ songId, deletedAt: null }),
    expiryAction: expireSong(songId)
  }))
}

function * markTakeDeleted ({ payload: reference }) {
  const take = yield select(selectTake, reference)
  if (!take || !isUndeleted(take) || take.state === 'recording') return
  yield put(setTakeDeletedAt({ ...reference, deletedAt: new Date().toISOString() }))
  yield put(showSnackbar({
    message: `${take.label} deleted`,
    undoAction: setTakeDeletedAt({ ...reference, deletedAt: null }),
    expiryAction: expireTake(reference)
  }))
}

function * purgeSong ({ payload: songId }) {
  const songRepository = yield getContext('songRepository')
  yield call(waitUntilFilesAreUnused)
  try {
    yield call(songRepository.purgeSong, songId)
    yield put(removeSong(songId))
  } catch (error) {
    yield call(showErrorSnackbar, error)
  }
}

// The row goes last, because a raw file without one would be recovered at the next launch.
function * purgeTake ({ payload: reference }) {
  const take = yield select(selectTake, reference)
  if (take && (yield call(discardFiles, listTakeFiles(take)))) yield put(removeTake(reference))
}

const isUndo = (action) => (setSongDeletedAt.match(action) || setTakeDeletedAt.match(action)) && isUndeleted(action.payload)

export function * watchDeletion () {
  yield takeEvery(deleteSong.match, markSongDeleted)
  yield takeEvery(deleteTake.match, markTakeDeleted)
  yield takeEvery(expireSong.match, purgeSong)
  yield takeEvery(expireTake.match, purgeTake)
  // A launch purges whatever is stored as deleted, so an Undo cannot wait for the autosave.
  yield takeEvery(isUndo, saveChanges)
}
