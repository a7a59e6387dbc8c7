// These record in real time, because a stall is a race between the device's clock and a blocked thread.
import { requestRecording, selectRecording } from '#core/recording/index.js'
import { setLoopRange } from '#core/songs/index.js'
import { selectTakes } from '#core/takes/index.js'
import { expectConsistentLibrary } from '#test/support/library-assertions.js'
import { measureMaxDifference, sliceMs } from '#test/support/measurements.js'
import { concatenateSignals, createNoise, createSilence } from '#test/support/signals.js'
import { getDocumentsPath } from '#test/support/stored-files.js'
import { launchTestApp } from '#test/support/test-app.js'
import { waitForEvent } from '#test/support/test-engine.js'
import { openNewSong, selectPreRollMs, stopTake } from '#test/support/user-actions.js'
import { readWav, writeWav } from '#test/support/wav-file.js'

const STALL_MS = 3000
const SUNG_MS = STALL_MS + 300
const MAX_QUANTISATION_ERROR = 2 / 32768

function blockJavaScriptThread (durationMs) {
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, durationMs)
}

// Resolves at the record point of a loop recording, in which JavaScript has a row to add for every second.
async function startLoopRecording (app, voice) {
  // The tempo in the name shortens the pre-roll.
  const song = await openNewSong(app, { name: '300 bpm.wav' })
  app.dispatch(setLoopRange({ songId: song.id, startMs: 0, endMs: 1000 }))
  await app.phone.configureDevice({ microphonePath: writeWav([concatenateSignals(createSilence({ durationMs: app.select(selectPreRollMs) }), voice)]) })
  app.dispatch(requestRecording())
  await app.waitForState((state) => selectRecording(state).phase === 'capturing')
}

test.each([
  ['JavaScript thread', () => blockJavaScriptThread(STALL_MS)],
  ['disk', (audioEngine) => audioEngine.injectDeviceFault({ type: 'diskStall', durationMs: STALL_MS })]
])('a 3 s stall of the %s leaves no gap and no shift in the takes', async (_, stall) => {
  const app = await launchTestApp()
  const { audioEngine } = app.services
  const voice = createNoise({ durationMs: SUNG_MS })
  await startLoopRecording(app, voice)
  await stall(audioEngine)
  await waitForEvent(audioEngine, 'inputLevel', ({ recordedMs }) => recordedMs > SUNG_MS)
  await stopTake(app)

  const recordedSamples = concatenateSignals(...app.select(selectTakes).map(({ rawPath }) => readWav(getDocumentsPath(app, rawPath)).channels[0]))
  expect(measureMaxDifference(sliceMs(recordedSamples, 0, SUNG_MS), voice)).toBeLessThanOrEqual(MAX_QUANTISATION_ERROR)
  await expectConsistentLibrary(app)
})
