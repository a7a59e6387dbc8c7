import { ScrollView, StyleSheet, Text } from 'react-native'
import { useNavigate } from 'react-router-native'

import { PAGE_MARGIN, colors, spacing, textStyles } from '#styles/index.js'
import { Button } from '#views/components/button.js'
import { useBackButton } from '#views/hooks/use-back-button.js'

import { Page } from './page.js'

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: PAGE_MARGIN },
  advice: { marginBottom: spacing.sm, color: colors.captionText }
})

export function UnexpectedErrorPage ({ onDismiss }) {
  const navigate = useNavigate()

  function returnToSongs () {
    navigate('/', { replace: true })
    onDismiss()
  }

  useBackButton(returnToSongs)
  return (
    <Page>
      <ScrollView contentContainerStyle={styles.content}>
        <Text role='heading' style={textStyles.display}>Something went wrong</Text>
        <Text style={[textStyles.body, styles.advice]}>Your songs and takes are safe on this phone.</Text>
        <Button variant='primary' label='Back to songs' onPress={returnToSongs} />
      </ScrollView>
    </Page>
  )
}
