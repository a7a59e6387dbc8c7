// Synthesises a slightly off-key sung phrase in A minor, for use as a microphone signal.

const BEAT_SECONDS = 0.5
const GLIDE_SECONDS = 0.035
const ENVELOPE_SECONDS = 0.03
const VIBRATO = { rateHz: 5.5, depthCents: 20, onsetSeconds: 0.6 }
const MAX_HARMONIC_HZ = 5000
const AMPLITUDE = 0.3

// The resonances of an "ah" vowel.
const FORMANTS = [{ centerHz: 730, widthHz: 130 }, { centerHz: 1150, widthHz: 160 }, { centerHz: 2700, widthHz: 260 }]

// A4 is 6900 cents, and a note without `cents` is a rest.
const NOTES = [
  { beatCount: 0.5 },
  { beatCount: 1, cents: 5661 },
  { beatCount: 1, cents: 6038 },
  { beatCount: 1.5, cents: 6159 },
  { beatCount: 1, cents: 6364 },
  { beatCount: 0.5 },
  { beatCount: 0.5, cents: 6236 },
  { beatCount: 1.5, cents: 6041 },
  { beatCount: 0.5 },
  { beatCount: 1, cents: 5739 },
  { beatCount: 0.5, cents: 5466 },
  { beatCount: 1.5, cents: 5663 },
  { beatCount: 1 }
]

function getHarmonicAmplitude (frequencyHz, harmonicNumber) {
  const resonance = FORMANTS.reduce((sum, { centerHz, widthHz }) => sum + 1 / (1 + ((frequencyHz - centerHz) / widthHz) ** 2), 0)
  return (0.8 + 2 * resonance) / harmonicNumber ** 1.3
}

// A syllable swells early and fades towards its end.
function getSyllableLevel (fraction) {
  return AMPLITUDE * (0.15 + 0.85 * Math.sin(Math.PI * fraction ** 0.6))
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
    const frameCount = note.beatCount * BEAT_SECONDS * sampleRate
    for (let index = 0; index < frameCount; index++) {
      cents += ((note.cents ?? cents) - cents) / (GLIDE_SECONDS * sampleRate)
      level += ((note.cents ? getSyllableLevel(index / frameCount) : 0) - level) / (ENVELOPE_SECONDS * sampleRate)
      const vibratoDepthCents = VIBRATO.depthCents * Math.min(1, index / sampleRate / VIBRATO.onsetSeconds)
      const vibratoCents = vibratoDepthCents * Math.sin(2 * Math.PI * VIBRATO.rateHz * samples.length / sampleRate)
      const fundamentalHz = 440 * 2 ** ((cents + vibratoCents - 6900) / 1200)
      phase += 2 * Math.PI * fundamentalHz / sampleRate
      samples.push(level * computeVowelSample(phase, fundamentalHz))
    }
  }
  return Float32Array.from(samples)
}
