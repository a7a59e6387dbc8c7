// Runs the root reducer without a store or sagas.
import { rootReducer } from '#core/reducers.js'
import { addSongs, openSong, selectOpenSong } from '#core/songs/index.js'

/** Returns the state after opening `song` and dispatching `actions`. */
export function reduceState (song, ...actions) {
  return [addSongs([song]), openSong(song.id), ...actions].reduce(rootReducer, undefined)
}

export function reduceSong (song, ...actions) {
  return selectOpenSong(reduceState(song, ...actions))
}
