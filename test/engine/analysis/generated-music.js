// Drum patterns and chord progressions whose tempo and key are known.
import { convertCentsToHz } from '#test/support/pitch-meter.js'
import { concatenateSignals, createNoise, createSilence, createSine } from '#test/support/signals.js'

// Each string is one bar of sixteenth notes.
export const DRUM_PATTERNS = {
  house: { kick: 'x...x...x...x...', hiHat: '..x...x...x...x.' },
  boomBap: { kick: 'x......x..x.....', snare: '....x.......x...', hiHat: 'x.x.x.x.x.x.x.x.' },
  trap: { kick: 'x..x..x.....x...', snare: '........x.......', hiHat: 'x.x.x.x.x.x.xxxx' }
}

/** Adds `sound` to `samples` from `startMs` on, and returns `samples`. */
export function addSound (samples, sound, startMs = 0, sampleRate = 44100) {
  const startIndex = Math.round(startMs * sampleRate / 1000)
  const endIndex = Math.min(samples.length, startIndex + sound.length)
  for (let index = Math.max(0, startIndex); index < endIndex; index++) samples[index] += sound[index - startIndex]
  return samples
}

export function applyDecay (samples, timeConstantMs, sampleRate = 44100) {
  return samples.map((sample, index) => sample * Math.exp(-1000 * index / sampleRate / timeConstantMs))
}

export function createDrumBeat ({ bpm, pattern = DRUM_PATTERNS.house, durationMs = 12000, firstBeatMs = 0, sampleRate = 44100 }) {
  const soundFormat = { durationMs: 300, sampleRate }
  const sounds = {
    kick: applyDecay(createSine({ ...soundFormat, frequencyHz: 55, amplitude: 0.5 }), 60, sampleRate),
    snare: applyDecay(addSound(createNoise(soundFormat), createSine({ ...soundFormat, frequencyHz: 190 })), 40, sampleRate),
    hiHat: applyDecay(createNoise({ ...soundFormat, amplitude: 0.2, seed: 2 }), 15, sampleRate)
  }
  const samples = createSilence({ durationMs, sampleRate })
  const stepMs = 15000 / bpm
  for (let step = 0; firstBeatMs + step * stepMs < durationMs; step++) {
    for (const [drumName, steps] of Object.entries(pattern)) {
      if (steps[step % steps.length] === 'x') addSound(samples, sounds[drumName], firstBeatMs + step * stepMs, sampleRate)
    }
  }
  return samples
}

// Semitones above the tonic, bass first: I vi IV V, and i VI iv v.
const PROGRESSIONS = {
  major: [[-12, 0, 4, 7], [-15, 0, 4, 9], [-19, 0, 5, 9], [-17, 2, 7, 11]],
  minor: [[-12, 0, 3, 7], [-16, 0, 3, 8], [-19, 0, 5, 8], [-17, 2, 7, 10]]
}
const C4_CENTS = 6000

/** Four chords and a return to the first. `key` 0 is C. */
export function createProgression ({ key, scale, detuneCents = 0, sampleRate = 44100 }) {
  const chordFormat = { durationMs: 1000, sampleRate }
  const chords = PROGRESSIONS[scale].map((semitones) => {
    const chord = createSilence(chordFormat)
    for (const semitone of semitones) {
      const fundamentalHz = convertCentsToHz(C4_CENTS + 100 * (key + semitone) + detuneCents)
      for (const harmonic of [1, 2, 3]) {
        addSound(chord, createSine({ ...chordFormat, frequencyHz: harmonic * fundamentalHz, amplitude: 0.05 / harmonic }))
      }
    }
    return applyDecay(chord, 500, sampleRate)
  })
  return concatenateSignals(...chords, chords[0])
}
