import { readdirSync } from 'node:fs'

import { selectCue, selectIsPlaying } from '#core/playback/index.js'
import { openMicrophoneSettings, requestRecording, selectIsRecording, selectRecording } from '#core/recording/index.js'
import { closeSong, getSongDirectory, selectOpenSongId, selectSong } from '#core/songs/index.js'
import { selectActiveTake } from '#core/takes/index.js'
import { measurePeak } from '#test/support/measurements.js'
import { holdEngineCall } from '#test/support/scenarios.js'
import { createSine } from '#test/support/signals.js'
import { launchTestApp } from '#test/support/test-app.js'
import { getAbsolutePath, openDemo, recordTake, startTake, stopTake, waitForTakeEnd, writeToneBeat } from '#test/support/user-actions.js'
import { waitUntil } from '#test/support/wait-until.js'
import { readWav } from '#test/support/wav-file.js'

import {
  BEAT_HZ, LOW_HZ, MIDDLE_HZ, captureOutput, continueUntil, exportChannels, listOnsetTimesMs, listTonesAt, playFor
} from './support/listening.js'
import { connectRoute, createMelody, launchStudio, listTakeLabels, recordTone } from './support/studio.js'

const readRawFile = (app, take) => readWav(getAbsolutePath(app, take.rawPath))
const launchWithSilentBeat = () => launchStudio({ beatPath: writeToneBeat({ amplitude: 0 }) })
const waitForRecordingField = (app, name, value) => app.waitForState((state) => selectRecording(state)[name] === value)

describe('a take', () => {
  test.each([44100, 48000])("is a mono file at the beat's rate of %d Hz", async (sampleRate) => {
    const app = await launchStudio({ beatPath: writeToneBeat({ sampleRate }) })
    const take = await recordTake(app, { durationMs: 1000 })
    expect(take).toMatchObject({ label: 'T1', state: 'complete', durationMs: 1000, frameCount: sampleRate })
    expect(readRawFile(app, take)).toMatchObject({ sampleRate, frameCount: sampleRate, channels: { length: 1 } })
  })

  test('is heard where it was sung, counted from the playhead', async () => {
    const app = await launchStudio()
    await recordTake(app, { positionMs: 2345, voice: createMelody([null, 300], [LOW_HZ, 500]) })
    expect(listOnsetTimesMs((await exportChannels(app, 'vocal'))[0])).toEqual([2645])
  })

  test('becomes the active take', async () => {
    const app = await launchStudio()
    await recordTake(app)
    await recordTake(app)
    expect(app.select(selectActiveTake).label).toBe('T2')
  })

  test('continues past the end of the beat', async () => {
    const app = await launchStudio()
    await recordTone(app, LOW_HZ, { startMs: 3000, endMs: 6000 })
    expect(listTonesAt((await exportChannels(app))[0], 5500)).toEqual([LOW_HZ])
  })

  test('stops by itself at 10:00', async () => {
    const app = await launchStudio()
    await app.phone.configureDevice({ clockSpeed: 100000, framesPerCallback: 4096 })
    app.dispatch(requestRecording())
    await app.waitForState((state) => !selectIsRecording(state))
    expect(app.select(selectActiveTake)).toMatchObject({ state: 'complete', durationMs: 600000 })
    expect(app.select(selectRecording).notice).toEqual({ type: 'ended', reason: 'durationLimit', isTakeKept: true })
  })

  test('ends without a notice after Stop', async () => {
    const app = await launchStudio()
    await recordTake(app)
    expect(app.select(selectRecording)).toMatchObject({ phase: 'idle', notice: null })
  })

  test('is kept when the Studio closes', async () => {
    const app = await launchStudio()
    const songId = app.select(selectOpenSongId)
    await startTake(app)
    app.dispatch(closeSong())
    await waitForTakeEnd(app)
    expect(app.select(selectSong, songId).takes).toMatchObject([{ state: 'complete', durationMs: 1000 }])
  })

  test('does not run in the background when the app is left just after Record', async () => {
    const app = await launchStudio()
    await app.phone.configureDevice({ clockLimitMs: 500 })
    app.dispatch(requestRecording())
    app.services.appState.emitEvent('background')
    await waitForTakeEnd(app)
    expect(app.select(selectRecording).notice).toEqual({ type: 'ended', reason: 'background', isTakeKept: false })
  })

  test('leaves no row when the audio device is in use', async () => {
    const app = await launchStudio()
    await app.phone.configureDevice({ isUnavailable: true })
    await recordTake(app)
    expect(app.select(selectRecording).notice).toMatchObject({ type: 'error', error: { title: 'Audio is in use' } })
    expect(listTakeLabels(app)).toEqual([])
  })
})

test('Record during playback takes the position being heard as the record point', async () => {
  const app = await launchStudio()
  await playFor(app, 1500)
  const { request } = holdEngineCall(app, 'startRecording')
  app.dispatch(requestRecording())
  const { args: [, , options] } = await request
  expect(options.recordPointMs).toBeCloseTo(1500, -2)
  expect(app.select(selectIsPlaying)).toBe(false)
})

test('the playhead returns to the record point after a take', async () => {
  const app = await launchStudio()
  await recordTake(app, { positionMs: 1200 })
  expect(app.select(selectCue).positionMs).toBe(1200)
})

