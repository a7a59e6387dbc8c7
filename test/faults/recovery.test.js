// Each state in which a crash can leave a recording, built on disk. crash/ reaches them with a real SIGKILL.
import { existsSync, writeFileSync } from 'node:fs'

import { deleteTake } from '#core/deletion/index.js'
import { requestRecording } from '#core/recording/index.js'
import { getPassPathPrefix, getRawPath, selectSong } from '#core/songs/index.js'
import { acknowledgeRecoveredTakes, addTake, createTake, getTakeReference, listRecoveredTakes } from '#core/takes/index.js'
import { applyTune, retryFailedRenders } from '#core/tuning/index.js'
import { HEADER_BYTE_COUNT, encodeWav } from '#dev/audio/encode-wav.js'
import { expectConsistentLibrary, expectSongPlays } from '#test/support/library-assertions.js'
import { holdEngineCall, launchWithTunedSong } from '#test/support/scenarios.js'
import { createSine } from '#test/support/signals.js'
import { getDocumentsPath, readStoredSong } from '#test/support/stored-files.js'
import { launchTestApp, leaveTestApp, relaunchTestApp } from '#test/support/test-app.js'
import { getCurrentTake } from '#test/support/user-actions.js'
import { readWav } from '#test/support/wav-file.js'

// The bytes of a recording whose header has not been finalised.
function encodeUnfinishedWav (durationMs) {
  return Buffer.from(encodeWav([createSine({ durationMs })], { sampleRate: 44100, bitDepth: 16 })).fill(0, HEADER_BYTE_COUNT - 4, HEADER_BYTE_COUNT)
}

// Resolves with an app whose song has T2 in the recording state, with `bytes` as its file unless they are null.
async function launchWithInterruptedTake (bytes = encodeUnfinishedWav(1000)) {
  const { app, song } = await launchWithTunedSong()
  const take = createTake({ songId: song.id, startMs: 300, routeOffsetMs: 40 })
  app.dispatch(addTake({ songId: song.id, take }))
  if (bytes) writeFileSync(getDocumentsPath(app, take.rawPath), bytes)
  return { app, song, take }
}

const selectRecoveredTakes = (state, song) => listRecoveredTakes(selectSong(state, song.id))

test('the row of a take is on disk before the engine starts to record', async () => {
  const { app, song } = await launchWithTunedSong()
  const recordingCall = holdEngineCall(app, 'startRecording')
  app.dispatch(requestRecording())
  await recordingCall.request
  expect(readStoredSong(app, song.id).takes[1]).toMatchObject({ label: 'T2', state: 'recording' })
})

test('an interrupted take is recovered with its position and a repaired header', async () => {
  const { app, take } = await launchWithInterruptedTake()
  const nextApp = await relaunchTestApp(app)
  expect(getCurrentTake(nextApp, take)).toMatchObject({ label: 'T2', state: 'recovered', durationMs: 1000, startMs: 300, routeOffsetMs: 40 })
  expect(readWav(getDocumentsPath(app, take.rawPath)).frameCount).toBe(44100)
})

test('a take cut off in the middle of a sample keeps its whole samples', async () => {
  const { app, take } = await launchWithInterruptedTake(encodeUnfinishedWav(1000).subarray(0, -1))
  expect(getCurrentTake(await relaunchTestApp(app), take).frameCount).toBe(44099)
})

test('a recovered take in a tuned song is tuned too', async () => {
  const { app, take } = await launchWithInterruptedTake()
  const nextApp = await relaunchTestApp(app)
  await expectConsistentLibrary(nextApp)
  expect(getCurrentTake(nextApp, take).tune.renderState).toBe('ready')
})

test('a take is listed as recovered on every launch until the user has seen it', async () => {
  const { app, song } = await launchWithInterruptedTake()
  const thirdApp = await relaunchTestApp(await relaunchTestApp(app))
  expect(thirdApp.select(selectRecoveredTakes, song)).toHaveLength(1)
  thirdApp.dispatch(acknowledgeRecoveredTakes({ songId: song.id }))
  expect((await relaunchTestApp(thirdApp)).select(selectRecoveredTakes, song)).toEqual([])
})

test('a take is recovered on a full disk', async () => {
  const { app, take } = await launchWithInterruptedTake()
  await leaveTestApp(app)
  await app.phone.configureDevice({ writableByteCount: 0 })
  expect(getCurrentTake(await launchTestApp(app.phone), take)).toMatchObject({ state: 'recovered', durationMs: 1000 })
})

