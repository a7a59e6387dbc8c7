import {
  removeCalibration, resetCalibration, saveCalibration, selectCalibrationRun, selectCalibrations, selectIsCalibrating, selectRoute,
  selectRouteOffsetMs
} from '#core/calibration/index.js'
import { tapUndo } from '#test/support/scenarios.js'
import { launchTestApp } from '#test/support/test-app.js'
import { getCurrentTake, recordTake } from '#test/support/user-actions.js'
import { writeWav } from '#test/support/wav-file.js'

import { calibrateRoute, startCountdown, tapAlong } from './support/calibrating.js'
import { LOW_HZ, captureOutput, exportChannels, listOnsetTimesMs } from './support/listening.js'
import { connectRoute, createMelody, launchStudio, listMessages } from './support/studio.js'

describe('a run', () => {
  test('counts down before it takes taps', async () => {
    const app = await launchTestApp()
    const steps = new Set()
    app.store.subscribe(() => steps.add(app.select(selectCalibrationRun).countdownNumber ?? app.select(selectCalibrationRun).phase))
    await tapAlong(app, Array(8).fill(0))
    expect([...steps].slice(-5)).toEqual([3, 2, 1, 'tapping', 'estimated'])
  })

  test('plays 8 clicks 500 ms apart', async () => {
    const app = await launchTestApp()
    await app.phone.configureDevice({ hardwareSampleRate: 44100 })
    const readOutput = await captureOutput(app)
    await tapAlong(app, [])
    const onsetTimesMs = listOnsetTimesMs(readOutput())
    expect(onsetTimesMs.map((timeMs) => timeMs - onsetTimesMs[0])).toEqual([0, 500, 1000, 1500, 2000, 2500, 3000, 3500])
  })

  test('stores its estimate only after Save', async () => {
    const app = await launchTestApp()
    const { estimate } = await tapAlong(app, [60, 80, 70, 250, 75, 65, 72])
    expect(estimate).toEqual({ offsetMs: 72, tapCount: 7 })
    expect(app.select(selectRouteOffsetMs)).toBe(0)
    app.dispatch(saveCalibration())
    expect(app.select(selectRouteOffsetMs)).toBe(72)
  })

  test('cannot save its estimate for a route that was connected afterwards', async () => {
    const app = await launchTestApp()
    await tapAlong(app, Array(8).fill(40))
    await connectRoute(app, 'bluetooth', 'Buds')
    app.dispatch(saveCalibration())
    expect(app.select(selectCalibrations)).toEqual([])
  })

  test('releases the output when it is cancelled', async () => {
    const app = await launchTestApp()
    await startCountdown(app)
    app.dispatch(resetCalibration())
    expect(await app.services.audioEngine.getVirtualDeviceStatus()).toMatchObject({ isOutputOpen: false })
  })

  test('says so when a call interrupts it', async () => {
    const app = await launchTestApp()
    await startCountdown(app)
    await app.phone.receiveCall()
    await app.waitForState((state) => !selectIsCalibrating(state))
    expect(listMessages(app)).toEqual(['Calibration was interrupted'])
  })
})

describe('stored offsets', () => {
  test('differ for two headsets', async () => {
    const app = await launchTestApp()
    await connectRoute(app, 'bluetooth', 'Buds')
    await calibrateRoute(app, 180)
    await connectRoute(app, 'bluetooth', 'Cans')
    await calibrateRoute(app, 90)
    await connectRoute(app, 'bluetooth', 'Buds')
    expect([app.select(selectRoute).displayName, app.select(selectRouteOffsetMs)]).toEqual(['Buds', 180])
  })

  test('are replaced by a new run on the same route', async () => {
    const app = await launchTestApp()
    await calibrateRoute(app, 40)
    await calibrateRoute(app, 25)
    expect(app.select(selectCalibrations)).toMatchObject([{ offsetMs: 25, tapCount: 8 }])
  })

  test('can be removed, with Undo', async () => {
    const app = await launchTestApp()
    await calibrateRoute(app, 40)
    app.dispatch(removeCalibration(app.select(selectCalibrations)[0]))
    expect(app.select(selectRouteOffsetMs)).toBe(0)
    tapUndo(app)
    expect(app.select(selectRouteOffsetMs)).toBe(40)
  })
})

describe('alignment', () => {
  const NOTE_TIME_MS = 1000

  // The microphone hears the output, like a singer who is exactly in time with what they hear.
  async function launchWithEchoingSinger () {
    const app = await launchStudio({ beatPath: writeWav([createMelody([null, NOTE_TIME_MS], [LOW_HZ, 500], [null, 1000])]) })
    await app.phone.configureDevice({ loopbackGain: 1, outputLatencyMs: 90, inputLatencyMs: 20, unreportedLatencyMs: 60 })
    return app
  }

  async function recordLatenessMs (app) {
    await recordTake(app, { durationMs: 2000, voice: createMelody() })
    const [vocal] = await exportChannels(app, 'vocal')
    return listOnsetTimesMs(vocal)[0] - NOTE_TIME_MS
  }

  test('without a calibration, a take is late by only the unreported latency', async () => {
    expect(await recordLatenessMs(await launchWithEchoingSinger())).toBe(60)
  })

  test('with a calibration, a take lands on the beat', async () => {
    const app = await launchWithEchoingSinger()
    await calibrateRoute(app, 60)
    expect(await recordLatenessMs(app)).toBe(0)
  })

  test('a later calibration does not move an earlier take', async () => {
    const app = await launchStudio()
    const take = await recordTake(app)
    await calibrateRoute(app, 60)
    expect(getCurrentTake(app, take).routeOffsetMs).toBe(0)
  })
})
