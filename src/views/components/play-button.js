import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { pausePlayback, selectIsPlaying, startPlayback } from '#core/playback/index.js'
import { selectIsSongReady } from '#core/studio/index.js'
import { MIN_TOUCH_SIZE, colors } from '#styles/index.js'

import { IconButton } from './icon-button.js'

const PANEL_BUTTON_SIZE = 52

const styles = StyleSheet.create({
  onPanel: { width: PANEL_BUTTON_SIZE, height: PANEL_BUTTON_SIZE, borderRadius: PANEL_BUTTON_SIZE / 2, backgroundColor: colors.panelText },
  onPage: { borderRadius: MIN_TOUCH_SIZE / 2, backgroundColor: colors.bodyText }
})

export function PlayButton ({ isOnPanel }) {
  const dispatch = useDispatch()
  const isPlaying = useSelector(selectIsPlaying)
  const isSongReady = useSelector(selectIsSongReady)
  return (
    <IconButton
      icon={isPlaying ? 'pause' : 'play'}
      label={isPlaying ? 'Pause' : 'Play'}
      size={isOnPanel ? 30 : 24}
      color={isOnPanel ? colors.panelBackground : colors.sheetBackground}
      style={isOnPanel ? styles.onPanel : styles.onPage}
      disabled={!isSongReady}
      onPress={() => dispatch(isPlaying ? pausePlayback() : startPlayback())}
    />
  )
}
