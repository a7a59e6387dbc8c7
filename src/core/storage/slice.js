import { createSlice } from '@reduxjs/toolkit'

const slice = createSlice({
  name: 'storage',
  initialState: { documentsDirectory: null, saveError: null },
  reducers: {
    setDocumentsDirectory (state, { payload: directory }) { state.documentsDirectory = directory },
    setSaveError (state, { payload: error }) { state.saveError = error }
  },
  selectors: {
    selectDocumentsDirectory: (state) => state.documentsDirectory,
    selectAbsolutePath: (state, storedPath) => `${state.documentsDirectory}/${storedPath}`,
    selectSaveError: (state) => state.saveError
  }
})

export const storageReducer = slice.reducer
export const { setDocumentsDirectory, setSaveError } = slice.actions
export const { selectDocumentsDirectory, selectAbsolutePath, selectSaveError } = slice.selectors
