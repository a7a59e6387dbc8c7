import { createAction, createSlice } from '@reduxjs/toolkit'

// `status` is idle, creating, created, restoring, restored or failed.
const IDLE_FIELDS = { status: 'idle', progress: 0, isCancelled: false, file: null, restoredSongCount: 0, error: null }

const slice = createSlice({
  name: 'backup',
  initialState: { ...IDLE_FIELDS, libraryByteCount: null },
  reducers: {
    setLibraryByteCount (state, { payload: byteCount }) { state.libraryByteCount = byteCount },
    beginBackup: (state) => ({ ...state, ...IDLE_FIELDS, status: 'creating' }),
    beginRestore: (state) => ({ ...state, ...IDLE_FIELDS, status: 'restoring' }),
    setBackupProgress (state, { payload: progress }) { state.progress = progress },
    cancelBackup (state) { state.isCancelled = true },
    finishBackup: (state, { payload: file }) => ({ ...state, status: 'created', file }),
    finishRestore: (state, { payload: restoredSongCount }) => ({ ...state, status: 'restored', restoredSongCount }),
    failBackup: (state, { payload: error }) => ({ ...state, status: 'failed', error }),
    resetBackup: (state) => ({ ...state, ...IDLE_FIELDS })
  },
  selectors: {
    selectBackup: (state) => state,
    selectIsBackupRunning: (state) => state.status === 'creating' || state.status === 'restoring'
  }
})

export const requestBackup = createAction('backup/requestBackup')
export const requestRestore = createAction('backup/requestRestore')
export const requestLibrarySize = createAction('backup/requestLibrarySize')

export const backupReducer = slice.reducer
export const {
  setLibraryByteCount, beginBackup, beginRestore, setBackupProgress, cancelBackup, finishBackup, finishRestore, failBackup, resetBackup
} = slice.actions
export const { selectBackup, selectIsBackupRunning } = slice.selectors
