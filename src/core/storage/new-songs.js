import { call, getContext, put } from 'redux-saga/effects'

import { addSongs } from '#core/songs/index.js'

import { removeObsoletePath } from './obsolete-paths.js'

/**
 * Adds songs to the disk and the store, all or none, and returns them.
 * @param buildSongs a saga that takes a directory, puts each song's audio in its subdirectory `<songId>` and returns the songs
 */
export function * storeNewSongs (buildSongs) {
  const fileSystem = yield getContext('fileSystem')
  const songRepository = yield getContext('songRepository')
  const stagingDirectory = yield call(songRepository.createStagingDirectory)
  try {
    const songs = yield call(buildSongs, stagingDirectory)
    yield call(songRepository.commitStagedSongs, stagingDirectory, songs)
    yield put(addSongs(songs))
    return songs
  } finally {
    yield call(removeObsoletePath, fileSystem, stagingDirectory)
  }
}
