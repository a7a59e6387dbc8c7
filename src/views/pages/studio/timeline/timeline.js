import { useMemo, useState } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import { useSelector } from 'react-redux'

import { colors, spacing, textStyles } from '#styles/index.js'
import { ErrorBoundary } from '#views/components/error-boundary.js'

import { LaneHeaders } from './lane-headers.js'
import { BEAT_ONLY_HEIGHT, computeLaneLayout } from './lane-layout.js'
import { selectScene } from './scene.js'
import { TimelineCanvas } from './timeline-canvas.js'

const styles = StyleSheet.create({
  timeline: { flex: 1 },
  beatOnlyTimeline: { height: BEAT_ONLY_HEIGHT, overflow: 'hidden' },
  fallback: { marginTop: 'auto', padding: spacing.lg, color: colors.panelCaptionText, textAlign: 'center' }
})

function renderFallback () {
  return <Text style={[textStyles.secondary, styles.fallback]}>The lanes can't be drawn on this device. Recording, tuning and export still work.</Text>
}

/** With `isBeatOnly`, the VOCAL and TUNE lanes give their room to the lyrics. */
export function Timeline ({ playheadMs, isBeatOnly, onTakePress, onTakeListPress }) {
  const scene = useSelector(selectScene)
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 })
  const layout = useMemo(
    () => ({ width, height, ...computeLaneLayout({ height, rowCount: scene.rowCount, isBeatOnly }) }),
    [width, height, scene.rowCount, isBeatOnly]
  )
  return (
    <View testID='timeline' style={isBeatOnly ? styles.beatOnlyTimeline : styles.timeline} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <ErrorBoundary renderFallback={renderFallback}>
        <TimelineCanvas scene={scene} layout={layout} playheadMs={playheadMs} onTakePress={onTakePress} />
      </ErrorBoundary>
      {width > 0 && <LaneHeaders layout={layout} isBeatOnly={isBeatOnly} onTakeListPress={onTakeListPress} />}
    </View>
  )
}
