import { selectRecording, stopRecordingForBack } from '#core/recording/index.js'
import { expectSongPlays } from '#test/support/library-assertions.js'
import { sliceMs } from '#test/support/measurements.js'
import { measurePitchCents } from '#test/support/pitch-meter.js'
import { getDocumentsPath, readStoredSong } from '#test/support/stored-files.js'
import { launchTestApp } from '#test/support/test-app.js'
import { openNewSong, recordTake, startTake, waitForTakeEnd } from '#test/support/user-actions.js'
import { readWav } from '#test/support/wav-file.js'

const SUNG_MS = 1000
const SUNG_CENTS = 6900
const LENGTH_TOLERANCE_MS = 20

async function stallCallbacks (app) {
  await app.services.audioEngine.injectDeviceFault({ type: 'callbackStall' })
  await app.phone.configureDevice({ clockLimitMs: -1 })
}

describe.each([
  ['a call', 'interruption', (app) => app.phone.receiveCall()],
  ['a screen lock', 'background', (app) => app.phone.lockScreen()],
  ['Back', 'back', (app) => app.dispatch(stopRecordingForBack())],
  ['unplugging', 'routeChange', (app) => app.phone.configureDevice({ route: { type: 'speaker', name: 'Speaker' } })],
  ['a rate change from 48 to 16 kHz', 'deviceReset', (app) => app.services.audioEngine.injectDeviceFault({ type: 'rateChange', sampleRate: 16000 })],
  ['a stall of the callbacks', 'inputStalled', stallCallbacks]
])('%s in the middle of a take', (_, reason, interruptTake) => {
  async function recordInterruptedTake () {
    const app = await launchTestApp()
    const song = await openNewSong(app)
    await app.phone.configureDevice({ hardwareSampleRate: 48000 })
    await startTake(app, { durationMs: SUNG_MS })
    await interruptTake(app)
    return { app, song, take: await waitForTakeEnd(app) }
  }

  test('stores the take as complete, at the sung pitch and length', async () => {
    const { app, song, take } = await recordInterruptedTake()
    const { channels: [samples], frameCount } = readWav(getDocumentsPath(app, take.rawPath))
    expect(readStoredSong(app, song.id).takes).toMatchObject([{ state: 'complete', frameCount }])
    expect(Math.abs(take.durationMs - SUNG_MS)).toBeLessThanOrEqual(LENGTH_TOLERANCE_MS)
    expect(measurePitchCents(sliceMs(samples, 700, 900))).toBeCloseTo(SUNG_CENTS, 0)
  })

  test('closes the microphone and says why', async () => {
    const { app } = await recordInterruptedTake()
    app.phone.unlockScreen()
    expect(await app.services.audioEngine.getVirtualDeviceStatus()).toMatchObject({ isInputOpen: false })
    expect(app.select(selectRecording).notice).toEqual({ type: 'ended', reason, isTakeKept: true })
  })

  test('leaves Play and Record working', async () => {
    const { app, song } = await recordInterruptedTake()
    app.phone.unlockScreen()
    await expectSongPlays(app, song)
    expect(await recordTake(app)).toMatchObject({ label: 'T2', state: 'complete', hasSound: true })
  })
})
