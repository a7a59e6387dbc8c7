// The `documentPicker` and `share` services on Node. A URI is the file's path.
import { randomUUID } from 'node:crypto'
import fs from 'node:fs/promises'
import path from 'node:path'

import { createCodedError } from '#core/errors.js'

import { confinePath } from './file-system.js'

/** `dialogs` is `{ filesToPick, sharedFiles, savedFiles }`. With nothing in `filesToPick`, the user cancels. */
export function createFileDialogServices (fileSystem, dialogs) {
  const pickFile = async () => dialogs.filesToPick.shift() ?? null

  async function copyToCache (uri) {
    const { size } = await fs.stat(uri)
    if (size > await fileSystem.getFreeByteCount()) throw createCodedError('NO_SPACE', `no room to copy ${size} bytes`)
    const directory = path.join(fileSystem.cacheDirectory, 'picked', randomUUID())
    // The phones' copy has a generated name too, so nothing can depend on the extension.
    const copyPath = path.join(directory, 'file')
    await fileSystem.makeDirectory(directory)
    await fs.copyFile(uri, copyPath)
    return { path: copyPath, directory }
  }

  async function saveFile (file) {
    await fs.access(file.path)
    dialogs.savedFiles.push(file)
    return true
  }

  async function shareFile (file) {
    // Android shares from the cache directory only.
    await fs.access(confinePath(fileSystem.cacheDirectory, file.path))
    dialogs.sharedFiles.push(file)
  }

  return {
    documentPicker: { pickAudioFile: pickFile, pickBackupFile: pickFile, copyToCache, saveFile },
    share: { shareFile }
  }
}
