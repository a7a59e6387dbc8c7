const UNLINKED = { platforms: { ios: null, android: null } }

module.exports = {
  dependencies: {
    // Installed only for the miniaudio, r8brain and pffft sources, which the engine compiles itself.
    'react-native-audio-api': UNLINKED,
    // Runs the TurboModules on Linux, in test/ci/check-turbo-module.js.
    '@react-native-community/javascriptcore': UNLINKED
  }
}
