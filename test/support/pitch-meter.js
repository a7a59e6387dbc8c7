// Measures pitch independently of the engine, with the difference function of the YIN estimator.

const MIN_PITCH_HZ = 55
// The first dip of the normalised difference below this value is the period.
const DIP_THRESHOLD = 0.1
const MAX_SEARCH_WINDOW_MS = 40

export function convertHzToCents (frequencyHz) {
  return 6900 + 1200 * Math.log2(frequencyHz / 440)
}

export function convertCentsToHz (cents) {
  return 440 * 2 ** ((cents - 6900) / 1200)
}

// The mean squared difference between the signal and itself `lag` samples later.
function measureDifference (samples, lag) {
  let sum = 0
  for (let index = lag; index < samples.length; index++) sum += (samples[index] - samples[index - lag]) ** 2
  return sum / (samples.length - lag)
}

function findFirstDipLag (samples, sampleRate) {
  const maxLag = Math.min(sampleRate / MIN_PITCH_HZ, samples.length / 2)
  let differenceSum = 0
  for (let lag = 1; lag <= maxLag; lag++) {
    const difference = measureDifference(samples, lag)
    differenceSum += difference
    if (difference < DIP_THRESHOLD * differenceSum / lag) return lag
  }
  return null
}

/** Like `measurePitchCents`, but returns null if the stretch is not periodic. */
export function detectPitchCents (samples, sampleRate = 44100) {
  const marginLength = Math.max(0, Math.floor((samples.length - MAX_SEARCH_WINDOW_MS * sampleRate / 1000) / 2))
  let lag = findFirstDipLag(samples.subarray(marginLength, samples.length - marginLength), sampleRate)
  if (lag === null) return null
  while (measureDifference(samples, lag + 1) < measureDifference(samples, lag)) lag++
  while (measureDifference(samples, lag - 1) < measureDifference(samples, lag)) lag--

  const [previous, middle, next] = [lag - 1, lag, lag + 1].map((nearLag) => measureDifference(samples, nearLag))
  const period = lag + (previous - next) / (2 * (previous - 2 * middle + next))
  return convertHzToCents(sampleRate / period)
}

/** The pitch of a steady stretch of at least two periods. A4 is 6900. */
export function measurePitchCents (samples, sampleRate = 44100) {
  const cents = detectPitchCents(samples, sampleRate)
  if (cents === null) throw new Error(`${samples.length} samples at sampleRate ${sampleRate} have no period`)
  return cents
}
