import { createTestEngine, waitForEvent } from '#test/support/test-engine.js'

const ROUTE = { type: 'bluetooth', name: 'Studio Buds' }

test('getRoute returns the output device and the latency that it reports', async () => {
  const audioEngine = createTestEngine()
  await audioEngine.configureVirtualDevice({ route: ROUTE, outputLatencyMs: 180, unreportedLatencyMs: 60 })
  expect(await audioEngine.getRoute()).toEqual({ ...ROUTE, outputLatencyMs: 180 })
})

test('routeChange is emitted while nothing plays', async () => {
  const audioEngine = createTestEngine()
  const routeChange = waitForEvent(audioEngine, 'routeChange')
  await audioEngine.configureVirtualDevice({ route: ROUTE })
  expect(await routeChange).toEqual({ ...ROUTE, outputLatencyMs: 0 })
})
