import { createNodeProject } from '../support/node-project.js'

export default { ...createNodeProject('e2e'), globalSetup: '<rootDir>/test/e2e/bundle-libraries.js' }
