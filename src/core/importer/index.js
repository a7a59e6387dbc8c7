export * from './build-song.js'
export * from './sagas.js'
export * from './slice.js'
