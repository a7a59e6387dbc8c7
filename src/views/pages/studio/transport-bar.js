import { StyleSheet, Text, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectSongLengthMs } from '#core/mix/index.js'
import { createDefaultLoop, seekPlayback, selectIsLoopOn, setIsLoopOn } from '#core/playback/index.js'
import { selectOpenSong, setLoopRange } from '#core/songs/index.js'
import { PAGE_MARGIN, colors, spacing, textStyles } from '#styles/index.js'
import { ChromeText } from '#views/components/chrome-text.js'
import { IconButton } from '#views/components/icon-button.js'
import { PlayButton } from '#views/components/play-button.js'
import { DIMMED_STYLE, Touchable } from '#views/components/touchable.js'
import { formatClock } from '#views/format.js'

import { Clock } from './clock.js'

export const barStyles = StyleSheet.create({
  bar: { height: 74, flexDirection: 'row', alignItems: 'center', paddingHorizontal: PAGE_MARGIN },
  time: { flex: 1 },
  caption: { color: colors.panelCaptionText }
})

const styles = StyleSheet.create({
  tempo: { color: colors.panelText, textDecorationLine: 'underline', textDecorationColor: colors.panelCaptionText },
  loopButton: { marginRight: spacing.sm },
  activeLoopButton: { backgroundColor: colors.panelGrid }
})

export function TransportBar ({ playheadMs, onTempoPress }) {
  const dispatch = useDispatch()
  const song = useSelector(selectOpenSong)
  const lengthMs = useSelector(selectSongLengthMs)
  const isLoopOn = useSelector(selectIsLoopOn)
  const tempoText = song.bpm === null ? 'Set BPM' : `${Math.round(song.bpm)} BPM`

  function toggleLoop () {
    if (song.loopStartMs === null) dispatch(setLoopRange({ songId: song.id, ...createDefaultLoop(song, playheadMs.get()) }))
    else dispatch(setIsLoopOn(!isLoopOn))
  }

  return (
    <View style={barStyles.bar}>
      <Touchable aria-label={`Tempo: ${tempoText}`} style={barStyles.time} pressedStyle={DIMMED_STYLE} onPress={onTempoPress}>
        <Clock timeMs={playheadMs} decimalCount={1} color={colors.panelText} />
        <ChromeText style={[textStyles.caption, barStyles.caption]}>
          of {formatClock(lengthMs)} · <Text style={styles.tempo}>{tempoText}</Text>
        </ChromeText>
      </Touchable>
      <IconButton icon='skip-previous' label='Go to start' color={colors.panelText} onPress={() => dispatch(seekPlayback(0))} />
      <IconButton
        role='switch'
        icon='repeat'
        label='Loop'
        aria-checked={isLoopOn}
        color={isLoopOn ? colors.panelText : colors.panelCaptionText}
        style={[styles.loopButton, isLoopOn && styles.activeLoopButton]}
        onPress={toggleLoop}
      />
      <PlayButton isOnPanel />
    </View>
  )
}
