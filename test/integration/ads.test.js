import { requestBanner, selectAreAdsSuppressed } from '#core/ads/index.js'
import { requestRestore } from '#core/backup/index.js'
import { leaveExport, requestExport } from '#core/exports/index.js'
import { requestNewSong } from '#core/importer/index.js'
import { openMicrophoneSettings } from '#core/recording/index.js'
import { shareFile } from '#core/sharing/index.js'
import { createFakeAdService } from '#dev/phone/fake-ad-service.js'
import { holdEngineCall } from '#test/support/scenarios.js'
import { launchTestApp, relaunchTestApp } from '#test/support/test-app.js'
import { advanceTime } from '#test/support/timers.js'
import { exportSong, recordTake, startTake, waitForTakeEnd } from '#test/support/user-actions.js'

import { startCountdown } from './support/calibrating.js'
import { playFor } from './support/listening.js'
import { launchStudio } from './support/studio.js'

const GAP_MS = 3 * 60000

const listInterstitials = (app) => app.services.adService.interstitialReasons

async function leaveAndReturn (app) {
  await app.phone.lockScreen()
  app.phone.unlockScreen()
}

// Includes the return from the file picker, which would otherwise exempt the return under test.
async function launchWithTake () {
  const app = await launchStudio()
  await leaveAndReturn(app)
  await recordTake(app)
  return app
}

describe('an interstitial', () => {
  test('is requested on a return to the app', async () => {
    const app = await launchTestApp()
    await leaveAndReturn(app)
    expect(listInterstitials(app)).toEqual(['appReturn'])
  })

  test('is requested when the export report closes, and not before', async () => {
    const app = await launchWithTake()
    await exportSong(app)
    expect(listInterstitials(app)).toEqual([])
    app.dispatch(leaveExport())
    expect(listInterstitials(app)).toEqual(['export'])
  })

  test('is not requested when the Export screen closes without a report', async () => {
    const app = await launchTestApp()
    app.dispatch(leaveExport())
    expect(listInterstitials(app)).toEqual([])
  })

  test('is not requested after the app was only inactive', async () => {
    const app = await launchTestApp()
    app.services.appState.emitEvent('inactive')
    app.services.appState.emitEvent('active')
    expect(listInterstitials(app)).toEqual([])
  })

  test.each([[GAP_MS - 1, 1], [GAP_MS, 2]])('and a return %d ms later make %d in all', async (elapsedMs, expectedCount) => {
    const app = await launchTestApp()
    await leaveAndReturn(app)
    await advanceTime(app, elapsedMs)
    await leaveAndReturn(app)
    expect(listInterstitials(app)).toHaveLength(expectedCount)
  })

  test('starts a gap that outlasts a relaunch', async () => {
    const app = await launchTestApp()
    await leaveAndReturn(app)
    const relaunchedApp = await relaunchTestApp(app)
    await leaveAndReturn(relaunchedApp)
    expect(listInterstitials(relaunchedApp)).toEqual([])
  })

  test.each(['offline', 'refusing'])('that was not shown because the service is %s starts no gap', async (network) => {
    const app = await launchTestApp()
    app.services.adService.network = network
    await leaveAndReturn(app)
    await leaveAndReturn(app)
    expect(listInterstitials(app)).toHaveLength(2)
  })

  test('is not requested from a service that is suppressed', async () => {
    const app = await launchTestApp()
    app.services.adService.isSuppressed = () => true
    await leaveAndReturn(app)
    expect(listInterstitials(app)).toEqual([])
  })
})

describe('a return shows no interstitial, but the next one may,', () => {
  async function recordWithoutPermission (app) {
    app.phone.isMicrophoneAllowed = false
    await recordTake(app)
  }

  async function answerCallDuringTake (app) {
    await startTake(app)
    await app.phone.receiveCall()
    await waitForTakeEnd(app)
  }

  test.each([
    ['the beat picker', (app) => app.dispatch(requestNewSong())],
    ['the backup picker', (app) => app.dispatch(requestRestore())],
    ['the share sheet', async (app) => app.dispatch(shareFile((await exportSong(app)).report.file))],
    ['the permission dialog', recordWithoutPermission],
    ['the system settings', (app) => app.dispatch(openMicrophoneSettings())],
    ['a call that ended a take', answerCallDuringTake]
  ])('after %s', async (description, causeDeparture) => {
    const app = await launchWithTake()
    await causeDeparture(app)
    await leaveAndReturn(app)
    expect(listInterstitials(app)).toEqual([])
    await leaveAndReturn(app)
    expect(listInterstitials(app)).toEqual(['appReturn'])
  })
})

describe('ads are suppressed', () => {
  function startEndlessExport (app) {
    const { request } = holdEngineCall(app, 'exportMix')
    app.dispatch(requestExport())
    return request
  }

  test.each([
    ['recording', startTake],
    ['playback', (app) => playFor(app, 500)],
    ['export', startEndlessExport],
    ['calibration', startCountdown]
  ])('during %s', async (description, startActivity) => {
    const app = await launchWithTake()
    expect(app.select(selectAreAdsSuppressed)).toBe(false)
    await startActivity(app)
    expect(app.select(selectAreAdsSuppressed)).toBe(true)
  })

  test('before the service is called', async () => {
    const app = await launchWithTake()
    await startEndlessExport(app)
    await leaveAndReturn(app)
    expect(listInterstitials(app)).toEqual([])
  })
})

describe('the banner', () => {
  const Banner = () => null

  test.each([['available', Banner], ['slow', null], ['offline', null], ['refusing', null]])('of a service that is %s is %p', async (network, expectedBanner) => {
    const banner = requestBanner(Object.assign(createFakeAdService({ Banner }), { network }))
    await jest.advanceTimersByTimeAsync(3000)
    expect(await banner).toBe(expectedBanner)
  })
})
