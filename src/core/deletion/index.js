export * from './sagas.js'
