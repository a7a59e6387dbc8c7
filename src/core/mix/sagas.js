// Auto balance: on request for the whole song, and by itself for each new take.
import { all, call, getContext, put, select, takeLeading } from 'redux-saga/effects'

import { showErrorSnackbar, showSnackbar } from '#core/snackbar/index.js'
import { applyLevels, selectOpenSong, selectSong } from '#core/songs/index.js'
import { selectAbsolutePath } from '#core/storage/index.js'
import { isTakeUsable } from '#core/takes/index.js'

import { computeBalancedLevels, computeMatchingGainDb, getLevels } from './balance.js'
import { finishAutoBalance, requestAutoBalance } from './slice.js'

// Raising a take that holds only room noise would drown the song.
const listSoundingTakes = (song) => song.takes.filter((take) => isTakeUsable(take) && take.hasSound)

function * measureLufs (storedPath, range) {
  const audioEngine = yield getContext('audioEngine')
  const { loudnessLufs } = yield call(audioEngine.measureLoudness, yield select(selectAbsolutePath, storedPath), range)
  return loudnessLufs
}

function measureTakeLufs (take) {
  return call(measureLufs, take.rawPath, { startMs: take.trimStartMs, endMs: take.trimEndMs })
}

/** Returns null if none of `takes` has a measurable loudness. */
function * measureBalancedLevels (beat, takes) {
  const [beatLufs, ...takeLufsValues] = yield all([call(measureLufs, beat.filePath), ...takes.map(measureTakeLufs)])
  const takeLoudnesses = takes.map((take, index) => ({ takeId: take.id, lufs: takeLufsValues[index] })).filter(({ lufs }) => lufs !== null)
  return takeLoudnesses.length > 0 ? computeBalancedLevels(beatLufs, takeLoudnesses) : null
}

function * balanceFirstTake (take, beat) {
  const levels = yield call(measureBalancedLevels, beat, [take])
  // The user may have moved a slider while the measurement ran.
  const song = yield select(selectSong, take.songId)
  if (levels && !song?.hasCustomLevels) yield put(applyLevels({ songId: take.songId, levels }))
}

function * matchTake (take, referenceTake) {
  const [lufs, referenceLufs] = yield all([take, referenceTake].map(measureTakeLufs))
  if (lufs === null || referenceLufs === null) return
  const gainDb = computeMatchingGainDb({ lufs, referenceLufs, referenceGainDb: referenceTake.gainDb })
  yield put(applyLevels({ songId: take.songId, levels: { gainDbByTakeId: { [take.id]: gainDb } } }))
}

/** Balances the song around its first take, or matches a later take to the first. `take.hasSound` is still null. */
export function * levelNewTake (take) {
  const song = yield select(selectSong, take.songId)
  const earlierTakes = listSoundingTakes(song)
  // A layer has usually been turned down, so a lead is the better reference.
  const referenceTake = earlierTakes.find(({ isLayer }) => !isLayer) ?? earlierTakes[0]
  if (referenceTake) yield call(matchTake, take, referenceTake)
  else yield call(balanceFirstTake, take, song.beat)
}

function * balanceOpenSong () {
  const song = yield select(selectOpenSong)
  try {
    const levels = yield call(measureBalancedLevels, song.beat, listSoundingTakes(song))
    if (levels) {
      const previousLevels = getLevels(yield select(selectSong, song.id))
      yield put(applyLevels({ songId: song.id, levels }))
      yield put(showSnackbar({ message: 'Levels balanced', undoAction: applyLevels({ songId: song.id, levels: previousLevels }) }))
    } else {
      yield put(showSnackbar({ message: 'No take has a voice to balance yet' }))
    }
  } catch (error) {
    yield call(showErrorSnackbar, error)
  }
  yield put(finishAutoBalance())
}

export function * watchMix () {
  yield takeLeading(requestAutoBalance.match, balanceOpenSong)
}
