// FFmpeg's EBU R 128 meter, as a measurement that shares no code with the engine.
import { spawnSync } from 'node:child_process'

/** Returns `{ loudnessLufs, samplePeakDb, truePeakDb }`, each to one decimal. A mono file counts in both channels. */
export function measureWithFfmpeg (path) {
  const filter = 'ebur128=peak=sample+true:dualmono=1:framelog=verbose'
  const { error, stderr } = spawnSync('ffmpeg', ['-nostdin', '-nostats', '-i', path, '-af', filter, '-f', 'null', '-'], { encoding: 'utf8' })
  if (error) throw error
  const readValue = (heading) => Number(stderr.match(new RegExp(`${heading}:\\s+\\w+:\\s+(\\S+)`))[1])
  return { loudnessLufs: readValue('Integrated loudness'), samplePeakDb: readValue('Sample peak'), truePeakDb: readValue('True peak') }
}
