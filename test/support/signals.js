// Elementary test signals. Each is a Float32Array.

/** Returns a function that yields a repeatable sequence of numbers from 0 up to 1 (a linear congruential generator). */
export function createRandom (seed) {
  let state = Math.imul(seed, 2654435761) >>> 0
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0
    return state / 2 ** 32
  }
}

export function createSilence ({ durationMs, sampleRate = 44100 }) {
  return new Float32Array(Math.round(durationMs * sampleRate / 1000))
}

export function createSine ({ durationMs, frequencyHz = 440, amplitude = 0.25, sampleRate = 44100 }) {
  return createSilence({ durationMs, sampleRate })
    .map((_, index) => amplitude * Math.sin(2 * Math.PI * frequencyHz * index / sampleRate))
}

export function createNoise ({ durationMs, amplitude = 0.25, seed = 1, sampleRate = 44100 }) {
  const getRandom = createRandom(seed)
  return createSilence({ durationMs, sampleRate }).map(() => amplitude * (2 * getRandom() - 1))
}

export function concatenateSignals (...signals) {
  const result = new Float32Array(signals.reduce((total, signal) => total + signal.length, 0))
  let offset = 0
  for (const signal of signals) {
    result.set(signal, offset)
    offset += signal.length
  }
  return result
}
