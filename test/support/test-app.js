// The app's store and sagas on a virtual phone with the real engine, without any views.
import { selectIsLoaded } from '#core/app/index.js'
import { startStore } from '#core/store.js'
import { createVirtualPhone } from '#dev/phone/virtual-phone.js'

import { createTemporaryDirectory, registerCleanup } from './cleanup.js'
import { IS_STRESS_RUN } from './stress-run.js'
import { waitUntil } from './wait-until.js'

// The stress run waits for files of several gigabytes.
const STATE_TIMEOUT_MS = IS_STRESS_RUN ? 600000 : 30000

export function createTestPhone (dataDirectory = createTemporaryDirectory()) {
  const phone = createVirtualPhone({ dataDirectory })
  registerCleanup(phone.stopServices)
  return phone
}

/**
 * Resolves once the library has loaded. An app that is running on `phone` is force-closed, without a last save.
 * `prepareServices` can change the services before the app first uses them.
 */
export async function launchTestApp (phone = createTestPhone(), { prepareServices = () => {} } = {}) {
  const services = await phone.startServices()
  prepareServices(services)
  const { store, rootTask } = startStore(services)
  registerCleanup(() => rootTask.cancel())

  const select = (selector, ...args) => selector(store.getState(), ...args)
  const waitForState = (selector, ...args) => waitUntil(() => select(selector, ...args), STATE_TIMEOUT_MS)
  await waitForState(selectIsLoaded)
  return { phone, services, store, rootTask, dispatch: store.dispatch, select, waitForState }
}

/** Switches to another app, which saves every change, and resolves once no file is being written. */
export async function leaveTestApp ({ phone }) {
  await phone.lockScreen()
  await phone.waitForFileOperations()
}

/** Leaves the app, force-closes it and resolves with the next launch. */
export async function relaunchTestApp (app, options) {
  await leaveTestApp(app)
  return launchTestApp(app.phone, options)
}
