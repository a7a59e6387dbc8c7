// The stored route offsets.
import { calibrationsSchema } from './schema.js'
import { createSerialQueue } from './serial-queue.js'
import { createSlotFiles } from './slot-files.js'

export function createCalibrationRepository (fileSystem) {
  const directory = `${fileSystem.documentsDirectory}/settings`
  const slotFiles = createSlotFiles(fileSystem, 'calibrations', calibrationsSchema)
  const runSerially = createSerialQueue()
  let savedRevision = { sequence: -1, content: [] }
  let newerFormatError = null

  /** Without a valid file there are no offsets, and the user can calibrate again. */
  async function readCalibrations () {
    try {
      const fileNames = (await fileSystem.listDirectory(directory)).map(({ name }) => name)
      savedRevision = (await slotFiles.readRevision(directory, fileNames)).revision
    } catch (error) {
      if (error.code === 'NEWER_FORMAT') newerFormatError = error
    }
    return savedRevision.content
  }

  async function saveCalibrations (calibrations) {
    if (JSON.stringify(calibrations) === JSON.stringify(savedRevision.content)) return
    if (newerFormatError) throw newerFormatError
    const revision = { sequence: savedRevision.sequence + 1, content: calibrations }
    await fileSystem.makeDirectory(directory)
    await slotFiles.writeRevision(directory, revision)
    savedRevision = revision
  }

  return { readCalibrations, saveCalibrations: (calibrations) => runSerially(() => saveCalibrations(calibrations)) }
}
