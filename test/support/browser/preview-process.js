// Runs `npm run dev` on the virtual device, and Chromium to look at it.
import { execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'
import { createInterface } from 'node:readline'

import { chromium } from 'playwright-core'

import { PROJECT_DIRECTORY } from '#dev/engine/build-addon.js'
import { createTemporaryDirectory, registerCleanup } from '#test/support/cleanup.js'

/** Resolves with the preview's URL. */
export async function startPreviewServer (dataDirectory, nodeEnvironment = 'development') {
  const args = [path.join(PROJECT_DIRECTORY, 'dev/start-preview.js'), '--port', '0', '--data', dataDirectory, '--virtual-device']
  const server = spawn(process.execPath, args, { stdio: ['ignore', 'pipe', 'inherit'], env: { ...process.env, NODE_ENV: nodeEnvironment } })
  const exit = once(server, 'exit')
  registerCleanup(() => {
    server.kill('SIGKILL')
    return exit
  })
  for await (const line of createInterface({ input: server.stdout })) {
    const url = line.match(/http:\S+/)?.[0]
    if (url) return url
  }
  throw new Error('the preview exited before it printed its URL')
}

async function launchChromium () {
  const executablePath = process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim()
  // Skia needs WebGL, which a machine without a GPU gets from SwiftShader.
  const browser = await chromium.launch({ executablePath, args: ['--enable-unsafe-swiftshader'] })
  registerCleanup(() => browser.close())
  return browser
}

/** Resolves with `{ url, browser, dataDirectory }`. Both processes end with the current test. */
export async function startPreview ({ dataDirectory = createTemporaryDirectory(), nodeEnvironment } = {}) {
  const [url, browser] = await Promise.all([startPreviewServer(dataDirectory, nodeEnvironment), launchChromium()])
  return { url, browser, dataDirectory }
}
