import { useDispatch, useSelector } from 'react-redux'

import { selectSongLengthMs } from '#core/mix/index.js'
import { seekPlayback } from '#core/playback/index.js'
import { selectOpenSongId, setLoopRange } from '#core/songs/index.js'
import { getEffectiveStartMs, getTakeReference, selectActiveTake, selectTakes, trimTake } from '#core/takes/index.js'

/** What a gesture or an accessibility action on the timeline can do. A range is in song time. */
export function useTimelineEdits (onTakePress) {
  const dispatch = useDispatch()
  const songId = useSelector(selectOpenSongId)
  const songLengthMs = useSelector(selectSongLengthMs)
  const takes = useSelector(selectTakes)
  const activeTake = useSelector(selectActiveTake)

  function trimActiveTake ({ startMs, endMs }) {
    const takeStartMs = getEffectiveStartMs(activeTake)
    dispatch(trimTake({ ...getTakeReference(activeTake), trimStartMs: startMs - takeStartMs, trimEndMs: endMs - takeStartMs }))
  }

  return {
    seekTo: (positionMs) => dispatch(seekPlayback(Math.min(positionMs, songLengthMs))),
    setLoop: ({ startMs, endMs }) => dispatch(setLoopRange({ songId, startMs, endMs })),
    chooseTake: (takeId) => onTakePress(takes.find(({ id }) => id === takeId)),
    trimActiveTake
  }
}
