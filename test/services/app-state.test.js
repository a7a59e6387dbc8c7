import { AppState } from 'react-native'

import { appState } from '#services/app-state.js'

jest.mock('react-native', () => ({ AppState: require('./fake-emitter.js').createFakeEmitter() }))

test('reports active, inactive and background, and no other state', () => {
  const listener = jest.fn()
  appState.addListener(listener)
  for (const state of ['unknown', 'active', 'inactive', 'background']) AppState.emitEvent('change', state)
  expect(listener.mock.calls.flat()).toEqual(['active', 'inactive', 'background'])
})

test('does not call a removed listener', () => {
  const listener = jest.fn()
  const removeListener = appState.addListener(listener)
  removeListener()
  AppState.emitEvent('change', 'background')
  expect(listener).not.toHaveBeenCalled()
})
