import fc from 'fast-check'

import { selectUnexpectedError } from '#core/app/index.js'
import { selectAllUsableTakes } from '#core/takes/index.js'
import { runCleanups } from '#test/support/cleanup.js'
import { expectConsistentLibrary } from '#test/support/library-assertions.js'
import { getDocumentsPath, hashFile } from '#test/support/stored-files.js'
import { IS_STRESS_RUN } from '#test/support/stress-run.js'
import { launchTestApp, relaunchTestApp } from '#test/support/test-app.js'

import { runStep, stepArbitrary } from './user-steps.js'

const SEED = 20270109
const RUN_COUNT = IS_STRESS_RUN ? 100 : 8
const STEP_COUNT = 30

// Returns a function that checks the app after each step against everything it has seen. A take is known by its rawPath.
function createTakeHistory () {
  const rawPathsByNumber = {}
  const hashesByRawPath = {}
  let previousRawPaths = []

  return (app, stepName) => {
    const takes = app.select(selectAllUsableTakes)
    for (const { songId, number, rawPath } of takes) {
      const hash = hashFile(getDocumentsPath(app, rawPath))
      expect(rawPath).toBe(rawPathsByNumber[`${songId} ${number}`] ??= rawPath)
      expect(hash).toBe(hashesByRawPath[rawPath] ??= hash)
    }
    const rawPaths = takes.map(({ rawPath }) => rawPath)
    if (!stepName.startsWith('delete')) expect(rawPaths).toEqual(expect.arrayContaining(previousRawPaths))
    previousRawPaths = rawPaths
  }
}

async function runSteps (steps) {
  const expectTakesMatchHistory = createTakeHistory()
  let app = await launchTestApp()
  for (const step of steps) {
    app = await runStep(app, step)
    expect(app.select(selectUnexpectedError)).toBeNull()
    expectTakesMatchHistory(app, step.name)
  }
  await expectConsistentLibrary(app)
  await expectConsistentLibrary(await relaunchTestApp(app))
}

test('under random use no take vanishes, no number repeats, no raw file changes, and rows and files agree', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT })
  const property = fc.asyncProperty(stepsArbitrary, runSteps).afterEach(() => runCleanups())
  // Timing decides how steps overlap with background work, so a failure is reported as it is, without shrinking.
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true })
})
