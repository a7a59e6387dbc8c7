// Vite bundles the libraries on its first start. Doing that once here keeps the test files from racing to do it.
import { openPhonePage } from '#test/support/browser/phone-page.js'
import { startPreview } from '#test/support/browser/preview-process.js'
import { runCleanups } from '#test/support/cleanup.js'

export default async function bundleLibraries () {
  try {
    const phone = await openPhonePage(await startPreview())
    await phone.launchApp()
  } finally {
    await runCleanups()
  }
}
