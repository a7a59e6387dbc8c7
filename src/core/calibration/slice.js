// The current output route, the stored offset of each route, and the calibration run.
import { createSlice } from '@reduxjs/toolkit'

import { estimateRouteOffset } from './estimate.js'

// `phase` is idle, countdown, tapping, tooFewTaps, estimated or saved.
const IDLE_RUN = { phase: 'idle', countdownNumber: null, clickTimesMs: [], tapTimesMs: [], estimate: null }

const slice = createSlice({
  name: 'calibration',
  initialState: { route: null, calibrations: [], run: IDLE_RUN },
  reducers: {
    setRoute (state, { payload: route }) {
      // An estimate belongs to the route that it was measured on.
      if (route.routeKey !== state.route?.routeKey) state.run = IDLE_RUN
      state.route = route
    },
    addCalibrations (state, { payload: calibrations }) {
      const isNew = ({ routeKey }) => !state.calibrations.some((calibration) => calibration.routeKey === routeKey)
      state.calibrations.push(...calibrations.filter(isNew))
    },
    removeCalibration (state, { payload: calibration }) {
      state.calibrations = state.calibrations.filter(({ routeKey }) => routeKey !== calibration.routeKey)
    },

    startCalibration (state) { state.run = { ...IDLE_RUN, phase: 'countdown' } },
    setCountdownNumber (state, { payload: countdownNumber }) { state.run.countdownNumber = countdownNumber },
    startTapping (state, { payload: clickTimesMs }) { state.run = { ...IDLE_RUN, phase: 'tapping', clickTimesMs } },
    registerTap ({ run }, { payload: tapTimeMs }) {
      if (run.phase === 'tapping') run.tapTimesMs.push(tapTimeMs)
    },
    finishTapping ({ run }) {
      run.estimate = estimateRouteOffset(run.tapTimesMs, run.clickTimesMs)
      run.phase = run.estimate ? 'estimated' : 'tooFewTaps'
    },
    resetCalibration (state) { state.run = IDLE_RUN },
    saveCalibration: {
      prepare: () => ({ payload: new Date().toISOString() }),
      reducer (state, { payload: updatedAt }) {
        if (state.run.phase !== 'estimated') return
        const otherCalibrations = state.calibrations.filter(({ routeKey }) => routeKey !== state.route.routeKey)
        state.calibrations = [...otherCalibrations, { ...state.route, ...state.run.estimate, updatedAt }]
        state.run.phase = 'saved'
      }
    }
  }
})

export const calibrationReducer = slice.reducer
export const {
  setRoute, addCalibrations, removeCalibration,
  startCalibration, setCountdownNumber, startTapping, registerTap, finishTapping, resetCalibration, saveCalibration
} = slice.actions
