// Serves the app's own source through react-native-web. That alias is the only module the bundler replaces.
import path from 'node:path'

import { transformAsync } from '@babel/core'

import { PROJECT_DIRECTORY } from '#dev/engine/build-addon.js'

const EXTENSIONS = ['.web.js', '.js', '.mjs', '.json']
const APP_SOURCES = /\/(src\/(app\.js|views\/)|dev\/preview\/.*\.js$)/
// These libraries publish worklets that the app is expected to compile.
const LIBRARY_SOURCES = /node_modules\/react-native-(reanimated|worklets|gesture-handler)\/.*\.js$/

function createBabelPlugin (filter) {
  return {
    name: 'babel',
    enforce: 'pre',
    transform: {
      filter,
      async handler (source, filename) {
        const { code, map } = await transformAsync(source, {
          filename,
          cwd: PROJECT_DIRECTORY,
          configFile: false,
          sourceMaps: true,
          presets: [['@babel/preset-react', { runtime: 'automatic' }]],
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]]
        })
        return { code, map }
      }
    }
  }
}

export function createViteConfig ({ port, plugins }) {
  const isProduction = process.env.NODE_ENV === 'production'
  const define = { __DEV__: String(!isProduction), global: 'globalThis' }
  return {
    configFile: false,
    logLevel: 'warn',
    root: path.join(PROJECT_DIRECTORY, 'dev/preview'),
    cacheDir: path.join(PROJECT_DIRECTORY, 'build', isProduction ? 'vite-production' : 'vite'),
    server: { host: '127.0.0.1', port, cors: false, fs: { allow: [PROJECT_DIRECTORY] } },
    define,
    // Like Metro, take a CommonJS library's default import from its `default` export.
    legacy: { inconsistentCjsInterop: true },
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions: EXTENSIONS },
    plugins: [createBabelPlugin({ id: { include: APP_SOURCES, exclude: /node_modules/ } }), ...plugins],
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes: { '.js': 'jsx' },
        transform: { define },
        plugins: [createBabelPlugin({ id: LIBRARY_SOURCES, code: /['"]worklet['"];/ })]
      }
    }
  }
}
