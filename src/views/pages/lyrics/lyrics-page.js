import { StyleSheet, TextInput, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { MAX_LYRICS_LENGTH } from '#core/limits.js'
import { selectOpenSong, setLyrics } from '#core/songs/index.js'
import { PAGE_MARGIN, colors, textStyles } from '#styles/index.js'
import { PageHeader } from '#views/components/page-header.js'
import { PlayButton } from '#views/components/play-button.js'
import { SnackbarStack } from '#views/components/snackbar-stack.js'
import { Page } from '#views/layouts/page.js'

const styles = StyleSheet.create({
  body: { flex: 1 },
  input: { flex: 1, padding: PAGE_MARGIN, lineHeight: 26, verticalAlign: 'top' }
})

export function LyricsPage () {
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const { id: songId, lyrics } = useSelector(selectOpenSong)
  return (
    <Page>
      <PageHeader title='Lyrics' onBack={() => navigate(-1)}><PlayButton /></PageHeader>
      <View style={styles.body}>
        <TextInput
          aria-label='Lyrics'
          multiline
          autoFocus={lyrics === ''}
          maxLength={MAX_LYRICS_LENGTH}
          placeholder='Write or paste your lyrics. They are saved as you type, and shown large while you record.'
          placeholderTextColor={colors.captionText}
          selectionColor={colors.vocalWaveform}
          value={lyrics}
          style={[textStyles.body, styles.input]}
          onChangeText={(text) => dispatch(setLyrics({ songId, lyrics: text }))}
        />
        <SnackbarStack />
      </View>
    </Page>
  )
}
