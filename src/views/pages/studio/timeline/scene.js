// Everything that the timeline draws apart from audio data, as plain values that can be sent to the UI thread.
import { createSelector } from '@reduxjs/toolkit'

import { selectActiveLoop, selectIsLoopOn, selectLoopRange } from '#core/playback/index.js'
import { selectIsRecording } from '#core/recording/index.js'
import { listScaleNotes } from '#core/scales.js'
import { selectOpenSong } from '#core/songs/index.js'
import {
  DEFAULT_TUNE_SETTINGS, assignRows, getEffectiveStartMs, getTrimmedRange, selectActiveTake, selectHeardSegments, selectTakes
} from '#core/takes/index.js'

// A take that is being recorded reserves its row for as far as it can grow.
function getBlockRange (take, activeLoop) {
  if (take.state !== 'recording') return getTrimmedRange(take)
  return { startMs: getEffectiveStartMs(take), endMs: activeLoop?.endMs ?? Infinity }
}

const selectBlocks = createSelector(
  [selectTakes, selectHeardSegments, selectActiveTake, selectActiveLoop, selectIsRecording],
  (takes, segments, activeTake, activeLoop, isRecording) => {
    const ranges = takes.map((take) => getBlockRange(take, activeLoop))
    const rowIndexes = assignRows(ranges)
    return takes.map((take, index) => ({
      // Nothing before 0:00 is heard.
      startMs: Math.max(0, ranges[index].startMs),
      endMs: ranges[index].endMs,
      takeId: take.id,
      label: [take.label, take.isLayer && 'layer', take.muted && 'muted', take.isMissing && 'missing'].filter(Boolean).join(' · '),
      rowIndex: rowIndexes[index],
      sourceStartMs: getEffectiveStartMs(take),
      sourceEndMs: getEffectiveStartMs(take) + take.durationMs,
      heardRanges: segments.filter((segment) => segment.take === take).map(({ startMs, endMs }) => ({ startMs, endMs })),
      isLayer: take.isLayer,
      isLive: take.state === 'recording',
      isActive: take === activeTake && !isRecording
    }))
  }
)

function selectShownTuneSettings (state) {
  const tune = selectActiveTake(state)?.tune
  return tune?.tunedPath ? tune : selectOpenSong(state).lastTuneSettings ?? DEFAULT_TUNE_SETTINGS
}

export const selectScene = createSelector(
  [
    selectBlocks,
    (state) => selectOpenSong(state).beatId,
    selectLoopRange,
    selectIsLoopOn,
    selectIsRecording,
    createSelector([selectShownTuneSettings], listScaleNotes)
  ],
  (blocks, beatId, loopRange, isLoopOn, isRecording, scaleNotes) => ({
    blocks,
    rowCount: Math.max(0, ...blocks.map(({ rowIndex }) => rowIndex + 1)),
    beatId,
    loopRange,
    isLoopOn,
    isRecording,
    scaleNotes
  })
)
