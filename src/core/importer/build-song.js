// Each builder fills the staging directory of a new song with audio and returns the song.
import { call, getContext } from 'redux-saga/effects'

import { convertFramesToMs, createSong, getFileName } from '#core/songs/index.js'
import { processLocalCopy } from '#core/storage/index.js'
import { awaitEngineCall, waitForState } from '#core/support/effects.js'
import { createTake } from '#core/takes/index.js'

import { selectImport, setImportProgress } from './slice.js'

export const DEMO_TITLE = 'Demo song'

function * importBeat (sourcePath, directory) {
  const audioEngine = yield getContext('audioEngine')
  return yield call(awaitEngineCall, audioEngine.importBeat(sourcePath, directory), {
    createProgressAction: setImportProgress,
    cancelEffect: call(waitForState, (state) => selectImport(state).isCancelled)
  })
}

export function * buildSongFromFile ({ songId, directory }, { uri, name }) {
  const importedBeat = yield call(processLocalCopy, uri, (path) => importBeat(path, directory))
  return createSong({ id: songId, originalName: name, importedBeat })
}

export function * buildDemoSong ({ songId, directory }) {
  const audioEngine = yield getContext('audioEngine')
  const fileSystem = yield getContext('fileSystem')
  const emptyTake = createTake({ songId })
  const beatPath = `${directory}/generated.wav`
  const takePath = `${directory}/${getFileName(emptyTake.rawPath)}`
  const { sampleRate, bpm, takeFrameCount: frameCount } = yield call(audioEngine.generateDemo, { beatPath, takePath })
  const importedBeat = yield call(importBeat, beatPath, directory)
  yield call(fileSystem.removePath, beatPath)

  const durationMs = convertFramesToMs({ frameCount, sampleRate })
  const take = { ...emptyTake, number: 1, label: 'T1', stackOrder: 1, state: 'complete', hasSound: true, frameCount, durationMs, trimEndMs: durationMs }
  const song = createSong({ id: songId, originalName: 'Drum and bass loop', importedBeat })
  return { ...song, title: DEMO_TITLE, isDemo: true, bpm, takes: [take], activeTakeId: take.id, lastTakeNumber: take.number }
}
