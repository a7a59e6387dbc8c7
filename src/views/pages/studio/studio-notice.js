import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectRoute } from '#core/calibration/index.js'
import { selectRecording } from '#core/recording/index.js'
import { selectOpenSong } from '#core/songs/index.js'
import { selectPreparation } from '#core/studio/index.js'
import { selectTakes } from '#core/takes/index.js'
import { selectLastRenderError } from '#core/tuning/index.js'
import { spacing } from '#styles/index.js'
import { Notice } from '#views/components/notice.js'

import { listStudioNotices } from './notices.js'

const styles = StyleSheet.create({ notice: { paddingHorizontal: spacing.xs } })

/** Shows the most urgent notice only, so that the timeline keeps its room. */
export function StudioNotice () {
  const dispatch = useDispatch()
  const [dismissedAdviceIds, setDismissedAdviceIds] = useState([])
  const notices = listStudioNotices({
    song: useSelector(selectOpenSong),
    takes: useSelector(selectTakes),
    recording: useSelector(selectRecording),
    preparation: useSelector(selectPreparation),
    route: useSelector(selectRoute),
    renderError: useSelector(selectLastRenderError)
  })
  const notice = notices.find(({ adviceId }) => !dismissedAdviceIds.includes(adviceId))
  if (!notice) return null

  const { adviceId, button, dismissAction, ...props } = notice
  const dismissNotice = () => adviceId ? setDismissedAdviceIds([...dismissedAdviceIds, adviceId]) : dispatch(dismissAction)
  return (
    <Notice
      {...props}
      style={styles.notice}
      action={button && { label: button.label, onPress: () => dispatch(button.action) }}
      onDismiss={(adviceId || dismissAction) && dismissNotice}
    />
  )
}
