export const selectRoute = (state) => state.calibration.route
export const selectCalibrations = (state) => state.calibration.calibrations
export const selectCalibrationRun = (state) => state.calibration.run
export const selectIsCalibrating = (state) => ['countdown', 'tapping'].includes(selectCalibrationRun(state).phase)

export function selectRouteCalibration (state) {
  return selectCalibrations(state).find(({ routeKey }) => routeKey === selectRoute(state)?.routeKey)
}

export const selectRouteOffsetMs = (state) => selectRouteCalibration(state)?.offsetMs ?? 0
