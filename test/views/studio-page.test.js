import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { reportUnexpectedError } from '#core/app/index.js'
import { describeError } from '#core/errors.js'
import { selectOpenSong } from '#core/songs/index.js'
import { setSaveError } from '#core/storage/index.js'
import { createTakeFixture } from '#test/support/song-fixtures.js'

import {
  createFakeServices, emitEngineEvent, layOutTimeline, performAccessibilityAction, pressBack, pressControl, pressControlsInOneBatch, renderStudio
} from './render-app.js'

async function startRecording (app, positionMs = 0) {
  await pressControl('Record')
  await waitFor(() => expect(app.audioEngine.listCalls('startRecording')).toHaveLength(1))
  await emitEngineEvent(app, 'position', { positionMs })
}

describe('header', () => {
  async function typeTitle (...texts) {
    await pressControl('Rename Night Drive')
    for (const text of texts) fireEvent.changeText(screen.getByLabelText('Song title'), text)
    await pressControl('Done')
  }

  test('renames the song', async () => {
    await renderStudio()
    await typeTitle('Day Drive')
    expect(screen.getByRole('button', { name: 'Rename Day Drive' })).toBeOnTheScreen()
  })

  test('keeps the title when the field is cleared letter by letter', async () => {
    await renderStudio()
    await typeTitle('Ni', 'N', '')
    expect(screen.getByRole('button', { name: 'Rename Night Drive' })).toBeOnTheScreen()
  })

  test('returns to the song list on Back', async () => {
    await pressBack(await renderStudio())
    expect(screen.getByRole('heading', { name: 'Songs' })).toBeOnTheScreen()
  })

  test.each(['Lyrics', 'Export'])('opens %s once after a double tap', async (buttonName) => {
    await renderStudio()
    await pressControlsInOneBatch(buttonName, buttonName)
    await pressControl('Back')
    expect(screen.getByRole('button', { name: 'Record' })).toBeOnTheScreen()
  })

  test('stores the lyrics as they are typed', async () => {
    const { store } = await renderStudio()
    await pressControl('Lyrics')
    fireEvent.changeText(screen.getByLabelText('Lyrics'), 'Drive, drive')
    expect(selectOpenSong(store.getState()).lyrics).toBe('Drive, drive')
  })
})

describe('timeline', () => {
  async function performTimelineActions (...actionNames) {
    await layOutTimeline()
    for (const actionName of actionNames) await performAccessibilityAction(screen.getByRole('adjustable', { name: 'Timeline' }), actionName)
  }

  test('says what to do without takes', async () => {
    await renderStudio({ takes: [] })
    await layOutTimeline()
    expect(screen.getByText(/Tap the red button/)).toBeOnTheScreen()
  })

  test('says that the active take is untuned', async () => {
    await renderStudio()
    await layOutTimeline()
    expect(screen.getByText('T1 is not tuned yet')).toBeOnTheScreen()
  })

  test('seeks through an accessibility action', async () => {
    await renderStudio()
    await performTimelineActions('increment')
    expect(screen.getByRole('adjustable', { name: 'Timeline' })).toHaveAccessibilityValue({ text: '0:01.0 of 1:00' })
  })

  test('sets the loop through an accessibility action', async () => {
    const { store } = await renderStudio()
    await performTimelineActions('increment', 'setLoopEnd')
    expect(selectOpenSong(store.getState())).toMatchObject({ loopStartMs: 0, loopEndMs: 1000 })
  })

  test('trims the active take through an accessibility action', async () => {
    const { store } = await renderStudio()
    await performTimelineActions('increment', 'trimStart')
    expect(selectOpenSong(store.getState()).takes[0]).toMatchObject({ trimStartMs: 1000, trimEndMs: 10000 })
  })
})

describe('recording', () => {
  test('shows the count during the pre-roll', async () => {
    await startRecording(await renderStudio(), -900)
    expect(await screen.findByLabelText('Count 3')).toBeOnTheScreen()
  })

  test('names the take that is being recorded', async () => {
    await startRecording(await renderStudio())
    expect(await screen.findByText('Recording T2')).toBeOnTheScreen()
  })

  test('disables the controls that would leave the take', async () => {
    await startRecording(await renderStudio())
    for (const name of ['Back', 'Export', 'Tune', 'Mix']) expect(screen.getByRole('button', { name })).toBeDisabled()
  })

  test('shows the lyrics with the timer, the meter and Stop', async () => {
    await startRecording(await renderStudio({ lyrics: 'Drive, drive' }))
    for (const text of ['Drive, drive', 'left of 10:00']) expect(screen.getByText(text)).toBeOnTheScreen()
    for (const label of ['Input level', 'Stop']) expect(screen.getByLabelText(label)).toBeOnTheScreen()
  })

  test.each([[1, 'Too loud'], [0, 'The microphone is silent']])('warns about an input peak of %d', async (peak, expectedText) => {
    const app = await renderStudio()
    await startRecording(app)
    await emitEngineEvent(app, 'inputLevel', { peak, passNumber: 1, recordedMs: 2000, bucketPeaks: [peak] })
    expect(await screen.findByText(expectedText)).toBeOnTheScreen()
  })

  test('ends the take on Back and stays in the Studio', async () => {
    const app = await renderStudio()
    await startRecording(app)
    await pressBack(app)
    expect(await screen.findByText('Stopped when you went back')).toBeOnTheScreen()
  })

  test.each([
    'durationLimit', 'background', 'interruption', 'routeChange', 'deviceReset', 'inputStalled', 'noSpace', 'writeFailed'
  ])('says why a take ended for the reason %s', async (reason) => {
    const app = await renderStudio()
    await startRecording(app)
    app.audioEngine.resolveCalls('stopRecording', { reason })
    await pressControl('Stop')
    expect(await screen.findByText(/^Stopped/)).toBeOnTheScreen()
  })

  test('offers the system settings when the microphone is denied', async () => {
    const { permissions } = await renderStudio()
    permissions.checkMicrophone.mockResolvedValue(false)
    await pressControl('Record')
    await pressControl('Settings')
    expect(permissions.openSettings).toHaveBeenCalledTimes(1)
  })

  test('warns without headphones and leaves Record enabled', async () => {
    await emitEngineEvent(await renderStudio(), 'routeChange', { type: 'speaker', name: 'Speaker' })
    expect(screen.getByText('No headphones')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Record' })).toBeEnabled()
  })

  test('announces low space before a take', async () => {
    const services = createFakeServices()
    services.fileSystem.getFreeByteCount.mockResolvedValue(20e6)
    await renderStudio({}, services)
    expect(screen.getByText('Space is low')).toBeOnTheScreen()
  })
})

describe('notices', () => {
  test('shows a recovered take until it is dismissed', async () => {
    await renderStudio({ takes: [createTakeFixture({ number: 3, state: 'recovered' })] })
    expect(screen.getByText('T3 recovered')).toBeOnTheScreen()
    await pressControl('Dismiss')
    expect(screen.queryByText('T3 recovered')).toBeNull()
  })

  test('shows a failed save', async () => {
    const { store } = await renderStudio()
    await act(async () => store.dispatch(setSaveError(describeError({ code: 'NO_SPACE' }))))
    expect(screen.getByText("Can't save: Not enough space")).toBeOnTheScreen()
  })

  test('leads from an unexpected error back to the song list', async () => {
    const { store } = await renderStudio()
    await act(async () => store.dispatch(reportUnexpectedError(describeError(new Error('unexpected')))))
    await pressControl('Back to songs')
    expect(screen.getByRole('button', { name: /^Night Drive/ })).toBeOnTheScreen()
  })
})
