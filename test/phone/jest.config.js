import { createNodeProject } from '../support/node-project.js'

export default createNodeProject('phone')
