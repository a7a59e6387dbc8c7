import { createNodeProject } from '../support/node-project.js'

export default {
  ...createNodeProject('integration'),
  // The app's timers and its date move only when a test advances them. The engine keeps real time.
  fakeTimers: { enableGlobally: true, doNotFake: ['hrtime', 'nextTick', 'performance', 'queueMicrotask', 'setImmediate'] }
}
