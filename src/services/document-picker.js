// The system's file picker, for opening and for saving.
import { errorCodes, pick, saveDocuments, types } from '@react-native-documents/picker'

import { convertPathToUrl } from './file-url.js'
import { throwWriteError } from './free-space.js'
import { copyToCache } from './local-copy.js'

// IN_PROGRESS is the result of a second tap while the picker opens.
const CANCELLATION_CODES = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS]

async function pickFile (fileTypes) {
  try {
    const [{ uri, name }] = await pick({ type: fileTypes })
    return { uri, name }
  } catch (error) {
    if (CANCELLATION_CODES.includes(error.code)) return null
    throw error
  }
}

/** iOS ignores `fileName` and suggests the name in `path`. */
async function saveFile ({ path, fileName, mimeType }) {
  try {
    // Without `copy`, iOS moves the source.
    const [result] = await saveDocuments({ sourceUris: [convertPathToUrl(path)], fileName, mimeType, copy: true })
    if (result.error) throw new Error(result.error)
    return true
  } catch (error) {
    if (CANCELLATION_CODES.includes(error.code)) return false
    return throwWriteError(error)
  }
}

export const documentPicker = {
  pickAudioFile: () => pickFile([types.audio, types.video]),
  pickBackupFile: () => pickFile([types.zip]),
  copyToCache,
  saveFile
}
