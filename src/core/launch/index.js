export * from './inspect-song.js'
export * from './recovery.js'
export * from './sagas.js'
