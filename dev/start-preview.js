// Usage: npm run dev -- [--port NUMBER] [--data DIRECTORY] [--virtual-device]
import path from 'node:path'
import { parseArgs } from 'node:util'

import { PROJECT_DIRECTORY, buildAddon } from './engine/build-addon.js'
import { startPreviewServer } from './server/preview-server.js'

const { values: options } = parseArgs({
  options: {
    port: { type: 'string', default: '5173' },
    data: { type: 'string', default: path.join(PROJECT_DIRECTORY, '.preview-data') },
    'virtual-device': { type: 'boolean', default: false }
  }
})

buildAddon()
const { url, usesSoundCard } = await startPreviewServer({
  dataDirectory: path.resolve(options.data),
  port: Number(options.port),
  useSoundCard: !options['virtual-device']
})
console.log(usesSoundCard
  ? "Audio uses this machine's sound card."
  : 'Audio uses the virtual device: nothing is audible, and the microphone is a generated sung phrase.')
console.log(`Truetake is running at ${url}`)
