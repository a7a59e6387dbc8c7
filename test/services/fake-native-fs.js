// react-native-fs over a temporary directory, with the quirks that the adapter hides: moveFile overwrites,
// as on Android, and readDir and unlink reject a missing path.
import { existsSync, mkdirSync, mkdtempSync, rmSync, statSync } from 'node:fs'
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'

async function readDir (path) {
  return (await readdir(path)).map((name) => {
    const stats = statSync(`${path}/${name}`)
    return { name, size: stats.size, isDirectory: () => stats.isDirectory() }
  })
}

/** Both directories are empty at the start of each test. */
export function createFakeNativeFs () {
  const rootDirectory = mkdtempSync(`${tmpdir()}/truetake test #`)
  const directories = { DocumentDirectoryPath: `${rootDirectory}/files`, CachesDirectoryPath: `${rootDirectory}/cache` }
  beforeEach(() => Object.values(directories).forEach((directory) => mkdirSync(directory, { recursive: true })))
  afterEach(() => rmSync(rootDirectory, { recursive: true }))

  return {
    ...directories,
    exists: async (path) => existsSync(path),
    getFSInfo: jest.fn(async () => ({ freeSpace: 5e9 })),
    mkdir: jest.fn(async (path) => { await mkdir(path, { recursive: true }) }),
    moveFile: jest.fn(rename),
    readDir,
    readFile,
    unlink: (path) => rm(path, { recursive: true }),
    writeFile: jest.fn(writeFile)
  }
}
