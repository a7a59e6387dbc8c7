// The virtual phone's services must refuse what a real phone refuses, or the other tests prove nothing about one.
import { existsSync, readFileSync, writeFileSync } from 'node:fs'

import { createTemporaryPath } from '#test/support/cleanup.js'
import { createTestPhone } from '#test/support/test-app.js'
import { writeToneBeat } from '#test/support/user-actions.js'

async function startPhone () {
  const phone = createTestPhone(createTemporaryPath('data'))
  const services = await phone.startServices()
  const filePath = `${services.fileSystem.documentsDirectory}/file.json`
  writeFileSync(filePath, 'old')
  return { phone, ...services, filePath }
}

test('movePath refuses an existing destination', async () => {
  const { fileSystem, filePath } = await startPhone()
  await fileSystem.writeText(`${filePath}.new`, 'new')
  await expect(fileSystem.movePath(`${filePath}.new`, filePath)).rejects.toMatchObject({ code: 'EEXIST' })
})

test('writeText does not create a missing directory', async () => {
  const { fileSystem } = await startPhone()
  await expect(fileSystem.writeText(`${fileSystem.documentsDirectory}/missing/file.json`, '')).rejects.toMatchObject({ code: 'ENOENT' })
})

test('writeText on a full disk destroys the old content', async () => {
  const { phone, fileSystem, filePath } = await startPhone()
  await phone.configureDevice({ writableByteCount: 0 })
  await expect(fileSystem.writeText(filePath, 'new')).rejects.toMatchObject({ code: 'NO_SPACE' })
  expect(readFileSync(filePath, 'utf8')).toBe('')
})

test('makeDirectory on a full disk fails unless the directory exists', async () => {
  const { phone, fileSystem } = await startPhone()
  await phone.configureDevice({ writableByteCount: 0 })
  await fileSystem.makeDirectory(fileSystem.documentsDirectory)
  await expect(fileSystem.makeDirectory(`${fileSystem.documentsDirectory}/new`)).rejects.toMatchObject({ code: 'NO_SPACE' })
})

test('readText refuses invalid UTF-8', async () => {
  const { fileSystem, filePath } = await startPhone()
  writeFileSync(filePath, Buffer.from([0xf0, 0x9f]))
  await expect(fileSystem.readText(filePath)).rejects.toMatchObject({ code: 'ERR_ENCODING_INVALID_ENCODED_DATA' })
})

test.each(['readText', 'writeText', 'hasPath', 'listDirectory', 'makeDirectory', 'movePath', 'removePath'])(
  '%s refuses a path outside the data directory',
  async (method) => {
    const { phone: { dataDirectory }, fileSystem } = await startPhone()
    for (const outsidePath of [`${dataDirectory}/../outside`, `${dataDirectory}-sibling/file`, 'documents/relative']) {
      await expect(fileSystem[method](outsidePath, `${dataDirectory}/destination`)).rejects.toMatchObject({ code: 'INVALID_ARGUMENT' })
    }
  }
)

test('shareFile refuses a file outside the cache directory', async () => {
  const { share, filePath } = await startPhone()
  await expect(share.shareFile({ path: filePath })).rejects.toMatchObject({ code: 'INVALID_ARGUMENT' })
})

test('the copy of a picked file has no extension', async () => {
  const { documentPicker } = await startPhone()
  expect((await documentPicker.copyToCache(writeToneBeat())).path).toMatch(/\/[^./]+$/)
})

test('a force-closed app changes no file', async () => {
  const { phone, fileSystem, filePath } = await startPhone()
  await phone.stopServices()
  fileSystem.removePath(filePath)
  await phone.waitForFileOperations()
  expect(existsSync(filePath)).toBe(true)
})
