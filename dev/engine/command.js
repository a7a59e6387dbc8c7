// The engine command: reads {"method","args"} lines from standard input and prints one result line for each.
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { createInterface } from 'node:readline'
import { parseArgs } from 'node:util'

import { buildAddon } from './build-addon.js'
import { createHostEngine } from './host-engine.js'

async function runLine (audioEngine, line) {
  try {
    const { method, args = [] } = JSON.parse(line)
    const startCpuUsage = process.cpuUsage()
    const startMs = performance.now()
    const result = await audioEngine.callCommand(method, args)
    const elapsedMs = performance.now() - startMs
    const { user, system } = process.cpuUsage(startCpuUsage)
    return { result, elapsedMs, cpuMs: (user + system) / 1000, maxRssKb: process.resourceUsage().maxRSS }
  } catch (error) {
    // Only a line that is not a JSON object fails without a code.
    return { error: { code: error.code ?? 'INVALID_ARGUMENT', message: error.message } }
  }
}

function convertBytesToArray (key, value) {
  return value instanceof Uint8Array ? Array.from(value) : value
}

const { values: options } = parseArgs({ options: { microphone: { type: 'string' } } })
buildAddon()

const cacheDirectory = mkdtempSync(path.join(tmpdir(), 'truetake-cache-'))
const audioEngine = createHostEngine({ cacheDirectory })
try {
  if (options.microphone) {
    // npm changes to the project directory and leaves the caller's in INIT_CWD.
    const microphonePath = path.resolve(process.env.INIT_CWD ?? '.', options.microphone)
    await audioEngine.configureVirtualDevice({ microphonePath })
  }
  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim()) console.log(JSON.stringify(await runLine(audioEngine, line), convertBytesToArray))
  }
} finally {
  audioEngine.close()
  rmSync(cacheDirectory, { recursive: true, force: true })
}
