import { DeviceEventEmitter } from 'react-native'

import { incomingFiles } from '#services/incoming-files.js'
import { registerCleanup } from '#test/support/cleanup.js'

const mockQueuedFiles = []

jest.mock('react-native', () => ({
  DeviceEventEmitter: require('./fake-emitter.js').createFakeEmitter(),
  TurboModuleRegistry: { getEnforcing: () => ({ takeFiles: () => mockQueuedFiles.splice(0) }) }
}))
jest.useFakeTimers()

const file = { uri: 'content://media/7', name: 'beat.mp3' }

function queueFile () {
  mockQueuedFiles.push(file)
  DeviceEventEmitter.emitEvent('TruetakeIncomingFile')
}

function addMockListener () {
  const listener = jest.fn()
  registerCleanup(incomingFiles.addListener(listener))
  return listener
}

test('delivers the file that started the app, after addListener has returned', () => {
  queueFile()
  const listener = addMockListener()
  expect(listener).not.toHaveBeenCalled()
  jest.runAllTimers()
  expect(listener.mock.calls).toEqual([[file]])
})

test('delivers a later file once', () => {
  const listener = addMockListener()
  queueFile()
  jest.runAllTimers()
  expect(listener.mock.calls).toEqual([[file]])
})

test('keeps a file for the next listener when the previous one was removed', () => {
  const removeListener = incomingFiles.addListener(jest.fn())
  removeListener()
  queueFile()
  jest.runAllTimers()

  const listener = addMockListener()
  jest.runAllTimers()
  expect(listener.mock.calls).toEqual([[file]])
})
