import { ScrollView, StyleSheet, Text, View } from 'react-native'

import { PAGE_MARGIN, spacing, textStyles } from '#styles/index.js'
import { ListRow } from '#views/components/list-row.js'
import { PageHeader } from '#views/components/page-header.js'
import { SnackbarStack } from '#views/components/snackbar-stack.js'
import { usePushPage } from '#views/hooks/use-push-page.js'
import { useServices } from '#views/hooks/use-services.js'

import { BackupSection } from './backup-section.js'
import { OffsetList } from './offset-list.js'

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingHorizontal: PAGE_MARGIN, paddingVertical: spacing.xl },
  about: { gap: spacing.xs, paddingTop: spacing.md }
})

function Section ({ title, children }) {
  return (
    <View>
      <Text role='heading' style={textStyles.label}>{title}</Text>
      {children}
    </View>
  )
}

export function SettingsPage () {
  const pushPage = usePushPage()
  const { deviceInfo } = useServices()
  return (
    <>
      <PageHeader title='Settings' />
      <ScrollView contentContainerStyle={styles.content}>
        <Section title='Backup'><BackupSection /></Section>
        <Section title='Headphone timing'><OffsetList /></Section>
        <Section title='About'>
          <View style={styles.about}>
            <Text style={textStyles.title}>Truetake</Text>
            <Text style={textStyles.secondary}>
              Recording, tuning and mixing all happen on this phone. Nothing is uploaded, so create a backup before you change phones.
            </Text>
          </View>
          <ListRow icon='file-document-outline' title='Open-source licences' subtitle={`Version ${deviceInfo.getAppVersion()}`} onPress={() => pushPage('/licences')} />
        </Section>
      </ScrollView>
      <SnackbarStack />
    </>
  )
}
