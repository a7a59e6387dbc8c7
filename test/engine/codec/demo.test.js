import { createTemporaryPath } from '#test/support/cleanup.js'
import { convertGainToDb, measureMaxStep, measurePeak, measureRms, measureToneAmplitude, sliceMs } from '#test/support/measurements.js'
import { measurePitchCents } from '#test/support/pitch-meter.js'
import { concatenateSignals } from '#test/support/signals.js'
import { createTestEngine } from '#test/support/test-engine.js'
import { readWav } from '#test/support/wav-file.js'

const QUARTER_NOTE_MS = 60000 / 90

async function generateDemo () {
  const paths = { beatPath: createTemporaryPath('beat.wav'), takePath: createTemporaryPath('take.wav') }
  const result = await createTestEngine().generateDemo(paths)
  return { result, beat: readWav(paths.beatPath), take: readWav(paths.takePath) }
}

let demo
beforeAll(async () => { demo = await generateDemo() })

test('reports the sample rate, the tempo and the length of the take', () => {
  expect(demo.result).toEqual({ sampleRate: 44100, bpm: 90, takeFrameCount: demo.take.frameCount })
})

describe('the beat', () => {
  test('lasts two bars at 90 BPM', () => {
    expect(demo.beat.frameCount / 44.1).toBeCloseTo(8 * QUARTER_NOTE_MS)
  })

  test('peaks at −3 dBFS', () => {
    expect(convertGainToDb(Math.max(...demo.beat.channels.map(measurePeak)))).toBeCloseTo(-3, 1)
  })

  test('loops without a step', () => {
    const [samples] = demo.beat.channels
    expect(measureMaxStep(concatenateSignals(samples.subarray(-10), samples.subarray(0, 2)))).toBeLessThan(0.005)
  })

  test.each([1, 3, 5, 7])('has a snare on quarter note %d, counted from 0', (quarterNoteIndex) => {
    const onsetMs = quarterNoteIndex * QUARTER_NOTE_MS
    const measureLevel = (startMs) => measureRms(sliceMs(demo.beat.channels[0], startMs, startMs + 40))
    expect(measureLevel(onsetMs)).toBeGreaterThan(1.4 * measureLevel(onsetMs - 40))
  })

  test('starts its bass line on A', () => {
    const bassNote = sliceMs(demo.beat.channels[0], 300, 650)
    const amplitudes = [-1, 0, 1].map((semitones) => measureToneAmplitude(bassNote, 55 * 2 ** (semitones / 12)))
    expect(Math.max(...amplitudes)).toBe(amplitudes[1])
  })
})

describe('the take', () => {
  test('is 5 s of 16-bit mono', () => {
    expect(demo.take).toMatchObject({ frameCount: 5 * 44100, bitDepth: 16, channels: { length: 1 } })
  })

  test('is 30 cents above A4', () => {
    expect(measurePitchCents(sliceMs(demo.take.channels[0], 2000, 2500), 44100)).toBeCloseTo(6930, 0)
  })

  test('fades in and out', () => {
    const [samples] = demo.take.channels
    expect(measurePeak(concatenateSignals(sliceMs(samples, 0, 5), sliceMs(samples, 4995, 5000)))).toBeLessThan(0.01)
  })
})
