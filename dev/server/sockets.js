// The two WebSockets of the preview: /phone/app for the app's services and /phone/controls for the panel beside it.
import { WebSocketServer } from 'ws'

import { createBatchSender, decodeBatch } from '#dev/preview/message-batches.js'

import { confineEnginePaths, startAppSession } from './app-session.js'

/** `createProcedures(sendEvent)` returns, or resolves with, the methods of each service by its name. */
function serveProcedures (socket, createProcedures) {
  const sendMessage = createBatchSender(socket, setImmediate)
  const procedures = createProcedures((serviceName, event) => sendMessage({ serviceName, event }))

  async function answerRequest ({ requestId, serviceName, method, args }) {
    try {
      sendMessage({ requestId, result: await (await procedures)[serviceName][method](...args) })
    } catch ({ code, message }) {
      sendMessage({ requestId, error: { code, message } })
    }
  }

  socket.on('message', (data) => decodeBatch(data).forEach(answerRequest))
}

function createControlProcedures (phone) {
  const { lockScreen, unlockScreen, receiveCall, pressBack, openFileWithApp } = phone
  return {
    lockScreen,
    unlockScreen,
    receiveCall,
    pressBack,
    openFileWithApp,
    getDeviceStatus: () => phone.services.audioEngine.getVirtualDeviceStatus(),
    setIsMicrophoneAllowed (isAllowed) { phone.isMicrophoneAllowed = isAllowed },
    configureDevice (settings) {
      confineEnginePaths(phone.dataDirectory, settings)
      return phone.configureDevice(settings)
    }
  }
}

/** Whether a page of this server made `request`. Browsers let any site open a socket to, or post to, localhost. */
export function hasOwnOrigin ({ headers, socket }) {
  return ['localhost', '127.0.0.1'].some((host) => headers.origin === `http://${host}:${socket.localPort}`)
}

export function attachSockets (httpServer, phone) {
  const socketServer = new WebSocketServer({ noServer: true })
  let appSocket = null

  // A phone runs one copy of the app, so a reload or a second tab ends the previous launch.
  function launchApp (socket) {
    appSocket?.close()
    appSocket = socket
    serveProcedures(socket, (sendEvent) => startAppSession(phone, sendEvent))
    socket.on('close', () => {
      if (appSocket === socket) phone.stopServices()
    })
  }

  const handlers = {
    '/phone/app': launchApp,
    '/phone/controls': (socket) => serveProcedures(socket, () => ({ phone: createControlProcedures(phone) }))
  }

  httpServer.on('upgrade', (request, socket, head) => {
    if (!Object.hasOwn(handlers, request.url)) return
    if (hasOwnOrigin(request)) socketServer.handleUpgrade(request, socket, head, handlers[request.url])
    else socket.end('HTTP/1.1 403 Forbidden\r\n\r\n')
  })
}
