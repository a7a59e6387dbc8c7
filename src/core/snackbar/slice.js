// Short messages at the bottom of the screen, some with Undo.
import { createAction, createSelector, createSlice, nanoid } from '@reduxjs/toolkit'

const UNDO_DURATION_MS = 8000
const MESSAGE_DURATION_MS = 4000
const MAX_VISIBLE_COUNT = 3

const slice = createSlice({
  name: 'snackbar',
  initialState: [],
  reducers: {
    /** Exactly one of `undoAction` and `expiryAction` is dispatched when the snackbar closes. */
    showSnackbar: {
      prepare: ({ message, undoAction = null, expiryAction = null }) => ({
        payload: { id: nanoid(), message, undoAction, expiryAction, durationMs: undoAction ? UNDO_DURATION_MS : MESSAGE_DURATION_MS }
      }),
      reducer (state, { payload: snackbar }) {
        // One cause can fail the work on many takes, and its repeats would hold up an Undo behind them.
        const isRepeat = !snackbar.undoAction && state.some(({ message }) => message === snackbar.message)
        if (!isRepeat) state.push(snackbar)
      }
    },
    hideSnackbar: (state, { payload: snackbarId }) => state.filter(({ id }) => id !== snackbarId)
  }
})

export const requestUndo = createAction('snackbar/requestUndo')

export const snackbarReducer = slice.reducer
export const { showSnackbar, hideSnackbar } = slice.actions
export const selectSnackbars = slice.selectSlice
export const selectVisibleSnackbars = createSelector([selectSnackbars], (snackbars) => snackbars.slice(0, MAX_VISIBLE_COUNT))
