import { MAX_TITLE_LENGTH } from '#core/limits.js'
import { createId } from '#core/support/ids.js'
import { normalizeLine } from '#core/support/text.js'

import { parseTempoFromFileName } from './file-name-hints.js'
import { getFileName, getSongFilePath } from './paths.js'

export function convertFramesToMs ({ frameCount, sampleRate }) {
  return Math.round(frameCount * 1000 / sampleRate)
}

export function createTitleFromFileName (fileName) {
  const stem = fileName.replace(/(.)\.[a-z][a-z0-9]{1,4}$/i, '$1')
  return normalizeLine(stem, MAX_TITLE_LENGTH) || 'Untitled song'
}

/** `importedBeat` is the result of the engine's `importBeat`. */
export function createSong ({ id, originalName, importedBeat }) {
  const { sampleRate, channels, frameCount, convertedFromRate } = importedBeat
  const createdAt = new Date().toISOString()
  const beat = {
    id: createId(),
    songId: id,
    originalName,
    filePath: getSongFilePath(id, getFileName(importedBeat.path)),
    waveformPath: getSongFilePath(id, getFileName(importedBeat.waveformPath)),
    overviewPeaks: importedBeat.overviewPeaks.map((peak) => Number(peak.toFixed(2))),
    sampleRate,
    channels,
    frameCount,
    durationMs: convertFramesToMs(importedBeat),
    convertedFromRate,
    analysis: null
  }
  return {
    id,
    title: createTitleFromFileName(originalName),
    beatId: beat.id,
    activeTakeId: null,
    lastTakeNumber: 0,
    vocalDb: 0,
    beatDb: -6,
    reverb: 0.15,
    hasCustomLevels: false,
    loopStartMs: null,
    loopEndMs: null,
    bpm: parseTempoFromFileName(originalName),
    lyrics: '',
    lastTuneSettings: null,
    lastExport: null,
    isDemo: false,
    createdAt,
    updatedAt: createdAt,
    deletedAt: null,
    beat,
    takes: []
  }
}
