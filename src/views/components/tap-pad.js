import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { colors, spacing } from '#styles/index.js'

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }]

const styles = StyleSheet.create({
  pad: { alignItems: 'center', justifyContent: 'center', gap: spacing.lg, padding: spacing.sm, backgroundColor: colors.panelBackground },
  pressed: { backgroundColor: colors.panelGrid }
})

export const PAD_STYLE = styles.pad

/**
 * Calls `onTap` with the uptime at which the finger touched the glass, which no JavaScript delay changes.
 * It takes the touch itself, because Pressable may report a press later than its touch-down.
 */
export function TapPad ({ label, onTap, style, children }) {
  const [isPressed, setIsPressed] = useState(false)

  function handleTouchDown ({ nativeEvent }) {
    setIsPressed(true)
    onTap(nativeEvent.timestamp)
  }

  return (
    <View
      accessible
      role='button'
      aria-label={label}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onTap(performance.now())}
      onStartShouldSetResponder={() => true}
      onResponderStart={handleTouchDown}
      onResponderRelease={() => setIsPressed(false)}
      onResponderTerminate={() => setIsPressed(false)}
      style={[styles.pad, style, isPressed && styles.pressed]}
    >
      {children}
    </View>
  )
}
