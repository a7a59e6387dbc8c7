import { ScrollView, StyleSheet, Text, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectImportStatus } from '#core/importer/index.js'
import { PAGE_MARGIN, colors, spacing, textStyles } from '#styles/index.js'

import { NewSongButton, OpenDemoButton } from './import-buttons.js'
import { TuningIllustration } from './tuning-illustration.js'

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, padding: PAGE_MARGIN },
  text: { gap: spacing.md },
  advice: { color: colors.captionText },
  buttons: { gap: spacing.sm }
})

export function EmptyLibrary () {
  // An import's progress or error takes the picture's room, so that the buttons stay in view on a small phone.
  const hasImportStatus = useSelector(selectImportStatus) !== 'idle'
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {!hasImportStatus && <TuningIllustration />}
      <View style={styles.text}>
        <Text role='heading' style={textStyles.display}>{'Bring a beat\nto start'}</Text>
        <Text style={[textStyles.body, styles.advice]}>Pick an MP3, M4A or WAV from your phone, sing over it, then tune the take.</Text>
      </View>
      <View style={styles.buttons}>
        <NewSongButton />
        <OpenDemoButton />
      </View>
    </ScrollView>
  )
}
