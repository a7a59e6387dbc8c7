import { convertCentsToHz } from '#test/support/pitch-meter.js'
import { concatenateSignals, createSine } from '#test/support/signals.js'
import { createTestEngine } from '#test/support/test-engine.js'
import { TAKE_ID, createTuneSettings, tuneSamples } from '#test/support/tuned-take.js'

import { A3, createVoice } from './generated-voice.js'
import { measureNoteError } from './pitch-contour.js'

const C4 = 6000
const NOTE_MS = 100
const SEMITONES = [...Array(12).keys()]
// One character for each semitone above the key.
const SCALE_PATTERNS = {
  major: 'x.x.xx.x.x.x',
  minor: 'x.xx.x.xx.x.',
  harmonicMinor: 'x.xx.x.xx..x',
  majorPentatonic: 'x.x.x..x.x..',
  minorPentatonic: 'x..x.x.x..x.',
  blues: 'x..x.xxx..x.',
  chromatic: 'xxxxxxxxxxxx'
}

function findNearestNote (cents, key, pattern) {
  const scaleCents = [...Array(128).keys()].filter((note) => pattern[(note + 12 - key) % 12] === 'x').map((note) => 100 * note)
  return scaleCents.sort((first, second) => Math.abs(first - cents) - Math.abs(second - cents))[0]
}

test.each(Object.entries(SCALE_PATTERNS))('%s takes every semitone to the nearest scale note in all 12 keys', async (scale, pattern) => {
  const sungCents = SEMITONES.map((semitone) => C4 + 100 * semitone + 25)
  const notes = sungCents.map((cents) => createSine({ durationMs: NOTE_MS, frequencyHz: convertCentsToHz(cents) }))
  const settings = createTuneSettings(concatenateSignals(...notes), { scale })
  const noteCenters = { startMs: NOTE_MS / 2, endMs: notes.length * NOTE_MS, stepMs: NOTE_MS }
  const audioEngine = createTestEngine()

  for (const key of SEMITONES) {
    await audioEngine.renderTune(TAKE_ID, { ...settings, key })
    const { tunedCents } = await audioEngine.readPitchCurve(settings.pitchCurvePath, noteCenters)
    expect(tunedCents.map(Math.round)).toEqual(sungCents.map((cents) => findNearestNote(cents, key, pattern)))
  }
})

test.each([[A3 + 130, A3], [A3 + 170, A3 + 300]])('shifts %i cents to %i across the widest gap of a scale', async (cents, expectedCents) => {
  const { tuned } = await tuneSamples(createVoice({ cents }), { key: 9, scale: 'minorPentatonic' })
  expect(measureNoteError(tuned, expectedCents)).toBeLessThan(1)
})
