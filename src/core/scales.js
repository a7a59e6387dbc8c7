// Keys and scales. Key 0 is C, and pitch is in cents with A4 at 6900.

export const NOTE_NAMES = ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B']

export const SCALES = {
  major: { label: 'Major', intervals: [0, 2, 4, 5, 7, 9, 11] },
  minor: { label: 'Minor', intervals: [0, 2, 3, 5, 7, 8, 10] },
  harmonicMinor: { label: 'Harmonic minor', intervals: [0, 2, 3, 5, 7, 8, 11] },
  majorPentatonic: { label: 'Major pentatonic', intervals: [0, 2, 4, 7, 9] },
  minorPentatonic: { label: 'Minor pentatonic', intervals: [0, 3, 5, 7, 10] },
  blues: { label: 'Blues', intervals: [0, 3, 5, 6, 7, 10] },
  chromatic: { label: 'Chromatic', intervals: [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11] }
}

const MIDI_NOTES = Array.from({ length: 128 }, (_, midiNote) => midiNote)

/** Returns `{ name, cents }` for every note of the scale, lowest first. */
export function listScaleNotes ({ key, scale }) {
  return MIDI_NOTES
    .filter((midiNote) => SCALES[scale].intervals.includes((midiNote + 12 - key) % 12))
    .map((midiNote) => ({ name: `${NOTE_NAMES[midiNote % 12]}${Math.floor(midiNote / 12) - 1}`, cents: 100 * midiNote }))
}

export function formatKey ({ key, scale }) {
  return scale === 'chromatic' ? SCALES.chromatic.label : `${NOTE_NAMES[key]} ${SCALES[scale].label.toLowerCase()}`
}
