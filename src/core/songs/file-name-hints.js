// Reads the key and tempo that producers put in a beat's file name, such as "Dark Trap F#m 140bpm".
import { RANGES } from '#core/limits.js'
import { NOTE_NAMES } from '#core/scales.js'

// The patterns apply to a name whose underscores and hyphens have become spaces.
const TEMPO_PATTERNS = [
  /(?:^|\D)(\d{2,3}(?:[.,]\d{1,2})?) ?bpm/i,
  /(?:bpm|\btempo)[ :=]*(\d{2,3}(?:[.,]\d{1,2})?)(?!\d)/i
]

// A number without a unit is a tempo only beside the key and in this range, as in "Midnight_140_Cmin".
const UNLABELLED_TEMPO_RANGE = { min: 60, max: 200 }

// Each captures the letter, the accidental and the mode. The last is case-sensitive, because "am" and "FM" are words.
const KEY_PATTERNS = [
  /(?:^|[^a-z'’])([a-g])([#♯b♭]| ?sharp| ?flat)? ?(major|minor|maj|min)(?![a-z])/i,
  /(?:^|[^A-Za-z])([a-g])([#♯♭])(m)(?![A-Za-z])/,
  /(?:^|[^A-Za-z'’])([A-G])([#♯b♭])?(m)(?![A-Za-z])/
]

// Titles such as "I Am Legend", "4 Am" and "Hit Em Up" name no key.
const PHRASES_THAT_SPELL_KEYS = [
  /\b(I am|am I)\b/gi,
  /\b([1-9]|1[0-2]) ?am\b/gi,
  /\b(hit|get|got|let|tell|show|make|kill) em\b/gi,
  /\bem (up|down|out|all)\b/gi,
  /\b(just|wait|not|only) a (major|minor|min)\b/gi
]

const replaceSeparators = (fileName) => fileName.replace(/[_-]/g, ' ')

function findKeyMatch (fileName) {
  const text = PHRASES_THAT_SPELL_KEYS.reduce((name, phrase) => name.replace(phrase, ' '), replaceSeparators(fileName))
  return KEY_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean)
}

function getAccidentalOffset (accidental) {
  if (!accidental) return 0
  return /[#♯]|sharp/i.test(accidental) ? 1 : -1
}

// Each of `matches` is null or captures a number.
function findNumberInRange (matches, { min, max }) {
  return matches.map((match) => Number(match?.[1].replace(',', '.'))).find((number) => number >= min && number <= max)
}

function findTempoBesideKey (fileName) {
  const keyMatch = findKeyMatch(fileName)
  if (!keyMatch) return undefined
  // The match begins with the character before the key's letter.
  const textBefore = keyMatch.input.slice(0, keyMatch.index + 1)
  const textAfter = keyMatch.input.slice(keyMatch.index + keyMatch[0].length)
  return findNumberInRange([/\b(\d{2,3})\W*$/.exec(textBefore), /^\W*(\d{2,3})\b/.exec(textAfter)], UNLABELLED_TEMPO_RANGE)
}

export function parseTempoFromFileName (fileName) {
  const matches = TEMPO_PATTERNS.map((pattern) => pattern.exec(replaceSeparators(fileName)))
  return findNumberInRange(matches, RANGES.bpm) ?? findTempoBesideKey(fileName) ?? null
}

/** Returns `{ key, scale }` or null. */
export function parseKeyFromFileName (fileName) {
  const match = findKeyMatch(fileName)
  if (!match) return null
  const [, letter, accidental, mode] = match
  return {
    key: (NOTE_NAMES.indexOf(letter.toUpperCase()) + getAccidentalOffset(accidental) + 12) % 12,
    scale: /^maj/i.test(mode) ? 'major' : 'minor'
  }
}
