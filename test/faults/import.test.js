import { rmSync } from 'node:fs'

import { requestExport, selectExport } from '#core/exports/index.js'
import { cancelImport, requestDemo, requestNewSong, selectImport, selectImportStatus } from '#core/importer/index.js'
import { selectListedSongs } from '#core/songs/index.js'
import { listFiles, writeTemporaryFile } from '#test/support/files.js'
import { expectConsistentLibrary, expectSongPlays } from '#test/support/library-assertions.js'
import { holdEngineCall, launchWithTunedSong, listSongTitles } from '#test/support/scenarios.js'
import { writeSilentWav } from '#test/support/silent-wav.js'
import { getDocumentsPath, hashFile } from '#test/support/stored-files.js'
import { launchTestApp } from '#test/support/test-app.js'
import { attemptImport, importSong, openNewSong, startTake, stopTake, writeToneBeat } from '#test/support/user-actions.js'

const openWithTruetake = (app, name) => app.phone.openFileWithApp({ uri: writeToneBeat(), name })
const waitForSongCount = (app, songCount) => app.waitForState((state) => selectListedSongs(state).length === songCount)
const waitForImportStatus = (app, status) => app.waitForState((state) => selectImportStatus(state) === status)

function pickBeat (app, name = 'Beat.wav') {
  app.phone.dialogs.filesToPick.push({ uri: writeToneBeat(), name })
  app.dispatch(requestNewSong())
}

test('a song is on disk as soon as its import has finished', async () => {
  const app = await launchTestApp()
  await importSong(app)
  expect(listSongTitles(await launchTestApp(app.phone))).toEqual(['Beat'])
})

test('a 44.1 kHz beat is stored byte for byte', async () => {
  const app = await launchTestApp()
  const beatPath = writeToneBeat()
  const { beat } = await importSong(app, { beatPath })
  expect(hashFile(getDocumentsPath(app, beat.filePath))).toBe(hashFile(beatPath))
})

test('a song plays after the picked file is deleted', async () => {
  const app = await launchTestApp()
  const beatPath = writeToneBeat()
  const song = await importSong(app, { beatPath })
  rmSync(beatPath)
  await expectSongPlays(app, song)
})

test.each([
  ['DECODE_FAILED', () => writeTemporaryFile('not audio')],
  ['DURATION_LIMIT', () => writeSilentWav({ frameCount: 16 * 60 * 44100, sampleRate: 44100 })]
])('an import that fails with %s leaves no file', async (code, writeBeat) => {
  const app = await launchTestApp()
  expect((await attemptImport(app, { beatPath: writeBeat() })).error.code).toBe(code)
  expect(listFiles(app.phone.dataDirectory)).toEqual([])
})

test('Cancel leaves no song, no file and no error', async () => {
  const app = await launchTestApp()
  const importCall = holdEngineCall(app, 'importBeat')
  pickBeat(app)
  await importCall.request
  app.dispatch(cancelImport())
  await importCall.release()
  expect(app.select(selectImport)).toMatchObject({ status: 'idle', error: null })
  expect(listFiles(app.phone.dataDirectory)).toEqual([])
})

test('closing the picker starts no import', async () => {
  const app = await launchTestApp()
  app.dispatch(requestNewSong())
  await app.phone.waitForFileOperations()
  expect(app.select(selectImportStatus)).toBe('idle')
})

test.each([
  ['New song', pickBeat],
  ['Open demo', (app) => app.dispatch(requestDemo())]
])('a double tap on %s makes one song', async (_, tapButton) => {
  const app = await launchTestApp()
  tapButton(app)
  tapButton(app)
  await waitForImportStatus(app, 'finished')
  await expectConsistentLibrary(app)
  expect(listSongTitles(app)).toHaveLength(1)
})

describe('Open with Truetake', () => {
  test('makes a song of the file', async () => {
    const app = await launchTestApp()
    openWithTruetake(app, 'Shared.wav')
    await waitForImportStatus(app, 'finished')
    expect(listSongTitles(app)).toEqual(['Shared'])
  })

  test('gives a title to a file without a name', async () => {
    const app = await launchTestApp()
    openWithTruetake(app, null)
    await waitForImportStatus(app, 'finished')
    expect(listSongTitles(app)).toEqual(['Untitled beat'])
  })

  test('imports every file that arrives during another import', async () => {
    const app = await launchTestApp()
    pickBeat(app, 'A.wav')
    for (const name of ['B.wav', 'C.wav']) openWithTruetake(app, name)
    await waitForSongCount(app, 3)
    expect(listSongTitles(app)).toEqual(['A', 'B', 'C'])
  })

  test('waits for the end of a take', async () => {
    const app = await launchTestApp()
    await openNewSong(app)
    await startTake(app)
    openWithTruetake(app, 'Shared.wav')
    expect(app.select(selectImportStatus)).toBe('idle')
    await stopTake(app)
    await waitForSongCount(app, 2)
  })

  test('waits for the end of an export', async () => {
    const { app } = await launchWithTunedSong()
    app.dispatch(requestExport())
    openWithTruetake(app, 'Shared.wav')
    expect(app.select(selectImportStatus)).toBe('idle')
    await waitForSongCount(app, 2)
    expect(app.select(selectExport).status).toBe('finished')
  })
})
