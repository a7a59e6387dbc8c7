import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import {
  cancelBackup, requestBackup, requestLibrarySize, requestRestore, resetBackup, selectBackup, selectIsBackupRunning
} from '#core/backup/index.js'
import { selectListedSongs } from '#core/songs/index.js'
import { spacing } from '#styles/index.js'
import { Button } from '#views/components/button.js'
import { ListRow } from '#views/components/list-row.js'
import { ErrorNotice, Notice } from '#views/components/notice.js'
import { ProgressPanel } from '#views/components/progress.js'
import { SendFileButtons } from '#views/components/send-file-buttons.js'
import { formatByteCount, formatCount } from '#views/format.js'

const styles = StyleSheet.create({ status: { gap: spacing.sm, paddingTop: spacing.md } })

function BackupStatus () {
  const dispatch = useDispatch()
  const { status, progress, isCancelled, file, restoredSongCount, error } = useSelector(selectBackup)
  const handleDismiss = () => dispatch(resetBackup())
  switch (status) {
    case 'failed':
      return <ErrorNotice error={error} onDismiss={handleDismiss} />
    case 'restored':
      return <Notice tone='success' title={`${formatCount(restoredSongCount, 'song')} restored`} text='See the Songs tab.' onDismiss={handleDismiss} />
    case 'created':
      return (
        <>
          <Notice tone='success' title='Backup ready' text='Keep it somewhere off this phone.' onDismiss={handleDismiss} />
          <SendFileButtons file={file} />
        </>
      )
    default:
      return (
        <>
          <ProgressPanel label={status === 'creating' ? 'Creating backup' : 'Restoring backup'} progress={progress} />
          <Button label='Cancel' disabled={isCancelled} onPress={() => dispatch(cancelBackup())} />
        </>
      )
  }
}

function describeLibrary (songCount, byteCount) {
  if (songCount === 0) return 'Nothing to back up yet'
  const description = `${formatCount(songCount, 'song')} with ${songCount === 1 ? 'its' : 'their'} audio`
  return byteCount ? `${description} · ${formatByteCount(byteCount)}` : description
}

export function BackupSection () {
  const dispatch = useDispatch()
  const songCount = useSelector(selectListedSongs).length
  const { status, libraryByteCount } = useSelector(selectBackup)
  const isRunning = useSelector(selectIsBackupRunning)
  useEffect(() => { dispatch(requestLibrarySize()) }, [dispatch, songCount])
  return (
    <>
      <ListRow
        icon='archive-arrow-up-outline'
        title='Create backup'
        subtitle={describeLibrary(songCount, libraryByteCount)}
        disabled={isRunning}
        onPress={songCount > 0 ? () => dispatch(requestBackup()) : undefined}
      />
      <ListRow
        icon='archive-arrow-down-outline'
        title='Restore backup'
        subtitle='Adds songs, never replaces them'
        disabled={isRunning}
        onPress={() => dispatch(requestRestore())}
      />
      {status !== 'idle' && <View style={styles.status}><BackupStatus /></View>}
    </>
  )
}
