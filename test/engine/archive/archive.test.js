import { execFileSync } from 'node:child_process'
import { existsSync, readFileSync, readdirSync, statSync, truncateSync } from 'node:fs'
import path from 'node:path'
import { crc32 } from 'node:zlib'

import { createTemporaryDirectory, createTemporaryPath } from '#test/support/cleanup.js'
import { cancelDuringWrite } from '#test/support/engine-faults.js'
import { listFiles, writeTemporaryFile } from '#test/support/files.js'
import { createNoise } from '#test/support/signals.js'
import { IS_STRESS_RUN } from '#test/support/stress-run.js'
import { collectEvents, createTestEngine } from '#test/support/test-engine.js'

const MANIFEST_JSON = '{"title":"ビート 🔥"}'
const CONTENTS = {
  'songs/1/beat.mp3': Buffer.from(createNoise({ durationMs: 1001 }).buffer),
  'songs/1/empty': Buffer.alloc(0),
  'songs/1/take.wav': Buffer.from('the last entry')
}
const MAX_MANIFEST_BYTE_COUNT = 16 * 2 ** 20
// Offsets of fields in a record of the central directory, and in the record that ends a zip.
const RECORD_OFFSETS = { method: 10, checksum: 16, compressedSize: 20, size: 24, name: 46 }
const END_OFFSETS = { diskEntryCount: 8, entryCount: 10, directorySize: 12 }

let audioEngine
beforeEach(() => { audioEngine = createTestEngine() })

function createArchive (options) {
  const entries = Object.entries(CONTENTS).map(([name, bytes]) => ({ name, path: writeTemporaryFile(bytes) }))
  return audioEngine.createArchive({ outputPath: createTemporaryPath('backup.zip'), manifestJson: MANIFEST_JSON, entries, ...options })
}

async function writeArchive (options) {
  const outputPath = createTemporaryPath('backup.zip')
  await createArchive({ outputPath, ...options })
  return outputPath
}

/** Writes an archive, lets `editBytes` change it in place, and resolves with the path of the result. */
async function writeEditedArchive (editBytes, options) {
  const bytes = readFileSync(await writeArchive(options))
  editBytes(bytes)
  return writeTemporaryFile(bytes)
}

function findRecord (bytes, name) {
  return bytes.subarray(bytes.lastIndexOf(name) - RECORD_OFFSETS.name)
}

function setEntrySize (bytes, name, byteCount) {
  findRecord(bytes, name).writeUInt32LE(byteCount, RECORD_OFFSETS.compressedSize)
  findRecord(bytes, name).writeUInt32LE(byteCount, RECORD_OFFSETS.size)
}

function writeSparseFile (byteCount) {
  const filePath = writeTemporaryFile()
  truncateSync(filePath, byteCount)
  return filePath
}

function extractEntries (archivePath, outputDirectory, names = Object.keys(CONTENTS)) {
  const entries = names.map((name, index) => ({ name, outputPath: path.join(outputDirectory, 'files', String(index)) }))
  return audioEngine.extractArchive({ archivePath, entries })
}

describe('createArchive', () => {
  test('reports the size of the archive', async () => {
    const outputPath = createTemporaryPath('backup.zip')
    expect(await createArchive({ outputPath })).toEqual({ byteCount: statSync(outputPath).size })
  })

  test('stores the checksum that zlib computes', async () => {
    const record = findRecord(readFileSync(await writeArchive()), 'songs/1/beat.mp3')
    expect(record.readUInt32LE(RECORD_OFFSETS.checksum)).toBe(crc32(CONTENTS['songs/1/beat.mp3']))
  })

  test('writes a zip that unzip extracts', async () => {
    expect(execFileSync('unzip', ['-p', await writeArchive(), 'songs/1/take.wav'], { encoding: 'utf8' })).toBe('the last entry')
  })

  test.each([
    ['a missing file', 'FILE_NOT_FOUND', () => ({ entries: [{ name: 'take', path: createTemporaryPath('missing') }] })],
    ['a name that occurs twice', 'INVALID_ARGUMENT', () => ({ entries: Array(2).fill({ name: 'take', path: writeTemporaryFile() }) })],
    ['too many entries', 'ARCHIVE_LIMIT', () => ({ entries: Array(20000).fill({ name: 'take', path: writeTemporaryFile() }) })],
    ['too large a manifest', 'ARCHIVE_LIMIT', () => ({ manifestJson: ' '.repeat(MAX_MANIFEST_BYTE_COUNT + 1) })]
  ])('rejects %s with %s', async (_, code, createOptions) => {
    await expect(createArchive(createOptions())).rejects.toMatchObject({ code })
  })
})

