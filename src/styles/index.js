export * from './colors.js'
export * from './metrics.js'
export * from './typography.js'
