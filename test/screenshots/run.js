// Usage: npm run screenshots -- [NAME_PATTERN]
// Captures every state of every screen into screenshots/, on two phones and with large text.
import { cpSync, rmSync } from 'node:fs'
import path from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'

import { PROJECT_DIRECTORY, buildAddon } from '#dev/engine/build-addon.js'
import { LARGE_PHONE, SMALL_PHONE, openPhonePage } from '#test/support/browser/phone-page.js'
import { startPreview } from '#test/support/browser/preview-process.js'
import { runCleanups } from '#test/support/cleanup.js'

import { buildExampleLibraries } from './example-libraries.js'
import { installMessageFilter } from './message-filters.js'
import { CALIBRATE_TOURS } from './states/calibrate.js'
import { EXPORT_TOURS } from './states/export.js'
import { SETTINGS_TOURS } from './states/settings.js'
import { SONGS_TOURS } from './states/songs.js'
import { STUDIO_TOURS } from './states/studio.js'

// A tour is { name, library, launchFilter?, visitStates }. It launches the app once and captures several states.
const TOURS = [...SONGS_TOURS, ...STUDIO_TOURS, ...EXPORT_TOURS, ...CALIBRATE_TOURS, ...SETTINGS_TOURS]

const SCREENS = [
  { name: '390x844', ...LARGE_PHONE, textScale: '100%' },
  { name: '360x640', ...SMALL_PHONE, textScale: '100%' },
  { name: '360x640-large-text', ...SMALL_PHONE, textScale: '130%' }
]
// Icons and the text that sets allowFontScaling to false, which react-native-web ignores.
const UNSCALED_TEXT_SELECTOR = '[aria-hidden][dir], [data-testid=clock], [data-testid=display-text]'
const SETTLE_MS = 600

async function resetPhone (phone, { dataDirectory }, documentsDirectory) {
  await phone.controlPhone('setIsMicrophoneAllowed', true)
  await phone.controlPhone('configureDevice', {
    route: { type: 'wired', name: 'Wired headphones' },
    microphonePath: path.join(dataDirectory, 'microphone.wav'),
    writableByteCount: -1,
    clockLimitMs: -1,
    clockSpeed: 20
  })
  await phone.page.goto('about:blank')
  rmSync(path.join(dataDirectory, 'documents'), { recursive: true, maxRetries: 3 })
  cpSync(documentsDirectory, path.join(dataDirectory, 'documents'), { recursive: true })
}

async function captureScreens (namePattern) {
  const [preview, libraries] = await Promise.all([startPreview(), buildExampleLibraries()])
  const phone = await openPhonePage(preview, { deviceScaleFactor: 2 })
  const setMessageFilter = await installMessageFilter(phone.page)
  await phone.launchApp()

  for (const screen of SCREENS) {
    /** Waits for `expectedText`, if given, and saves the screen. */
    async function captureState (stateName, expectedText) {
      if (expectedText) await phone.page.getByText(expectedText).first().waitFor()
      await sleep(SETTLE_MS)
      await phone.page.screenshot({ path: path.join(PROJECT_DIRECTORY, 'screenshots', screen.name, `${stateName}.png`) })
      console.log(`screenshots/${screen.name}/${stateName}.png`)
    }

    for (const { name: tourName, library, launchFilter, visitStates } of TOURS.filter(({ name }) => namePattern.test(`${screen.name}/${name}`))) {
      await resetPhone(phone, preview, libraries[library])
      await phone.setScreen(screen)
      setMessageFilter(launchFilter)
      await phone.launchApp()
      await phone.page.addStyleTag({ content: `#root { text-size-adjust: ${screen.textScale} } ${UNSCALED_TEXT_SELECTOR} { text-size-adjust: 100% }` })
      await visitStates({ ...phone, setMessageFilter, captureState }).catch((error) => {
        console.error(error)
        process.exitCode = 1
        return captureState(`failed-${tourName}`)
      })
    }
  }
  const unexpectedErrors = phone.consoleErrors.filter((text) => !text.includes('injected'))
  if (unexpectedErrors.length > 0) throw new Error(`the page logged errors:\n${[...new Set(unexpectedErrors)].join('\n')}`)
}

buildAddon()
try {
  await captureScreens(new RegExp(process.argv[2] ?? ''))
} finally {
  await runCleanups()
}
