// Moves files between the browser and the data directory: a picked file in, a shared or saved one out.
import { randomUUID } from 'node:crypto'
import { createWriteStream, mkdirSync, rmSync } from 'node:fs'
import { open } from 'node:fs/promises'
import path from 'node:path'
import { text as readText } from 'node:stream/consumers'
import { pipeline } from 'node:stream/promises'

import { confinePath } from '#dev/phone/file-system.js'

import { hasOwnOrigin } from './sockets.js'

export function createFileTransferMiddleware (dataDirectory) {
  const uploadsDirectory = path.join(dataDirectory, 'uploads')
  rmSync(uploadsDirectory, { recursive: true, force: true })
  mkdirSync(uploadsDirectory, { recursive: true })

  async function receiveUpload (request, response) {
    const uploadPath = path.join(uploadsDirectory, randomUUID())
    await pipeline(request, createWriteStream(uploadPath))
    response.end(uploadPath)
  }

  async function sendDownload (request, response) {
    const file = await open(confinePath(dataDirectory, await readText(request)))
    await pipeline(file.createReadStream(), response)
  }

  const handlers = { '/phone/upload': receiveUpload, '/phone/download': sendDownload }

  return (request, response, next) => {
    if (!Object.hasOwn(handlers, request.url)) return next()
    if (!hasOwnOrigin(request)) return response.writeHead(403).end()
    handlers[request.url](request, response).catch((error) => {
      response.statusCode = 400
      response.end(error.message)
    })
  }
}
