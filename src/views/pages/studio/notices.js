// What the Studio has to tell the user. A notice holds the props of Notice, with actions in place of callbacks.
import { hasHeadphones } from '#core/calibration/index.js'
import { MAX_TAKE_MS } from '#core/limits.js'
import { dismissRecordingNotice, openMicrophoneSettings } from '#core/recording/index.js'
import { retryPreparation } from '#core/studio/index.js'
import { acknowledgeRecoveredTakes, isTakeUsable, listRecoveredTakes } from '#core/takes/index.js'
import { retryFailedRenders } from '#core/tuning/index.js'
import { formatClock, formatRecoveredTakes, formatTakeLabels } from '#views/format.js'

const INPUT_PROBLEM_TEXTS = {
  clipping: { title: 'Too loud', text: 'Move back from the microphone.' },
  silence: { title: 'The microphone is silent', text: 'Check that no other app is using it.' }
}

const END_REASON_TITLES = {
  durationLimit: 'Stopped at the 10:00 limit',
  background: 'Stopped when you left the app',
  interruption: 'Stopped by a call or alarm',
  routeChange: 'Stopped: headphones changed',
  deviceReset: 'Stopped: the audio restarted',
  inputStalled: 'Stopped: the microphone cut out',
  noSpace: 'Stopped: Not enough space',
  writeFailed: "Stopped: storage didn't respond",
  back: 'Stopped when you went back'
}

function describeRecordingNotice ({ type, error, reason, isTakeKept }) {
  const dismissAction = dismissRecordingNotice()
  if (type === 'error') return { tone: 'error', title: error.title, text: error.advice, dismissAction }
  if (type === 'ended') {
    return { tone: 'warning', title: END_REASON_TITLES[reason], text: isTakeKept ? 'Your take is saved.' : 'The take had not begun.', dismissAction }
  }
  return {
    tone: 'error',
    title: 'Microphone is off',
    text: 'Allow it to record.',
    button: { label: 'Settings', action: openMicrophoneSettings() }
  }
}

function listTakeNotices (song, takes, renderError) {
  const failedTakes = takes.filter((take) => isTakeUsable(take) && take.tune.renderState === 'failed')
  const missingTakes = takes.filter(({ isMissing }) => isMissing)
  const recoveredTakes = listRecoveredTakes(song)
  return [
    recoveredTakes.length > 0 && {
      tone: 'warning',
      title: formatRecoveredTakes(recoveredTakes),
      text: 'Saved up to when the app closed.',
      dismissAction: acknowledgeRecoveredTakes({ songId: song.id })
    },
    failedTakes.length > 0 && {
      tone: 'error',
      title: `Couldn't tune ${formatTakeLabels(failedTakes)}`,
      text: renderError?.code === 'NO_SPACE' ? renderError.title : 'Your recording is safe.',
      button: { label: 'Retry', action: retryFailedRenders({ songId: song.id }) }
    },
    missingTakes.length > 0 && {
      adviceId: 'missingTakes',
      tone: 'error',
      title: `Audio is missing for ${formatTakeLabels(missingTakes)}`,
      text: 'A backup may still have it.'
    }
  ]
}

/** Returns the notices that apply, most urgent first. One with an `adviceId` can be dismissed for this visit. */
export function listStudioNotices ({ song, takes, recording, preparation, route, renderError }) {
  // A singer cannot act on anything else mid-take.
  if (recording.phase !== 'idle') return recording.inputProblem ? [{ tone: 'warning', ...INPUT_PROBLEM_TEXTS[recording.inputProblem] }] : []
  return [
    preparation.error && {
      tone: 'error',
      title: "Couldn't prepare the beat",
      text: preparation.error.title,
      button: { label: 'Retry', action: retryPreparation() }
    },
    recording.notice && describeRecordingNotice(recording.notice),
    ...listTakeNotices(song, takes, renderError),
    recording.recordableMs !== null && recording.recordableMs < MAX_TAKE_MS && {
      adviceId: 'lowSpace',
      tone: 'warning',
      title: 'Space is low',
      text: `There's room to record ${formatClock(recording.recordableMs)}.`
    },
    !hasHeadphones(route) && { adviceId: 'noHeadphones', tone: 'warning', title: 'No headphones', text: 'The beat will leak into your take.' }
  ].filter(Boolean)
}
