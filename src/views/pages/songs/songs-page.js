import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsLoaded } from '#core/app/index.js'
import { selectDamagedSongs, selectListedSongs } from '#core/songs/index.js'
import { PageHeader } from '#views/components/page-header.js'
import { SnackbarStack } from '#views/components/snackbar-stack.js'

import { AdBanner } from './ad-banner.js'
import { EmptyLibrary } from './empty-library.js'
import { NewSongButton } from './import-buttons.js'
import { ImportStatus } from './import-status.js'
import { LoadingRows, SongList } from './song-list.js'

const styles = StyleSheet.create({ content: { flex: 1 } })

export function SongsPage () {
  const isLoaded = useSelector(selectIsLoaded)
  const hasSongs = useSelector((state) => selectListedSongs(state).length + selectDamagedSongs(state).length > 0)
  return (
    <>
      <PageHeader title='Songs'>{isLoaded && hasSongs && <NewSongButton isCompact />}</PageHeader>
      <ImportStatus />
      <View style={styles.content}>
        {!isLoaded && <LoadingRows />}
        {isLoaded && (hasSongs ? <SongList /> : <EmptyLibrary />)}
        <SnackbarStack />
      </View>
      {hasSongs && <AdBanner />}
    </>
  )
}
