import { formatKey } from '#core/scales.js'
import { parseKeyFromFileName, parseTempoFromFileName } from '#core/songs/index.js'

function parseHints (fileName) {
  const key = parseKeyFromFileName(fileName)
  return [key && formatKey(key), parseTempoFromFileName(fileName)]
}

test.each([
  ['Dark Trap F#m 140bpm.mp3', 'F# minor', 140],
  ['dark trap f#m 140bpm.mp3', 'F# minor', 140],
  ['[FREE] Drill Type Beat 2026 - "Frost" (142 BPM, C# Minor).mp3', 'C# minor', 142],
  ['Midnight_140_Cmin_@prodbyzed.wav', 'C minor', 140],
  ['sunset (Gm, 96).wav', 'G minor', 96],
  ['lofi-chill-85-bpm-e-flat-major.mp3', 'D# major', 85],
  ['Rain BPM 128 Key Bbm.m4a', 'A# minor', 128],
  ['GLOW_BPM150_AMAJ.WAV', 'A major', 150],
  ['Gold 92.5bpm Ab major.flac', 'G# major', 92.5],
  ['Gold 92,5 BPM E♭ minor.flac', 'D# minor', 92.5],
  ['Waves 120BPM_F sharp minor.mp3', 'F# minor', 120],
  ['Keys 100bpm Bm.wav', 'B minor', 100],
  ['Keys Cb major.wav', 'B major', null],
  ['Beat 23 BPM 140 Am.mp3', 'A minor', 140],
  ['Soul tempo 78.mp3', null, 78],
  ['Sad Piano A minor.mp3', 'A minor', null],
  ['I Am Legend Dm 130bpm.mp3', 'D minor', 130],
  ['Hard 808 Fm.wav', 'F minor', null],
  ['03 Em.wav', 'E minor', null]
])('reads "%s" as key %s and tempo %s', (fileName, expectedKey, expectedBpm) => {
  expect(parseHints(fileName)).toEqual([expectedKey, expectedBpm])
})

test.each([
  'Eminem Type Beat.mp3', 'I_Am_Legend.mp3', 'Who Am I.mp3', '4 Am In Toronto.mp3', '3AM.mp3', 'Hit Em Up.mp3', 'Knock Em Down.mp3',
  "Rock 'Em.mp3", 'Dawn FM.mp3', 'Wait A Min.mp3', 'Major Moves.mp3', 'Ursa Minor.mp3', 'Plan B.m4a', '10 min loop.mp3',
  'Room 101.mp3', 'Beat 128kbps.mp3', '1000bpm.mp3', '999 BPM.mp3', '.mp3'
])('finds no key or tempo in "%s"', (fileName) => {
  expect(parseHints(fileName)).toEqual([null, null])
})
