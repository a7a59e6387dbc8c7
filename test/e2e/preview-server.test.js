import { spawnSync } from 'node:child_process'
import { once } from 'node:events'

import { WebSocket } from 'ws'

import { PROJECT_DIRECTORY } from '#dev/engine/build-addon.js'
import { decodeBatch, encodeBatch } from '#dev/preview/message-batches.js'
import { startPreviewServer } from '#test/support/browser/preview-process.js'
import { createTemporaryDirectory, detachCleanups, registerCleanup } from '#test/support/cleanup.js'
import { writeToneBeat } from '#test/support/user-actions.js'

const OTHER_ORIGIN = 'http://localhost:1'
let ownOrigin
let stopServer

beforeAll(async () => {
  ownOrigin = new URL(await startPreviewServer(createTemporaryDirectory())).origin
  stopServer = detachCleanups()
})

afterAll(() => stopServer())

async function callProcedure ({ origin = ownOrigin, serviceName, method, args }) {
  const socket = new WebSocket(`${ownOrigin}/phone/app`, { origin })
  await once(socket, 'open')
  registerCleanup(() => socket.terminate())
  socket.send(encodeBatch([{ requestId: 1, serviceName, method, args }]))
  const [data] = await once(socket, 'message')
  return decodeBatch(data)[0]
}

test('listens on loopback only', () => {
  expect(new URL(ownOrigin).hostname).toBe('127.0.0.1')
})

test('refuses a socket from another origin', async () => {
  await expect(callProcedure({ origin: OTHER_ORIGIN })).rejects.toThrow('403')
})

test('refuses an upload from another origin', async () => {
  const response = await fetch(`${ownOrigin}/phone/upload`, { method: 'POST', headers: { origin: OTHER_ORIGIN }, body: 'data' })
  expect(response.status).toBe(403)
})

test('refuses to download a file outside the data directory', async () => {
  const response = await fetch(`${ownOrigin}/phone/download`, { method: 'POST', headers: { origin: ownOrigin }, body: writeToneBeat() })
  expect(await response.text()).toContain('is outside')
})

test('refuses a file-system path outside the data directory', async () => {
  const { error } = await callProcedure({ serviceName: 'fileSystem', method: 'readText', args: [writeToneBeat()] })
  expect(error.message).toContain('is outside')
})

test('refuses an engine path outside the data directory', async () => {
  const { error } = await callProcedure({ serviceName: 'audioEngine', method: 'startCall', args: [1, 'mixPlay', [{ beat: { path: writeToneBeat() } }]] })
  expect(error.message).toContain('is outside')
})

test('names the build tools that are missing', () => {
  const { stderr } = spawnSync(process.execPath, [`${PROJECT_DIRECTORY}/dev/start-preview.js`], { encoding: 'utf8', env: { PATH: createTemporaryDirectory() } })
  expect(stderr).toMatch(/CMake .* a C\+\+ compiler/)
})
