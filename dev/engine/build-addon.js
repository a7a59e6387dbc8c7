// Builds the engine's Node-API addon with CMake, which recompiles only what is stale.
import { spawnSync } from 'node:child_process'
import { existsSync } from 'node:fs'
import { availableParallelism } from 'node:os'
import path from 'node:path'
import { fileURLToPath } from 'node:url'

export const PROJECT_DIRECTORY = path.resolve(fileURLToPath(import.meta.url), '../../..')

// Such as "address,undefined". Each value has its own build directory.
const sanitizers = process.env.TRUETAKE_SANITIZERS ?? ''
const buildDirectory = path.join(PROJECT_DIRECTORY, 'build', ['addon', ...sanitizers.split(',')].filter(Boolean).join('-'))

export const ADDON_PATH = path.join(buildDirectory, 'truetake.node')

const REQUIRED_TOOLS = [
  { name: 'CMake', command: 'cmake' },
  { name: 'a C++ compiler', command: process.env.CXX ?? 'c++' },
  { name: 'Make', command: 'make' }
]

function checkRequiredTools () {
  const missingTools = REQUIRED_TOOLS.filter(({ command }) => spawnSync(command, ['--version']).status !== 0)
  if (missingTools.length === 0) return
  const descriptions = missingTools.map(({ name, command }) => `${name} ("${command}" is not on PATH)`)
  console.error(`The audio engine cannot be built without ${descriptions.join(' and ')}.`)
  process.exit(1)
}

// Output goes to standard error, because the engine command prints its results on standard output.
function runCmake (args) {
  const { status } = spawnSync('cmake', args, { stdio: ['ignore', process.stderr, process.stderr] })
  if (status !== 0) process.exit(status ?? 1)
}

/** Exits the process if a tool is missing or the build fails. */
export function buildAddon () {
  checkRequiredTools()
  if (!existsSync(path.join(buildDirectory, 'Makefile'))) {
    console.error('Building the audio engine. Later starts reuse this build.')
    runCmake([
      '-S', path.join(PROJECT_DIRECTORY, 'engine'),
      '-B', buildDirectory,
      '-G', 'Unix Makefiles',
      '-DCMAKE_BUILD_TYPE=Release',
      '-DCMAKE_TARGET_MESSAGES=OFF',
      `-DTRUETAKE_SANITIZERS=${sanitizers}`,
      // A newer compiler's new warning must not stop someone from running the app.
      `-DTRUETAKE_WARNINGS_AS_ERRORS=${process.env.CI ? 'ON' : 'OFF'}`
    ])
  }
  runCmake(['--build', buildDirectory, '--parallel', String(availableParallelism())])
}
