import { Pressable, StyleSheet } from 'react-native'

import { DISABLED_OPACITY, colors } from '#styles/index.js'

const styles = StyleSheet.create({
  pressed: { backgroundColor: colors.pressedBackground },
  dimmed: { opacity: 0.6 },
  disabled: { opacity: DISABLED_OPACITY }
})

/** The pressed style for a control that has no background of its own to darken. */
export const DIMMED_STYLE = styles.dimmed

/** The base of every control: a button by default, with a pressed and a disabled look. */
export function Touchable ({ style, pressedStyle = styles.pressed, disabled, ...props }) {
  return (
    <Pressable
      role='button'
      disabled={disabled}
      style={({ pressed }) => [style, pressed && pressedStyle, disabled && styles.disabled]}
      {...props}
    />
  )
}
