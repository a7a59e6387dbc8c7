// iOS moves the documents directory when it updates the app, and both systems empty the cache when space is low.
import { cpSync, rmSync } from 'node:fs'

import { createTemporaryPath } from '#test/support/cleanup.js'
import { expectEverySongPlays } from '#test/support/library-assertions.js'
import { addTunedSong, listSongTitles, writeMp3Beat } from '#test/support/scenarios.js'
import { getCachePath, hashFile } from '#test/support/stored-files.js'
import { createTestPhone, launchTestApp, relaunchTestApp } from '#test/support/test-app.js'
import { exportSong, openNewSong, openStudio, tuneTake } from '#test/support/user-actions.js'

async function moveDataDirectory ({ phone }) {
  const dataDirectory = createTemporaryPath('moved #1 100%')
  await phone.stopServices()
  cpSync(phone.dataDirectory, dataDirectory, { recursive: true })
  rmSync(phone.dataDirectory, { recursive: true })
  return launchTestApp(createTestPhone(dataDirectory))
}

function emptyCache (app) {
  rmSync(getCachePath(app), { recursive: true })
  return app
}

describe.each([
  ['the documents directory moves', moveDataDirectory],
  ['the cache is emptied between launches', (app) => relaunchTestApp(emptyCache(app))],
  ['the cache is emptied while the app runs', emptyCache]
])('after %s', (_, changeDirectories) => {
  test('every song plays', async () => {
    const app = await launchTestApp()
    await openNewSong(app, { name: 'Compressed.mp3', beatPath: writeMp3Beat(2000) })
    await addTunedSong(app)
    const changedApp = await changeDirectories(app)
    expect(listSongTitles(changedApp)).toEqual(['Compressed', 'Song'])
    await expectEverySongPlays(changedApp)
  })

  test('retuning and exporting give the same file as before', async () => {
    const app = await launchTestApp()
    const song = await addTunedSong(app)
    const expectedHash = hashFile((await exportSong(app)).report.file.path)
    const changedApp = await changeDirectories(app)
    await openStudio(changedApp, song)
    await tuneTake(changedApp, song.takes[0])
    expect(hashFile((await exportSong(changedApp)).report.file.path)).toBe(expectedHash)
  })
})
