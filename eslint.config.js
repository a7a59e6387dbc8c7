import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'
import neostandard from 'neostandard'

// neostandard applies its JSX rules to .jsx files only; this project writes JSX in .js files.
const standardConfigs = neostandard().map((config) =>
  config.name?.includes('jsx') ? { ...config, files: ['**/*.js'], ignores: [] } : config
)

const MISSING_IN_HERMES = 'Hermes, the JavaScript engine on the phones, lacks it.'

const hermesRules = {
  'no-restricted-globals': ['error',
    ...['structuredClone', 'TextDecoder', 'crypto', 'Buffer', 'process', 'window', 'document']
      .map((name) => ({ name, message: MISSING_IN_HERMES }))
  ],
  'no-restricted-properties': ['error',
    ...[
      { property: 'toSorted' },
      { property: 'getRandomValues' },
      { property: 'isWellFormed' },
      { property: 'toWellFormed' },
      { object: 'Array', property: 'fromAsync' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Intl', property: 'RelativeTimeFormat' },
      { object: 'Intl', property: 'ListFormat' },
      { object: 'Intl', property: 'PluralRules' },
      { object: 'Intl', property: 'Segmenter' }
    ].map((restriction) => ({ ...restriction, message: MISSING_IN_HERMES })),
    { object: 'StyleSheet', property: 'absoluteFillObject', message: 'Use StyleSheet.absoluteFill.' }
  ]
}

const DEVELOPMENT_IMPORTS = { regex: '^node:|(^#|/)(dev|test)/', message: 'The app ships without Node, dev/ and test/.' }
const SERVICE_IMPORTS = { regex: '(^#|/)services/', message: 'An entry point passes the services in.' }
const VIEW_IMPORTS = { regex: '^react$|react-native|(^#|/)(views|styles)/', message: 'core does not depend on views.' }

function restrictImports (files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } }
}

export default [
  { ignores: ['build/', 'android/', 'ios/', 'vendor/'] },
  ...standardConfigs,
  { files: ['src/**', 'dev/preview/**'], ...reactHooks.configs.flat.recommended },
  { files: ['index.js', 'src/**', 'engine/*.js'], rules: hermesRules },
  restrictImports(['index.js', 'src/**', 'engine/*.js'], [DEVELOPMENT_IMPORTS]),
  restrictImports(['src/app.js', 'src/views/**'], [DEVELOPMENT_IMPORTS, SERVICE_IMPORTS]),
  restrictImports(['src/core/**'], [DEVELOPMENT_IMPORTS, SERVICE_IMPORTS, VIEW_IMPORTS]),
  { files: ['dev/preview/**'], languageOptions: { globals: globals.browser } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } }
]
