// Usage: node record-until-killed.js CACHE_DIRECTORY MICROPHONE_PATH TAKE_PATH DURATION_MS
// Captures DURATION_MS of a take and never finalises it.
import { createHostEngine } from '#dev/engine/host-engine.js'

const [cacheDirectory, microphonePath, takePath, durationMs] = process.argv.slice(2)
const audioEngine = createHostEngine({ cacheDirectory })
await audioEngine.configureVirtualDevice({ microphonePath, hardwareSampleRate: 48000, framesPerCallback: 1024, clockSpeed: 1000, clockLimitMs: Number(durationMs) })
await audioEngine.startRecording(takePath, 44100)
