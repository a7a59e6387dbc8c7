import { encodeWav } from '#dev/audio/encode-wav.js'
import { pickFile, swipeSongRow, tapControl } from '#test/support/browser/touch.js'
import { createSilence } from '#test/support/signals.js'

import { failRequest, holdEngineCall, holdRequest } from '../message-filters.js'

function createPickedBeat (durationMs) {
  const format = { sampleRate: 8000, bitDepth: 16 }
  return { name: 'night_drive.mp3', mimeType: 'audio/mpeg', buffer: encodeWav([createSilence({ durationMs, ...format })], format) }
}

export const SONGS_TOURS = [
  {
    name: 'songs-loading',
    library: 'empty',
    launchFilter: holdRequest('listDirectory'),
    visitStates: (phone) => phone.captureState('songs-loading')
  },
  {
    name: 'songs-import',
    library: 'empty',
    async visitStates (phone) {
      await phone.captureState('songs-empty', 'Bring a beat')
      await pickFile(phone, 'New song', createPickedBeat(0))
      await phone.captureState('songs-import-unreadable', "Can't read this audio file")
      await pickFile(phone, 'New song', createPickedBeat(16 * 60000))
      await phone.captureState('songs-import-too-long', 'Beat is longer than 15 minutes')
      await phone.controlPhone('configureDevice', { writableByteCount: 0 })
      await pickFile(phone, 'New song', createPickedBeat(1000))
      await phone.captureState('songs-import-no-space', 'Not enough space')
      await phone.controlPhone('configureDevice', { writableByteCount: -1 })
      phone.setMessageFilter(holdEngineCall('importBeat'))
      await pickFile(phone, 'New song', createPickedBeat(1000))
      await phone.captureState('songs-importing', '62 %')
    }
  },
  {
    name: 'songs-list',
    library: 'full',
    async visitStates (phone) {
      await phone.captureState('songs-list', 'T3 recovered')
      await swipeSongRow(phone, 'Hook idea')
      await phone.captureState('songs-row-swiped')
      await tapControl(phone, 'Delete')
      await phone.captureState('songs-undo', 'deleted')
    }
  },
  {
    name: 'songs-damaged',
    library: 'damaged',
    async visitStates (phone) {
      await phone.page.getByText('Ad', { exact: true }).first().waitFor()
      await phone.page.evaluate('dispatchEvent(new Event("offline"))')
      await phone.captureState('songs-damaged-banner-collapsed', 'Song file is damaged')
    }
  },
  {
    name: 'unexpected-error',
    library: 'empty',
    launchFilter: failRequest('listDirectory'),
    visitStates: (phone) => phone.captureState('unexpected-error', 'Something went wrong')
  }
]
