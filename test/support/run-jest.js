// Builds an addon and runs Jest against it, for the scripts that `npm test` does not cover.
import { execFileSync, spawnSync } from 'node:child_process'

import { PROJECT_DIRECTORY } from '#dev/engine/build-addon.js'

// Sanitizers and the full stress sizes both make a test many times slower.
const TEST_TIMEOUT_MS = 30 * 60000

// Node itself is not instrumented: it leaks by design at exit, and ThreadSanitizer cannot see its synchronisation.
const SANITIZERS = {
  'address,undefined': { libraryName: 'libasan.so', options: { ASAN_OPTIONS: 'detect_leaks=0', UBSAN_OPTIONS: 'print_stacktrace=1' } },
  thread: { libraryName: 'libtsan.so', options: { TSAN_OPTIONS: 'halt_on_error=1:ignore_noninstrumented_modules=1' } }
}

function runNode (args, variables) {
  return spawnSync(process.execPath, args, { cwd: PROJECT_DIRECTORY, env: { ...process.env, ...variables }, stdio: 'inherit' }).status === 0
}

// The runtime must be loaded before any other library, which is long before Node loads the addon.
function getRuntimeVariables (sanitizers) {
  const { libraryName, options } = SANITIZERS[sanitizers]
  const libraryPath = execFileSync(process.env.CXX ?? 'c++', [`-print-file-name=${libraryName}`], { encoding: 'utf8' }).trim()
  return { ...options, LD_PRELOAD: libraryPath }
}

/** Returns whether the tests passed. `sanitizers` is "" or a key of SANITIZERS, which need Linux and GCC. */
export function runJest (jestArgs, { sanitizers = '', isStressRun = false }) {
  const variables = { TRUETAKE_SANITIZERS: sanitizers, TRUETAKE_STRESS: isStressRun ? '1' : '' }
  if (!runNode(['dev/engine/build.js'], variables)) return false
  const runtimeVariables = sanitizers ? getRuntimeVariables(sanitizers) : {}
  return runNode(['node_modules/jest/bin/jest.js', `--testTimeout=${TEST_TIMEOUT_MS}`, ...jestArgs], { ...variables, ...runtimeVariables })
}
