// File operations that tests share.
import { readdirSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import { createTemporaryPath } from './cleanup.js'

/** The sorted absolute paths of all files under `directory`. */
export function listFiles (directory) {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort()
}

/** Writes `parts`, which are buffers or strings, to a new temporary file and returns its path. */
export function writeTemporaryFile (...parts) {
  const filePath = createTemporaryPath('file')
  writeFileSync(filePath, Buffer.concat(parts.map((part) => Buffer.from(part))))
  return filePath
}
