// Builds one of the drivers in CMakeLists.txt.
import { execFileSync } from 'node:child_process'
import { availableParallelism } from 'node:os'
import path from 'node:path'

import { PROJECT_DIRECTORY } from '#dev/engine/build-addon.js'

const TOOLCHAIN_OPTIONS = {
  // The compiler and standard library of both phones.
  clang: ['-DCMAKE_C_COMPILER=clang-19', '-DCMAKE_CXX_COMPILER=clang++-19', '-DCMAKE_CXX_FLAGS=-stdlib=libc++'],
  aarch64: [
    '-DCMAKE_SYSTEM_NAME=Linux',
    '-DCMAKE_C_COMPILER=aarch64-linux-gnu-gcc',
    '-DCMAKE_CXX_COMPILER=aarch64-linux-gnu-g++',
    '-DCMAKE_CXX_FLAGS=-Wno-psabi'
  ]
}

/** Returns the path of the executable. */
export function buildDriver (targetName, toolchainName) {
  const buildDirectory = path.join(PROJECT_DIRECTORY, 'build', toolchainName)
  const runCmake = (args) => execFileSync('cmake', args, { stdio: ['ignore', 'ignore', 'inherit'] })
  runCmake([
    '-S', path.join(PROJECT_DIRECTORY, 'test/ci'),
    '-B', buildDirectory,
    '-DCMAKE_BUILD_TYPE=Release',
    ...TOOLCHAIN_OPTIONS[toolchainName]
  ])
  runCmake(['--build', buildDirectory, '--target', targetName, '--parallel', String(availableParallelism())])
  return path.join(buildDirectory, targetName)
}
