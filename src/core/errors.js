// Error codes, from the engine and from the app, and the text that the user sees for each.

const ERROR_TEXTS = {
  DECODE_FAILED: { title: "Can't read this audio file", advice: 'Pick an MP3, M4A or WAV that plays on this phone.' },
  DURATION_LIMIT: { title: 'Beat is longer than 15 minutes', advice: 'Pick a shorter beat.' },
  NO_SPACE: { title: 'Not enough space', advice: 'Free some space on this phone.' },
  INVALID_ARCHIVE: { title: "Backup can't be read", advice: 'The file is damaged or is not a Truetake backup. Nothing was changed.' },
  ARCHIVE_LIMIT: { title: 'Backup is too large', advice: 'A backup holds up to 20,000 files and 16 MB of song details.' },
  DEVICE_UNAVAILABLE: { title: 'Audio is in use', advice: 'End the call or close the app that is using it.' },
  CODEC_UNAVAILABLE: { title: "M4A isn't available on this device", advice: 'WAV still works.' },
  FILE_NOT_FOUND: { title: 'An audio file is missing', advice: 'Restore this song from a backup.' },
  IO_FAILED: { title: "Storage isn't responding", advice: 'Restart the phone if it keeps happening.' },
  CORRUPT_DOCUMENT: { title: 'Song file is damaged', advice: 'Its audio is still on this phone. Restore this song from a backup.' },
  NEWER_FORMAT: { title: 'Made with a newer Truetake', advice: 'Update the app to open it. Nothing was changed.' },
  INTERNAL: { title: 'Something went wrong', advice: 'Your songs and takes are safe.' }
}

export function createCodedError (code, message) {
  return Object.assign(new Error(message), { code })
}

export function isCancellation (error) {
  return error.code === 'CANCELLED'
}

/** Returns `{ code, title, advice, message }`, which can be kept in the store. `message` is for developers. */
export function describeError (error) {
  const code = error.code in ERROR_TEXTS ? error.code : 'INTERNAL'
  const { title, advice } = ERROR_TEXTS[code]
  // Only the platform knows why it has no codec.
  return { code, title, advice: code === 'CODEC_UNAVAILABLE' ? `${advice} (${error.message})` : advice, message: error.message }
}
