// A crash-safe document. The phones offer no atomic replacement of a file, so writes alternate between
// two slot files that hold a sequence number, and the newest valid one is read.
import { z } from 'zod'

import { createCodedError } from '#core/errors.js'

import { parseDocument, serializeDocument } from './document.js'

const envelopeSchema = z.object({ sequence: z.int().min(0), content: z.unknown() })

/** A revision is `{ sequence, content }`. Each write must use the sequence after that of the last successful one. */
export function createSlotFiles (fileSystem, baseName, contentSchema) {
  const revisionSchema = envelopeSchema.extend({ content: contentSchema })
  const slotNames = [`${baseName}-0.json`, `${baseName}-1.json`]

  /** `fileNames` is the listing of `directory`. Resolves with `{ revision, hasInvalidSlot }`, or throws NEWER_FORMAT or CORRUPT_DOCUMENT. */
  async function readRevision (directory, fileNames) {
    const presentNames = slotNames.filter((slotName) => fileNames.includes(slotName))
    // A slot that was cut in the middle of a character cannot be decoded, which makes it one more invalid slot.
    const texts = await Promise.all(presentNames.map((slotName) => fileSystem.readText(`${directory}/${slotName}`).catch(() => '')))
    const results = texts.map((text) => parseDocument(text, envelopeSchema))

    const newerFormatResult = results.find(({ error }) => error?.code === 'NEWER_FORMAT')
    if (newerFormatResult) throw newerFormatResult.error
    const envelopes = results.flatMap(({ fields }) => fields ?? []).sort((first, second) => second.sequence - first.sequence)
    // Validation is the slowest part of a launch, so the older content is validated only if the newer is invalid.
    for (const [rejectedCount, { sequence, content }] of envelopes.entries()) {
      const { success, data } = contentSchema.safeParse(content)
      if (success) return { revision: { sequence, content: data }, hasInvalidSlot: rejectedCount > 0 || envelopes.length < presentNames.length }
    }
    throw createCodedError('CORRUPT_DOCUMENT', `${directory} has no valid ${baseName} file`)
  }

  async function writeRevision (directory, revision) {
    const json = serializeDocument(revision, revisionSchema)
    try {
      await fileSystem.writeText(`${directory}/${slotNames[revision.sequence % 2]}`, json)
    } catch (error) {
      // The phones' own error codes differ, and have no screen text.
      throw error.code === 'NO_SPACE' ? error : createCodedError('IO_FAILED', error.message)
    }
  }

  return { readRevision, writeRevision }
}
