import * as nativeFs from '@dr.pogodin/react-native-fs'
import { Platform } from 'react-native'

import { fileSystem } from '#services/file-system.js'

jest.mock('react-native', () => ({ Platform: {} }))
jest.mock('@dr.pogodin/react-native-fs', () => require('./fake-native-fs.js').createFakeNativeFs())

const MEGABYTE = 1024 * 1024

const directory = fileSystem.documentsDirectory
const path = `${directory}/song.json`
// iOS reports every failed write with this code.
const writeError = Object.assign(new Error('no such file or directory'), { code: 'ENOENT' })

test('writes and reads UTF-8 text at a path that is not percent-decoded', async () => {
  await fileSystem.writeText(`${directory}/C# 100%25.json`, 'Café 🎤')
  expect(await fileSystem.readText(`${directory}/C# 100%25.json`)).toBe('Café 🎤')
  expect(await fileSystem.listDirectory(directory)).toMatchObject([{ name: 'C# 100%25.json' }])
})

test('lists files with their sizes, and directories', async () => {
  await fileSystem.writeText(path, '12345')
  await fileSystem.makeDirectory(`${directory}/takes/1`)
  expect(await fileSystem.listDirectory(directory)).toEqual([
    { name: 'song.json', isDirectory: false, byteCount: 5 },
    { name: 'takes', isDirectory: true, byteCount: 0 }
  ])
})

test('lists a missing directory as empty', async () => {
  expect(await fileSystem.listDirectory(`${directory}/missing`)).toEqual([])
})

test('removes a directory with its content', async () => {
  await fileSystem.makeDirectory(`${directory}/takes/1`)
  await fileSystem.removePath(`${directory}/takes`)
  expect(await fileSystem.hasPath(`${directory}/takes`)).toBe(false)
})

test('resolves when the path to remove is missing', async () => {
  await expect(fileSystem.removePath(path)).resolves.toBeUndefined()
})

test('excludes a new directory from iCloud backup', async () => {
  await fileSystem.makeDirectory(`${directory}/songs`)
  expect(nativeFs.mkdir).toHaveBeenLastCalledWith(`${directory}/songs`, { NSURLIsExcludedFromBackupKey: true })
})

test('moves a file', async () => {
  await fileSystem.writeText(`${path}.new`, 'new')
  await fileSystem.movePath(`${path}.new`, path)
  expect(await fileSystem.listDirectory(directory)).toMatchObject([{ name: 'song.json' }])
})

test('rejects a move onto an existing file, which Android would overwrite', async () => {
  await fileSystem.writeText(path, 'old')
  await fileSystem.writeText(`${path}.new`, 'new')
  await expect(fileSystem.movePath(`${path}.new`, path)).rejects.toMatchObject({ code: 'EEXIST' })
  expect(await fileSystem.readText(path)).toBe('old')
})

test.each([
  ['ios', 130, 130],
  ['android', 130, 2],
  ['android', 100, 0]
])('on %s, of %d MB of free space the app can use %d', async (platform, freeMegabytes, expectedMegabytes) => {
  Platform.OS = platform
  nativeFs.getFSInfo.mockResolvedValueOnce({ freeSpace: freeMegabytes * MEGABYTE })
  expect(await fileSystem.getFreeByteCount()).toBe(expectedMegabytes * MEGABYTE)
})

describe.each([
  ['writeText', 'writeFile'],
  ['makeDirectory', 'mkdir'],
  ['movePath', 'moveFile']
])('a failed %s', (method, nativeMethod) => {
  beforeEach(() => { nativeFs[nativeMethod].mockRejectedValueOnce(writeError) })

  test('rejects with NO_SPACE when the disk is nearly full', async () => {
    nativeFs.getFSInfo.mockResolvedValueOnce({ freeSpace: 10 * MEGABYTE })
    await expect(fileSystem[method](path, `${path}.new`)).rejects.toMatchObject({ code: 'NO_SPACE' })
  })

  test('keeps its error when there is space', async () => {
    await expect(fileSystem[method](path, `${path}.new`)).rejects.toBe(writeError)
  })
})
