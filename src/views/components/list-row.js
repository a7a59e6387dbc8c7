import { StyleSheet, Text, View } from 'react-native'

import { colors, spacing, textStyles } from '#styles/index.js'

import { Icon } from './icon.js'
import { Touchable } from './touchable.js'

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider
  },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm }
})

/** With `onPress` the row is a button and ends in a chevron. `children` go at the right. */
export function ListRow ({ icon, title, titleStyle = textStyles.body, badge, subtitle, chevronIcon = 'chevron-right', onPress, children, ...props }) {
  const content = (
    <>
      {icon && <Icon name={icon} />}
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text style={titleStyle}>{title}</Text>
          {badge}
        </View>
        <Text style={textStyles.secondary}>{subtitle}</Text>
      </View>
      {children}
    </>
  )
  if (!onPress) return <View style={styles.row}>{content}</View>
  return (
    <Touchable aria-label={`${title}, ${subtitle}`} style={styles.row} onPress={onPress} {...props}>
      {content}
      <Icon name={chevronIcon} color={colors.captionText} />
    </Touchable>
  )
}
