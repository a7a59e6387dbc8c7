import { openSongRow, tapControl } from '#test/support/browser/touch.js'

import { LONG_TITLE } from '../example-libraries.js'
import { changeEngineResult, failEngineCall, holdEngineCall } from '../message-filters.js'

async function openExport (phone, title) {
  await openSongRow(phone, title)
  await tapControl(phone, 'Export')
}

async function returnToSongs (phone) {
  await tapControl(phone, 'Back')
  await phone.page.getByRole('slider', { name: 'Timeline' }).waitFor()
  await tapControl(phone, 'Back')
}

async function visitExport (phone) {
  await openExport(phone, LONG_TITLE)
  await phone.captureState('export-unavailable', 'Nothing to export yet')
  await returnToSongs(phone)
  await openExport(phone, 'Cold Coffee')
  await tapControl(phone, 'Raw vocal', 'radio')
  await phone.captureState('export-raw-take-offered', 'tuned yet')
  await tapControl(phone, 'Full mix', 'radio')
  await returnToSongs(phone)

  await openExport(phone, 'Night Drive')
  await phone.captureState('export-choices')
  await tapControl(phone, 'Export')
  await phone.captureState('export-report', 'Measured from the saved file')
  await tapControl(phone, 'WAV', 'radio')
  await phone.controlPhone('configureDevice', { writableByteCount: 1e6 })
  await tapControl(phone, 'Export')
  await phone.captureState('export-no-space', 'Not enough space')
  await phone.controlPhone('configureDevice', { writableByteCount: -1 })
  phone.setMessageFilter(failEngineCall('exportMix', 'INTERNAL'))
  await tapControl(phone, 'Retry')
  await phone.captureState('export-failed', 'Something went wrong')
  phone.setMessageFilter(changeEngineResult('readBack', { peakDbfs: -0.4 }))
  await tapControl(phone, 'M4A', 'radio')
  await tapControl(phone, 'Export')
  await phone.captureState('export-peak-flagged', 'The peak is above')
  phone.setMessageFilter(holdEngineCall('exportMix'))
  await tapControl(phone, 'WAV', 'radio')
  await tapControl(phone, 'Export')
  await phone.captureState('export-progress', '56 %')
}

export const EXPORT_TOURS = [{ name: 'export', library: 'full', visitStates: visitExport }]
