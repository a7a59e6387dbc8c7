// The stored format of songs and calibrations, as docs/storage.md describes it. Backups use it too.
import { z } from 'zod'

import { ROUTE_TYPES } from '#core/calibration/index.js'
import { MAX_BEAT_MS, MAX_LABEL_LENGTH, MAX_LYRICS_LENGTH, MAX_TAKE_MS, MAX_TITLE_LENGTH, MIN_LOOP_MS, RANGES } from '#core/limits.js'
import { SCALES } from '#core/scales.js'
import { FILE_NAME_PATTERNS, getFileName, getSongFilePath, listSongFiles } from '#core/songs/index.js'

const MAX_POSITION_MS = 6 * 60 * 60000
// Keeps a file name with the engine's temporary suffix under the file systems' limit of 255 bytes.
const MAX_PATH_LENGTH = 200

const createRangeSchema = ({ min, max }) => z.number().min(min).max(max)
const createLineSchema = (maxLength) => z.string().min(1).refine((text) => Array.from(text).length <= maxLength)
const createPathSchema = (fileNamePattern) => z.string().max(MAX_PATH_LENGTH).refine((path) => fileNamePattern.test(getFileName(path)))
// Several times faster than z.array for the hundreds of numbers that each song holds.
const createSeriesSchema = ({ min, max }) =>
  z.custom((values) => Array.isArray(values) && values.every((value) => typeof value === 'number' && value >= min && value <= max))
const areUnique = (values) => new Set(values).size === values.length

const id = z.uuid()
const timestamp = z.iso.datetime()
const count = z.int().min(0)
const fraction = z.number().min(0).max(1)
const positionMs = count.max(MAX_POSITION_MS)
const signedPositionMs = z.int().min(-MAX_POSITION_MS).max(MAX_POSITION_MS)
const routeOffsetMs = z.int().min(-1000).max(1000)
const sampleRate = z.literal([44100, 48000])
const channels = z.literal([1, 2])
const musicalKey = z.object({ key: count.max(11), scale: z.enum(Object.keys(SCALES)) })

const tuneSettingsSchema = musicalKey.extend({
  strength: createRangeSchema(RANGES.strength),
  speedMs: createRangeSchema(RANGES.speedMs),
  keepVibrato: z.boolean()
})

const beatSchema = z.object({
  id,
  songId: id,
  originalName: z.string(),
  filePath: createPathSchema(FILE_NAME_PATTERNS.beat),
  waveformPath: createPathSchema(/^beat\.peaks$/),
  overviewPeaks: createSeriesSchema({ min: 0, max: 1 }),
  sampleRate,
  channels,
  frameCount: count,
  durationMs: count.max(MAX_BEAT_MS),
  convertedFromRate: count.nullable(),
  analysis: z.object({
    bpm: z.number().min(1).max(1000).nullable(),
    beatTimesMs: createSeriesSchema({ min: -MAX_POSITION_MS, max: MAX_POSITION_MS }),
    keys: z.array(musicalKey.extend({ confidence: fraction }))
  }).nullable()
})

const takeSchema = z.object({
  id,
  songId: id,
  number: count.min(1),
  label: createLineSchema(MAX_LABEL_LENGTH),
  rawPath: createPathSchema(FILE_NAME_PATTERNS.raw),
  waveformPath: createPathSchema(FILE_NAME_PATTERNS.waveform),
  frameCount: count,
  durationMs: count.max(MAX_TAKE_MS),
  startMs: signedPositionMs,
  nudgeMs: createRangeSchema(RANGES.nudgeMs),
  routeOffsetMs,
  trimStartMs: count,
  trimEndMs: count,
  gainDb: createRangeSchema(RANGES.gainDb),
  pan: createRangeSchema(RANGES.pan),
  stackOrder: z.int(),
  isLayer: z.boolean(),
  muted: z.boolean(),
  state: z.enum(['recording', 'recovered', 'complete']),
  hasSound: z.boolean().nullable(),
  deletedAt: timestamp.nullable(),
  tune: tuneSettingsSchema.extend({
    takeId: id,
    tunedPath: createPathSchema(FILE_NAME_PATTERNS.tuned).nullable(),
    pitchCurvePath: createPathSchema(FILE_NAME_PATTERNS.pitchCurve).nullable(),
    renderState: z.enum(['none', 'rendering', 'ready', 'failed'])
  }).refine((tune) => tune.renderState !== 'ready' || tune.tunedPath !== null, 'renderState is ready without a tunedPath')
}).refine((take) => take.trimStartMs <= take.trimEndMs && take.trimEndMs <= take.durationMs, 'the trim is outside durationMs')

const exportRecordSchema = z.object({
  id,
  songId: id,
  format: z.enum(['m4a', 'wav']),
  content: z.enum(['mix', 'vocal']),
  path: z.string(),
  lengthMs: count,
  beatLengthMs: count,
  sampleRate,
  channels,
  peakDbfs: z.number(),
  createdAt: timestamp
})

function hasValidLoop ({ loopStartMs, loopEndMs }) {
  return loopStartMs === null ? loopEndMs === null : loopEndMs >= loopStartMs + MIN_LOOP_MS
}

function hasValidTakes ({ id: songId, takes, lastTakeNumber }) {
  const belongsToSong = (take) => take.songId === songId && take.number <= lastTakeNumber
  return takes.every(belongsToSong) && areUnique(takes.map((take) => take.number)) && areUnique(takes.map((take) => take.id))
}

function hasValidPaths (song) {
  const paths = listSongFiles(song)
  return areUnique(paths) && paths.every((path) => path === getSongFilePath(song.id, getFileName(path)))
}

export const songSchema = z.object({
  id,
  title: createLineSchema(MAX_TITLE_LENGTH),
  beatId: id,
  activeTakeId: id.nullable(),
  lastTakeNumber: count,
  vocalDb: createRangeSchema(RANGES.vocalDb),
  beatDb: createRangeSchema(RANGES.beatDb),
  reverb: createRangeSchema(RANGES.reverb),
  hasCustomLevels: z.boolean(),
  loopStartMs: positionMs.nullable(),
  loopEndMs: positionMs.nullable(),
  bpm: createRangeSchema(RANGES.bpm).nullable(),
  lyrics: z.string().max(MAX_LYRICS_LENGTH),
  lastTuneSettings: tuneSettingsSchema.nullable(),
  lastExport: exportRecordSchema.nullable(),
  isDemo: z.boolean(),
  createdAt: timestamp,
  updatedAt: timestamp,
  deletedAt: timestamp.nullable(),
  beat: beatSchema,
  takes: z.array(takeSchema)
})
  .refine(hasValidLoop, 'loopStartMs and loopEndMs are not a range')
  .refine(hasValidTakes, 'a take repeats an id or number, exceeds lastTakeNumber or has another songId')
  .refine(hasValidPaths, 'a path is repeated or outside the directory of the song')

export const calibrationsSchema = z.array(z.object({
  routeKey: z.string(),
  routeType: z.enum(ROUTE_TYPES),
  displayName: z.string(),
  offsetMs: routeOffsetMs,
  tapCount: count,
  updatedAt: timestamp
}))
