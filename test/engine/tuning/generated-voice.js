// Voices and unvoiced sounds whose pitch is known exactly. A4 is 6900 cents.
import { convertCentsToHz } from '#test/support/pitch-meter.js'
import { createNoise, createSilence } from '#test/support/signals.js'

export const A3 = 5700
export const A4 = 6900

const MAX_HARMONIC_HZ = 5000
const FADE_MS = 10
const WAVETABLE_LENGTH = 8192

function createWavetable (harmonicCount, getHarmonicLevel) {
  const wavetable = new Float32Array(WAVETABLE_LENGTH + 1)
  for (let harmonicNumber = 1; harmonicNumber <= harmonicCount; harmonicNumber++) {
    const level = getHarmonicLevel(harmonicNumber)
    const phaseStep = 2 * Math.PI * harmonicNumber / WAVETABLE_LENGTH
    for (let index = 0; index < wavetable.length; index++) wavetable[index] += level * Math.sin(phaseStep * index)
  }
  return wavetable
}

/** A vowel. `cents` is a constant pitch, or a function from the time in milliseconds to the pitch. */
export function createVoice ({
  cents,
  durationMs = 600,
  amplitude = 0.25,
  sampleRate = 44100,
  getHarmonicLevel = (harmonicNumber) => 0.5 / harmonicNumber
}) {
  const getCents = typeof cents === 'function' ? cents : () => cents
  const wavetable = createWavetable(Math.min(MAX_HARMONIC_HZ, sampleRate / 2) / convertCentsToHz(getCents(0)), getHarmonicLevel)
  let position = 0
  return createSilence({ durationMs, sampleRate }).map((_, index) => {
    const timeMs = index * 1000 / sampleRate
    position = (position + WAVETABLE_LENGTH * convertCentsToHz(getCents(timeMs)) / sampleRate) % WAVETABLE_LENGTH
    const fraction = position % 1
    const sample = (1 - fraction) * wavetable[position - fraction] + fraction * wavetable[position - fraction + 1]
    return amplitude * Math.min(1, timeMs / FADE_MS, (durationMs - timeMs) / FADE_MS) * sample
  })
}

/** A `cents` function that oscillates around `centerCents`. */
export function createOscillation ({ centerCents, depthCents, rateHz }) {
  return (timeMs) => centerCents + depthCents * Math.sin(2 * Math.PI * rateHz * timeMs / 1000)
}

/** A `cents` function that holds one pitch, slides to another and holds that. */
export function createSlide ({ fromCents, toCents, startMs, endMs }) {
  return (timeMs) => fromCents + (toCents - fromCents) * Math.min(1, Math.max(0, (timeMs - startMs) / (endMs - startMs)))
}

function createResonantNoise ({ durationMs, centerHz, bandwidthHz, amplitude }) {
  const radius = Math.exp(-Math.PI * bandwidthHz / 44100)
  const feedback = 2 * radius * Math.cos(2 * Math.PI * centerHz / 44100)
  const samples = createNoise({ durationMs, amplitude })
  for (let index = 2; index < samples.length; index++) samples[index] += feedback * samples[index - 1] - radius ** 2 * samples[index - 2]
  return samples
}

export function createBreath () {
  return createResonantNoise({ durationMs: 400, centerHz: 1400, bandwidthHz: 700, amplitude: 0.003 })
}

/** Noise through one narrow formant, which rings at a pitch that could be sung. */
export function createWhisper () {
  return createResonantNoise({ durationMs: 400, centerHz: 750, bandwidthHz: 100, amplitude: 0.0015 })
}

export function createSibilant () {
  return createResonantNoise({ durationMs: 200, centerHz: 7000, bandwidthHz: 3000, amplitude: 0.08 })
}

/** A "t": the silence of the closure, then a decaying burst. */
export function createPlosive () {
  const closureLength = 2000
  return createResonantNoise({ durationMs: 130, centerHz: 4000, bandwidthHz: 3000, amplitude: 0.15 })
    .map((sample, index) => index < closureLength ? 0 : sample * 0.998 ** (index - closureLength))
}
