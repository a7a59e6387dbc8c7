// Songs and takes that pass the storage schema and have no files, for tests without a store or an engine.
import { createSong } from '#core/songs/index.js'
import { arrangeTakes, createTake } from '#core/takes/index.js'

export const SONG_ID = '5b0c8f4e-7a1d-4c3b-9e2f-0d6a8b1c4e7f'

const SAMPLE_RATE = 44100
const convertMsToFrames = (durationMs) => Math.round(durationMs * SAMPLE_RATE / 1000)

/** Returns a finished, untrimmed take. A higher `number` is higher in the stack. `tune` may hold only some fields. */
export function createTakeFixture ({ number = 1, durationMs = 10000, tune = {}, ...fields } = {}) {
  const take = createTake({ songId: fields.songId ?? SONG_ID })
  return {
    ...take,
    number,
    label: `T${number}`,
    stackOrder: number,
    state: 'complete',
    hasSound: true,
    frameCount: convertMsToFrames(durationMs),
    durationMs,
    trimEndMs: durationMs,
    tune: { ...take.tune, ...tune },
    ...fields
  }
}

/** Returns a song with a 60 s beat, in which the last of `takes` is active. `beat` may hold only some fields. */
export function createSongFixture ({ id = SONG_ID, takes = [], beat = {}, ...fields } = {}) {
  const importedBeat = {
    path: 'beat.wav',
    waveformPath: 'beat.peaks',
    overviewPeaks: [0.5, 1],
    sampleRate: SAMPLE_RATE,
    channels: 2,
    frameCount: convertMsToFrames(beat.durationMs ?? 60000),
    convertedFromRate: null
  }
  const song = createSong({ id, originalName: 'Beat.wav', importedBeat })
  return {
    ...song,
    beat: { ...song.beat, ...beat },
    takes,
    activeTakeId: takes.at(-1)?.id ?? null,
    lastTakeNumber: Math.max(0, ...takes.map(({ number }) => number)),
    ...fields
  }
}

/** Returns `[label, startMs, endMs]` for each segment that is heard. */
export function listHeardRanges (takes) {
  return arrangeTakes(takes).map(({ take, startMs, endMs }) => [take.label, startMs, endMs])
}
