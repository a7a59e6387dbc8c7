// Starting points and edits that several test files share.
import { selectRoute } from '#core/calibration/index.js'
import { selectVisibleSnackbars } from '#core/snackbar/index.js'
import { selectOpenSongId, setLoopRange, setMixSettings } from '#core/songs/index.js'
import { getTakeReference, selectTakes, setTakeSettings } from '#core/takes/index.js'
import { concatenateSignals, createSilence, createSine } from '#test/support/signals.js'
import { launchTestApp } from '#test/support/test-app.js'
import { openNewSong, recordTake } from '#test/support/user-actions.js'

export const listTakeLabels = (app) => app.select(selectTakes).map(({ label }) => label)
export const listMessages = (app) => app.select(selectVisibleSnackbars).map(({ message }) => message)

export const changeMix = (app, settings) => app.dispatch(setMixSettings({ songId: app.select(selectOpenSongId), settings }))
export const changeTake = (app, take, settings) => app.dispatch(setTakeSettings({ ...getTakeReference(take), settings }))
export const setLoop = (app, startMs, endMs) => app.dispatch(setLoopRange({ songId: app.select(selectOpenSongId), startMs, endMs }))

/** Resolves with an app that has a new song open, at 0 dB and without reverb, so that tones pass unchanged. */
export async function launchStudio (file) {
  const app = await launchTestApp()
  await openNewSong(app, file)
  changeMix(app, { vocalDb: 0, beatDb: 0, reverb: 0 })
  return app
}

export async function connectRoute (app, type, name = '') {
  const previousRoute = app.select(selectRoute)
  await app.phone.configureDevice({ route: { type, name } })
  await app.waitForState((state) => selectRoute(state).routeKey !== previousRoute.routeKey)
}

/** Each of `notes` is `[frequencyHz, durationMs]`, where a frequency of null is a rest. */
export function createMelody (...notes) {
  return concatenateSignals(...notes.map(([frequencyHz, durationMs]) =>
    frequencyHz === null ? createSilence({ durationMs }) : createSine({ frequencyHz, durationMs })
  ))
}

/** Records one steady tone from `startMs` to `endMs`, and resolves with the take. */
export function recordTone (app, frequencyHz, { startMs = 0, endMs = 2000 } = {}) {
  return recordTake(app, { positionMs: startMs, durationMs: endMs - startMs, voice: createMelody([frequencyHz, endMs - startMs]) })
}
