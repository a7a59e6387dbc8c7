export * from './sagas.js'
export * from './slice.js'