test.each([
  ['no file', null],
  ['an empty file', Buffer.alloc(0)],
  ['half a header', encodeUnfinishedWav(0).subarray(0, HEADER_BYTE_COUNT / 2)],
  ['only a header', encodeUnfinishedWav(0)]
])('a take with %s is dropped and uses no number', async (_, bytes) => {
  const { app, song } = await launchWithInterruptedTake(bytes)
  const nextApp = await relaunchTestApp(app)
  expect(nextApp.select(selectSong, song.id)).toMatchObject({ lastTakeNumber: 1, takes: [{ label: 'T1' }] })
  await expectConsistentLibrary(nextApp)
})

test('loop passes that have no row yet become takes in their order, at the position of the first pass', async () => {
  const { app, song, take } = await launchWithInterruptedTake(encodeUnfinishedWav(110))
  const passNumbers = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]
  for (const passNumber of passNumbers.slice(1)) {
    writeFileSync(getDocumentsPath(app, `${getPassPathPrefix(take.rawPath)}${passNumber}.wav`), encodeUnfinishedWav(100 + 10 * passNumber))
  }
  expect((await relaunchTestApp(app)).select(selectRecoveredTakes, song)).toMatchObject(
    passNumbers.map((passNumber) => ({ number: passNumber + 1, durationMs: 100 + 10 * passNumber, startMs: 300, routeOffsetMs: 40 }))
  )
})

test('the last full pass of an interrupted loop is active', async () => {
  const { app, song, take } = await launchWithInterruptedTake(encodeUnfinishedWav(600))
  writeFileSync(getDocumentsPath(app, `${getPassPathPrefix(take.rawPath)}2.wav`), encodeUnfinishedWav(200))
  expect((await relaunchTestApp(app)).select(selectSong, song.id).activeTakeId).toBe(take.id)
})

test('a raw file that no row lists becomes a recovered take', async () => {
  const { app, song } = await launchWithTunedSong()
  writeFileSync(getDocumentsPath(app, getRawPath(song.id, 'unlisted')), encodeUnfinishedWav(500))
  expect((await relaunchTestApp(app)).select(selectRecoveredTakes, song)).toMatchObject([{ label: 'T2', durationMs: 500 }])
})

describe('a take that cannot be repaired', () => {
  const prepareServices = ({ audioEngine }) => jest.spyOn(audioEngine, 'repairRecording').mockRejectedValue(new Error('EIO'))

  test('does not keep its song from playing', async () => {
    const { app, song, take } = await launchWithInterruptedTake()
    const nextApp = await relaunchTestApp(app, { prepareServices })
    expect(getCurrentTake(nextApp, take).isMissing).toBe(true)
    await expectSongPlays(nextApp, song)
  })

  test('is recovered by the next launch that can repair it', async () => {
    const { app, take } = await launchWithInterruptedTake()
    const thirdApp = await relaunchTestApp(await relaunchTestApp(app, { prepareServices }))
    expect(getCurrentTake(thirdApp, take)).toMatchObject({ state: 'recovered', durationMs: 1000 })
  })

  test('can be deleted', async () => {
    const { app, take } = await launchWithInterruptedTake()
    const nextApp = await relaunchTestApp(app, { prepareServices })
    nextApp.dispatch(deleteTake(getTakeReference(take)))
    await expectConsistentLibrary(nextApp)
    expect(existsSync(getDocumentsPath(app, take.rawPath))).toBe(false)
  })
})

describe('a render that a force-close cut off', () => {
  async function relaunchDuringRender () {
    const { app, song, take } = await launchWithTunedSong()
    holdEngineCall(app, 'renderTune')
    app.dispatch(applyTune({ ...getTakeReference(take), settings: { ...song.lastTuneSettings, strength: 100 } }))
    return { app: await relaunchTestApp(app), song, take }
  }

  test('has failed, and the previous tuned file stays in use', async () => {
    const { app, take } = await relaunchDuringRender()
    expect(getCurrentTake(app, take).tune).toMatchObject({ renderState: 'failed', tunedPath: take.tune.tunedPath })
  })

  test('can be retried with its settings', async () => {
    const { app, song, take } = await relaunchDuringRender()
    app.dispatch(retryFailedRenders({ songId: song.id }))
    await expectConsistentLibrary(app)
    expect(getCurrentTake(app, take).tune).toMatchObject({ renderState: 'ready', strength: 100 })
  })
})
