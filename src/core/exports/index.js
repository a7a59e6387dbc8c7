export * from './export-file.js'
export * from './sagas.js'
export * from './selectors.js'
export * from './slice.js'
