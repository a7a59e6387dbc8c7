// Turns the URI of a picked or incoming file into a path that the engine can open.
import { keepLocalCopy } from '@react-native-documents/picker'

import { fileSystem } from './file-system.js'
import { convertUrlToPath } from './file-url.js'
import { throwWriteError } from './free-space.js'

// A document's own name may be null or contain a slash. The engine finds the format from the content.
const COPY_FILE_NAME = 'source'
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i

// keepLocalCopy writes <cacheDirectory>/<UUID>/<fileName>. On iOS it moves the file, which empties the Inbox.
async function createLocalCopy (uri) {
  const [result] = await keepLocalCopy({ files: [{ uri, fileName: COPY_FILE_NAME }], destination: 'cachesDirectory' })
  if (result.status !== 'success') throw new Error(result.copyError)
  return convertUrlToPath(result.localUri)
}

// A failed keepLocalCopy leaves its directory and partial file behind, and does not return their path.
async function removePartialCopies () {
  const { cacheDirectory } = fileSystem
  for (const { name } of await fileSystem.listDirectory(cacheDirectory)) {
    if (UUID_PATTERN.test(name)) await fileSystem.removePath(`${cacheDirectory}/${name}`)
  }
}

/** Returns `{ path, directory }` inside `<cacheDirectory>/picked`. The caller removes `directory`. */
export async function copyToCache (uri) {
  const { cacheDirectory } = fileSystem
  try {
    const copyPath = await createLocalCopy(uri).catch(throwWriteError)
    const directoryName = copyPath.split('/').at(-2)
    const directory = `${cacheDirectory}/picked/${directoryName}`
    await fileSystem.makeDirectory(`${cacheDirectory}/picked`)
    await fileSystem.movePath(`${cacheDirectory}/${directoryName}`, directory)
    return { path: `${directory}/${COPY_FILE_NAME}`, directory }
  } catch (error) {
    await removePartialCopies()
    throw error
  }
}
