import { pickFile, tapControl } from '#test/support/browser/touch.js'

import { holdEngineCall } from '../message-filters.js'

async function createBackup (phone) {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), tapControl(phone, /^Create backup/)])
  return download.path()
}

export const SETTINGS_TOURS = [
  {
    name: 'settings-empty',
    library: 'empty',
    async visitStates (phone) {
      await tapControl(phone, 'Settings', 'tab')
      await phone.captureState('settings-empty', 'Nothing to back up yet')
      await pickFile(phone, /^Restore backup/, { name: 'notes.zip', mimeType: 'application/zip', buffer: Buffer.from('not a zip') })
      await phone.captureState('settings-unreadable-backup', "Backup can't be read")
      await tapControl(phone, /^Open-source licences/)
      await phone.captureState('settings-licences')
      await tapControl(phone, /^@reduxjs\/toolkit/)
      await phone.captureState('settings-licence-text')
    }
  },
  {
    name: 'settings-restore',
    library: 'full',
    async visitStates (phone) {
      await tapControl(phone, 'Settings', 'tab')
      await phone.captureState('settings-offsets', 'Studio Buds')
      const backupPath = await createBackup(phone)
      await phone.captureState('settings-backup-ready', 'Backup ready')
      await pickFile(phone, /^Restore backup/, backupPath)
      await phone.captureState('settings-restored', 'songs restored')
      phone.setMessageFilter(holdEngineCall('extractArchive'))
      await pickFile(phone, /^Restore backup/, backupPath)
      await phone.captureState('settings-restore-progress', '62 %')
    }
  },
  {
    name: 'settings-backup',
    library: 'full',
    launchFilter: holdEngineCall('createArchive'),
    async visitStates (phone) {
      await tapControl(phone, 'Settings', 'tab')
      await tapControl(phone, /^Create backup/)
      await phone.captureState('settings-backup-progress', '62 %')
    }
  }
]
