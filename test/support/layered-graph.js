// A mix graph that keeps every stage of the renderer busy.
import { createNoise, createSine } from './signals.js'
import { writeWav } from './wav-file.js'

/** A stereo beat loud enough for the limiter, under `layerCount` simultaneous panned takes with reverb. */
export function createLayeredGraph ({ layerCount, durationMs, sampleRate = 44100 }) {
  const beatChannels = [1, 2].map((seed) => createNoise({ durationMs, sampleRate, seed, amplitude: 0.7 }))
  const segments = Array.from({ length: layerCount }, (_, index) => ({
    path: writeWav([createSine({ durationMs, sampleRate, frequencyHz: 220 + 55 * index })], { sampleRate }),
    startMs: 0,
    sourceOffsetMs: 0,
    durationMs,
    gainDb: -index,
    pan: index % 2 === 0 ? -0.5 : 0.8
  }))
  return {
    sampleRate,
    beat: { path: writeWav(beatChannels, { sampleRate }), gainDb: 0 },
    vocal: { gainDb: 0, reverb: 0.3, segments }
  }
}
