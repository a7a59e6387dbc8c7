// The preview's server: Vite for the app's code, and the virtual phone behind it.
import { mkdirSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import { createServer } from 'vite'

import { encodeWav } from '#dev/audio/encode-wav.js'
import { createSungPhrase } from '#dev/audio/sung-phrase.js'
import { createVirtualPhone } from '#dev/phone/virtual-phone.js'

import { createFileTransferMiddleware } from './file-transfer.js'
import { attachSockets } from './sockets.js'
import { createViteConfig } from './vite-config.js'

const MICROPHONE_SAMPLE_RATE = 48000

async function detectSoundCard (phone) {
  const { audioEngine } = await phone.startServices()
  const { usesSoundCard } = await audioEngine.getVirtualDeviceStatus()
  phone.stopServices()
  return usesSoundCard
}

async function installGeneratedMicrophone (phone) {
  const microphonePath = path.join(phone.dataDirectory, 'microphone.wav')
  writeFileSync(microphonePath, encodeWav([createSungPhrase(MICROPHONE_SAMPLE_RATE)], { sampleRate: MICROPHONE_SAMPLE_RATE, bitDepth: 16 }))
  await phone.configureDevice({ microphonePath, isMicrophoneRepeated: true })
}

/** Resolves with `{ url, usesSoundCard }`. If `port` is taken, the next free one is used. */
export async function startPreviewServer ({ dataDirectory, port, useSoundCard }) {
  mkdirSync(dataDirectory, { recursive: true })
  const phone = createVirtualPhone({ dataDirectory, useSoundCard })
  const usesSoundCard = await detectSoundCard(phone)
  if (!usesSoundCard) await installGeneratedMicrophone(phone)

  const phonePlugin = {
    name: 'virtual-phone',
    configureServer ({ httpServer, middlewares }) {
      attachSockets(httpServer, phone)
      middlewares.use(createFileTransferMiddleware(dataDirectory))
    }
  }
  const server = await createServer(createViteConfig({ port, plugins: [phonePlugin] }))
  await server.listen()
  return { url: server.resolvedUrls.local[0], usesSoundCard }
}
