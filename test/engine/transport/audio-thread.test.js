import { createLayeredGraph } from '#test/support/layered-graph.js'
import { PHONE_LIKE_SETTINGS, advanceClock } from '#test/support/virtual-device.js'

import { startPlayback, startTake } from './transport-support.js'

// Only a Linux linker can count the calls.
const testOnLinux = process.platform === 'linux' ? test : test.skip
const NO_CALLS = { allocationCount: 0, lockCount: 0 }

testOnLinux('the callbacks of a recording neither allocate nor lock', async () => {
  const options = { graph: createLayeredGraph({ layerCount: 1, durationMs: 1000 }), clickTimesMs: [0, 500] }
  const { audioEngine } = await startTake({ settings: { ...PHONE_LIKE_SETTINGS, clockLimitMs: 2000 }, options })
  await advanceClock(audioEngine, 2000)
  expect(await audioEngine.getVirtualDeviceStatus()).toMatchObject({ outputCallbacks: NO_CALLS, inputCallbacks: NO_CALLS })
})

testOnLinux('the output callback neither allocates nor locks during live changes', async () => {
  const graph = createLayeredGraph({ layerCount: 2, durationMs: 1000 })
  const { audioEngine } = await startPlayback(graph)
  await audioEngine.updateMix(graph, { loop: { startMs: 100, endMs: 700 } })
  await audioEngine.seekPlayback(500)
  await advanceClock(audioEngine, 2000)
  expect(await audioEngine.getVirtualDeviceStatus()).toMatchObject({ outputCallbacks: NO_CALLS })
})
