// The app's life cycle and its last resort for errors.
import { createAction, createSlice } from '@reduxjs/toolkit'

const slice = createSlice({
  name: 'app',
  initialState: { isLoaded: false, appState: 'active', unexpectedError: null },
  reducers: {
    finishLoading (state) { state.isLoaded = true },
    changeAppState (state, { payload: appState }) { state.appState = appState },
    reportUnexpectedError (state, { payload: error }) { state.unexpectedError = error },
    dismissUnexpectedError (state) { state.unexpectedError = null }
  },
  selectors: {
    selectIsLoaded: (state) => state.isLoaded,
    selectIsAppActive: (state) => state.appState === 'active',
    selectIsAppInBackground: (state) => state.appState === 'background',
    selectUnexpectedError: (state) => state.unexpectedError
  }
})

/** Precedes a picker, share sheet, permission dialog or the system settings, each of which can background the app. */
export const openSystemScreen = createAction('app/openSystemScreen')

export const appReducer = slice.reducer
export const { finishLoading, changeAppState, reportUnexpectedError, dismissUnexpectedError } = slice.actions
export const { selectIsLoaded, selectIsAppActive, selectIsAppInBackground, selectUnexpectedError } = slice.selectors

/** Returns a saga pattern for a change to one of `appStates`. */
export function matchAppState (...appStates) {
  return (action) => changeAppState.match(action) && appStates.includes(action.payload)
}
