// Reads the key and tempo that producers put in a beat's file name, such as "Dark Trap F#m 140bpm".
import { RANGES } from '#core/limits.js'
import { NOTE_NAMES } from '#core/scales.js'

const TEMPO_PATTERNS = [
  /(?:^|\D)(\d{2,3}(?:\.\d+)?)[ _-]?bpm/i,
  /bpm[ _:=-]*(\d{2,3}(?:\.\d+)?)(?!\d)/i
]

// Each captures the letter, the accidental and the mode. The second is case-sensitive, because "am" and "FM" are words.
const KEY_PATTERNS = [
  /(?:^|[^a-z])([a-g])([#♯b♭]|[ _-]?sharp|[ _-]?flat)?[ _-]?(major|minor|maj|min)(?![a-z])/i,
  /(?:^|[^A-Za-z'’])([A-G])([#♯b♭])?(m)(?![A-Za-z])/
]

// "I Am Legend" and "Hit Em Up" name no key.
const WORDS_THAT_SPELL_KEYS = /(^|[^a-z])(I[ _]Am|Am[ _]I|(Hit|Get|Got|Let|Tell|Show|Make|Kill)[ _]Em)(?![a-z])/gi

function findMatch (patterns, text) {
  return patterns.map((pattern) => pattern.exec(text)).find(Boolean)
}

function getAccidentalOffset (accidental) {
  if (!accidental) return 0
  return /[#♯]|sharp/i.test(accidental) ? 1 : -1
}

export function parseTempoFromFileName (fileName) {
  const bpm = Number(findMatch(TEMPO_PATTERNS, fileName)?.[1])
  return bpm >= RANGES.bpm.min && bpm <= RANGES.bpm.max ? bpm : null
}

/** Returns `{ key, scale }` or null. */
export function parseKeyFromFileName (fileName) {
  const match = findMatch(KEY_PATTERNS, fileName.replace(WORDS_THAT_SPELL_KEYS, ' '))
  if (!match) return null
  const [, letter, accidental, mode] = match
  return {
    key: (NOTE_NAMES.indexOf(letter.toUpperCase()) + getAccidentalOffset(accidental) + 12) % 12,
    scale: /^maj/i.test(mode) ? 'major' : 'minor'
  }
}
