import { ScrollView, StyleSheet, Text } from 'react-native'

import { PAGE_MARGIN, spacing, textStyles } from '#styles/index.js'

const styles = StyleSheet.create({ content: { padding: PAGE_MARGIN, paddingBottom: spacing.xxl } })

export function LyricsPrompter ({ lyrics }) {
  return (
    <ScrollView indicatorStyle='white' contentContainerStyle={styles.content}>
      <Text style={textStyles.lyrics}>{lyrics}</Text>
    </ScrollView>
  )
}
