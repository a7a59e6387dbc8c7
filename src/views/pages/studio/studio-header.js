import { useState } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { MAX_TITLE_LENGTH } from '#core/limits.js'
import { pausePlayback } from '#core/playback/index.js'
import { selectIsRecording, stopRecordingForBack } from '#core/recording/index.js'
import { renameSong, selectOpenSong, selectOpenSongId } from '#core/songs/index.js'
import { MAX_CHROME_FONT_SCALE, MIN_TOUCH_SIZE, PAGE_MARGIN, colors, fonts, spacing } from '#styles/index.js'
import { Button } from '#views/components/button.js'
import { ChromeText } from '#views/components/chrome-text.js'
import { IconButton } from '#views/components/icon-button.js'
import { Icon } from '#views/components/icon.js'
import { HEADER_HEIGHT } from '#views/components/page-header.js'
import { DIMMED_STYLE, Touchable } from '#views/components/touchable.js'
import { useBackButton } from '#views/hooks/use-back-button.js'
import { usePushPage } from '#views/hooks/use-push-page.js'
import { useTextDraft } from '#views/hooks/use-text-draft.js'

const styles = StyleSheet.create({
  header: { height: HEADER_HEIGHT, flexDirection: 'row', alignItems: 'center', paddingRight: PAGE_MARGIN },
  editingHeader: { gap: spacing.sm, paddingLeft: PAGE_MARGIN },
  titleButton: { flex: 1, height: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1, fontFamily: fonts.bold, fontSize: 17, color: colors.bodyText },
  input: {
    flex: 1,
    minWidth: 0,
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: 0,
    borderWidth: 1,
    borderColor: colors.bodyText,
    backgroundColor: colors.sheetBackground
  }
})

function TitleEditor ({ title, onDone }) {
  const dispatch = useDispatch()
  const songId = useSelector(selectOpenSongId)
  const inputProps = useTextDraft(title, MAX_TITLE_LENGTH, (text) => dispatch(renameSong({ songId, title: text })))
  useBackButton(onDone)
  return (
    <View style={[styles.header, styles.editingHeader]}>
      <TextInput
        {...inputProps}
        aria-label='Song title'
        autoFocus
        selectTextOnFocus
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={[styles.title, styles.input]}
        onSubmitEditing={onDone}
      />
      <Button isCompact label='Done' onPress={onDone} />
    </View>
  )
}

export function StudioHeader () {
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const pushPage = usePushPage()
  const title = useSelector((state) => selectOpenSong(state).title)
  const isRecording = useSelector(selectIsRecording)
  const [isEditingTitle, setIsEditingTitle] = useState(false)
  useBackButton(() => isRecording ? dispatch(stopRecordingForBack()) : navigate(-1))

  function openExport () {
    dispatch(pausePlayback())
    pushPage('export')
  }

  if (isEditingTitle && isRecording) setIsEditingTitle(false)
  if (isEditingTitle) return <TitleEditor title={title} onDone={() => setIsEditingTitle(false)} />
  return (
    <View style={styles.header}>
      <IconButton icon='chevron-left' size={28} label='Back' disabled={isRecording} onPress={() => navigate(-1)} />
      <Touchable aria-label={`Rename ${title}`} style={styles.titleButton} pressedStyle={DIMMED_STYLE} disabled={isRecording} onPress={() => setIsEditingTitle(true)}>
        <ChromeText style={styles.title}>{title}</ChromeText>
        <Icon name='pencil-outline' size={17} color={colors.captionText} />
      </Touchable>
      <IconButton icon='text' label='Lyrics' disabled={isRecording} onPress={() => pushPage('lyrics')} />
      <Button isCompact icon='export-variant' label='Export' disabled={isRecording} onPress={openExport} />
    </View>
  )
}
