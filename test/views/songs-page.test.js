import { act, screen } from '@testing-library/react-native'
import { Text } from 'react-native'

import { describeError } from '#core/errors.js'
import { addDamagedSongs } from '#core/songs/index.js'
import { createFakeAdService } from '#dev/phone/fake-ad-service.js'
import { createSongFixture, createTakeFixture } from '#test/support/song-fixtures.js'

import { createFakeServices, performAccessibilityAction, pressBack, pressControl, pressControlsInOneBatch, renderApp } from './render-app.js'

const song = createSongFixture({ title: 'Night Drive', takes: [createTakeFixture({ number: 1 }), createTakeFixture({ number: 2 })] })

describe('list', () => {
  test('shows the empty state without songs', async () => {
    await renderApp()
    expect(screen.getByText('Bring a beat to start')).toBeOnTheScreen()
  })

  test('shows the title, beat name, take count and last edit of a song', async () => {
    await renderApp({ songs: [{ ...song, updatedAt: '2020-01-03T12:00:00.000Z' }] })
    expect(screen.getByRole('button', { name: 'Night Drive, Beat.wav, 2 takes · 3 Jan 2020' })).toBeOnTheScreen()
  })

  test('marks a song that has a recovered take', async () => {
    await renderApp({ songs: [createSongFixture({ takes: [createTakeFixture({ number: 3, state: 'recovered' })] })] })
    expect(screen.getByText('T3 recovered')).toBeOnTheScreen()
  })

  test('names the cause on a damaged song', async () => {
    const { store } = await renderApp()
    await act(async () => store.dispatch(addDamagedSongs([{ id: 'a', title: 'Old', error: describeError({ code: 'FILE_NOT_FOUND' }) }])))
    expect(screen.getByText('An audio file is missing')).toBeOnTheScreen()
  })

  test('deletes a song through its accessibility action', async () => {
    await renderApp({ songs: [song] })
    await performAccessibilityAction(screen.getByRole('button', { name: /^Night Drive/ }), 'delete')
    expect(screen.getByText('“Night Drive” deleted')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /^Night Drive/ })).toBeNull()
  })

  test('brings a deleted song back with Undo', async () => {
    await renderApp({ songs: [song] })
    await performAccessibilityAction(screen.getByRole('button', { name: /^Night Drive/ }), 'delete')
    await pressControl('Undo')
    expect(screen.getByRole('button', { name: /^Night Drive/ })).toBeOnTheScreen()
  })

  test('opens a song once after a double tap', async () => {
    await renderApp({ songs: [song] })
    await pressControlsInOneBatch(/^Night Drive/, /^Night Drive/)
    await pressControl('Back')
    expect(screen.getByRole('heading', { name: 'Songs' })).toBeOnTheScreen()
  })

  test('leaves Back to the system on the first tab', async () => {
    expect(await pressBack(await renderApp())).toBe(false)
  })
})

describe('import', () => {
  test('opens the Studio on the new song', async () => {
    await renderApp()
    await pressControl('New song')
    expect(await screen.findByRole('button', { name: 'Rename night_drive' })).toBeOnTheScreen()
  })

  test('opens the demo song', async () => {
    await renderApp()
    await pressControl('Open demo')
    expect(await screen.findByRole('button', { name: 'Rename Demo song' })).toBeOnTheScreen()
  })

  test('opens a file from another app while Settings is shown', async () => {
    const { incomingFiles } = await renderApp()
    await pressControl('Settings', 'tab')
    await act(async () => incomingFiles.emitEvent({ uri: 'content://shared', name: 'Shared.m4a' }))
    expect(await screen.findByRole('button', { name: 'Rename Shared' })).toBeOnTheScreen()
  })

  test('shows progress until Cancel', async () => {
    const { audioEngine } = await renderApp()
    audioEngine.holdCalls('importBeat')
    await pressControl('New song')
    await screen.findByRole('progressbar', { name: 'Importing night_drive.mp3', value: { now: 50 } })
    await pressControl('Cancel')
    expect(screen.queryByRole('progressbar')).toBeNull()
  })

  test.each([
    ['DECODE_FAILED', "Can't read this audio file"],
    ['DURATION_LIMIT', 'Beat is longer than 15 minutes'],
    ['NO_SPACE', 'Not enough space']
  ])('shows the message for %s', async (errorCode, expectedText) => {
    const { audioEngine } = await renderApp()
    audioEngine.failCalls('importBeat', errorCode)
    await pressControl('New song')
    expect(await screen.findByText(expectedText)).toBeOnTheScreen()
  })
})

describe('ad banner', () => {
  function renderWithAdNetwork (network) {
    const adService = Object.assign(createFakeAdService({ Banner: () => <Text>Ad</Text> }), { network })
    return renderApp({ songs: [song], services: { ...createFakeServices(), adService } })
  }

  test('is shown when the service fills', async () => {
    await renderWithAdNetwork('available')
    expect(screen.getByText('Ad')).toBeOnTheScreen()
  })

  test.each(['slow', 'offline', 'refusing'])('collapses when the service is %s', async (network) => {
    await renderWithAdNetwork(network)
    expect(screen.queryByText('Ad')).toBeNull()
  })
})
