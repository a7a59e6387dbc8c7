import { readdirSync } from 'node:fs'
import { setFlagsFromString } from 'node:v8'
import { runInNewContext } from 'node:vm'

import { seekPlayback, startPlayback } from '#core/playback/index.js'
import { closeSong } from '#core/songs/index.js'
import { createLayeredGraph } from '#test/support/layered-graph.js'
import { writeMp3Beat } from '#test/support/scenarios.js'
import { IS_STRESS_RUN } from '#test/support/stress-run.js'
import { launchTestApp } from '#test/support/test-app.js'
import { openNewSong, openStudio, recordTake, tuneTake } from '#test/support/user-actions.js'
import { advanceClock, createFastEngine } from '#test/support/virtual-device.js'
import { waitUntil } from '#test/support/wait-until.js'

const BEAT_DURATION_MS = IS_STRESS_RUN ? 15 * 60000 : 20000
const PLAY_COUNT = IS_STRESS_RUN ? 50 : 10
const PART_DURATION_MS = (BEAT_DURATION_MS - 1000) / PLAY_COUNT
// Thread pools and allocator arenas reach their size in the first rounds.
const WARM_UP_PLAY_COUNT = 3
const MAX_MEMORY_GROWTH_BYTE_COUNT = 16e6

setFlagsFromString('--expose-gc')
const collectGarbage = runInNewContext('gc')

function measureResources () {
  collectGarbage()
  return {
    residentByteCount: process.memoryUsage.rss(),
    threadCount: readdirSync('/proc/self/task').length,
    descriptorCount: readdirSync('/proc/self/fd').length
  }
}

// Each round plays the next part of the song, so that PLAY_COUNT rounds read all but its last second.
async function playRepeatedly (app, song, playCount) {
  const waitForDevice = (predicate) => waitUntil(async () => predicate(await app.services.audioEngine.getVirtualDeviceStatus()))
  for (let playIndex = 0; playIndex < playCount; playIndex++) {
    await openStudio(app, song)
    app.dispatch(seekPlayback(playIndex * PART_DURATION_MS))
    app.dispatch(startPlayback())
    await waitForDevice(({ isOutputOpen, clockMs }) => isOutputOpen && clockMs >= PART_DURATION_MS)
    app.dispatch(closeSong())
    await waitForDevice(({ isOutputOpen }) => !isOutputOpen)
  }
}

// Only Linux has /proc.
const testOnLinux = process.platform === 'linux' ? test : test.skip

testOnLinux(`memory, threads and descriptors stay flat while a song is opened and played ${PLAY_COUNT} times`, async () => {
  const app = await launchTestApp()
  const song = await openNewSong(app, { beatPath: writeMp3Beat(BEAT_DURATION_MS) })
  await tuneTake(app, await recordTake(app))
  await app.phone.configureDevice({ clockSpeed: 1000, clockLimitMs: PART_DURATION_MS })
  await playRepeatedly(app, song, WARM_UP_PLAY_COUNT)

  const before = measureResources()
  await playRepeatedly(app, song, PLAY_COUNT)
  const after = measureResources()

  expect(after.residentByteCount - before.residentByteCount).toBeLessThan(MAX_MEMORY_GROWTH_BYTE_COUNT)
  expect(after.threadCount).toBeLessThanOrEqual(before.threadCount)
  expect(after.descriptorCount).toBeLessThanOrEqual(before.descriptorCount)
})

testOnLinux('playing eight layers, 100 MB of audio, adds less than 64 MB', async () => {
  const graph = createLayeredGraph({ layerCount: 8, durationMs: 120000 })
  const audioEngine = await createFastEngine({ clockLimitMs: 200 })
  const before = measureResources()
  await audioEngine.mixPlay(graph)
  await advanceClock(audioEngine, 119000)
  expect(measureResources().residentByteCount - before.residentByteCount).toBeLessThan(64e6)
})
