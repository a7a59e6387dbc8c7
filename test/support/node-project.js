// The Jest project for a directory of test/ that needs no React Native: plain Node code with only its imports transformed.
export function createNodeProject (directoryName) {
  return {
    displayName: directoryName,
    rootDir: '../..',
    roots: [`<rootDir>/test/${directoryName}`],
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
