// The preview in a touch-screen page of a phone's size, with the virtual phone's controls.
import { randomUUID } from 'node:crypto'

import { registerCleanup } from '#test/support/cleanup.js'
import { writeWav } from '#test/support/wav-file.js'

export const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } }
export const SMALL_PHONE = { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } }

// The first load after `npm ci` also bundles the libraries.
const LOAD_TIMEOUT_MS = 180000

/** Resolves with `{ page, session, consoleErrors, launchApp, controlPhone, setMicrophone, setScreen }`. `session` speaks the DevTools protocol. */
export async function openPhonePage ({ url, browser, dataDirectory }, contextOptions = {}) {
  const context = await browser.newContext({ isMobile: true, hasTouch: true, reducedMotion: 'reduce', viewport: LARGE_PHONE.viewport, ...contextOptions })
  registerCleanup(() => context.close())
  const page = await context.newPage()
  const session = await context.newCDPSession(page)
  const consoleErrors = []
  page.on('pageerror', (error) => consoleErrors.push(error.stack))
  page.on('console', (message) => message.type() === 'error' && consoleErrors.push(message.text()))

  async function setScreen ({ viewport, insets }) {
    await page.setViewportSize(viewport)
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets })
  }

  /** Loading the page again is a force-close and a relaunch. */
  async function launchApp () {
    await page.goto(url, { timeout: LOAD_TIMEOUT_MS })
    await page.getByRole('heading').first().waitFor({ timeout: LOAD_TIMEOUT_MS })
  }

  /** Calls a control of the virtual phone, as the panel beside the preview does. */
  function controlPhone (method, ...args) {
    // A string, because Jest would rewrite the dynamic import in a function.
    return page.evaluate(`(async (method, args) => {
      const { connectToPhone } = await import('/connection.js')
      window.phoneControls ??= await connectToPhone('controls')
      return window.phoneControls.createRemoteService('phone', [method])[method](...args)
    })(${JSON.stringify(method)}, ${JSON.stringify(args)})`)
  }

  /** The microphone hears `samples`, at 44.1 kHz, once from the start of each recording. */
  function setMicrophone (samples) {
    const microphonePath = writeWav([samples], { path: `${dataDirectory}/${randomUUID()}.wav` })
    return controlPhone('configureDevice', { microphonePath, isMicrophoneRepeated: false })
  }

  await setScreen(LARGE_PHONE)
  return { page, session, consoleErrors, launchApp, controlPhone, setMicrophone, setScreen }
}
