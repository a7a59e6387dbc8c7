// Builds each phone's release bundle as its native build does, with Metro and then Hermes's compiler.
// Needs x86-64 Linux, for which that compiler is shipped.
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { readFileSync, statSync } from 'node:fs'
import path from 'node:path'
import { after, test } from 'node:test'

import { PROJECT_DIRECTORY } from '#dev/engine/build-addon.js'
import { createTemporaryPath, runCleanups } from '#test/support/cleanup.js'

const HERMESC_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc')
const DEVELOPMENT_PATH_PATTERN = /^(dev|test|bench|node_modules\/(react-native-web|react-native-audio-api))\//

function createBundle (platform) {
  const bundlePath = createTemporaryPath('index.bundle')
  execFileSync('npx', [
    'react-native', 'bundle', '--platform', platform, '--entry-file', 'index.js', '--dev', 'false', '--minify', 'false',
    '--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`, '--assets-dest', path.dirname(bundlePath)
  ], { cwd: PROJECT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] })
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'))
  return { bundlePath, sourcePaths: sources.map((source) => path.relative(PROJECT_DIRECTORY, source)) }
}

after(runCleanups)

for (const platform of ['ios', 'android']) {
  const { bundlePath, sourcePaths } = createBundle(platform)

  test(`the ${platform} bundle contains the phone's services`, () => {
    assert.ok(sourcePaths.includes('src/services/index.js'))
  })

  test(`the ${platform} bundle contains no development code`, () => {
    assert.deepEqual(sourcePaths.filter((sourcePath) => DEVELOPMENT_PATH_PATTERN.test(sourcePath)), [])
  })

  test(`Hermes compiles the ${platform} bundle`, () => {
    execFileSync(HERMESC_PATH, ['-w', '-O', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath])
    assert.ok(statSync(`${bundlePath}.hbc`).size > 0)
  })
}
