import { createSungPhrase } from '#dev/audio/sung-phrase.js'
import { getInitialFraction, getTakeRowPoint, getTuneLanePoint } from '#test/support/browser/timeline.js'
import { dragFinger, openSongRow, pinchFingers, tapControl, tapPoint } from '#test/support/browser/touch.js'

import { LONG_TITLE } from '../example-libraries.js'
import { dropEmptyInputLevels, failEngineCall, holdEngineCall } from '../message-filters.js'

// The virtual clock pauses at each limit, which holds the screen still.
const runClockTo = (phone, clockLimitMs) => phone.controlPhone('configureDevice', { clockLimitMs })

async function visitPlayback (phone) {
  await openSongRow(phone, 'Night Drive')
  await phone.captureState('studio-paused')
  await tapControl(phone, 'Loop', 'switch')
  await phone.captureState('studio-loop-set')
  await runClockTo(phone, 1700)
  await tapControl(phone, 'Play')
  await phone.captureState('studio-playing')
  await tapControl(phone, 'Pause')
  await tapControl(phone, 'Loop', 'switch')
  await dragFinger(phone, await getTakeRowPoint(phone, getInitialFraction(2680), { rowIndex: 1, rowCount: 2 }), { deltaX: 40, isReleased: false })
  await phone.captureState('studio-trimming')
  await phone.session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
  await pinchFingers(phone, await getTuneLanePoint(phone, 0.5), { fromGap: 320, toGap: 60 })
  await phone.captureState('studio-zoomed-out')
  await tapControl(phone, 'Rename Night Drive')
  await phone.captureState('studio-title-editing')
  await phone.controlPhone('configureDevice', { writableByteCount: 0 })
  await phone.page.getByRole('textbox', { name: 'Song title' }).fill('Night Drive II')
  await tapControl(phone, 'Done')
  await phone.captureState('saving-failed', "Can't save")
}

async function visitSheets (phone) {
  await openSongRow(phone, 'Night Drive')
  await tapControl(phone, 'Tune')
  await phone.captureState('sheet-tune')
  await tapControl(phone, 'Close')
  await tapControl(phone, 'Mix')
  await phone.captureState('sheet-mix')
  await tapControl(phone, 'Close')
  await tapControl(phone, /^Tempo/)
  await phone.captureState('sheet-tempo')
  await tapControl(phone, 'Close')
  await phone.page.getByRole('dialog').waitFor({ state: 'detached' })
  await tapPoint(phone, await getTakeRowPoint(phone, 0.2, { rowIndex: 0, rowCount: 2 }))
  await phone.captureState('sheet-take', 'Use whole take')
  await tapControl(phone, 'Play with other takes', 'switch')
  await tapControl(phone, 'Close')
  await tapControl(phone, 'Layer', 'switch')
  await phone.captureState('studio-layer')
  await tapControl(phone, 'Mix')
  await tapControl(phone, 'Auto balance')
  await phone.captureState('sheet-mix-balanced', 'Levels balanced')
}

async function visitRecording (phone) {
  await openSongRow(phone, 'Night Drive')
  await runClockTo(phone, 1600)
  await tapControl(phone, 'Record')
  await phone.page.getByLabel('Count 3').waitFor()
  await phone.captureState('studio-pre-roll')
  await runClockTo(phone, 7400)
  await phone.captureState('studio-recording', 'Recording T3')
  await phone.controlPhone('receiveCall')
  await phone.captureState('studio-take-ended', 'Stopped by a call')
}

async function visitInputProblems (phone) {
  await openSongRow(phone, 'Demo song')
  await phone.controlPhone('configureDevice', { route: { type: 'speaker', name: 'Speaker' } })
  await phone.captureState('studio-no-headphones', 'No headphones')
  await phone.controlPhone('setIsMicrophoneAllowed', false)
  await tapControl(phone, 'Record')
  await phone.captureState('studio-microphone-denied', 'Microphone is off')
  await phone.controlPhone('setIsMicrophoneAllowed', true)
  await phone.controlPhone('configureDevice', { microphonePath: '', clockLimitMs: 5500, writableByteCount: 20e6 })
  await tapControl(phone, 'Record')
  await phone.captureState('studio-silent-microphone', 'The microphone is silent')
  await tapControl(phone, 'Stop')
  await phone.captureState('studio-low-space', 'Space is low')
  await phone.setMicrophone(createSungPhrase(44100).map((sample) => 8 * sample))
  await tapControl(phone, 'Record')
  await phone.captureState('studio-clipping', 'Too loud')
}

async function visitTuning (phone) {
  await openSongRow(phone, 'Demo song')
  await phone.captureState('studio-untuned-take', 'not tuned yet')
  await tapControl(phone, 'Tune')
  await tapControl(phone, 'Hard', 'radio')
  await tapControl(phone, 'Apply')
  await phone.captureState('studio-demo-tuned', '100 % · 0 ms')
  phone.setMessageFilter(failEngineCall('renderTune', 'IO_FAILED'))
  await tapControl(phone, 'Tune')
  await tapControl(phone, 'Apply')
  await phone.captureState('studio-render-failed', "Couldn't tune T1")
  phone.setMessageFilter(holdEngineCall('renderTune'))
  await tapControl(phone, 'Retry')
  await phone.captureState('studio-rendering', '62 %')
}

async function visitLyrics (phone) {
  await openSongRow(phone, LONG_TITLE)
  await phone.captureState('studio-no-takes')
  await runClockTo(phone, 7400)
  await tapControl(phone, 'Record')
  await phone.captureState('studio-recording-lyrics', 'Recording T1')
  await tapControl(phone, 'Stop')
  await tapControl(phone, 'Lyrics')
  await phone.captureState('lyrics')
  await phone.page.getByRole('textbox', { name: 'Lyrics' }).clear()
  await phone.captureState('lyrics-empty')
}

async function visitManyTakes (phone) {
  await openSongRow(phone, 'Cold Coffee')
  await phone.captureState('studio-recovered', 'T3 recovered')
  await tapControl(phone, 'Back')
  await openSongRow(phone, 'Hook idea')
  await phone.captureState('studio-30-takes')
  await tapControl(phone, 'List 30 takes')
  await phone.captureState('sheet-take-list')
  await tapControl(phone, 'Close')
  await tapControl(phone, 'Back')
  phone.setMessageFilter(holdEngineCall('prepareAudio'))
  await openSongRow(phone, 'Night Drive')
  await phone.captureState('studio-preparing', 'Preparing the beat')
}

export const STUDIO_TOURS = [
  { name: 'studio-playback', library: 'full', visitStates: visitPlayback },
  { name: 'studio-sheets', library: 'full', visitStates: visitSheets },
  { name: 'studio-recording', library: 'full', launchFilter: dropEmptyInputLevels, visitStates: visitRecording },
  { name: 'studio-input', library: 'full', launchFilter: dropEmptyInputLevels, visitStates: visitInputProblems },
  { name: 'studio-tuning', library: 'full', visitStates: visitTuning },
  { name: 'studio-lyrics', library: 'full', launchFilter: dropEmptyInputLevels, visitStates: visitLyrics },
  { name: 'studio-takes', library: 'full', visitStates: visitManyTakes }
]
