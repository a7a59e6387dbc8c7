import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import Slider from '@react-native-community/slider'

import { selectIsRawHeard } from '#core/playback/index.js'
import { selectOpenSong } from '#core/songs/index.js'
import { createTakeFixture } from '#test/support/song-fixtures.js'

import { layOutTimeline, performAccessibilityAction, pressBack, pressControl, pressControlsInOneBatch, renderStudio } from './render-app.js'

const getSlider = (name) => screen.getByRole('adjustable', { name })
const getFirstTake = ({ store }) => selectOpenSong(store.getState()).takes[0]

function slideToStep (name, stepIndex) {
  return act(async () => fireEvent(within(getSlider(name)).UNSAFE_getByType(Slider), 'valueChange', stepIndex))
}

async function openSheet (buttonName, songFields) {
  const app = await renderStudio(songFields)
  await layOutTimeline()
  await pressControl(buttonName)
  return app
}

describe('every sheet', () => {
  test.each(['Tune', 'Mix', 'List 1 take', 'Tempo: 120 BPM'])('starts playback from %s', async (buttonName) => {
    const { audioEngine } = await openSheet(buttonName)
    await pressControl('Play')
    await waitFor(() => expect(audioEngine.listCalls('mixPlay')).toHaveLength(1))
  })

  test('closes on Back without leaving the Studio', async () => {
    await pressBack(await openSheet('Mix'))
    expect(screen.getByRole('button', { name: 'Record' })).toBeOnTheScreen()
  })

  test('leaves Stop uncovered when its tap is queued behind Record', async () => {
    await renderStudio()
    await pressControlsInOneBatch('Record', 'Mix')
    expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen()
  })
})

describe('Take', () => {
  async function openFirstTake (songFields) {
    const app = await openSheet(/^List/, songFields)
    await pressControl(/^T1,/)
    return app
  }

  test('moves the nudge by 1 ms with a stepper', async () => {
    await openFirstTake()
    await pressControl('Decrease Nudge')
    expect(getSlider('Nudge')).toHaveAccessibilityValue({ text: '−1 ms' })
  })

  test('pans the take', async () => {
    await openFirstTake()
    await slideToStep('Pan', 10)
    expect(getSlider('Pan')).toHaveAccessibilityValue({ text: '50 % left' })
  })

  test.each([['Mute', 'muted'], ['Play with other takes', 'isLayer']])('sets the switch %s', async (label, fieldName) => {
    const app = await openFirstTake()
    await pressControl(label, 'switch')
    expect(getFirstTake(app)[fieldName]).toBe(true)
  })

  test('renames the take', async () => {
    const app = await openFirstTake()
    fireEvent.changeText(screen.getByLabelText('Label'), 'Verse')
    expect(getFirstTake(app).label).toBe('Verse')
  })

  test('offers Undo after a deletion', async () => {
    const app = await openFirstTake()
    await pressControl('Delete take')
    await pressControl('Undo')
    expect(getFirstTake(app).deletedAt).toBeNull()
  })

  test('reports a punch-in until the whole take is used', async () => {
    await openFirstTake({ takes: [createTakeFixture(), createTakeFixture({ number: 2, startMs: 2000, durationMs: 4000 })] })
    expect(screen.getByText('T2 covers 4.0 s')).toBeOnTheScreen()
    await pressControl('Use whole take')
    expect(screen.queryByText('T2 covers 4.0 s')).toBeNull()
  })
})

describe('Tune', () => {
  test('renders with the chosen key, scale and preset', async () => {
    const { audioEngine } = await openSheet('Tune')
    for (const optionName of ['F#', 'Blues', 'Hard']) await pressControl(optionName, 'radio')
    await pressControl('Apply')
    await screen.findByText('F# blues · 100 % · 0 ms')
    expect(audioEngine.listCalls('renderTune')[0][1]).toMatchObject({ key: 6, scale: 'blues', strength: 100, speedMs: 0, keepVibrato: false })
  })

  test('sets the key and the scale from a suggestion', async () => {
    await openSheet('Tune')
    await pressControl('E minor', 'radio')
    for (const name of ['E', 'Minor']) expect(screen.getByRole('radio', { name })).toBeChecked()
  })

  test('renders every take with Apply to all', async () => {
    const { audioEngine } = await openSheet('Tune', { takes: [createTakeFixture(), createTakeFixture({ number: 2 })] })
    await pressControl('Apply to all')
    await waitFor(() => expect(audioEngine.listCalls('renderTune')).toHaveLength(2))
  })

  test('shows the progress of a render', async () => {
    const { audioEngine } = await openSheet('Tune')
    audioEngine.holdCalls('renderTune')
    await pressControl('Apply')
    expect(await screen.findByRole('progressbar', { name: 'Tuning T1', value: { now: 50 } })).toBeOnTheScreen()
  })

  test('offers Retry after a failed render', async () => {
    const { audioEngine } = await openSheet('Tune')
    audioEngine.failCalls('renderTune', 'IO_FAILED')
    await pressControl('Apply')
    await screen.findByText("Couldn't tune T1")
    await waitFor(() => expect(screen.queryByText('Tune T1')).toBeNull())
    audioEngine.resolveCalls('renderTune')
    await pressControl('Retry')
    expect(await screen.findByText('Chromatic · 80 % · 40 ms')).toBeOnTheScreen()
  })

  test('ends the Raw comparison when the panel closes', async () => {
    const { store } = await openSheet('Tune', { takes: [createTakeFixture({ tune: { renderState: 'ready', tunedPath: 'tuned.wav' } })] })
    await pressControl('Raw', 'radio')
    expect(selectIsRawHeard(store.getState())).toBe(true)
    await pressControl('Close')
    await waitFor(() => expect(selectIsRawHeard(store.getState())).toBe(false))
  })
})

describe('Mix', () => {
  test('moves a level in steps of 0.5 dB from −24', async () => {
    await openSheet('Mix')
    await slideToStep('Vocal level', 1)
    expect(getSlider('Vocal level')).toHaveAccessibilityValue({ text: '−23.5 dB' })
  })

  test('moves a slider through its accessibility action', async () => {
    await openSheet('Mix')
    await performAccessibilityAction(getSlider('Reverb'), 'increment')
    expect(getSlider('Reverb')).toHaveAccessibilityValue({ text: '17 %' })
  })

  test('restores the levels with Undo after Auto balance', async () => {
    await openSheet('Mix')
    await pressControl('Auto balance')
    await screen.findByText('+4.5 dB')
    await pressControl('Undo')
    expect(getSlider('Beat level')).toHaveAccessibilityValue({ text: '−6.0 dB' })
  })
})

describe('Tempo', () => {
  test('takes the tempo from four taps', async () => {
    await openSheet(/^Tempo/)
    for (const timestamp of [0, 600, 1200, 1800]) fireEvent(screen.getByLabelText(/^Tap tempo/), 'responderStart', { nativeEvent: { timestamp } })
    expect(screen.getByLabelText('Tap tempo, 100 BPM')).toBeOnTheScreen()
  })

  test.each([['Double tempo', 240], ['Halve tempo', 60]])('applies %s', async (buttonName, expectedBpm) => {
    await openSheet(/^Tempo/)
    await pressControl(buttonName)
    expect(screen.getByLabelText(`Tap tempo, ${expectedBpm} BPM`)).toBeOnTheScreen()
  })
})
