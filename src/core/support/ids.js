import { v4 as createUuid } from 'uuid'

/** Ids need only be unique, not secret, so Math.random replaces the crypto API that Hermes lacks. */
export function createId () {
  return createUuid({ random: Uint8Array.from({ length: 16 }, () => Math.random() * 256) })
}
