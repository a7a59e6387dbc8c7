export * from './default-loop.js'
export * from './sagas.js'
export * from './selectors.js'
export * from './slice.js'
