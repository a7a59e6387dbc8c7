// The name, type and size of an exported file.

export const EXPORT_FORMATS = {
  m4a: { mimeType: 'audio/mp4', getBytesPerSecond: () => 192000 / 8 },
  wav: { mimeType: 'audio/x-wav', getBytesPerSecond: (sampleRate) => 4 * sampleRate }
}

// Path separators, and what the file systems of memory cards and of Windows refuse.
// eslint-disable-next-line no-control-regex
const FORBIDDEN_CHARACTERS = /[/\\:*?"<>|\u0000-\u001f\u007f]/g

/** Returns a single file name, never a path or a hidden file, whatever the title. */
export function createExportFileName ({ title, content, format }) {
  const stem = title.replace(FORBIDDEN_CHARACTERS, '_').replace(/^[. ]+/, '') || 'Song'
  return `${stem}${content === 'vocal' ? ' (vocal)' : ''}.${format}`
}

export function estimateExportByteCount ({ format, sampleRate, lengthMs }) {
  return EXPORT_FORMATS[format].getBytesPerSecond(sampleRate) * lengthMs / 1000
}

export function isPeakTooHigh (peakDbfs) {
  return peakDbfs > -1
}
