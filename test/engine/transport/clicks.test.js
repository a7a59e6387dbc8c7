import { createTemporaryPath } from '#test/support/cleanup.js'
import { measurePeak, sliceMs } from '#test/support/measurements.js'
import { createSine } from '#test/support/signals.js'
import { collectEvents, waitForEvent } from '#test/support/test-engine.js'
import { createFastEngine } from '#test/support/virtual-device.js'
import { readWav } from '#test/support/wav-file.js'

import { createBeatGraph, startTake } from './transport-support.js'

const MAX_CLICK_DURATION_MS = 30
const CLICK_OPTIONS = { count: 4, intervalMs: 500, delayMs: 300 }

function getUptimeMs () {
  return Number(process.hrtime.bigint()) / 1e6
}

// A click that lasts longer than MAX_CLICK_DURATION_MS is found twice.
function findClicks (path) {
  const { sampleRate, channels: [samples] } = readWav(path)
  const clicks = []
  samples.forEach((sample, index) => {
    const timeMs = Math.round(index * 1000 / sampleRate)
    if (sample === 0 || timeMs < clicks.at(-1)?.timeMs + MAX_CLICK_DURATION_MS) return
    clicks.push({ timeMs, peak: measurePeak(sliceMs(samples, timeMs, timeMs + MAX_CLICK_DURATION_MS, sampleRate)) })
  })
  return clicks
}

describe('playClicks', () => {
  async function playAllClicks (settings) {
    const outputCapturePath = createTemporaryPath('output.wav')
    const audioEngine = await createFastEngine({ outputCapturePath, ...settings })
    const positionEvents = collectEvents(audioEngine, 'position')
    const [{ clickTimesMs }] = await Promise.all([audioEngine.playClicks(CLICK_OPTIONS), waitForEvent(audioEngine, 'playbackEnd')])
    return { clickTimesMs, outputCapturePath, positionEvents }
  }

  test('plays short clicks at the requested times', async () => {
    const { outputCapturePath } = await playAllClicks()
    expect(findClicks(outputCapturePath).map(({ timeMs }) => timeMs)).toEqual([300, 800, 1300, 1800])
  })

  test('emits no song position', async () => {
    expect((await playAllClicks()).positionEvents).toEqual([])
  })

  test('returns times that include the reported latency only, within 1 ms under jitter', async () => {
    const audioEngine = await createFastEngine({ outputLatencyMs: 200, unreportedLatencyMs: 60, timestampJitterMs: 2, timestampDelayMs: 100, clockLimitMs: 400 })
    const { clickTimesMs } = await audioEngine.playClicks(CLICK_OPTIONS)
    const { startUptimeMs } = await audioEngine.getVirtualDeviceStatus()
    const errorsMs = [500, 1000, 1500, 2000].map((expectedMs, index) => Math.abs(clickTimesMs[index] - startUptimeMs - expectedMs))
    expect(Math.max(...errorsMs)).toBeLessThan(1)
  })

  test('returns times on the uptime clock', async () => {
    const earliestMs = getUptimeMs()
    const startTimeMs = (await playAllClicks()).clickTimesMs[0] - CLICK_OPTIONS.delayMs
    expect(startTimeMs).toBeGreaterThan(earliestMs)
    expect(startTimeMs).toBeLessThan(getUptimeMs())
  })

  test('is stopped by pausePlayback', async () => {
    const audioEngine = await createFastEngine({ clockLimitMs: 400 })
    await audioEngine.playClicks(CLICK_OPTIONS)
    await audioEngine.pausePlayback()
    expect(await audioEngine.getVirtualDeviceStatus()).toMatchObject({ isOutputOpen: false })
  })
})

describe('the clicks of a pre-roll', () => {
  async function playPreRoll (options) {
    const { runToEnd, outputCapturePath } = await startTake({
      options: { startMs: -500, clickTimesMs: [-400, 100, 600, 1100], maxDurationMs: 6000, ...options }
    })
    await runToEnd()
    return findClicks(outputCapturePath)
  }

  test('play once at their song positions, also inside a loop', async () => {
    const clicks = await playPreRoll({ loop: { startMs: 0, endMs: 1500, passPathPrefix: createTemporaryPath('pass-') } })
    expect(clicks.map(({ timeMs }) => timeMs)).toEqual([100, 600, 1100, 1600])
  })

  test('accent the first', async () => {
    const [firstPeak, ...laterPeaks] = (await playPreRoll()).map(({ peak }) => peak)
    expect(firstPeak).toBeGreaterThan(1.3 * Math.max(...laterPeaks))
  })

  test('do not clip over a loud beat', async () => {
    const sounds = await playPreRoll({ graph: createBeatGraph(createSine({ durationMs: 1200, amplitude: 1, frequencyHz: 1000 })) })
    expect(Math.max(...sounds.map(({ peak }) => peak))).toBeLessThan(1)
  })
})
