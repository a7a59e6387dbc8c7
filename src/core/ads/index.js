export * from './banner.js'
export * from './policy.js'
export * from './sagas.js'
export * from './slice.js'
