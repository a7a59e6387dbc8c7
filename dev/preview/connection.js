// Calls the virtual phone in the preview's server.
import { createCodedError } from '#core/errors.js'
import { createEventSource } from '#dev/phone/event-source.js'

import { createBatchSender, decodeBatch } from './message-batches.js'

/** `endpoint` is "app" or "controls". */
export async function connectToPhone (endpoint) {
  const socket = new WebSocket(`ws://${location.host}/phone/${endpoint}`)
  const sendMessage = createBatchSender(socket, queueMicrotask)
  const pendingRequests = new Map()
  const eventSources = {}
  let lastRequestId = 0

  const getEventSource = (serviceName) => (eventSources[serviceName] ??= createEventSource())

  function callProcedure (serviceName, method, args) {
    const requestId = ++lastRequestId
    sendMessage({ requestId, serviceName, method, args })
    return new Promise((resolve, reject) => pendingRequests.set(requestId, { resolve, reject }))
  }

  function settleRequest ({ requestId, result, error }) {
    const { resolve, reject } = pendingRequests.get(requestId)
    pendingRequests.delete(requestId)
    if (error) reject(createCodedError(error.code, error.message))
    else resolve(result)
  }

  /** Returns an object whose `methods` call those of the server's service. */
  function createRemoteService (serviceName, methods) {
    return Object.fromEntries(methods.map((method) => [method, (...args) => callProcedure(serviceName, method, args)]))
  }

  socket.binaryType = 'arraybuffer'
  socket.addEventListener('message', ({ data }) => {
    for (const message of decodeBatch(data)) {
      if (message.requestId) settleRequest(message)
      else getEventSource(message.serviceName).emitEvent(message.event)
    }
  })
  socket.addEventListener('close', () => document.getElementById('disconnected').showModal())
  await new Promise((resolve) => socket.addEventListener('open', resolve))
  return { createRemoteService, getEventSource }
}
