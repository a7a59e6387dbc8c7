import { spawnSync } from 'node:child_process'

import { getLevels, requestAutoBalance, selectIsBalancing } from '#core/mix/index.js'
import { selectOpenSong } from '#core/songs/index.js'
import { convertGainToDb } from '#test/support/measurements.js'
import { tapUndo } from '#test/support/scenarios.js'
import { createSine } from '#test/support/signals.js'
import { launchTestApp } from '#test/support/test-app.js'
import { exportSong, openNewSong, recordTake } from '#test/support/user-actions.js'
import { writeWav } from '#test/support/wav-file.js'

import { MIDDLE_HZ, exportChannels, measureToneAt } from './support/listening.js'
import { changeMix, changeTake, launchStudio, listMessages } from './support/studio.js'

const getCurrentLevels = (app) => getLevels(app.select(selectOpenSong))

// FFmpeg measures independently of the engine.
function measureLufs (path) {
  const { stderr } = spawnSync('ffmpeg', ['-nostats', '-i', path, '-af', 'ebur128', '-f', 'null', '-'], { encoding: 'utf8' })
  return Number(/Integrated loudness:\s+I:\s+(\S+)/.exec(stderr)[1])
}

// In both channels, a tone near 1 kHz has the loudness in LUFS that its peak has in dBFS.
const createToneAtLufs = (lufs, frequencyHz) => createSine({ durationMs: 4000, frequencyHz, amplitude: 10 ** (lufs / 20) })

function recordLine (app, positionMs, amplitude) {
  return recordTake(app, { positionMs, voice: createSine({ durationMs: 1000, frequencyHz: MIDDLE_HZ, amplitude }) })
}

// Resolves with how much louder the line at 2000 ms is than the one at 0 ms.
async function measureLineDifferenceDb (app) {
  const [vocal] = await exportChannels(app, 'vocal')
  return convertGainToDb(measureToneAt(vocal, 2500, MIDDLE_HZ) / measureToneAt(vocal, 500, MIDDLE_HZ))
}

function pressAutoBalance (app) {
  app.dispatch(requestAutoBalance())
  return app.waitForState((state) => !selectIsBalancing(state))
}

describe('the first take', () => {
  test('at -36 LUFS over a -8 LUFS beat ends within 2 LU of the beat, in a mix of at least -16 LUFS', async () => {
    const app = await launchTestApp()
    await openNewSong(app, { beatPath: writeWav([createToneAtLufs(-8, 950), createToneAtLufs(-8, 950)]) })
    const take = await recordTake(app, { durationMs: 4000, voice: createToneAtLufs(-36, 1020) })
    const exportLufs = async (content) => measureLufs((await exportSong(app, { content })).report.file.path)

    const mixLufs = await exportLufs('mix')
    const vocalLufs = await exportLufs('vocal')
    changeTake(app, take, { muted: true })
    const beatLufs = await exportLufs('mix')
    expect(Math.abs(vocalLufs - beatLufs)).toBeLessThanOrEqual(2)
    expect(Math.min(mixLufs, beatLufs)).toBeGreaterThanOrEqual(-16)
  })

  test('leaves levels alone that the user has changed', async () => {
    const app = await launchStudio()
    changeMix(app, { beatDb: -2 })
    const take = await recordLine(app, 0, 0.02)
    expect(getCurrentLevels(app)).toEqual({ beatDb: -2, vocalDb: 0, gainDbByTakeId: { [take.id]: 0 } })
  })

  test('is not raised if nobody sings in it, and the next one is balanced instead', async () => {
    const app = await launchTestApp()
    await openNewSong(app)
    expect((await recordLine(app, 0, 0)).gainDb).toBe(0)
    expect((await recordLine(app, 0, 0.02)).gainDb).toBeGreaterThan(15)
  })
})

describe('a later take', () => {
  test('is matched to the first, with the level that the user gave that one', async () => {
    const app = await launchStudio()
    changeTake(app, await recordLine(app, 0, 0.2), { gainDb: -3 })
    await recordLine(app, 2000, 0.02)
    expect(Math.abs(await measureLineDifferenceDb(app))).toBeLessThan(1)
  })

  test('is matched to a lead rather than to a layer that has been turned down', async () => {
    const app = await launchStudio()
    const firstTake = await recordLine(app, 0, 0.2)
    await recordLine(app, 0, 0.2)
    changeTake(app, firstTake, { isLayer: true, gainDb: -12 })
    expect((await recordLine(app, 0, 0.2)).gainDb).toBe(0)
  })
})

describe('the Auto balance button', () => {
  async function launchWithUnevenTakes () {
    const app = await launchStudio()
    await recordLine(app, 0, 0.2)
    changeTake(app, await recordLine(app, 2000, 0.02), { gainDb: 0 })
    return app
  }

  test('evens out the takes', async () => {
    const app = await launchWithUnevenTakes()
    await pressAutoBalance(app)
    expect(Math.abs(await measureLineDifferenceDb(app))).toBeLessThan(1)
  })

  test('can be undone', async () => {
    const app = await launchWithUnevenTakes()
    const previousLevels = getCurrentLevels(app)
    await pressAutoBalance(app)
    expect(getCurrentLevels(app)).not.toEqual(previousLevels)
    tapUndo(app)
    expect(getCurrentLevels(app)).toEqual(previousLevels)
  })

  test('says so when there is no voice', async () => {
    const app = await launchStudio()
    await pressAutoBalance(app)
    expect(listMessages(app)).toEqual(['No take has a voice to balance yet'])
  })
})
