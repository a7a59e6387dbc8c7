import { StyleSheet, Text, View } from 'react-native'

import { colors, spacing, textStyles } from '#styles/index.js'
import { formatPercent } from '#views/format.js'

const styles = StyleSheet.create({
  track: { height: 4, backgroundColor: colors.panelGrid },
  fill: { flex: 1 },
  panel: { gap: spacing.md, padding: spacing.lg, backgroundColor: colors.panelBackground },
  textRow: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1, color: colors.panelText },
  percent: { color: colors.panelCaptionText }
})

/** For the dark panel. `progress` runs from 0 to 1. */
export function ProgressBar ({ label, progress, color = colors.panelText, style }) {
  const percent = Math.round(100 * progress)
  return (
    <View accessible role='progressbar' aria-label={label} aria-valuemin={0} aria-valuemax={100} aria-valuenow={percent} style={[styles.track, style]}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  )
}

export function ProgressPanel ({ label, progress }) {
  return (
    <View style={styles.panel}>
      <View style={styles.textRow}>
        <Text numberOfLines={1} style={[textStyles.secondaryBold, styles.label]}>{label}</Text>
        <Text style={[textStyles.secondary, styles.percent]}>{formatPercent(progress)}</Text>
      </View>
      <ProgressBar label={label} progress={progress} />
    </View>
  )
}
