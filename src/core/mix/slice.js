import { createSlice } from '@reduxjs/toolkit'

const slice = createSlice({
  name: 'mix',
  initialState: { isBalancing: false },
  reducers: {
    requestAutoBalance (state) { state.isBalancing = true },
    finishAutoBalance (state) { state.isBalancing = false }
  },
  selectors: { selectIsBalancing: (state) => state.isBalancing }
})

export const mixReducer = slice.reducer
export const { requestAutoBalance, finishAutoBalance } = slice.actions
export const { selectIsBalancing } = slice.selectors
