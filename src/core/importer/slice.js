// Creating a song from a picked file, a file shared by another app, or the generated demo.
import { createAction, createSlice } from '@reduxjs/toolkit'

// `status` is idle, importing, finished or failed. A finished import waits for the views to open `songId`.
const initialState = { status: 'idle', name: null, progress: 0, isCancelled: false, songId: null, error: null }

const slice = createSlice({
  name: 'importer',
  initialState,
  reducers: {
    beginImport: (state, { payload: name }) => ({ ...initialState, status: 'importing', name }),
    setImportProgress (state, { payload: progress }) { state.progress = progress },
    cancelImport (state) { state.isCancelled = true },
    finishImport: (state, { payload: songId }) => ({ ...state, status: 'finished', songId }),
    failImport: (state, { payload: error }) => ({ ...state, status: 'failed', error }),
    resetImport: () => initialState
  },
  selectors: {
    selectImport: (state) => state,
    selectImportStatus: (state) => state.status
  }
})

export const requestNewSong = createAction('importer/requestNewSong')
export const requestDemo = createAction('importer/requestDemo')

export const importerReducer = slice.reducer
export const { beginImport, setImportProgress, cancelImport, finishImport, failImport, resetImport } = slice.actions
export const { selectImport, selectImportStatus } = slice.selectors
