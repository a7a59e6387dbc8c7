import { createAction, createSlice } from '@reduxjs/toolkit'

import { closeSong } from '#core/songs/index.js'

// `status` is idle, exporting, finished or failed.
const IDLE_FIELDS = { status: 'idle', progress: 0, isCancelled: false, report: null, error: null }

const slice = createSlice({
  name: 'exports',
  initialState: { format: 'm4a', content: 'mix', ...IDLE_FIELDS },
  reducers: {
    /** The payload holds `format` or `content`. */
    chooseExportOption: (state, { payload: option }) => state.status === 'exporting' ? state : { ...state, ...option, ...IDLE_FIELDS },
    beginExport: (state) => ({ ...state, ...IDLE_FIELDS, status: 'exporting' }),
    setExportProgress (state, { payload: progress }) { state.progress = progress },
    cancelExport (state) { state.isCancelled = true },
    finishExport: (state, { payload: report }) => ({ ...state, status: 'finished', report }),
    failExport: (state, { payload: error }) => ({ ...state, status: 'failed', error }),
    resetExport: (state) => ({ ...state, ...IDLE_FIELDS }),
    closeExportReport: (state) => ({ ...state, ...IDLE_FIELDS })
  },
  extraReducers: (builder) => builder.addCase(closeSong, (state) => { state.isCancelled = state.status === 'exporting' })
})

export const requestExport = createAction('exports/requestExport')
export const leaveExport = createAction('exports/leaveExport')

export const exportsReducer = slice.reducer
export const {
  chooseExportOption, beginExport, setExportProgress, cancelExport, finishExport, failExport, resetExport, closeExportReport
} = slice.actions
