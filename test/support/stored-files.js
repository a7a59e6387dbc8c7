// Reads the data directory independently of the app.
import { createHash } from 'node:crypto'
import { readFileSync, readdirSync, statSync, truncateSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import { listFiles } from './files.js'

export const getDocumentsPath = (app, ...segments) => path.join(app.phone.dataDirectory, 'documents', ...segments)
export const getCachePath = (app, ...segments) => path.join(app.phone.dataDirectory, 'cache', ...segments)

export function hashFile (filePath) {
  return createHash('sha256').update(readFileSync(filePath)).digest('hex')
}

/** Returns the hash of every file under `directory`, by path. */
export function hashFiles (directory) {
  return Object.fromEntries(listFiles(directory).map((filePath) => [filePath, hashFile(filePath)]))
}

export function readJson (filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'))
}

export function editJson (filePath, editFields) {
  writeFileSync(filePath, JSON.stringify(editFields(readJson(filePath))))
}

export function truncateToHalf (filePath) {
  truncateSync(filePath, Math.floor(statSync(filePath).size / 2))
}

function readSequence (slotPath) {
  try {
    return readJson(slotPath).sequence
  } catch {
    return -1
  }
}

/** Returns the absolute paths of the JSON files in `directory`, newest first and a truncated one last. */
function listSlotPaths (directory) {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => path.join(directory, fileName))
    .sort((first, second) => readSequence(second) - readSequence(first))
}

export const listSongSlotPaths = (app, songId) => listSlotPaths(getDocumentsPath(app, 'songs', songId))
export const readStoredSong = (app, songId) => readJson(listSongSlotPaths(app, songId)[0]).content
