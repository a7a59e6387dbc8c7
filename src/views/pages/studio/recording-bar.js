// Replaces the transport during a take: the time that is left, the input meter and the take's name.
import { useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import { useSelector } from 'react-redux'

import { MAX_TAKE_MS, clampValue } from '#core/limits.js'
import { selectRecording } from '#core/recording/index.js'
import { selectTakes } from '#core/takes/index.js'
import { colors, spacing, textStyles } from '#styles/index.js'
import { ChromeText } from '#views/components/chrome-text.js'
import { formatClock } from '#views/format.js'
import { useEngineEvent } from '#views/hooks/use-engine-event.js'

import { Clock } from './clock.js'
import { barStyles } from './transport-bar.js'

const SEGMENT_COUNT = 24
const SEGMENT_PITCH = 6
const HOT_SEGMENT_COUNT = 2
const METER_RANGE_DB = 60

const styles = StyleSheet.create({
  status: { alignItems: 'flex-end', gap: spacing.sm },
  segments: { flexDirection: 'row' },
  litSegments: { position: 'absolute', overflow: 'hidden' },
  segment: { width: SEGMENT_PITCH - 2, height: 14, marginLeft: 2 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.vocalWaveform }
})

function renderSegments (getColor) {
  return Array.from({ length: SEGMENT_COUNT }, (_, index) => <View key={index} style={[styles.segment, { backgroundColor: getColor(index) }]} />)
}

function InputMeter () {
  const litCount = useSharedValue(0)
  const lastLitCountRef = useRef(0)
  useEngineEvent('inputLevel', ({ peak }) => {
    const peakCount = Math.round(SEGMENT_COUNT * (1 + 20 * Math.log10(peak) / METER_RANGE_DB))
    // The meter rises at once and falls by one segment for each event.
    lastLitCountRef.current = clampValue(Math.max(peakCount, lastLitCountRef.current - 1), 0, SEGMENT_COUNT)
    litCount.set(lastLitCountRef.current)
  })
  const litStyle = useAnimatedStyle(() => ({ width: litCount.get() * SEGMENT_PITCH }))
  return (
    <View accessible role='img' aria-label='Input level' style={styles.segments}>
      {renderSegments(() => colors.panelGrid)}
      <Animated.View style={[styles.segments, styles.litSegments, litStyle]}>
        {renderSegments((index) => index < SEGMENT_COUNT - HOT_SEGMENT_COUNT ? colors.panelText : colors.vocalWaveform)}
      </Animated.View>
    </View>
  )
}

function describePhase (phase, takeLabel) {
  if (phase === 'capturing') return `Recording ${takeLabel}`
  return phase === 'stopping' ? 'Saving' : 'Get ready'
}

export function RecordingBar () {
  const { phase, takeId } = useSelector(selectRecording)
  const takeLabel = useSelector((state) => selectTakes(state).find(({ id }) => id === takeId)?.label)
  const remainingMs = useSharedValue(MAX_TAKE_MS)
  useEngineEvent('inputLevel', ({ recordedMs }) => remainingMs.set(MAX_TAKE_MS - 1000 * Math.floor(recordedMs / 1000)))
  return (
    <View style={barStyles.bar}>
      <View style={barStyles.time}>
        <Clock timeMs={remainingMs} decimalCount={0} color={colors.vocalWaveform} />
        <ChromeText style={[textStyles.caption, barStyles.caption]}>left of {formatClock(MAX_TAKE_MS)}</ChromeText>
      </View>
      <View style={styles.status}>
        <InputMeter />
        <View style={styles.nameRow}>
          <View style={styles.dot} />
          <ChromeText style={[textStyles.caption, barStyles.caption]}>{describePhase(phase, takeLabel)}</ChromeText>
        </View>
      </View>
    </View>
  )
}
