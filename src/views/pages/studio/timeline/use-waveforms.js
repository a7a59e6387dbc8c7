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
    const newSources = sources.filter(({ id }) => !requestedIds.has(id))
    if (newSources.length === 0) return

    async function readEntry ({ id, paths }) {
      requestedIds.add(id)
      try {
        return [id, await audioEngine.readWaveform(...paths.map((path) => `${documentsDirectory}/${path}`))]
      } catch {
        // The block is drawn empty, and the next change to the song tries again.
        requestedIds.delete(id)
        return [id, null]
      }
    }

    // Stored together, so that the lanes are drawn once and not once for each take.
    Promise.all(newSources.map(readEntry)).then((entries) => waveforms.modify((waveformsById) => {
      'worklet'
      return { ...waveformsById, ...Object.fromEntries(entries) }
    }))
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
