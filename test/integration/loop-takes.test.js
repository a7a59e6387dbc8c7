import { setIsLoopOn } from '#core/playback/index.js'
import { setIsNextTakeLayer } from '#core/recording/index.js'
import { selectOpenSongId } from '#core/songs/index.js'
import { activateTake, getEffectiveStartMs, getTakeReference, selectActiveTake, selectTakes } from '#core/takes/index.js'
import { readStoredSong } from '#test/support/stored-files.js'
import { recordTake, startTake, stopTake } from '#test/support/user-actions.js'

import { calibrateRoute } from './support/calibrating.js'
import { HIGH_HZ, LOW_HZ, MIDDLE_HZ, exportChannels, exportVocalTones, listOnsetTimesMs } from './support/listening.js'
import { createMelody, launchStudio, listTakeLabels, setLoop } from './support/studio.js'

async function launchWithLoop () {
  const app = await launchStudio()
  setLoop(app, 2000, 3000)
  return app
}

// Each pass is 200 ms of silence and then its tone. A frequency of null is a silent pass.
const singPasses = (...frequenciesHz) => createMelody(...frequenciesHz.flatMap((frequencyHz) => [[null, 200], [frequencyHz, 800]]))
const THREE_PASSES = singPasses(LOW_HZ, MIDDLE_HZ, HIGH_HZ)

test('each pass is a numbered and stored take that covers only the loop', async () => {
  const app = await launchWithLoop()
  await recordTake(app, { durationMs: 2500, voice: THREE_PASSES })
  expect(readStoredSong(app, app.select(selectOpenSongId)).takes).toMatchObject([
    { label: 'T1', state: 'complete', startMs: 2000, durationMs: 1000 },
    { label: 'T2', state: 'complete', startMs: 2000, durationMs: 1000 },
    { label: 'T3', state: 'complete', startMs: 2000, durationMs: 500 }
  ])
})

test('every pass is aligned alike', async () => {
  const app = await launchWithLoop()
  await recordTake(app, { durationMs: 3000, voice: THREE_PASSES })
  const onsetTimesMs = []
  for (const take of app.select(selectTakes)) {
    app.dispatch(activateTake(getTakeReference(take)))
    onsetTimesMs.push(...listOnsetTimesMs((await exportChannels(app, 'vocal'))[0]))
  }
  expect(onsetTimesMs).toEqual([2200, 2200, 2200])
})

test("every pass starts at the loop's start on a calibrated route", async () => {
  const app = await launchWithLoop()
  await calibrateRoute(app, 150)
  await recordTake(app, { durationMs: 2000 })
  expect(app.select(selectTakes).map(getEffectiveStartMs)).toEqual([2000, 2000])
})

test('stopping inside a pass leaves the last full one active and heard', async () => {
  const app = await launchWithLoop()
  await recordTake(app, { durationMs: 2600, voice: THREE_PASSES })
  expect(app.select(selectActiveTake).label).toBe('T2')
  expect(await exportVocalTones(app, [2300])).toEqual([[MIDDLE_HZ]])
})

test('a tapped pass is heard whole, without the unfinished last one as a punch-in', async () => {
  const app = await launchWithLoop()
  await recordTake(app, { durationMs: 2450, voice: THREE_PASSES })
  app.dispatch(activateTake(getTakeReference(app.select(selectTakes)[0])))
  expect(await exportVocalTones(app, [2300])).toEqual([[LOW_HZ]])
})

test('a last full pass in which nobody sings does not cover the sung one', async () => {
  const app = await launchWithLoop()
  await startTake(app, { durationMs: 2500, voice: singPasses(LOW_HZ, null, null) })
  await app.waitForState((state) => selectTakes(state)[1]?.hasSound === false)
  await stopTake(app)
  expect(await exportVocalTones(app, [2300])).toEqual([[LOW_HZ]])
})

test('of the passes of a layer, only the last full one is heard', async () => {
  const app = await launchWithLoop()
  app.dispatch(setIsNextTakeLayer(true))
  await recordTake(app, { durationMs: 2600, voice: THREE_PASSES })
  expect(await exportVocalTones(app, [2300])).toEqual([[MIDDLE_HZ]])
})

test('a loop that is switched off makes one take', async () => {
  const app = await launchWithLoop()
  app.dispatch(setIsLoopOn(false))
  await recordTake(app, { positionMs: 2000, durationMs: 2500 })
  expect(listTakeLabels(app)).toEqual(['T1'])
})
