// Holds or changes the virtual phone's messages to the app, to show states that are brief or that the engine never produces.
// A filter returns the message to deliver, or null to drop it.
import { decodeBatch, encodeBatch } from '#dev/preview/message-batches.js'

/** Resolves with a function that sets the filter. The filter also gets the method that the message answers. */
export async function installMessageFilter (page) {
  let filterMessage = null
  await page.routeWebSocket('**/phone/app', (appSocket) => {
    const phoneSocket = appSocket.connectToServer()
    const methodsByRequestId = new Map()
    const methodsByCallId = new Map()
    const getMethod = (message) => methodsByRequestId.get(message.requestId) ?? methodsByCallId.get(message.event?.payload?.callId)
    appSocket.onMessage((data) => {
      for (const { requestId, method, args } of decodeBatch(data)) {
        methodsByRequestId.set(requestId, method)
        if (method === 'startCall') methodsByCallId.set(args[0], args[1])
      }
      phoneSocket.send(data)
    })
    phoneSocket.onMessage((data) => {
      const messages = decodeBatch(data).map((message) => filterMessage ? filterMessage(message, getMethod(message)) : message)
      appSocket.send(Buffer.from(encodeBatch(messages.filter(Boolean))))
    })
  })
  return (newFilter) => { filterMessage = newFilter }
}

function replaceCompletion (targetMethod, createEvent) {
  return (message, method) => {
    const isTarget = method === targetMethod && message.event?.eventName === 'completion'
    return isTarget ? { ...message, event: createEvent(message.event.payload) } : message
  }
}

export function holdEngineCall (method) {
  return replaceCompletion(method, ({ callId }) => ({ eventName: 'progress', payload: { callId, fraction: 0.62 } }))
}

export function failEngineCall (method, code) {
  return replaceCompletion(method, ({ callId }) => ({ eventName: 'completion', payload: { callId, error: { code, message: 'injected' } } }))
}

export function changeEngineResult (method, changes) {
  return replaceCompletion(method, ({ callId, result }) => ({ eventName: 'completion', payload: { callId, result: { ...result, ...changes } } }))
}

export function holdRequest (targetMethod) {
  return (message, method) => method === targetMethod ? null : message
}

export function failRequest (targetMethod) {
  return (message, method) => method === targetMethod ? { requestId: message.requestId, error: { message: 'injected' } } : message
}

/** Keeps the input meter from falling while the virtual clock is paused. */
export function dropEmptyInputLevels (message) {
  return message.event?.payload?.bucketPeaks?.length === 0 ? null : message
}
