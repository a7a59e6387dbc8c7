import { FlatList, StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectDamagedSongs, selectListedSongs } from '#core/songs/index.js'
import { PAGE_MARGIN, colors, spacing } from '#styles/index.js'

import { OpenDemoButton } from './import-buttons.js'
import { DamagedSongRow, SongRow, THUMBNAIL_SIZE } from './song-row.js'

// One screenful on the tallest phones.
const INITIAL_ROW_COUNT = 9

const styles = StyleSheet.create({
  // The bottom padding lets the button scroll clear of a snackbar.
  footer: { padding: PAGE_MARGIN, paddingBottom: 72 },
  loadingRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: PAGE_MARGIN },
  loadingThumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, backgroundColor: colors.divider },
  loadingText: { flex: 1, gap: spacing.sm },
  loadingLine: { height: 12, backgroundColor: colors.divider }
})

function renderRow ({ item: song }) {
  return song.error ? <DamagedSongRow song={song} /> : <SongRow song={song} />
}

export function SongList () {
  const songs = useSelector(selectListedSongs)
  const damagedSongs = useSelector(selectDamagedSongs)
  return (
    <FlatList
      data={[...damagedSongs, ...songs]}
      renderItem={renderRow}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={5}
      ListFooterComponent={OpenDemoButton}
      ListFooterComponentStyle={styles.footer}
    />
  )
}

export function LoadingRows () {
  return (
    <View accessible role='progressbar' aria-label='Loading songs'>
      {['55%', '40%', '65%'].map((titleWidth) => (
        <View key={titleWidth} style={styles.loadingRow}>
          <View style={styles.loadingThumbnail} />
          <View style={styles.loadingText}>
            <View style={[styles.loadingLine, { width: titleWidth }]} />
            <View style={[styles.loadingLine, { width: '75%' }]} />
          </View>
        </View>
      ))}
    </View>
  )
}
