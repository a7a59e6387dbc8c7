// One launch of the app. Node cannot stop the sagas of a force-closed app at once, as the end of a real process does,
// so from then on their service calls do nothing and never settle.
import { once } from 'node:events'
import { setImmediate } from 'node:timers/promises'

function wrapMethods (service, wrapMethod) {
  return Object.fromEntries(Object.entries(service).map(([name, value]) => [name, typeof value === 'function' ? wrapMethod(value) : value]))
}

export function createAppProcess () {
  const pendingCalls = new Set()
  const controller = new AbortController()

  const guardMethod = (method) => (...args) => controller.signal.aborted ? new Promise(() => {}) : method(...args)

  const trackMethod = (method) => (...args) => {
    const pendingCall = method(...args).finally(() => pendingCalls.delete(pendingCall))
    pendingCalls.add(pendingCall)
    return pendingCall
  }

  return {
    guardEngine: ({ addListener, close, ...methods }) => ({ addListener, close, ...wrapMethods(methods, guardMethod) }),
    guardFileService: (service) => wrapMethods(service, (method) => guardMethod(trackMethod(method))),
    terminate: () => controller.abort(),
    termination: once(controller.signal, 'abort'),

    /** Also waits for the calls that the app makes as soon as an earlier one settles. */
    async waitForFileOperations () {
      do {
        await Promise.allSettled(pendingCalls)
        await setImmediate()
      } while (pendingCalls.size > 0)
    }
  }
}
