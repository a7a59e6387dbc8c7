// The app's store and sagas on a virtual phone with the real engine, without any views.
import { selectIsLoaded } from '#core/app/index.js'
import { startStore } from '#core/store.js'
import { createVirtualPhone } from '#dev/phone/virtual-phone.js'

import { createTemporaryDirectory, registerCleanup } from './cleanup.js'
import { waitUntil } from './wait-until.js'

export function createTestPhone (dataDirectory = createTemporaryDirectory()) {
  const phone = createVirtualPhone({ dataDirectory })
  registerCleanup(phone.stopServices)
  return phone
}

/** Resolves once the library has loaded. */
export async function launchTestApp (phone = createTestPhone()) {
  const services = await phone.startServices()
  const { store, rootTask } = startStore(services)
  registerCleanup(() => rootTask.cancel())

  const select = (selector, ...args) => selector(store.getState(), ...args)
  const waitForState = (selector, ...args) => waitUntil(() => select(selector, ...args))
  await waitForState(selectIsLoaded)
  return { phone, services, store, rootTask, dispatch: store.dispatch, select, waitForState }
}
