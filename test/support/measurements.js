// Elementary measurements of test signals.

export function sliceMs (samples, startMs, endMs, sampleRate = 44100) {
  return samples.subarray(Math.round(startMs * sampleRate / 1000), Math.round(endMs * sampleRate / 1000))
}

export function findPeakIndex (samples) {
  return samples.reduce((peakIndex, sample, index) => Math.abs(sample) > Math.abs(samples[peakIndex]) ? index : peakIndex, 0)
}

export function measurePeak (samples) {
  return Math.abs(samples[findPeakIndex(samples)])
}

export function measureRms (samples) {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length)
}

export function convertGainToDb (gain) {
  return 20 * Math.log10(gain)
}

/** The largest difference between samples at the same index, or Infinity if the lengths differ. */
export function measureMaxDifference (first, second) {
  if (first.length !== second.length) return Infinity
  return measurePeak(first.map((sample, index) => sample - second[index]))
}

/** The largest change between adjacent samples; a click exceeds that of the signal around it. */
export function measureMaxStep (samples) {
  return measureMaxDifference(samples.subarray(1), samples.subarray(0, -1))
}

/** The amplitude of the component at `frequencyHz`, through a Hann window. */
export function measureToneAmplitude (samples, frequencyHz, sampleRate = 44100) {
  let real = 0
  let imaginary = 0
  samples.forEach((sample, index) => {
    const weight = 1 - Math.cos(2 * Math.PI * index / samples.length)
    const phase = 2 * Math.PI * frequencyHz * index / sampleRate
    real += weight * sample * Math.cos(phase)
    imaginary += weight * sample * Math.sin(phase)
  })
  return 2 * Math.hypot(real, imaginary) / samples.length
}
