import { setTimeout as sleep } from 'node:timers/promises'

const POLL_INTERVAL_MS = 5

/** Resolves with the first truthy result of `getValue`, which may be async. */
export async function waitUntil (getValue, timeoutMs = 30000) {
  const deadlineMs = performance.now() + timeoutMs
  while (performance.now() < deadlineMs) {
    const value = await getValue()
    if (value) return value
    await sleep(POLL_INTERVAL_MS)
  }
  throw new Error(`${getValue} was still falsy after timeoutMs ${timeoutMs}`)
}
