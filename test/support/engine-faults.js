// Interrupts an engine call at a known point, by stalling its first write on the virtual disk.
import { existsSync } from 'node:fs'

import { listFiles } from './files.js'
import { waitUntil } from './wait-until.js'

const MAX_STALL_MS = 60000

/** Runs `interruptCall(promise)` once the call has created a file under `directory`, and settles as the call does. */
export async function interruptDuringWrite (audioEngine, directory, startCall, interruptCall) {
  await audioEngine.injectDeviceFault({ type: 'diskStall', durationMs: MAX_STALL_MS })
  const promise = startCall()
  await waitUntil(() => existsSync(directory) && listFiles(directory).length > 0)
  await interruptCall(promise)
  const [result] = await Promise.all([promise, audioEngine.injectDeviceFault({ type: 'diskStall', durationMs: 0 })])
  return result
}

export function cancelDuringWrite (audioEngine, directory, startCall) {
  return interruptDuringWrite(audioEngine, directory, startCall, ({ callId }) => audioEngine.cancelCall(callId))
}
