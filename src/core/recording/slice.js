import { createAction, createSlice } from '@reduxjs/toolkit'

import { closeSong, openSong } from '#core/songs/index.js'

// `phase` runs idle, starting, preRoll, capturing, stopping.
const IDLE_FIELDS = { phase: 'idle', takeId: null, preRollCount: null, inputProblem: null, stopReason: null }

const initialState = {
  ...IDLE_FIELDS,
  isNextTakeLayer: false,
  // How much audio fits in the free space.
  recordableMs: null,
  // { type: 'microphoneDenied' }, { type: 'error', error } or { type: 'ended', reason, isTakeKept }.
  notice: null
}

function requestStop (state, stopReason) {
  if (state.phase === 'idle' || state.phase === 'stopping') return
  Object.assign(state, { phase: 'stopping', preRollCount: null, stopReason })
}

const slice = createSlice({
  name: 'recording',
  initialState,
  reducers: {
    prepareRecording: (state) => ({ ...state, phase: 'starting', notice: null }),
    setRecordingTakeId (state, { payload: takeId }) { state.takeId = takeId },
    /** A count of null ends the pre-roll. */
    setPreRollCount (state, { payload: preRollCount }) {
      if (state.phase === 'stopping') return
      Object.assign(state, { phase: preRollCount === null ? 'capturing' : 'preRoll', preRollCount })
    },
    setInputProblem (state, { payload: inputProblem }) { state.inputProblem = inputProblem },
    stopRecording (state) { requestStop(state, 'stopped') },
    stopRecordingForBack (state) { requestStop(state, 'back') },
    stopRecordingForBackground (state) { requestStop(state, 'background') },
    /** The payload is the notice to show, or null. */
    finishRecording: (state, { payload: notice }) => ({ ...state, ...IDLE_FIELDS, notice }),
    dismissRecordingNotice (state) { state.notice = null },
    setIsNextTakeLayer (state, { payload: isNextTakeLayer }) { state.isNextTakeLayer = isNextTakeLayer },
    setRecordableMs (state, { payload: recordableMs }) { state.recordableMs = recordableMs }
  },
  extraReducers: (builder) => builder
    .addCase(openSong, (state) => ({ ...state, isNextTakeLayer: false, notice: null }))
    .addCase(closeSong, (state) => requestStop(state, 'stopped')),
  selectors: {
    selectRecording: (state) => state,
    selectIsRecording: (state) => state.phase !== 'idle',
    selectStopReason: (state) => state.stopReason
  }
})

export const requestRecording = createAction('recording/requestRecording')
export const openMicrophoneSettings = createAction('recording/openMicrophoneSettings')

export const recordingReducer = slice.reducer
export const {
  prepareRecording, setRecordingTakeId, setPreRollCount, setInputProblem, stopRecording, stopRecordingForBack,
  stopRecordingForBackground, finishRecording, dismissRecordingNotice, setIsNextTakeLayer, setRecordableMs
} = slice.actions
export const { selectRecording, selectIsRecording, selectStopReason } = slice.selectors
