// A new user's path, by touch on the real engine: pick an MP3, record, tune, play, and export.
import { execFileSync } from 'node:child_process'

import { openPhonePage } from '#test/support/browser/phone-page.js'
import { startPreview } from '#test/support/browser/preview-process.js'
import { readClockMs } from '#test/support/browser/timeline.js'
import { pickFile, tapControl, tapSlider } from '#test/support/browser/touch.js'
import { convertGainToDb, measurePeak, measureToneAmplitude, sliceMs } from '#test/support/measurements.js'
import { convertCentsToHz, measurePitchCents } from '#test/support/pitch-meter.js'
import { BEAT_FREQUENCY_HZ } from '#test/support/user-actions.js'
import { waitUntil } from '#test/support/wait-until.js'
import { readWav } from '#test/support/wav-file.js'

import {
  JOURNEY_TIMEOUT_MS, closeSheet, createNote, createRest, exportFromStudio, recordSignals, waitForSheetToClose, writeMp3Beat
} from './studio-steps.js'

const NOTE = { cents: 6930, startMs: 1000, durationMs: 3000 }
const journey = {}

// Returns the rows of the TUNE lane's grey and cyan lines in one pixel column, or null while either is missing.
async function findPitchLineRows ({ page }) {
  const laneTop = (await page.getByText('TUNE', { exact: true }).boundingBox()).y + 24
  const png = await page.screenshot({ clip: { x: 120, y: laneTop, width: 1, height: 160 } })
  const bytes = execFileSync('ffmpeg', ['-v', 'error', '-i', '-', '-f', 'rawvideo', '-pix_fmt', 'rgb24', '-'], { input: png })
  const pixels = Array.from({ length: bytes.length / 3 }, (_, row) => bytes.subarray(3 * row, 3 * row + 3))
  const greyRow = pixels.findIndex(([red, , blue]) => red > 70 && Math.abs(blue - red) < 30)
  const cyanRow = pixels.findIndex(([red, , blue]) => red < 100 && blue > 200)
  return greyRow >= 0 && cyanRow >= 0 ? { greyRow, cyanRow } : null
}

// A symmetric three-tap notch, which delays nothing.
function removeBeatTone (samples) {
  const tapSpacing = 25
  const coefficient = 2 * Math.cos(2 * Math.PI * BEAT_FREQUENCY_HZ * tapSpacing / 44100)
  return samples.map((sample, index) => (samples[index - tapSpacing] ?? 0) - coefficient * sample + (samples[index + tapSpacing] ?? 0))
}

beforeAll(async () => {
  const phone = await openPhonePage(await startPreview(), { reducedMotion: 'no-preference' })
  await phone.launchApp()
  await pickFile(phone, 'New song', writeMp3Beat())
  await recordSignals(phone, createRest(NOTE.startMs), createNote(convertCentsToHz(NOTE.cents), NOTE.durationMs), createRest(500))

  await tapControl(phone, 'Tune')
  for (const optionName of ['A', 'Major', 'Hard']) await tapControl(phone, optionName, 'radio')
  await tapControl(phone, 'Apply')
  await waitForSheetToClose(phone)
  journey.pitchLines = await waitUntil(() => findPitchLineRows(phone))

  await tapControl(phone, 'Mix')
  await tapSlider(phone, 'Reverb', 0)
  await closeSheet(phone)
  await phone.controlPhone('configureDevice', { clockLimitMs: 1500 })
  await tapControl(phone, 'Play')
  await waitUntil(async () => await readClockMs(phone) >= 1400)
  await tapControl(phone, 'Pause')
  journey.playedMs = await readClockMs(phone)

  journey.wav = readWav(await (await exportFromStudio(phone, { formatName: 'WAV', buttonName: 'Save' })).path())
  journey.reportLabels = await phone.page.getByLabel(/: /).evaluateAll((rows) => rows.map((row) => row.ariaLabel))
  await tapControl(phone, 'Back')
  await tapControl(phone, 'Close ad')
  journey.sharedFileName = (await exportFromStudio(phone, { formatName: 'M4A', buttonName: 'Share' })).suggestedFilename()
  journey.consoleErrors = phone.consoleErrors
}, JOURNEY_TIMEOUT_MS)

test('draws the grey line clearly above the cyan line', () => {
  expect(journey.pitchLines.cyanRow - journey.pitchLines.greyRow).toBeGreaterThan(20)
})

test('moves the clock with playback', () => {
  expect(Math.abs(journey.playedMs - 1500)).toBeLessThanOrEqual(100)
})

test('exports the length of the beat', () => {
  expect(journey.wav).toMatchObject({ sampleRate: 44100, bitDepth: 16, frameCount: 8 * 44100 })
})

test('exports a peak of at most −1 dBFS', () => {
  expect(convertGainToDb(measurePeak(journey.wav.channels[0]))).toBeLessThanOrEqual(-1)
})

test('exports the beat', () => {
  expect(measureToneAmplitude(sliceMs(journey.wav.channels[0], 5000, 6000), BEAT_FREQUENCY_HZ)).toBeGreaterThan(0.1)
})

test('exports the vocal where it was sung', () => {
  const vocal = removeBeatTone(journey.wav.channels[0]).fill(0, 0, 4410)
  const halfAmplitude = measurePeak(sliceMs(vocal, 2000, 3000)) / 2
  const onsetMs = vocal.findIndex((sample) => Math.abs(sample) > halfAmplitude) / 44.1
  // The note fades in over 20 ms, so it reaches half its amplitude after 10 ms.
  expect(Math.abs(onsetMs - NOTE.startMs - 10)).toBeLessThan(3)
})

test('exports the vocal on A4', () => {
  expect(Math.abs(measurePitchCents(sliceMs(removeBeatTone(journey.wav.channels[0]), 2000, 3000), 44100) - 6900)).toBeLessThan(1)
})

test('reports what the written file holds', () => {
  const peakDbfs = convertGainToDb(measurePeak(journey.wav.channels[0]))
  expect(journey.reportLabels).toEqual([
    'File length: 0:08.000', 'Beat length: 0:08.000', 'Sample rate: 44100 Hz', 'Channels: Stereo', `Peak: −${(-peakDbfs).toFixed(1)} dBFS`
  ])
})

test('shares an M4A under the title of the song', () => {
  expect(journey.sharedFileName).toBe('Night Drive 120bpm.m4a')
})

test('logs no console error', () => {
  expect(journey.consoleErrors).toEqual([])
})
