import { call, getContext, put, race, select, takeEvery, takeLeading } from 'redux-saga/effects'

import { createCodedError, describeError, isCancellation } from '#core/errors.js'
import { selectMixGraph, selectSongLengthMs } from '#core/mix/index.js'
import { pausePlayback } from '#core/playback/index.js'
import { convertFramesToMs, getFileName, selectOpenSong, storeExportRecord } from '#core/songs/index.js'
import { CACHE_DIRECTORIES, emptyCacheDirectory, requireFreeSpace } from '#core/storage/index.js'
import { awaitEngineCall, waitForState } from '#core/support/effects.js'
import { createId } from '#core/support/ids.js'

import { EXPORT_FORMATS, createExportFileName, estimateExportByteCount } from './export-file.js'
import { selectExport, selectExportObstacle, selectIsRenderPending } from './selectors.js'
import {
  beginExport, cancelExport, closeExportReport, failExport, finishExport, leaveExport, requestExport, resetExport, setExportProgress
} from './slice.js'

// The rest of the progress bar is the read-back.
const RENDER_PROGRESS_SHARE = 0.9

const WAIT_FOR_CANCELLATION = call(waitForState, (state) => selectExport(state).isCancelled)

function createExportRecord (song, { format, content, path, measurements }) {
  const { sampleRate, channels, peakDbfs } = measurements
  return {
    id: createId(),
    songId: song.id,
    format,
    content,
    path: `${CACHE_DIRECTORIES.exports}/${getFileName(path)}`,
    lengthMs: convertFramesToMs(measurements),
    beatLengthMs: song.beat.durationMs,
    sampleRate,
    channels,
    peakDbfs,
    createdAt: new Date().toISOString()
  }
}

// Works from one snapshot of the store, so that edits made meanwhile do not reach the file. Returns the report.
function * writeExport (state) {
  const audioEngine = yield getContext('audioEngine')
  const fileSystem = yield getContext('fileSystem')
  const song = selectOpenSong(state)
  const { format, content } = selectExport(state)
  const graph = selectMixGraph(state, content === 'vocal' ? 'tunedIfReady' : 'tuned')

  const directory = yield call(emptyCacheDirectory, CACHE_DIRECTORIES.exports)
  yield call(requireFreeSpace, estimateExportByteCount({ format, sampleRate: graph.sampleRate, lengthMs: selectSongLengthMs(state) }))
  // The longest title leaves no room in a file name for the engine's temporary suffix.
  const outputPath = `${directory}/.export.${format}`
  yield call(awaitEngineCall, audioEngine.exportMix({ graph, format, content, outputPath }), {
    createProgressAction: (fraction) => setExportProgress(fraction * RENDER_PROGRESS_SHARE),
    cancelEffect: WAIT_FOR_CANCELLATION
  })
  const path = `${directory}/${createExportFileName({ title: song.title, content, format })}`
  yield call(fileSystem.movePath, outputPath, path)

  const measurements = yield call(awaitEngineCall, audioEngine.readBack(path), {
    createProgressAction: (fraction) => setExportProgress(RENDER_PROGRESS_SHARE + fraction * (1 - RENDER_PROGRESS_SHARE)),
    cancelEffect: WAIT_FOR_CANCELLATION
  })
  return {
    record: createExportRecord(song, { format, content, path, measurements }),
    file: { path, mimeType: EXPORT_FORMATS[format].mimeType, byteCount: measurements.byteCount },
    overviewPeaks: measurements.overviewPeaks
  }
}

// A full mix has no raw alternative to offer, so it waits for the tuning that the user has applied.
function * waitForPendingRenders () {
  const { isCancelled } = yield race({
    isCancelled: WAIT_FOR_CANCELLATION,
    isRendered: call(waitForState, (state) => !selectIsRenderPending(state))
  })
  if (isCancelled) throw createCodedError('CANCELLED', 'the export was cancelled before it began')
}

function * exportOpenSong () {
  if (yield select(selectExportObstacle)) return
  yield put(pausePlayback())
  yield put(beginExport())
  try {
    if ((yield select(selectExport)).content === 'mix') yield call(waitForPendingRenders)
    const report = yield call(writeExport, yield select())
    yield put(storeExportRecord({ songId: report.record.songId, record: report.record }))
    yield put(finishExport(report))
  } catch (error) {
    yield call(emptyCacheDirectory, CACHE_DIRECTORIES.exports)
    yield put(isCancellation(error) ? resetExport() : failExport(describeError(error)))
  }
}

function * closeExport () {
  const { status } = yield select(selectExport)
  if (status === 'exporting') yield put(cancelExport())
  else yield put(status === 'finished' ? closeExportReport() : resetExport())
}

export function * watchExports () {
  yield takeLeading(requestExport.match, exportOpenSong)
  yield takeEvery(leaveExport.match, closeExport)
}