describe('readArchiveIndex', () => {
  test('returns the manifest and the other entries', async () => {
    expect(await audioEngine.readArchiveIndex(await writeArchive())).toEqual({
      manifestJson: MANIFEST_JSON,
      entries: Object.entries(CONTENTS).map(([name, bytes]) => ({ name, byteCount: bytes.length }))
    })
  })

  test('rejects a cut-off archive with INVALID_ARCHIVE', async () => {
    const archivePath = await writeArchive()
    truncateSync(archivePath, statSync(archivePath).size - 1)
    await expect(audioEngine.readArchiveIndex(archivePath)).rejects.toMatchObject({ code: 'INVALID_ARCHIVE' })
  })

  test.each([
    ['no manifest', (bytes) => bytes.write('x', bytes.lastIndexOf('manifest.json'))],
    ['a damaged manifest', (bytes) => bytes.write('x', bytes.indexOf('title'))],
    ['a compressed entry', (bytes) => findRecord(bytes, 'songs/1/take.wav').writeUInt16LE(8, RECORD_OFFSETS.method)],
    ['an entry whose size is zeroed', (bytes) => setEntrySize(bytes, 'songs/1/take.wav', 0)],
    ['a name that occurs twice', (bytes) => bytes.write('beat.mp3', bytes.lastIndexOf('take.wav'))]
  ])('rejects an archive with %s with INVALID_ARCHIVE', async (_, editBytes) => {
    await expect(audioEngine.readArchiveIndex(await writeEditedArchive(editBytes))).rejects.toMatchObject({ code: 'INVALID_ARCHIVE' })
  })

  test('rejects 20,001 entries with ARCHIVE_LIMIT before it reads their records', async () => {
    const invalidRecords = Buffer.alloc(20001 * RECORD_OFFSETS.name)
    const endRecord = Buffer.concat([Buffer.from('PK\x05\x06')], 22)
    endRecord.writeUInt16LE(20001, END_OFFSETS.diskEntryCount)
    endRecord.writeUInt16LE(20001, END_OFFSETS.entryCount)
    endRecord.writeUInt32LE(invalidRecords.length, END_OFFSETS.directorySize)
    await expect(audioEngine.readArchiveIndex(writeTemporaryFile(invalidRecords, endRecord))).rejects.toMatchObject({ code: 'ARCHIVE_LIMIT' })
  })

  test('rejects a manifest above 16 MB with ARCHIVE_LIMIT', async () => {
    const entries = [{ name: 'take', path: writeSparseFile(MAX_MANIFEST_BYTE_COUNT) }]
    const archivePath = await writeEditedArchive((bytes) => setEntrySize(bytes, 'manifest.json', MAX_MANIFEST_BYTE_COUNT + 1), { entries })
    await expect(audioEngine.readArchiveIndex(archivePath)).rejects.toMatchObject({ code: 'ARCHIVE_LIMIT' })
  })
})

describe('extractArchive', () => {
  test('restores the content of every entry', async () => {
    const outputDirectory = createTemporaryDirectory()
    await extractEntries(await writeArchive(), outputDirectory)
    expect(listFiles(outputDirectory).map((filePath) => readFileSync(filePath, 'hex')))
      .toEqual(Object.values(CONTENTS).map((bytes) => bytes.toString('hex')))
  })

  test('does not use the name of an entry as a path', async () => {
    const outputDirectory = createTemporaryDirectory()
    const archivePath = await writeArchive({ entries: [{ name: '../take', path: writeTemporaryFile('audio') }] })
    await extractEntries(archivePath, outputDirectory, ['../take'])
    expect(listFiles(outputDirectory)).toEqual([path.join(outputDirectory, 'files/0')])
  })

  test.each([
    ['has a bad checksum', (bytes) => bytes.write('x', bytes.indexOf('the last entry'))],
    ['is missing', (bytes) => bytes.write('x', bytes.lastIndexOf('take.wav'))]
  ])('writes nothing when the last entry %s', async (_, editBytes) => {
    const outputDirectory = createTemporaryDirectory()
    await expect(extractEntries(await writeEditedArchive(editBytes), outputDirectory)).rejects.toMatchObject({ code: 'INVALID_ARCHIVE' })
    expect(readdirSync(outputDirectory)).toEqual([])
  })
})

describe.each([
  ['createArchive', (outputDirectory) => createArchive({ outputPath: path.join(outputDirectory, 'backup.zip') })],
  ['extractArchive', (outputDirectory, archivePath) => extractEntries(archivePath, outputDirectory)]
])('%s as a long call', (_, callMethod) => {
  let outputDirectory
  let startCall

  beforeEach(async () => {
    const archivePath = await writeArchive()
    outputDirectory = createTemporaryPath('output')
    startCall = () => callMethod(outputDirectory, archivePath)
  })

  test('reports progress by bytes', async () => {
    const progressEvents = collectEvents(audioEngine, 'progress')
    await startCall()
    expect(progressEvents.map(({ fraction }) => fraction)).toEqual([0.37, 0.74, 0.99, 1])
  })

  test('leaves nothing behind when the disk fills', async () => {
    await audioEngine.configureVirtualDevice({ writableByteCount: 100000 })
    await expect(startCall()).rejects.toMatchObject({ code: 'NO_SPACE' })
    expect(existsSync(outputDirectory)).toBe(false)
  })

  test('leaves nothing behind when it is cancelled', async () => {
    await expect(cancelDuringWrite(audioEngine, outputDirectory, startCall)).rejects.toMatchObject({ code: 'CANCELLED' })
    expect(existsSync(outputDirectory)).toBe(false)
  })
})

if (IS_STRESS_RUN) {
  test.each([
    ['whose last entry passes 4 GB', [2.2e9, 2.2e9]],
    ['with an entry above 4 GB and one after it', [4.4e9, 1000]]
  ])('restores an archive %s', async (_, byteCounts) => {
    const outputDirectory = createTemporaryDirectory()
    const entries = byteCounts.map((byteCount, index) => ({ name: `take-${index}`, path: writeSparseFile(byteCount) }))
    await extractEntries(await writeArchive({ entries }), outputDirectory, entries.map(({ name }) => name))
    expect(listFiles(outputDirectory).map((filePath) => statSync(filePath).size)).toEqual(byteCounts)
  }, 900000)
}
