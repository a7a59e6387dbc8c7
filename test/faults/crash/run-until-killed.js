import { execFile } from 'node:child_process'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'

import { createTemporaryDirectory } from '#test/support/cleanup.js'

const SCRIPT_PATH = fileURLToPath(new URL('./child-process.js', import.meta.url))

/** Closes the app on `phone` and runs it in a child process that dies by SIGKILL. Resolves with its reports, merged. */
export async function runUntilKilled (phone, request) {
  await phone.stopServices()
  const args = [SCRIPT_PATH, JSON.stringify({ dataDirectory: phone.dataDirectory, ...request })]
  // A killed process cannot remove its temporary files.
  const env = { ...process.env, TMPDIR: createTemporaryDirectory() }
  const { signal, stdout, stderr } = await promisify(execFile)(process.execPath, args, { env }).catch((error) => error)
  if (signal !== 'SIGKILL') throw new Error(`signal is ${signal}; expected SIGKILL\n${stderr}`)
  return Object.assign({}, ...stdout.split('\n').filter(Boolean).map((line) => JSON.parse(line)))
}
