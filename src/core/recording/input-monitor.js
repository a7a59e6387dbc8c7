// Finds problems with the microphone signal from the engine's `inputLevel` events.

const CLIPPING_PEAK = 0.99
const CLIPPING_NOTICE_MS = 2000
const SILENCE_NOTICE_MS = 2000

export const INITIAL_INPUT_STATUS = { lastClippingMs: -Infinity, lastSoundMs: 0, problem: null }

/** `problem` is "clipping", "silence" or null. */
export function updateInputStatus (status, { peak, recordedMs }) {
  const lastClippingMs = peak >= CLIPPING_PEAK ? recordedMs : status.lastClippingMs
  const lastSoundMs = peak > 0 ? recordedMs : status.lastSoundMs
  let problem = null
  if (recordedMs - lastClippingMs < CLIPPING_NOTICE_MS) problem = 'clipping'
  if (recordedMs - lastSoundMs >= SILENCE_NOTICE_MS) problem = 'silence'
  return { lastClippingMs, lastSoundMs, problem }
}
