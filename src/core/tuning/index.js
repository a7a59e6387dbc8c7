export * from './sagas.js'
export * from './settings.js'
export * from './slice.js'
export * from './take-tune-slice.js'
