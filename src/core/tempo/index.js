export * from './beat-grid.js'
export * from './tap-tempo.js'
