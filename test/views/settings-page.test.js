import { act, screen, waitFor } from '@testing-library/react-native'

import { addCalibrations } from '#core/calibration/index.js'
import { createSongFixture } from '#test/support/song-fixtures.js'

import { pressControl, renderApp } from './render-app.js'

const CALIBRATION = { routeKey: 'bluetooth-1', routeType: 'bluetooth', displayName: 'Studio Buds', offsetMs: 148, tapCount: 8, updatedAt: '2020-01-03T12:00:00.000Z' }

async function openSettings (songs) {
  const app = await renderApp({ songs })
  await pressControl('Settings', 'tab')
  return app
}

test('offers no backup of an empty library', async () => {
  await openSettings()
  expect(screen.getByText('Nothing to back up yet')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /^Create backup/ })).toBeNull()
})

test('shares a new backup', async () => {
  const { share } = await openSettings([createSongFixture()])
  await pressControl(/^Create backup/)
  await waitFor(() => expect(share.shareFile).toHaveBeenCalledWith({ path: expect.stringMatching(/\.zip$/), mimeType: 'application/zip' }))
})

test('shows the progress of a backup until Cancel', async () => {
  const { audioEngine } = await openSettings([createSongFixture()])
  audioEngine.holdCalls('createArchive')
  await pressControl(/^Create backup/)
  await screen.findByRole('progressbar', { name: 'Creating backup', value: { now: 50 } })
  await pressControl('Cancel')
  expect(screen.queryByRole('progressbar')).toBeNull()
})

test('reports an unreadable backup', async () => {
  const { audioEngine } = await openSettings()
  audioEngine.failCalls('readArchiveIndex', 'INVALID_ARCHIVE')
  await pressControl(/^Restore backup/)
  expect(await screen.findByText("Backup can't be read")).toBeOnTheScreen()
})

test('removes a stored offset', async () => {
  const { store } = await openSettings()
  await act(async () => store.dispatch(addCalibrations([CALIBRATION])))
  expect(screen.getByText('+148 ms')).toBeOnTheScreen()
  await pressControl('Remove timing for Studio Buds')
  expect(screen.getByText('Nothing calibrated yet')).toBeOnTheScreen()
})

test('says that nothing is uploaded and to back up before changing phones', async () => {
  await openSettings()
  expect(screen.getByText(/Nothing is uploaded, so create a backup before you change phones/)).toBeOnTheScreen()
})

test('shows the text of a licence', async () => {
  await openSettings()
  await pressControl('Open-source licences, Version 1.2.3')
  await pressControl('@babel/runtime, MIT')
  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen()
})
