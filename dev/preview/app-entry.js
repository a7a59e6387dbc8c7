// The preview's counterpart of index.js: the same app, with stand-ins for the phone's services.
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb.js'
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url'
import { AppRegistry } from 'react-native'

import { createPreviewServices } from './services.js'

// Skia reads CanvasKit when it is first imported.
await LoadSkiaWeb({ locateFile: () => canvasKitUrl })
const { createApp } = await import('../../src/app.js')
await Promise.all([...document.fonts].map((font) => font.load()))

// A browser follows a tap with a click, which would land on the sheet that a tap on the timeline has just opened.
document.addEventListener('touchend', (event) => {
  if (event.target instanceof HTMLCanvasElement && event.cancelable) event.preventDefault()
})

const services = await createPreviewServices()
performance.mark('launch')
const App = createApp(services)
AppRegistry.registerComponent('Truetake', () => App)
AppRegistry.runApplication('Truetake', { rootTag: document.getElementById('root') })
