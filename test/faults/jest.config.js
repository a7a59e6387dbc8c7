import { createNodeProject } from '../support/node-project.js'

export default {
  ...createNodeProject('faults'),
  // The autosave delay and the Undo period pass only when a test advances them. The engine keeps real time.
  fakeTimers: {
    enableGlobally: true,
    doNotFake: ['Date', 'hrtime', 'nextTick', 'performance', 'queueMicrotask', 'setImmediate', 'clearImmediate']
  }
}
