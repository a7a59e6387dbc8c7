import { StyleSheet, View } from 'react-native'

import { PAGE_MARGIN, colors, spacing, textStyles } from '#styles/index.js'
import { useBackButton } from '#views/hooks/use-back-button.js'

import { ChromeText } from './chrome-text.js'
import { IconButton } from './icon-button.js'

export const HEADER_HEIGHT = 60

const styles = StyleSheet.create({
  header: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: PAGE_MARGIN,
    borderBottomWidth: 1,
    borderColor: colors.divider
  },
  headerWithBack: { paddingLeft: 0 },
  title: { flex: 1, marginRight: spacing.sm }
})

/** `onBack` adds a Back button, and also handles Android's. `children` go at the right. */
export function PageHeader ({ title, onBack, children }) {
  useBackButton(onBack, Boolean(onBack))
  return (
    <View style={[styles.header, onBack && styles.headerWithBack]}>
      {onBack && <IconButton icon='chevron-left' size={28} label='Back' onPress={onBack} />}
      <ChromeText role='heading' style={[textStyles.title, styles.title]}>{title}</ChromeText>
      {children}
    </View>
  )
}
