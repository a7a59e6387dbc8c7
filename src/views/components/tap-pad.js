import { StyleSheet } from 'react-native'

import { colors, spacing } from '#styles/index.js'

import { Touchable } from './touchable.js'

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }]

const styles = StyleSheet.create({
  pad: { alignItems: 'center', justifyContent: 'center', gap: spacing.lg, padding: spacing.lg, backgroundColor: colors.panelBackground },
  pressed: { backgroundColor: colors.panelGrid }
})

export const PAD_STYLE = styles.pad

/** Calls `onTap` with the uptime at which the finger touched the glass, which no JavaScript delay changes. */
export function TapPad ({ label, onTap, style, children }) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.pad, style]}
      pressedStyle={styles.pressed}
      onPressIn={({ nativeEvent }) => onTap(nativeEvent.timestamp)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onTap(performance.now())}
    >
      {children}
    </Touchable>
  )
}
