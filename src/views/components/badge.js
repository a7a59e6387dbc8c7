import { StyleSheet } from 'react-native'

import { colors, textStyles } from '#styles/index.js'

import { ChromeText } from './chrome-text.js'

const styles = StyleSheet.create({
  badge: { flexShrink: 0, paddingHorizontal: 6, paddingVertical: 1, borderWidth: 1, borderColor: colors.controlOutline },
  warning: { color: colors.warningText, backgroundColor: colors.warningBackground, borderColor: colors.warningBackground },
  error: { color: colors.errorText, backgroundColor: colors.errorBackground, borderColor: colors.errorBackground }
})

/** `tone` is "warning", "error" or absent. */
export function Badge ({ label, tone }) {
  return <ChromeText style={[textStyles.caption, styles.badge, styles[tone]]}>{label}</ChromeText>
}
