import { selectSnackbars } from '#core/snackbar/index.js'

// The specification's limits, and not the app's constants, so that a change to those fails a test.
export const AUTOSAVE_LIMIT_MS = 2000
export const UNDO_PERIOD_MS = 8000

/** Advances the fake timers, and waits for the file operations before and after. */
export async function advanceTime (app, durationMs) {
  await app.phone.waitForFileOperations()
  await jest.advanceTimersByTimeAsync(durationMs)
  await app.phone.waitForFileOperations()
}

export async function expireSnackbars (app) {
  await advanceTime(app, UNDO_PERIOD_MS * app.select(selectSnackbars).length)
}
