import { fireEvent, screen } from '@testing-library/react-native'

import { emitEngineEvent, pressBack, pressControl, renderApp } from './render-app.js'

async function openCalibrate () {
  const app = await renderApp()
  await pressControl('Calibrate', 'tab')
  return app
}

// The fake engine's clicks are at multiples of 500 ms.
async function runCalibration (app, tapCount) {
  await pressControl('Start')
  const pad = await screen.findByRole('button', { name: 'Tap pad' })
  for (let index = 0; index < tapCount; index++) fireEvent(pad, 'responderStart', { nativeEvent: { timestamp: 500 * index + 148 } })
  await emitEngineEvent(app, 'playbackEnd', { reason: 'ended' })
}

test('shows the current route and advice for Bluetooth', async () => {
  await emitEngineEvent(await openCalibrate(), 'routeChange', { type: 'bluetooth', name: 'Studio Buds' })
  expect(screen.getByText('Studio Buds')).toBeOnTheScreen()
  expect(screen.getByText(/^Bluetooth adds a delay/)).toBeOnTheScreen()
})

test('offers no Save after too few taps', async () => {
  await runCalibration(await openCalibrate(), 4)
  expect(await screen.findByText('Too few taps, try again')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull()
})

test('stores the estimate only after Save', async () => {
  await runCalibration(await openCalibrate(), 8)
  await screen.findByText('+148 ms')
  expect(screen.getByText('Not calibrated yet')).toBeOnTheScreen()
  await pressControl('Save')
  expect(screen.getByText('+148 ms · calibrated just now')).toBeOnTheScreen()
})

test('returns to the first tab on Back', async () => {
  await pressBack(await openCalibrate())
  expect(screen.getByRole('tab', { name: 'Songs' })).toBeSelected()
})
