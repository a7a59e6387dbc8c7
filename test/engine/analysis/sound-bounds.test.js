import { createNoise, createSilence, createSine } from '#test/support/signals.js'
import { createTestEngine } from '#test/support/test-engine.js'
import { writeWav } from '#test/support/wav-file.js'

import { DRUM_PATTERNS, addSound, applyDecay, createDrumBeat } from './generated-music.js'

const TAKE_MS = 6000
const TOLERANCE_MS = 30

// Both levels are root mean squares in dBFS.
const createHiss = (levelDb, durationMs, seed) => createNoise({ durationMs, seed, amplitude: Math.sqrt(3) * 10 ** (levelDb / 20) })
const createNote = (levelDb, durationMs) => createSine({ durationMs, frequencyHz: 220, amplitude: Math.SQRT2 * 10 ** (levelDb / 20) })

const PHRASE = [createNote(-15, 1000), 2500]
const PRE_ROLL_CLICKS = [100, 600, 1100, 1600, 2100].map((startMs) => [createSine({ durationMs: 30, frequencyHz: 1500, amplitude: 0.1 }), startMs])

const findBounds = (samples) => createTestEngine().findSoundBounds(writeWav([samples]))

/** Each of `sounds` is `[samples, startMs]`. They are added to room noise at −60 dBFS. */
function createTake (sounds) {
  return sounds.reduce((take, [samples, startMs]) => addSound(take, samples, startMs), createHiss(-60, TAKE_MS, 9))
}

function createBleed () {
  return createDrumBeat({ bpm: 100, pattern: DRUM_PATTERNS.boomBap, durationMs: TAKE_MS }).map((sample) => sample / 80)
}

test.each([
  ['finds a phrase in room noise', [PHRASE], 2500, 3500],
  ['finds a phrase at −43 dBFS', [[createNote(-43, 1000), 2500]], 2500, 3500],
  ['finds a single short word', [[createNote(-20, 120), 2500]], 2500, 2620],
  ['keeps a quiet verse long before a loud hook', [[createNote(-42, 500), 1000], [createNote(-9, 1000), 4000]], 1000, 5000],
  ['keeps soft consonants at both ends', [[createHiss(-52, 60), 2440], PHRASE, [createHiss(-52, 150), 3500]], 2440, 3650],
  ['keeps a final "t" after its closure', [PHRASE, [createHiss(-40, 40), 3580]], 2500, 3620],
  ['keeps a breath before the phrase', [[createHiss(-52, 300), 2000], PHRASE], 2000, 3500],
  ['ignores the clicks of the pre-roll', [...PRE_ROLL_CLICKS, PHRASE], 2500, 3500],
  ['ignores a tap on Stop', [PHRASE, [applyDecay(createHiss(-12, 200), 15), 5700]], 2500, 3500]
])('%s', async (_, sounds, expectedStartMs, expectedEndMs) => {
  const { startMs, endMs } = await findBounds(createTake(sounds))
  expect(Math.abs(startMs - expectedStartMs)).toBeLessThanOrEqual(TOLERANCE_MS)
  expect(Math.abs(endMs - expectedEndMs)).toBeLessThanOrEqual(TOLERANCE_MS)
})

test('keeps a decay until it meets the noise', async () => {
  // The note falls by 45 dB, to the level of the noise, in 1040 ms.
  const { endMs } = await findBounds(createTake([[applyDecay(createNote(-15, 2000), 200), 2500]]))
  expect(Math.abs(endMs - 3540)).toBeLessThan(100)
})

test.each([0, 1000])('trims headphone bleed that starts at %i ms', async (bleedStartMs) => {
  const { startMs, endMs } = await findBounds(createTake([[createBleed(), bleedStartMs], PHRASE]))
  expect(startMs).toBeGreaterThan(2100)
  expect(endMs).toBeLessThan(3900)
})

test('trims digital silence exactly', async () => {
  expect((await findBounds(addSound(createSilence({ durationMs: 1000 }), createNote(-15, 500), 200))).startMs).toBe(200)
})

test.each([-15, -43])('keeps all of a take that is sound at %i dBFS from its first sample to its last', async (levelDb) => {
  expect(await findBounds(createNote(levelDb, 2005))).toEqual({ startMs: 0, endMs: expect.closeTo(2005, 1) })
})

test.each([
  ['digital silence', () => createSilence({ durationMs: 1000 })],
  ['room noise', () => createTake([])],
  ['clicks alone', () => createTake(PRE_ROLL_CLICKS)],
  ['a take of 5 ms', () => createNote(-15, 5)]
])('is null for %s', async (_, createSignal) => {
  expect(await findBounds(createSignal())).toBeNull()
})

test('rejects a sample rate below 8000', async () => {
  const path = writeWav([createNote(-15, 100)], { sampleRate: 4000 })
  await expect(createTestEngine().findSoundBounds(path)).rejects.toMatchObject({ code: 'INVALID_ARGUMENT' })
})
