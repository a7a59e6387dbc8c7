import { randomUUID } from 'node:crypto'
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { dirname } from 'node:path'
import { pathToFileURL } from 'node:url'

import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs'
import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker'

import { documentPicker } from '#services/document-picker.js'

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }))
jest.mock('@dr.pogodin/react-native-fs', () => require('./fake-native-fs.js').createFakeNativeFs())
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED', IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS' },
  types: { audio: 'public.audio', video: 'public.movie', zip: 'public.zip-archive' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(async () => [{ uri: 'content://media/7', name: null, size: 3 }]),
  saveDocuments: jest.fn(async () => [{ uri: 'content://downloads/8', error: null }])
}))

const CANCELLATION_CODES = ['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS']
const FULL_DISK_MESSAGE = 'write failed: ENOSPC (No space left on device)'

function createError (code) {
  return Object.assign(new Error(code), { code })
}

describe('picking', () => {
  test('returns the URI and the name, which may be null', async () => {
    expect(await documentPicker.pickAudioFile()).toEqual({ uri: 'content://media/7', name: null })
  })

  test('offers audio and video for a beat, in the default import mode', async () => {
    await documentPicker.pickAudioFile()
    expect(pick).toHaveBeenLastCalledWith({ type: ['public.audio', 'public.movie'] })
  })

  test('offers zip files for a backup', async () => {
    await documentPicker.pickBackupFile()
    expect(pick).toHaveBeenLastCalledWith({ type: ['public.zip-archive'] })
  })

  test.each(CANCELLATION_CODES)('returns null on %s', async (code) => {
    pick.mockRejectedValueOnce(createError(code))
    expect(await documentPicker.pickAudioFile()).toBeNull()
  })

  test.each(['UNABLE_TO_OPEN_FILE_TYPE', 'NULL_PRESENTER'])('rejects on %s', async (code) => {
    pick.mockRejectedValueOnce(createError(code))
    await expect(documentPicker.pickAudioFile()).rejects.toMatchObject({ code })
  })
})

describe('copyToCache', () => {
  // Like the library, it resolves on failure and leaves the partial copy behind.
  function mockLocalCopy (copyError) {
    keepLocalCopy.mockImplementationOnce(async ({ files: [{ fileName }] }) => {
      const path = `${CachesDirectoryPath}/${randomUUID().toUpperCase()}/${fileName}`
      mkdirSync(dirname(path))
      writeFileSync(path, 'audio')
      return [copyError ? { status: 'error', copyError } : { status: 'success', localUri: pathToFileURL(path).href }]
    })
  }

  test('returns the decoded path of the copy', async () => {
    mockLocalCopy()
    const { path } = await documentPicker.copyToCache('content://media/7')
    expect(readFileSync(path, 'utf8')).toBe('audio')
  })

  test('leaves only the returned directory, inside picked/', async () => {
    mockLocalCopy()
    const { path, directory } = await documentPicker.copyToCache('content://media/7')
    expect([dirname(path), dirname(directory)]).toEqual([directory, `${CachesDirectoryPath}/picked`])
    expect(readdirSync(CachesDirectoryPath)).toEqual(['picked'])
  })

  test('rejects when the library resolves with an error status', async () => {
    mockLocalCopy('Permission Denial')
    await expect(documentPicker.copyToCache('content://media/7')).rejects.toThrow('Permission Denial')
  })

  test('rejects with NO_SPACE on a full disk', async () => {
    mockLocalCopy(FULL_DISK_MESSAGE)
    await expect(documentPicker.copyToCache('content://media/7')).rejects.toMatchObject({ code: 'NO_SPACE' })
  })

  test('removes a partial copy and nothing else', async () => {
    mkdirSync(`${CachesDirectoryPath}/engine`)
    mockLocalCopy(FULL_DISK_MESSAGE)
    await expect(documentPicker.copyToCache('content://media/7')).rejects.toThrow()
    expect(readdirSync(CachesDirectoryPath)).toEqual(['engine'])
  })
})

describe('saveFile', () => {
  const file = { path: '/cache/C# beat.wav', fileName: 'C# beat.wav', mimeType: 'audio/wav' }

  test('saves a copy from an encoded URL', async () => {
    expect(await documentPicker.saveFile(file)).toBe(true)
    expect(saveDocuments).toHaveBeenLastCalledWith({
      sourceUris: ['file:///cache/C%23%20beat.wav'], fileName: 'C# beat.wav', mimeType: 'audio/wav', copy: true
    })
  })

  test.each(CANCELLATION_CODES)('returns false on %s', async (code) => {
    saveDocuments.mockRejectedValueOnce(createError(code))
    expect(await documentPicker.saveFile(file)).toBe(false)
  })

  test('rejects when the library resolves with an error', async () => {
    saveDocuments.mockResolvedValueOnce([{ error: 'No data was copied' }])
    await expect(documentPicker.saveFile(file)).rejects.toThrow('No data was copied')
  })

  test('rejects with NO_SPACE when the destination is full', async () => {
    saveDocuments.mockRejectedValueOnce(new Error(FULL_DISK_MESSAGE))
    await expect(documentPicker.saveFile(file)).rejects.toMatchObject({ code: 'NO_SPACE' })
  })
})
