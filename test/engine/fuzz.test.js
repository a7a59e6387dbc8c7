// Seeded mutation fuzzing of the engine's own parsers. A damaged file must give a result or a documented
// error: never a crash, a hang or INTERNAL.
import { readFileSync, rmSync, writeFileSync } from 'node:fs'

import { createTemporaryPath } from '#test/support/cleanup.js'
import { convertAudio } from '#test/support/encoded-audio.js'
import { writeTemporaryFile } from '#test/support/files.js'
import { createRandom, createSine } from '#test/support/signals.js'
import { IS_STRESS_RUN } from '#test/support/stress-run.js'
import { createTestEngine } from '#test/support/test-engine.js'
import { writeWav } from '#test/support/wav-file.js'

const CASE_COUNT = IS_STRESS_RUN ? 20000 : 200
// An audio file that the engine's decoders refuse goes on to ffprobe, which is slow to start.
const DECODE_CASE_COUNT = CASE_COUNT / 10
const MAX_MUTATION_COUNT = 4
// Headers and indexes lie this close to an end of the file.
const STRUCTURE_BYTE_COUNT = 256
const BOUNDARY_VALUES = [0, 1, 0x7fff, 0xffff, 0x7fffffff, 0x80000000, 0xfffffffe, 0xffffffff]

if (IS_STRESS_RUN) jest.setTimeout(1800000)

const MUTATIONS = [
  function flipBit (bytes, offset, getInteger) {
    return bytes.toSpliced(offset, 1, bytes[offset] ^ (1 << getInteger(8)))
  },
  function writeBoundaryValue (bytes, offset, getInteger) {
    const value = Uint32Array.of(BOUNDARY_VALUES[getInteger(BOUNDARY_VALUES.length)])
    return bytes.toSpliced(offset, 4, ...new Uint8Array(value.buffer))
  },
  function replaceSpan (bytes, offset, getInteger) {
    const sourceOffset = getInteger(bytes.length)
    return bytes.toSpliced(offset, getInteger(32), ...bytes.slice(sourceOffset, sourceOffset + getInteger(32)))
  },
  function truncateFile (bytes, offset) {
    return bytes.slice(0, offset)
  }
]

function mutateBytes (originalBytes, seed) {
  const getRandom = createRandom(seed)
  const getInteger = (limit) => Math.floor(getRandom() * limit)
  let bytes = [...originalBytes]
  for (let remainingCount = 1 + getInteger(MAX_MUTATION_COUNT); remainingCount > 0; remainingCount--) {
    const distance = getInteger(Math.min(STRUCTURE_BYTE_COUNT, bytes.length))
    const offsets = [distance, bytes.length - 1 - distance, getInteger(bytes.length)]
    // Squaring favours the mutations that keep the length, which get further into a parser.
    const applyMutation = MUTATIONS[Math.floor(getRandom() ** 2 * MUTATIONS.length)]
    bytes = applyMutation(bytes, offsets[getInteger(offsets.length)], getInteger)
  }
  return Buffer.from(bytes)
}

/** Calls `parseFile` on mutations of `validPath`, and resolves with the errors whose code is not in `allowedCodes`. */
async function findUnexpectedErrors ({ validPath, parseFile, allowedCodes, caseCount = CASE_COUNT }) {
  const validBytes = readFileSync(validPath)
  await parseFile(validPath)
  const mutatedPath = createTemporaryPath('mutated')
  const unexpectedErrors = []
  for (let seed = 1; seed <= caseCount; seed++) {
    writeFileSync(mutatedPath, mutateBytes(validBytes, seed))
    await parseFile(mutatedPath).catch(({ code, message }) => {
      if (!allowedCodes.includes(code)) unexpectedErrors.push({ seed, code, message })
    })
    // ext4 flushes a file that is overwritten in place, which would dominate the run time.
    rmSync(mutatedPath)
  }
  return unexpectedErrors
}

let audioEngine
beforeEach(() => { audioEngine = createTestEngine() })

function writeTone (durationMs) {
  return writeWav([createSine({ durationMs })])
}

test.each([
  ['a WAV file', () => writeTone(2)],
  ['an MP3 file', () => convertAudio(writeTone(400), 'mp3')],
  ['an MP3 file with an iTunSMPB comment', () =>
    convertAudio(writeTone(400), 'mp3', ['-write_xing', '0', '-metadata', 'iTunSMPB= 00000000 00000240 00000558 00000000000044E8'])]
])('importBeat handles mutations of %s', async (_, createFile) => {
  const outputDirectory = createTemporaryPath('song')
  expect(await findUnexpectedErrors({
    validPath: createFile(),
    parseFile: (filePath) => audioEngine.importBeat(filePath, outputDirectory),
    allowedCodes: ['DECODE_FAILED'],
    caseCount: DECODE_CASE_COUNT
  })).toEqual([])
})

test('repairRecording handles mutations of a recording', async () => {
  expect(await findUnexpectedErrors({
    validPath: writeTone(2),
    parseFile: audioEngine.repairRecording,
    allowedCodes: ['DECODE_FAILED']
  })).toEqual([])
})

test('readWaveform handles mutations of a waveform file', async () => {
  const beat = await audioEngine.importBeat(writeTone(200), createTemporaryPath('song'))
  expect(await findUnexpectedErrors({
    validPath: beat.waveformPath,
    parseFile: (filePath) => audioEngine.readWaveform(beat.path, filePath),
    allowedCodes: []
  })).toEqual([])
})

test('readPitchCurve handles mutations of a pitch curve file', async () => {
  const pitchCurvePath = createTemporaryPath('take.pitch')
  await audioEngine.analyzeTake('take', { rawPath: writeTone(200), pitchCurvePath })
  expect(await findUnexpectedErrors({
    validPath: pitchCurvePath,
    parseFile: audioEngine.readPitchCurve,
    allowedCodes: ['DECODE_FAILED']
  })).toEqual([])
})

test('a mutated archive is refused or yields its original content', async () => {
  const validPath = createTemporaryPath('backup.zip')
  const outputPath = createTemporaryPath('take')
  await audioEngine.createArchive({ outputPath: validPath, manifestJson: '{}', entries: [{ name: 'take', path: writeTemporaryFile('audio') }] })
  async function restoreArchive (archivePath) {
    const { manifestJson } = await audioEngine.readArchiveIndex(archivePath)
    await audioEngine.extractArchive({ archivePath, entries: [{ name: 'take', outputPath }] })
    expect([manifestJson, readFileSync(outputPath, 'utf8')]).toEqual(['{}', 'audio'])
  }
  expect(await findUnexpectedErrors({ validPath, parseFile: restoreArchive, allowedCodes: ['INVALID_ARCHIVE', 'ARCHIVE_LIMIT'] })).toEqual([])
})
