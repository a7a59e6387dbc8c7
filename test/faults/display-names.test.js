// TRUETAKE_FORMATS_DIRECTORY may name a directory whose display-names.json lists more names.
import path from 'node:path'

import { saveFile, shareFile } from '#core/sharing/index.js'
import { selectListedSongs } from '#core/songs/index.js'
import { listFiles } from '#test/support/files.js'
import { saveBackup } from '#test/support/scenarios.js'
import { getCachePath, readJson } from '#test/support/stored-files.js'
import { launchTestApp, relaunchTestApp } from '#test/support/test-app.js'
import { exportSong, openNewSong, recordTake, restoreBackup, writeToneBeat } from '#test/support/user-actions.js'

const formatsDirectory = process.env.TRUETAKE_FORMATS_DIRECTORY

const DISPLAY_NAMES = [
  '🌙 night drive 🎧.mp3',
  'Lofi C#m 85bpm.mp3',
  '50% off%20loop%2F2.mp3',
  '[SOLD] "Rain" (prod. O\'Neil) & me? x+y=z; $9.mp3',
  'hook.v3.m4a.mp3',
  '  padded  name  .mp3',
  '.wav',
  'No\u00ebl.mp3',
  'Noe\u0308l.mp3',
  '夜のループ لحن.mp3',
  `${'b'.repeat(59)}🎹 ends past the limit.mp3`,
  `${'🥁'.repeat(62)}.mp3`,
  '../../songs/x\\y:z.mp3',
  '...mp3',
  'line\nbreak\u0000null.mp3',
  ...formatsDirectory ? readJson(path.join(formatsDirectory, 'display-names.json')) : []
]

async function sendFile (app, action) {
  app.dispatch(action)
  await app.phone.waitForFileOperations()
}

describe.each(DISPLAY_NAMES)('a beat named %j', (name) => {
  const openNamedSong = (app) => openNewSong(app, { name, beatPath: writeToneBeat({ durationMs: 500 }) })

  test('keeps its name and a well-formed title through backup, restore and relaunch', async () => {
    const app = await launchTestApp()
    const { title } = await openNamedSong(app)
    expect(title.isWellFormed()).toBe(true)
    expect(name.replace('\n', ' ')).toContain(title)

    await restoreBackup(app, await saveBackup(app))
    const expectedSong = { title, beat: { originalName: name } }
    expect((await relaunchTestApp(app)).select(selectListedSongs)).toMatchObject([expectedSong, expectedSong])
  })

  test('exports to one visible file in the exports directory, which can be shared and saved', async () => {
    const app = await launchTestApp()
    await openNamedSong(app)
    await recordTake(app, { durationMs: 300 })
    const { file } = (await exportSong(app, { content: 'vocal' })).report
    expect(listFiles(getCachePath(app, 'exports'))).toEqual([getCachePath(app, 'exports', path.basename(file.path))])
    expect(path.basename(file.path)).toMatch(/^[^.][^\\]*\.wav$/)

    await sendFile(app, shareFile(file))
    await sendFile(app, saveFile(file))
    expect(app.phone.dialogs).toMatchObject({ sharedFiles: [{ path: file.path }], savedFiles: [{ path: file.path }] })
  })
})
