import { BackHandler } from 'react-native'

import { backButton } from '#services/back-button.js'
import { registerCleanup } from '#test/support/cleanup.js'

jest.mock('react-native', () => ({ BackHandler: require('./fake-emitter.js').createFakeEmitter() }))

test('tells BackHandler that a press was handled', () => {
  registerCleanup(backButton.addListener(() => true))
  expect(BackHandler.emitEvent('hardwareBackPress')).toEqual([true])
})

test('does not call a removed handler', () => {
  const removeListener = backButton.addListener(() => true)
  removeListener()
  expect(BackHandler.emitEvent('hardwareBackPress')).toEqual([])
})
