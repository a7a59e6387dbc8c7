// Synthesises a slightly off-key sung phrase in A minor, for use as a microphone signal.

const BEAT_SECONDS = 0.5
const GLIDE_SECONDS = 0.035
const ENVELOPE_SECONDS = 0.03
const VIBRATO = { rateHz: 5.5, depthCents: 22 }
const MAX_HARMONIC_HZ = 5000
const AMPLITUDE = 0.12

// The resonances of an "ah" vowel.
const FORMANTS = [{ centreHz: 730, widthHz: 130 }, { centreHz: 1150, widthHz: 160 }, { centreHz: 2700, widthHz: 260 }]

// A4 is 6900 cents, and a note without `cents` is a rest.
const NOTES = [
  { beatCount: 0.5 },
  { beatCount: 1, cents: 5672 },
  { beatCount: 1, cents: 5974 },
  { beatCount: 1.5, cents: 6222 },
  { beatCount: 1, cents: 6368 },
  { beatCount: 0.5 },
  { beatCount: 0.5, cents: 6181 },
  { beatCount: 1.5, cents: 6027 },
  { beatCount: 0.5 },
  { beatCount: 1, cents: 5731 },
  { beatCount: 0.5, cents: 5518 },
  { beatCount: 1.5, cents: 5676 },
  { beatCount: 1 }
]

function getHarmonicAmplitude (frequencyHz, harmonicNumber) {
  const resonance = FORMANTS.reduce((sum, { centreHz, widthHz }) => sum + 1 / (1 + ((frequencyHz - centreHz) / widthHz) ** 2), 0)
  return (0.8 + 2 * resonance) / harmonicNumber ** 1.3
}

function computeVowelSample (phase, fundamentalHz) {
  let sample = 0
  for (let harmonicNumber = 1; harmonicNumber * fundamentalHz < MAX_HARMONIC_HZ; harmonicNumber++) {
    const frequencyHz = harmonicNumber * fundamentalHz
    const rollOff = 1 - frequencyHz / MAX_HARMONIC_HZ
    sample += rollOff * getHarmonicAmplitude(frequencyHz, harmonicNumber) * Math.sin(harmonicNumber * phase)
  }
  return sample
}

/** Returns 6 s of mono samples. */
export function createSungPhrase (sampleRate) {
  const samples = []
  let cents = NOTES[1].cents
  let level = 0
  let phase = 0
  for (const note of NOTES) {
    for (let index = 0; index < note.beatCount * BEAT_SECONDS * sampleRate; index++) {
      cents += ((note.cents ?? cents) - cents) / (GLIDE_SECONDS * sampleRate)
      level += ((note.cents ? AMPLITUDE : 0) - level) / (ENVELOPE_SECONDS * sampleRate)
      const vibratoCents = VIBRATO.depthCents * Math.sin(2 * Math.PI * VIBRATO.rateHz * samples.length / sampleRate)
      const fundamentalHz = 440 * 2 ** ((cents + vibratoCents - 6900) / 1200)
      phase += 2 * Math.PI * fundamentalHz / sampleRate
      samples.push(level * computeVowelSample(phase, fundamentalHz))
    }
  }
  return Float32Array.from(samples)
}
