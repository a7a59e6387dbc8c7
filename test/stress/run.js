// `npm run stress [-- STAGE...]`: the fault tests at their full counts and sizes, and the slow sanitizer runs.
import { runJest } from '#test/support/run-jest.js'

const STAGES = {
  // One test at a time, because each backup above 4 GB needs three times that on disk.
  faults: () => runJest(['test/faults/', 'test/engine/archive/', '--runInBand'], { isStressRun: true }),
  threads: () => runJest(['test/engine/', '--maxWorkers=2'], { sanitizers: 'thread' }),
  fuzz: () => runJest(['test/engine/fuzz.test.js'], { sanitizers: 'address,undefined', isStressRun: true })
}

const stageNames = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STAGES)
const unknownName = stageNames.find((name) => !(name in STAGES))
if (unknownName) throw new Error(`stage is "${unknownName}"; expected one of ${Object.keys(STAGES).join(', ')}`)

const results = stageNames.map((name) => ({ name, hasPassed: STAGES[name]() }))
for (const { name, hasPassed } of results) console.log(`${name}: ${hasPassed ? 'passed' : 'FAILED'}`)
if (results.some(({ hasPassed }) => !hasPassed)) process.exitCode = 1
