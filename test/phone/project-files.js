// Reads the project's files by paths relative to its root.
import { existsSync, readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

import { XMLParser } from 'fast-xml-parser'

import { PROJECT_DIRECTORY } from '#dev/engine/build-addon.js'

export function resolvePath (relativePath) {
  return path.resolve(PROJECT_DIRECTORY, relativePath)
}

export function readText (relativePath) {
  return readFileSync(resolvePath(relativePath), 'utf8')
}

export function readJson (relativePath) {
  return JSON.parse(readText(relativePath))
}

/** Every element becomes an array, and every attribute a string under its own name. Throws on malformed XML. */
export function readXml (relativePath) {
  const isArray = (_name, _path, _isLeaf, isAttribute) => !isAttribute
  return new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '', isArray }).parse(readText(relativePath), true)
}

export function findFiles (directory, pattern) {
  return readdirSync(resolvePath(directory), { recursive: true })
    .map((name) => `${directory}/${name}`)
    .filter((filePath) => pattern.test(filePath))
}

export function findMissingPaths (relativePaths) {
  if (relativePaths.length === 0) throw new Error('relativePaths is empty; expected at least one path')
  return relativePaths.filter((relativePath) => !existsSync(resolvePath(relativePath)))
}

/** Returns the first group of each match of `pattern`, which has the g flag. */
export function findCaptures (text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1])
}
