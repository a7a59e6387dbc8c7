// Waveforms as shared values. A waveform is { bucketMs, levels }, as the engine's readWaveform returns it.
import { createSelector } from '@reduxjs/toolkit'
import { useEffect, useRef } from 'react'
import { useSharedValue } from 'react-native-reanimated'
import { useSelector } from 'react-redux'

import { selectOpenSong } from '#core/songs/index.js'
import { selectDocumentsDirectory } from '#core/storage/index.js'
import { isTakeUsable, selectTakes } from '#core/takes/index.js'
import { useEngineEvent } from '#views/hooks/use-engine-event.js'
import { useServices } from '#views/hooks/use-services.js'

const LIVE_BUCKET_MS = 10
// The coarsest level has one peak for each 5 s, which is a bar's width with 15 minutes in view.
const LIVE_LEVEL_COUNT = 10

const selectWaveformSources = createSelector([(state) => selectOpenSong(state).beat, selectTakes], (beat, takes) => [
  { id: beat.id, paths: [beat.filePath, beat.waveformPath] },
  ...takes.filter(isTakeUsable).map((take) => ({ id: take.id, paths: [take.rawPath, take.waveformPath] }))
])

/** Returns the waveforms of the beat and the finished takes, by their ids. */
export function useWaveforms () {
  const { audioEngine } = useServices()
  const documentsDirectory = useSelector(selectDocumentsDirectory)
  const sources = useSelector(selectWaveformSources)
  const waveforms = useSharedValue({})
  const requestedIdsRef = useRef(new Set())

  useEffect(() => {
    const requestedIds = requestedIdsRef.current
    const storeWaveform = (id, waveform) => waveforms.modify((waveformsById) => {
      'worklet'
      return { ...waveformsById, [id]: waveform }
    })
    for (const { id, paths } of sources.filter((source) => !requestedIds.has(source.id))) {
      requestedIds.add(id)
      // After a failure the block is drawn empty, and the next change to the song tries again.
      audioEngine.readWaveform(...paths.map((path) => `${documentsDirectory}/${path}`))
        .then((waveform) => storeWaveform(id, waveform), () => requestedIds.delete(id))
    }
  }, [audioEngine, documentsDirectory, sources, waveforms])

  return waveforms
}

function createLiveWaveform (passNumber) {
  'worklet'
  return { passNumber, bucketMs: LIVE_BUCKET_MS, levels: Array.from({ length: LIVE_LEVEL_COUNT }, () => []) }
}

/** Returns the waveform of the pass that is being recorded. */
export function useLiveWaveform () {
  const liveWaveform = useSharedValue(createLiveWaveform(0))
  useEngineEvent('recordingEnd', () => liveWaveform.set(createLiveWaveform(0)))
  useEngineEvent('inputLevel', ({ passNumber, bucketPeaks }) => liveWaveform.modify((currentWaveform) => {
    'worklet'
    const waveform = currentWaveform.passNumber === passNumber ? currentWaveform : createLiveWaveform(passNumber)
    for (const peak of bucketPeaks) {
      const bucketIndex = waveform.levels[0].length
      waveform.levels.forEach((peaks, levelIndex) => {
        peaks[bucketIndex >> levelIndex] = Math.max(peaks[bucketIndex >> levelIndex] ?? 0, 255 * Math.min(1, peak))
      })
    }
    return waveform
  }))
  return liveWaveform
}
