export * from './assign-new-ids.js'
export * from './manifest.js'
export * from './sagas.js'
export * from './slice.js'
