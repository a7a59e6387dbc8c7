// Builds mix graphs from generated signals and exports them.
import { createTemporaryPath } from '#test/support/cleanup.js'
import { createSilence } from '#test/support/signals.js'
import { createTestEngine } from '#test/support/test-engine.js'
import { readWav, writeWav } from '#test/support/wav-file.js'

import { SAMPLE_RATE } from '../transport/transport-support.js'

export const INT16_STEP = 2 ** -15

/** A constant signal shows the gain that is applied to it. */
export function createConstant ({ durationMs, level = 0.25 }) {
  return createSilence({ durationMs }).fill(level)
}

/** A segment that plays all of `samples` from 0:00, unless `fields` say otherwise. */
export function createSegment (samples, fields = {}) {
  return { path: writeWav([samples]), startMs: 0, sourceOffsetMs: 0, durationMs: 1000 * samples.length / SAMPLE_RATE, ...fields }
}

export function createVocalGraph (segments, vocalFields = {}) {
  return { sampleRate: SAMPLE_RATE, vocal: { gainDb: 0, reverb: 0, segments, ...vocalFields } }
}

export function createExportOptions (graph, { format = 'wav', content = 'mix' } = {}) {
  return { graph, format, content, outputPath: createTemporaryPath(`mix.${format}`) }
}

/** Resolves with the path of the exported file. */
export async function exportGraph (graph, { audioEngine = createTestEngine(), ...choices } = {}) {
  const options = createExportOptions(graph, choices)
  await audioEngine.exportMix(options)
  return options.outputPath
}

/** Resolves with the left and the right channel of a WAV export. */
export async function renderGraph (graph, options) {
  return readWav(await exportGraph(graph, options)).channels
}
