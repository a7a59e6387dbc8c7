// Tests that need no React Native run as plain Node code, with only their imports transformed.
function createNodeProject (name) {
  return {
    displayName: name,
    roots: [`<rootDir>/test/${name}`],
    testEnvironment: 'node',
    // Looking up Math through the sandbox's global object makes signal generators many times slower.
    sandboxInjectedGlobals: ['Math'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup-cleanup.js'],
    transform: {
      '\\.js$': ['babel-jest', {
        configFile: false,
        presets: [['@babel/preset-env', { targets: { node: 'current' } }]],
        plugins: ['babel-plugin-transform-import-meta']
      }]
    },
    transformIgnorePatterns: ['node_modules/(?!uuid/)']
  }
}

export default {
  testTimeout: 60000,
  projects: ['engine'].map(createNodeProject)
}
