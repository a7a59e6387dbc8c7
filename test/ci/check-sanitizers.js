// Runs the engine's tests under AddressSanitizer and UndefinedBehaviorSanitizer.
import { runJest } from '#test/support/run-jest.js'

if (!runJest(['test/engine/', '--maxWorkers=2'], { sanitizers: 'address,undefined' })) process.exitCode = 1
