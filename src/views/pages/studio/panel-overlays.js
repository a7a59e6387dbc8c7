// What covers the timeline: the beat being prepared, and the count before a take.
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { PRE_ROLL_BEAT_COUNT, selectRecording } from '#core/recording/index.js'
import { selectPreparation } from '#core/studio/index.js'
import { colors, spacing, textStyles } from '#styles/index.js'
import { DisplayText } from '#views/components/display-text.js'
import { ProgressPanel } from '#views/components/progress.js'

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, justifyContent: 'center', pointerEvents: 'none' },
  preparation: { paddingHorizontal: spacing.xxl, backgroundColor: colors.panelOverlay },
  count: {
    alignSelf: 'center',
    alignItems: 'center',
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    borderWidth: 1,
    borderColor: colors.panelGrid,
    backgroundColor: colors.panelBackground
  },
  marks: { flexDirection: 'row', gap: 6 },
  mark: { width: 12, height: 4, backgroundColor: colors.panelGrid },
  countedMark: { backgroundColor: colors.vocalWaveform }
})

export function PreparationStatus () {
  const { status, progress } = useSelector(selectPreparation)
  // A beat that is already decoded reports no progress, and is ready too soon for a message.
  return status === 'preparing' && progress > 0 && (
    <View style={[styles.overlay, styles.preparation]}><ProgressPanel label='Preparing the beat' progress={progress} /></View>
  )
}

export function PreRollCount () {
  const count = useSelector((state) => selectRecording(state).preRollCount)
  return count !== null && (
    <View style={styles.overlay}>
      <View accessible role='timer' aria-label={`Count ${count}`} style={styles.count}>
        <DisplayText style={textStyles.count}>{count}</DisplayText>
        <View style={styles.marks}>
          {Array.from({ length: PRE_ROLL_BEAT_COUNT }, (_, index) => <View key={index} style={[styles.mark, index < count && styles.countedMark]} />)}
        </View>
      </View>
    </View>
  )
}
