import { availableParallelism } from 'node:os'

export default {
  projects: ['<rootDir>/test/*/jest.config.js'],
  // Jest would use one worker on two cores, although many tests mostly wait for the engine.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  testTimeout: 120000
}
