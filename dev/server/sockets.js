// The two WebSockets of the preview: /phone/app for the app's services and /phone/controls for the panel beside it.
import { decode, encode } from '@msgpack/msgpack'
import { WebSocketServer } from 'ws'

import { confineEnginePaths, startAppSession } from './app-session.js'

function sendMessage (socket, message) {
  socket.send(encode(message, { ignoreUndefined: true }))
}

/** `procedures` maps a service name to its methods, and may be a promise. */
function serveProcedures (socket, procedures) {
  socket.on('message', async (data) => {
    const { requestId, serviceName, method, args } = decode(data)
    try {
      sendMessage(socket, { requestId, result: await (await procedures)[serviceName][method](...args) })
    } catch ({ code, message }) {
      sendMessage(socket, { requestId, error: { code, message } })
    }
  })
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
    serveProcedures(socket, startAppSession(phone, (serviceName, event) => sendMessage(socket, { serviceName, event })))
    socket.on('close', () => {
      if (appSocket === socket) phone.stopServices()
    })
  }

  const handlers = {
    '/phone/app': launchApp,
    '/phone/controls': (socket) => serveProcedures(socket, { phone: createControlProcedures(phone) })
  }

  httpServer.on('upgrade', (request, socket, head) => {
    if (!Object.hasOwn(handlers, request.url)) return
    if (hasOwnOrigin(request)) socketServer.handleUpgrade(request, socket, head, handlers[request.url])
    else socket.end('HTTP/1.1 403 Forbidden\r\n\r\n')
  })
}
