import { screen } from '@testing-library/react-native'

import { colors } from '#styles/index.js'

import { pressControl, renderStudio } from './render-app.js'

async function openExport (songFields) {
  const app = await renderStudio(songFields)
  await pressControl('Export')
  return app
}

test('gives the reason when there is no take to export', async () => {
  await openExport({ takes: [] })
  expect(screen.getByText('Go back and record a take first.')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled()
})

test('names an untuned take and offers it raw', async () => {
  await openExport()
  await pressControl('Raw vocal', 'radio')
  expect(screen.getByText("T1 isn't tuned yet")).toBeOnTheScreen()
})

test('shows progress until Cancel', async () => {
  const { audioEngine } = await openExport()
  audioEngine.holdCalls('exportMix')
  await pressControl('Export')
  await screen.findByRole('progressbar', { value: { now: 45 } })
  await pressControl('Cancel')
  expect(await screen.findByRole('button', { name: 'Export' })).toBeEnabled()
})

test('reports the values that were read back', async () => {
  const { audioEngine } = await openExport()
  audioEngine.resolveCalls('readBack', { frameCount: 61.5 * 48000, sampleRate: 48000, channels: 1, peakDbfs: -3.04 })
  await pressControl('Export')
  for (const label of ['File length: 1:01.500', 'Beat length: 1:00.000', 'Sample rate: 48000 Hz', 'Channels: Mono', 'Peak: −3.0 dBFS']) {
    expect(await screen.findByLabelText(label)).toBeOnTheScreen()
  }
})

test('flags a peak above −1.0 dBFS in red', async () => {
  const { audioEngine } = await openExport()
  audioEngine.resolveCalls('readBack', { peakDbfs: -0.4 })
  await pressControl('Export')
  expect(await screen.findByText('−0.4 dBFS')).toHaveStyle({ color: colors.panelErrorText })
})

test('shares the file under the title of the song', async () => {
  const { share } = await openExport()
  await pressControl('Export')
  await pressControl('Share')
  expect(share.shareFile).toHaveBeenCalledWith({ path: '/cache/exports/Night Drive.m4a', mimeType: 'audio/mp4' })
})

test('confirms a saved file', async () => {
  await openExport()
  await pressControl('WAV', 'radio')
  await pressControl('Export')
  await pressControl('Save')
  expect(await screen.findByText('Saved Night Drive.wav')).toBeOnTheScreen()
})

test('offers Retry when there is not enough space', async () => {
  const { audioEngine } = await openExport()
  audioEngine.failCalls('exportMix', 'NO_SPACE')
  await pressControl('Export')
  await screen.findByText('Not enough space')
  audioEngine.resolveCalls('exportMix')
  await pressControl('Retry')
  expect(await screen.findByText('Measured from the saved file')).toBeOnTheScreen()
})

test('offers an interstitial when the report is closed', async () => {
  const { adService } = await openExport()
  await pressControl('Export')
  await screen.findByText('Measured from the saved file')
  await pressControl('Back')
  expect(adService.interstitialReasons).toEqual(['export'])
})
