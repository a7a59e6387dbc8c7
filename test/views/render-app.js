// The whole app on the fake engine, rendered as on a phone.
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native'

import { selectIsLoaded } from '#core/app/index.js'
import { addSongs } from '#core/songs/index.js'
import { startStore } from '#core/store.js'
import { createEventSource } from '#dev/phone/event-source.js'
import { createFakeAdService } from '#dev/phone/fake-ad-service.js'
import { createFakeAudioEngine } from '#test/fakes/fake-audio-engine.js'
import { registerCleanup } from '#test/support/cleanup.js'
import { createSongFixture, createTakeFixture } from '#test/support/song-fixtures.js'

import { AppRoot } from '../../src/app.js'

const resolveWith = (value) => jest.fn(async () => value)

// Storage has its own tests on a real disk, so here every write succeeds and every directory is empty.
export function createFakeServices () {
  return {
    audioEngine: createFakeAudioEngine(),
    fileSystem: {
      documentsDirectory: '/documents',
      cacheDirectory: '/cache',
      ...Object.fromEntries(['writeText', 'hasPath', 'makeDirectory', 'movePath', 'removePath'].map((method) => [method, resolveWith()])),
      readText: jest.fn((path) => Promise.reject(new Error(`${path} does not exist`))),
      listDirectory: resolveWith([]),
      getFreeByteCount: resolveWith(1e10)
    },
    documentPicker: {
      pickAudioFile: resolveWith({ uri: 'content://beat', name: 'night_drive.mp3' }),
      pickBackupFile: resolveWith({ uri: 'content://backup', name: 'backup.zip' }),
      copyToCache: resolveWith({ path: '/cache/picked/1/file', directory: '/cache/picked/1' }),
      saveFile: resolveWith(true)
    },
    share: { shareFile: resolveWith() },
    permissions: { checkMicrophone: resolveWith(true), requestMicrophone: resolveWith(false), openSettings: resolveWith() },
    deviceInfo: { getModelId: () => 'Test phone', getAppVersion: () => '1.2.3' },
    appState: createEventSource(),
    backButton: createEventSource(),
    incomingFiles: createEventSource(),
    adService: createFakeAdService()
  }
}

/** Resolves with the services and the store, once the song list shows `songs`. */
export async function renderApp ({ songs = [], services = createFakeServices() } = {}) {
  const { store, rootTask } = startStore(services)
  registerCleanup(() => rootTask.cancel())
  render(<AppRoot services={services} store={store} />)
  await waitFor(() => expect(selectIsLoaded(store.getState())).toBe(true))
  await act(async () => store.dispatch(addSongs(songs)))
  return { ...services, store }
}

/** Presses the control once it exists and is enabled. */
export async function pressControl (name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false })
  await act(async () => fireEvent.press(control))
}

/** Presses the buttons with no render in between, as happens to taps that queue up behind a busy JavaScript thread. */
export async function pressControlsInOneBatch (...names) {
  const controls = []
  for (const name of names) controls.push(await screen.findByRole('button', { name, disabled: false }))
  await act(async () => controls.forEach((control) => fireEvent.press(control)))
}

/** Opens the Studio on a song that has `songFields`, by default with one untuned take. */
export async function renderStudio (songFields = {}, services = createFakeServices()) {
  const app = await renderApp({ services, songs: [createSongFixture({ title: 'Night Drive', takes: [createTakeFixture()], ...songFields })] })
  await pressControl(/^Night Drive/)
  await screen.findByRole('button', { name: /^Tempo: \d+ BPM/ })
  return app
}

export function performAccessibilityAction (element, actionName) {
  return act(async () => fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }))
}

/** Gives the timeline a size, which the test renderer does not compute. */
export function layOutTimeline () {
  return act(async () => fireEvent(screen.getByTestId('timeline'), 'layout', { nativeEvent: { layout: { width: 390, height: 460 } } }))
}

export function pressBack ({ backButton }) {
  return act(async () => backButton.emitEvent())
}

export function emitEngineEvent ({ audioEngine }, eventName, payload) {
  return act(async () => audioEngine.emitEvent(eventName, payload))
}
