// A choice among a few options. The selected one is inverted.
import { StyleSheet, Text, View } from 'react-native'

import { MAX_CHROME_FONT_SCALE, MIN_TOUCH_SIZE, colors, fonts, spacing, textStyles } from '#styles/index.js'

import { DIMMED_STYLE, Touchable } from './touchable.js'

const styles = StyleSheet.create({
  group: { gap: 6 },
  row: { flexDirection: 'row', gap: spacing.xs },
  option: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.controlOutline,
    backgroundColor: colors.sheetBackground
  },
  describedOption: { alignItems: 'flex-start', justifyContent: 'flex-start', paddingLeft: spacing.md, paddingRight: spacing.xs, paddingVertical: 10 },
  selectedOption: { backgroundColor: colors.bodyText, borderColor: colors.bodyText },
  label: { color: colors.bodyText },
  selectedLabel: { fontFamily: fonts.bold, color: colors.sheetBackground },
  selectedDescription: { color: colors.controlOutline }
})

export function Option ({ label, description, isSelected, style, ...props }) {
  return (
    <Touchable
      role='radio'
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={description}
      style={[styles.option, description && styles.describedOption, style, isSelected && styles.selectedOption]}
      pressedStyle={isSelected ? DIMMED_STYLE : undefined}
      {...props}
    >
      <Text
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={[description ? textStyles.body : textStyles.secondary, isSelected ? styles.selectedLabel : styles.label]}
      >
        {label}
      </Text>
      {description && <Text style={[textStyles.caption, isSelected && styles.selectedDescription]}>{description}</Text>}
    </Touchable>
  )
}

export function OptionRow ({ children }) {
  return <View style={styles.row}>{children}</View>
}

export function OptionGroup ({ label, children }) {
  return (
    <View role='radiogroup' aria-label={label} style={styles.group}>
      <Text style={textStyles.label}>{label}</Text>
      {children}
    </View>
  )
}
