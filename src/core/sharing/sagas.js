// Hands a finished export or backup to another app, or saves it where the user chooses.
// The payload of both actions is { path, mimeType }.
import { createAction } from '@reduxjs/toolkit'
import { call, getContext, put, takeLeading } from 'redux-saga/effects'

import { openSystemScreen } from '#core/app/index.js'
import { showErrorSnackbar, showSnackbar } from '#core/snackbar/index.js'
import { getFileName } from '#core/songs/index.js'

export const shareFile = createAction('sharing/shareFile')
export const saveFile = createAction('sharing/saveFile')

function * sendFile (action) {
  const { path, mimeType } = action.payload
  const share = yield getContext('share')
  const documentPicker = yield getContext('documentPicker')
  yield put(openSystemScreen())
  try {
    if (shareFile.match(action)) {
      yield call(share.shareFile, { path, mimeType })
    } else if (yield call(documentPicker.saveFile, { path, fileName: getFileName(path), mimeType })) {
      yield put(showSnackbar({ message: `Saved ${getFileName(path)}` }))
    }
  } catch (error) {
    yield call(showErrorSnackbar, error)
  }
}

export function * watchSharing () {
  yield takeLeading([shareFile.match, saveFile.match], sendFile)
}
