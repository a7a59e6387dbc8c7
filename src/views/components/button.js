import { StyleSheet, View } from 'react-native'

import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, colors, spacing, textStyles } from '#styles/index.js'

import { ChromeText } from './chrome-text.js'
import { Icon } from './icon.js'
import { Touchable } from './touchable.js'

const TEXT_COLORS = { outline: colors.bodyText, primary: colors.primaryActionText, destructive: colors.errorText }

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.controlOutline
  },
  compact: { minHeight: MIN_TOUCH_SIZE },
  inRow: { flex: 1, paddingHorizontal: spacing.xs },
  primary: { backgroundColor: colors.primaryAction, borderColor: colors.primaryAction },
  primaryPressed: { backgroundColor: colors.primaryActionPressed, borderColor: colors.primaryActionPressed },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', gap: spacing.sm }
})

/** `variant` is a key of TEXT_COLORS. A screen has one primary button at most. */
export function Button ({ label, icon, variant = 'outline', isCompact, isInRow, ...props }) {
  const isPrimary = variant === 'primary'
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isPrimary && styles.primary, isCompact && styles.compact, isInRow && styles.inRow]}
      pressedStyle={isPrimary ? styles.primaryPressed : undefined}
      {...props}
    >
      {icon && <Icon name={icon} size={18} color={TEXT_COLORS[variant]} />}
      <ChromeText style={[textStyles.button, styles.label, { color: TEXT_COLORS[variant] }]}>{label}</ChromeText>
    </Touchable>
  )
}

/** Lays out buttons that have `isInRow`. */
export function ButtonRow ({ children }) {
  return <View style={styles.row}>{children}</View>
}
