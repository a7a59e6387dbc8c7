// Resources that are released after the current test, newest first.
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

const cleanupCallbacks = []

export function registerCleanup (callback) {
  cleanupCallbacks.push(callback)
}

export async function runCleanups (callbacks = cleanupCallbacks) {
  while (callbacks.length > 0) await callbacks.pop()()
}

/** Keeps the resources created so far beyond the current test. Returns the function that releases them. */
export function detachCleanups () {
  const callbacks = cleanupCallbacks.splice(0)
  return () => runCleanups(callbacks)
}

export function createTemporaryDirectory () {
  const directory = mkdtempSync(path.join(tmpdir(), 'truetake-test-'))
  registerCleanup(() => rmSync(directory, { recursive: true, force: true, maxRetries: 3 }))
  return directory
}

/** Returns the path of `fileName` in a new temporary directory. */
export function createTemporaryPath (fileName) {
  return path.join(createTemporaryDirectory(), fileName)
}