describe('the pre-roll', () => {
  test('clicks four times at 120 BPM in a song without a tempo', async () => {
    const app = await launchWithSilentBeat()
    const readOutput = await captureOutput(app)
    await recordTake(app)
    expect(listOnsetTimesMs(readOutput())).toEqual([0, 500, 1000, 1500].map((timeMs) => expect.closeTo(timeMs, -1)))
  })

  test('is one bar at 90 BPM in the demo', async () => {
    const app = await launchTestApp()
    await openDemo(app)
    const readOutput = await captureOutput(app)
    await recordTake(app, { durationMs: -100 })
    const onsetTimesMs = listOnsetTimesMs(readOutput())
    expect(onsetTimesMs).toEqual([0, 667, 1333, 2000].map((timeMs) => expect.closeTo(timeMs, -2)))
  })

  test('counts from 1 to 4, and then the capture is shown', async () => {
    const app = await launchWithSilentBeat()
    await startTake(app, { durationMs: -1750 })
    for (const preRollCount of [1, 2, 3, 4]) {
      await waitForRecordingField(app, 'preRollCount', preRollCount)
      expect(app.select(selectRecording).phase).toBe('preRoll')
      await continueUntil(app, 250 + 500 * preRollCount)
    }
    await waitForRecordingField(app, 'phase', 'capturing')
  })

  test('plays the mix, and from the record point only the beat is heard', async () => {
    const app = await launchStudio({ name: 'Beat 120bpm.wav' })
    await recordTone(app, LOW_HZ, { endMs: 4000 })
    const readOutput = await captureOutput(app)
    await recordTone(app, MIDDLE_HZ, { startMs: 2000, endMs: 3000 })
    expect([1700, 2200].map((timeMs) => listTonesAt(readOutput(), timeMs))).toEqual([[BEAT_HZ, LOW_HZ], [BEAT_HZ]])
  })

  test("keeps its clicks out of a take that is recorded on the phone's speaker", async () => {
    const app = await launchWithSilentBeat()
    await connectRoute(app, 'speaker')
    await app.phone.configureDevice({ loopbackGain: 1 })
    const take = await recordTake(app, { positionMs: 3000, voice: createMelody() })
    expect(measurePeak(readRawFile(app, take).channels[0])).toBe(0)
  })

  test('leaves no take, no file and no used number when it is stopped', async () => {
    const app = await launchStudio()
    const songDirectory = getAbsolutePath(app, getSongDirectory(app.select(selectOpenSongId)))
    await startTake(app, { positionMs: 3000, durationMs: -200 })
    await stopTake(app)
    expect(readdirSync(songDirectory).filter((fileName) => fileName.startsWith('take-'))).toEqual([])

    await recordTake(app)
    expect(listTakeLabels(app)).toEqual(['T1'])
  })
})

describe('the input notice', () => {
  test.each([
    ['clipping', { durationMs: 500, voice: createSine({ durationMs: 500, amplitude: 1 }) }],
    ['silence', { durationMs: 2100, voice: createMelody() }]
  ])('reports %s until the take ends', async (expectedProblem, takeOptions) => {
    const app = await launchStudio()
    await startTake(app, takeOptions)
    await waitForRecordingField(app, 'inputProblem', expectedProblem)
    await stopTake(app)
    expect(app.select(selectRecording).inputProblem).toBeNull()
  })
})

describe('without the microphone permission', () => {
  async function launchWithDeniedRecording () {
    const app = await launchStudio()
    app.phone.isMicrophoneAllowed = false
    await recordTake(app)
    return app
  }

  test('Record shows the prompt and makes no take', async () => {
    const app = await launchWithDeniedRecording()
    expect(app.select(selectRecording).notice).toEqual({ type: 'microphoneDenied' })
    expect(listTakeLabels(app)).toEqual([])
  })

  test('the prompt opens the system settings', async () => {
    const app = await launchWithDeniedRecording()
    app.dispatch(openMicrophoneSettings())
    expect(app.phone.settingsOpenCount).toBe(1)
  })

  test.each([[true, null], [false, { type: 'microphoneDenied' }]])('a return with isMicrophoneAllowed %s leaves the notice %j', async (isAllowed, notice) => {
    const app = await launchWithDeniedRecording()
    await app.phone.lockScreen()
    app.phone.isMicrophoneAllowed = isAllowed
    app.phone.unlockScreen()
    await jest.advanceTimersByTimeAsync(0)
    expect(app.select(selectRecording).notice).toEqual(notice)
  })

  test("the take starts once Android's dialog, which pauses the app, has granted it and closed", async () => {
    const app = await launchStudio()
    const { appState, audioEngine, permissions } = app.services
    const isInputOpen = async () => (await audioEngine.getVirtualDeviceStatus()).isInputOpen
    app.phone.isMicrophoneAllowed = false
    permissions.requestMicrophone = async () => {
      appState.emitEvent('background')
      return true
    }
    app.dispatch(requestRecording())
    await jest.advanceTimersByTimeAsync(0)
    await app.phone.waitForFileOperations()
    expect(await isInputOpen()).toBe(false)

    appState.emitEvent('active')
    await waitUntil(isInputOpen)
    expect(app.select(selectRecording).stopReason).toBeNull()
  })
})
