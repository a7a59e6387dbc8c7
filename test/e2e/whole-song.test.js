// A song made by touch: a verse, one line punched in, the second of three loop passes as the hook, and a panned double.
// Each part is sung on its own frequency, so the export shows which take plays at each moment.
import { openPhonePage } from '#test/support/browser/phone-page.js'
import { startPreview } from '#test/support/browser/preview-process.js'
import { getInitialFraction, getRulerPoint } from '#test/support/browser/timeline.js'
import { dragFinger, pickFile, tapControl, tapPoint, tapSlider } from '#test/support/browser/touch.js'
import { measurePeak, measureToneAmplitude, sliceMs } from '#test/support/measurements.js'
import { readWav } from '#test/support/wav-file.js'

import { JOURNEY_TIMEOUT_MS, closeSheet, createNote, createRest, exportFromStudio, recordSignals, writeMp3Beat } from './studio-steps.js'

const FREQUENCIES_HZ = { verse: 250, punchIn: 330, firstPass: 410, secondPass: 490, thirdPass: 570, double: 650 }
const journey = {}

async function chooseTake (phone, label) {
  await tapControl(phone, /^List \d+ takes/)
  await tapControl(phone, new RegExp(`^${label},`))
}

async function recordVerseWithPunchIn (phone) {
  await recordSignals(phone, createRest(200), createNote(FREQUENCIES_HZ.verse, 4300), createRest(300))
  await tapPoint(phone, await getRulerPoint(phone, getInitialFraction(2000)))
  await recordSignals(phone, createNote(FREQUENCIES_HZ.punchIn, 1000), createRest(1000))
}

async function recordHook (phone) {
  const loopStart = await getRulerPoint(phone, getInitialFraction(5000))
  await dragFinger(phone, loopStart, { deltaX: (await getRulerPoint(phone, getInitialFraction(7000))).x - loopStart.x })
  const passes = ['firstPass', 'secondPass', 'thirdPass'].flatMap((name) => [createRest(300), createNote(FREQUENCIES_HZ[name], 1400), createRest(300)])
  await recordSignals(phone, ...passes, createRest(100))
  await chooseTake(phone, 'T4')
  await closeSheet(phone)
}

async function recordPannedDouble (phone) {
  await tapControl(phone, 'Loop', 'switch')
  await tapControl(phone, 'Layer', 'switch')
  await recordSignals(phone, createRest(300), createNote(FREQUENCIES_HZ.double, 1400), createRest(300))
  await tapControl(phone, /^List \d+ takes/)
  await phone.page.getByRole('dialog').getByText('Layer').tap()
  await tapSlider(phone, 'Pan', 0)
  await closeSheet(phone)
}

beforeAll(async () => {
  const phone = await openPhonePage(await startPreview())
  await phone.launchApp()
  await pickFile(phone, 'New song', writeMp3Beat())
  await tapControl(phone, 'Mix')
  await tapSlider(phone, 'Reverb', 0)
  await closeSheet(phone)
  await recordVerseWithPunchIn(phone)
  await recordHook(phone)
  await recordPannedDouble(phone)
  journey.channels = readWav(await (await exportFromStudio(phone, { formatName: 'WAV', buttonName: 'Save' })).path()).channels
  journey.consoleErrors = phone.consoleErrors
}, JOURNEY_TIMEOUT_MS)

function listHeardParts (channelIndex, timeMs) {
  const samples = sliceMs(journey.channels[channelIndex], timeMs - 200, timeMs + 200)
  return Object.keys(FREQUENCIES_HZ).filter((name) => measureToneAmplitude(samples, FREQUENCIES_HZ[name]) > 0.002)
}

test.each([
  ['the verse before the punch-in', 1000, ['verse']],
  ['the punch-in in place of the verse', 2500, ['punchIn']],
  ['the verse again under the silence after the punch-in', 3600, ['verse']],
  ['the second pass with its double', 6000, ['secondPass', 'double']]
])('exports %s', (description, timeMs, expectedParts) => {
  expect(listHeardParts(0, timeMs)).toEqual(expectedParts)
})

test('keeps a double that is panned left out of the right channel', () => {
  expect(listHeardParts(1, 6000)).toEqual(['secondPass'])
})

test('has no click at any join', () => {
  // The second difference of these low tones stays under 0.005, and that of a cut would be near 0.1.
  const secondDifferences = sliceMs(journey.channels[0], 100, 7900).map((sample, index, samples) => sample - 2 * samples[index + 1] + samples[index + 2])
  expect(measurePeak(secondDifferences.subarray(0, -2))).toBeLessThan(0.008)
})

test('logs no console error', () => {
  expect(journey.consoleErrors).toEqual([])
})
