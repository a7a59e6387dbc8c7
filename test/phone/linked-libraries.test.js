// The libraries that `react-native config` tells CocoaPods and Gradle to link.
import { execFileSync } from 'node:child_process'

import { findFiles, readXml, resolvePath } from './project-files.js'

const INTENDED_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-community/slider',
  '@react-native-documents/picker',
  '@react-native-vector-icons/material-design-icons',
  '@shopify/react-native-skia',
  'react-native-device-info',
  'react-native-gesture-handler',
  'react-native-permissions',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-share',
  'react-native-worklets'
]

const config = JSON.parse(execFileSync('npx', ['react-native', 'config'], { cwd: resolvePath('.') }))

function getLinkedLibraries (platform) {
  return Object.values(config.dependencies).filter(({ platforms }) => platforms[platform])
}

test('finds both projects', () => {
  expect(config.project).toMatchObject({
    ios: { sourceDir: resolvePath('ios') },
    android: { applicationId: 'app.truetake', mainActivity: '.MainActivity' }
  })
})

test.each(['ios', 'android'])('links exactly the intended libraries on %s', (platform) => {
  expect(getLinkedLibraries(platform).map(({ name }) => name).sort()).toEqual(INTENDED_LIBRARIES)
})

test('the manifests of the app and its libraries together ask for the microphone alone', () => {
  const moduleDirectories = ['android/app', ...getLinkedLibraries('android').map(({ platforms }) => platforms.android.sourceDir)]
  const permissions = moduleDirectories
    .flatMap((directory) => findFiles(`${directory}/src/main`, /AndroidManifest\w*\.xml$/))
    .flatMap((manifestPath) => readXml(manifestPath).manifest[0]['uses-permission'] ?? [])

  const names = new Set(permissions.map((permission) => permission['android:name']))
  for (const permission of permissions) {
    if (permission['tools:node'] === 'remove') names.delete(permission['android:name'])
  }
  expect([...names]).toEqual(['android.permission.RECORD_AUDIO'])
})

// All pods are linked into one executable, where a second copy's symbols would collide with the engine's.
test('no pod contains miniaudio, miniz, pffft or r8brain', () => {
  const copies = getLinkedLibraries('ios').flatMap(({ root }) => findFiles(root, /\/(miniaudio|miniz|pffft|r8bbase)\.[ch]$/))
  expect(copies).toEqual([])
})
