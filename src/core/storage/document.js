// Versioned JSON: every stored file and the backup manifest is an object with `formatVersion`.
import { createCodedError } from '#core/errors.js'

const FORMAT_VERSION = 1

/** Validates before it serialises, so that nothing is ever written that could not be read again. */
export function serializeDocument (fields, schema) {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...schema.parse(fields) })
}

/** Returns `{ fields }`, or `{ error }` with the code NEWER_FORMAT or CORRUPT_DOCUMENT. */
export function parseDocument (json, schema) {
  try {
    const { formatVersion, ...fields } = JSON.parse(json)
    if (formatVersion === FORMAT_VERSION) return { fields: schema.parse(fields) }
    const code = formatVersion > FORMAT_VERSION ? 'NEWER_FORMAT' : 'CORRUPT_DOCUMENT'
    return { error: createCodedError(code, `formatVersion is ${formatVersion}; expected ${FORMAT_VERSION}`) }
  } catch (error) {
    return { error: createCodedError('CORRUPT_DOCUMENT', error.message) }
  }
}
