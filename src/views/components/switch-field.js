import { StyleSheet, Text } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

import { MIN_TOUCH_SIZE, TRANSITION_MS, colors, spacing, textStyles } from '#styles/index.js'

import { DIMMED_STYLE, Touchable } from './touchable.js'

const THUMB_SIZE = 20
const TIMING = { duration: TRANSITION_MS.color }

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  label: { flexShrink: 1 },
  track: { width: 2 * THUMB_SIZE + 8, padding: 3, borderWidth: 1, borderColor: colors.captionText },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE }
})

export function SwitchField ({ label, labelStyle = textStyles.body, isOn, onChange, ...props }) {
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(isOn ? colors.bodyText : colors.sheetBackground, TIMING)
  }))
  const thumbStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(isOn ? colors.sheetBackground : colors.captionText, TIMING),
    transform: [{ translateX: withTiming(isOn ? THUMB_SIZE : 0, TIMING) }]
  }))
  return (
    <Touchable role='switch' aria-label={label} aria-checked={isOn} style={styles.row} pressedStyle={DIMMED_STYLE} onPress={() => onChange(!isOn)} {...props}>
      <Text style={[labelStyle, styles.label]}>{label}</Text>
      <Animated.View style={[styles.track, trackStyle]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </Animated.View>
    </Touchable>
  )
}
