import { tapAlongWithClicks } from '#test/support/browser/calibration.js'
import { tapControl } from '#test/support/browser/touch.js'

import { BLUETOOTH_ROUTE } from '../example-libraries.js'

async function visitCalibration (phone) {
  await tapControl(phone, 'Calibrate', 'tab')
  await phone.captureState('calibrate-idle', 'Not calibrated yet')
  await phone.controlPhone('configureDevice', { route: { type: 'speaker', name: 'Speaker' } })
  await phone.captureState('calibrate-speaker', 'Phone speaker')
  await phone.controlPhone('configureDevice', { route: BLUETOOTH_ROUTE, clockSpeed: 1 })
  await phone.captureState('calibrate-bluetooth', 'Bluetooth adds a delay')

  await tapControl(phone, 'Start')
  await phone.captureState('calibrate-countdown', 'Get ready to tap')
  await tapControl(phone, 'Cancel')
  await tapAlongWithClicks(phone, { buttonName: 'Start', tapCount: 3, delayMs: 100 })
  await phone.captureState('calibrate-tapping')
  await phone.captureState('calibrate-too-few-taps', 'Too few taps')
  await tapAlongWithClicks(phone, { buttonName: 'Try again', tapCount: 8, delayMs: 100 })
  await phone.captureState('calibrate-estimate', 'Save it')
  await tapControl(phone, 'Save')
  await phone.captureState('calibrate-saved', 'Saved.')
}

export const CALIBRATE_TOURS = [{ name: 'calibrate', library: 'empty', visitStates: visitCalibration }]
