// Steps of a calibration run, with the fake timers and the virtual clock kept in step.
import { registerTap, saveCalibration, selectCalibrationRun, startCalibration } from '#core/calibration/index.js'
import { waitForEvent } from '#test/support/test-engine.js'
import { FAST_CLOCK_SPEED } from '#test/support/user-actions.js'

/** Resolves at the start of the countdown, with the virtual clock paused before the first click. */
export async function startCountdown (app) {
  await app.phone.configureDevice({ clockSpeed: FAST_CLOCK_SPEED, clockLimitMs: 2000 })
  app.dispatch(startCalibration())
  await app.waitForState((state) => selectCalibrationRun(state).countdownNumber)
}

/** Taps after the first clicks, late by each of `delaysMs`, and resolves with the finished run. */
export async function tapAlong (app, delaysMs) {
  await startCountdown(app)
  await jest.advanceTimersByTimeAsync(3000)
  const { clickTimesMs } = app.select(selectCalibrationRun)
  delaysMs.forEach((delayMs, index) => app.dispatch(registerTap(clickTimesMs[index] + delayMs)))
  await Promise.all([waitForEvent(app.services.audioEngine, 'playbackEnd'), app.phone.configureDevice({ clockLimitMs: -1 })])
  await jest.advanceTimersByTimeAsync(500)
  return app.select(selectCalibrationRun)
}

export async function calibrateRoute (app, offsetMs) {
  await tapAlong(app, Array(8).fill(offsetMs))
  app.dispatch(saveCalibration())
}
