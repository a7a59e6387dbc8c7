import { measureRms } from './measurements.js'

/** Mixes `interference`, repeated as needed, into `signal` at `levelDb` relative to the signal's RMS level. */
export function addInterference (signal, interference, levelDb) {
  const repeated = signal.map((_, index) => interference[index % interference.length])
  const gain = 10 ** (levelDb / 20) * measureRms(signal) / measureRms(repeated)
  return signal.map((sample, index) => sample + gain * repeated[index])
}
