const UNCOMPILED_PACKAGES = ['@?react-native', 'react-router-native', '@shopify', '@reduxjs', 'immer', 'react-redux', 'uuid']

export default {
  displayName: 'views',
  rootDir: '../..',
  roots: ['<rootDir>/test/views'],
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/react-native-skia/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup-cleanup.js', '<rootDir>/test/views/setup.js'],
  fakeTimers: { enableGlobally: true },
  transform: { '\\.(otf|ttf)$': '@react-native/jest-preset/jest/assetFileTransformer.js' },
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`]
}
