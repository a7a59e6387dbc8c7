// Builds the libraries that the screenshots show, by using the app on generated audio.
import { cpSync, rmSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'

import { addCalibrations, describeRoute, selectRoute } from '#core/calibration/index.js'
import { setIsLoopOn } from '#core/playback/index.js'
import { addSongs, getSongDirectory, renameSong, selectListedSongs, selectOpenSong, setLoopRange, setLyrics } from '#core/songs/index.js'
import { getTakeReference, renameTake } from '#core/takes/index.js'
import { createSungPhrase } from '#dev/audio/sung-phrase.js'
import { createTemporaryDirectory, createTemporaryPath } from '#test/support/cleanup.js'
import { sliceMs } from '#test/support/measurements.js'
import { concatenateSignals } from '#test/support/signals.js'
import { launchTestApp } from '#test/support/test-app.js'
import { openDemo, openNewSong, recordTake, tuneTake } from '#test/support/user-actions.js'
import { readWav, writeWav } from '#test/support/wav-file.js'

export const BLUETOOTH_ROUTE = { type: 'bluetooth', name: 'Studio Buds' }
export const LONG_TITLE = 'The one about the last train home and everything I never sai'

const AUTOSAVE_LIMIT_MS = 2000
const HOUR_MS = 3600000
const LYRICS = `Streetlights on the glass
Counting every one I pass
Got the window down
Nobody else in town

Drive, drive
Till the morning finds us
Drive, drive
Leave it all behind us`

const phrase = createSungPhrase(44100)

/** Resolves with the path of a WAV that repeats the demo's beat. */
async function writeExampleBeat (audioEngine, loopCount) {
  const paths = { beatPath: createTemporaryPath('beat.wav'), takePath: createTemporaryPath('take.wav') }
  await audioEngine.generateDemo(paths)
  const { channels: [samples], sampleRate } = readWav(paths.beatPath)
  return writeWav([concatenateSignals(...Array(loopCount).fill(samples))], { sampleRate })
}

async function addSong (app, { title, name, loopCount }) {
  const { id: songId } = await openNewSong(app, { name, beatPath: await writeExampleBeat(app.services.audioEngine, loopCount) })
  app.dispatch(renameSong({ songId, title }))
  return songId
}

function backdateOpenSong (app, ageMs, changeTakes = (takes) => takes) {
  const song = app.select(selectOpenSong)
  app.dispatch(addSongs([{ ...song, takes: changeTakes(song.takes), updatedAt: new Date(Date.now() - ageMs).toISOString() }]))
}

async function addTunedSong (app) {
  const songId = await addSong(app, { title: 'Night Drive', name: 'night_drive Amin.mp3', loopCount: 12 })
  const verse = await recordTake(app, { positionMs: 0, durationMs: 12000, voice: concatenateSignals(phrase, phrase) })
  app.dispatch(renameTake({ ...getTakeReference(verse), label: 'T1 Verse' }))
  await tuneTake(app, verse, { key: 9, scale: 'minor' })
  await recordTake(app, { positionMs: 2500, durationMs: 2900, voice: sliceMs(phrase, 0, 2700) })
  app.dispatch(setLoopRange({ songId, startMs: 2667, endMs: 5333 }))
  app.dispatch(setIsLoopOn(false))
}

async function addRecoveredSong (app) {
  await addSong(app, { title: 'Cold Coffee', name: 'lofi 90bpm Fmin.wav', loopCount: 5 })
  for (const durationMs of [6000, 6000, 3600]) await recordTake(app, { positionMs: 500, durationMs, voice: phrase })
  backdateOpenSong(app, 2 * HOUR_MS, (takes) => takes.with(-1, { ...takes.at(-1), state: 'recovered' }))
}

async function addCrowdedSong (app) {
  await addSong(app, { title: 'Hook idea for Friday', name: 'drill_type_beat.m4a', loopCount: 7 })
  for (let index = 0; index < 30; index++) await recordTake(app, { positionMs: 2667 * (index % 3), durationMs: 2400, voice: phrase })
  backdateOpenSong(app, 24 * HOUR_MS)
}

async function addSongWithLyrics (app) {
  const songId = await addSong(app, { title: LONG_TITLE, name: '[FREE] Melodic guitar type beat 2027 (tagged) final v2.mp3', loopCount: 3 })
  app.dispatch(setLyrics({ songId, lyrics: LYRICS }))
  backdateOpenSong(app, 96 * HOUR_MS)
}

function addOffsets (app) {
  const createCalibration = (route, offsetMs, ageMs) => ({ ...route, offsetMs, tapCount: 8, updatedAt: new Date(Date.now() - ageMs).toISOString() })
  app.dispatch(addCalibrations([
    createCalibration(app.select(selectRoute), 12, 144 * HOUR_MS),
    createCalibration(describeRoute(BLUETOOTH_ROUTE, app.services.deviceInfo.getModelId()), 148, 24 * HOUR_MS)
  ]))
}

function createDamagedCopy (documentsDirectory, [, firstSong, secondSong]) {
  const copyDirectory = createTemporaryDirectory()
  cpSync(documentsDirectory, copyDirectory, { recursive: true })
  rmSync(path.join(copyDirectory, firstSong.beat.filePath))
  for (const slotName of ['song-0.json', 'song-1.json']) writeFileSync(path.join(copyDirectory, getSongDirectory(secondSong.id), slotName), '{"formatV')
  return copyDirectory
}

/** Resolves with a documents directory for each library: `empty`, `full` and `damaged`. */
export async function buildExampleLibraries () {
  const app = await launchTestApp()
  await openDemo(app)
  backdateOpenSong(app, 144 * HOUR_MS)
  for (const addExampleSong of [addSongWithLyrics, addCrowdedSong, addRecoveredSong, addTunedSong]) await addExampleSong(app)
  addOffsets(app)
  await sleep(AUTOSAVE_LIMIT_MS)

  const { documentsDirectory } = app.services.fileSystem
  return { empty: createTemporaryDirectory(), full: documentsDirectory, damaged: createDamagedCopy(documentsDirectory, app.select(selectListedSongs)) }
}
