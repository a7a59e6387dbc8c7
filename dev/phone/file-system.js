// The `fileSystem` service on Node, as strict as the stricter phone and confined to the data directory.
import { existsSync } from 'node:fs'
import fs from 'node:fs/promises'
import path from 'node:path'

import { createCodedError } from '#core/errors.js'

// A directory takes one block of the disk.
const DIRECTORY_BYTE_COUNT = 4096

/** Returns `filePath`, or throws unless it is an absolute path inside `directory`. */
export function confinePath (directory, filePath) {
  if (path.isAbsolute(filePath) && path.resolve(filePath).startsWith(directory + path.sep)) return filePath
  throw createCodedError('INVALID_ARGUMENT', `path "${filePath}" is outside ${directory}`)
}

/** `getVirtualFreeByteCount` resolves with the room on the virtual disk, or null if it has no limit. */
export function createNodeFileSystem (dataDirectory, getVirtualFreeByteCount) {
  const confine = (filePath) => confinePath(dataDirectory, filePath)

  async function getFreeByteCount () {
    const { bavail, bsize } = await fs.statfs(dataDirectory)
    return await getVirtualFreeByteCount() ?? bavail * bsize
  }

  async function requireFreeSpace (byteCount) {
    if (byteCount > await getFreeByteCount()) throw createCodedError('NO_SPACE', `no room for ${byteCount} bytes`)
  }

  async function writeText (filePath, text) {
    // Android truncates the file before it writes, so a crash or a full disk destroys the old content.
    await fs.writeFile(confine(filePath), '')
    await requireFreeSpace(Buffer.byteLength(text))
    await fs.writeFile(filePath, text)
  }

  async function describeEntry (directory, entry) {
    // The engine may rename a temporary file between the listing and this call.
    const { size } = await fs.stat(path.join(directory, entry.name)).catch(() => ({ size: 0 }))
    return { name: entry.name, isDirectory: entry.isDirectory(), byteCount: entry.isDirectory() ? 0 : size }
  }

  async function listDirectory (directory) {
    if (!existsSync(confine(directory))) return []
    const entries = await fs.readdir(directory, { withFileTypes: true })
    return Promise.all(entries.map((entry) => describeEntry(directory, entry)))
  }

  async function makeDirectory (directory) {
    if (!existsSync(confine(directory))) await requireFreeSpace(DIRECTORY_BYTE_COUNT)
    await fs.mkdir(directory, { recursive: true })
  }

  async function movePath (source, destination) {
    if (existsSync(confine(destination))) throw createCodedError('EEXIST', `destination "${destination}" already exists`)
    await fs.rename(confine(source), destination)
  }

  return {
    documentsDirectory: path.join(dataDirectory, 'documents'),
    cacheDirectory: path.join(dataDirectory, 'cache'),
    // iOS refuses text that is not valid UTF-8.
    readText: async (filePath) => new TextDecoder('utf-8', { fatal: true }).decode(await fs.readFile(confine(filePath))),
    writeText,
    hasPath: async (filePath) => existsSync(confine(filePath)),
    listDirectory,
    makeDirectory,
    movePath,
    removePath: async (filePath) => fs.rm(confine(filePath), { recursive: true, force: true }),
    getFreeByteCount
  }
}
