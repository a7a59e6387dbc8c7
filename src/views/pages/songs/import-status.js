import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { cancelImport, resetImport, selectImport } from '#core/importer/index.js'
import { PAGE_MARGIN, colors, spacing } from '#styles/index.js'
import { Button } from '#views/components/button.js'
import { ErrorNotice } from '#views/components/notice.js'
import { ProgressPanel } from '#views/components/progress.js'

const styles = StyleSheet.create({
  status: { gap: spacing.sm, padding: PAGE_MARGIN, borderBottomWidth: 1, borderColor: colors.divider }
})

export function ImportStatus () {
  const dispatch = useDispatch()
  const { status, name, progress, isCancelled, error } = useSelector(selectImport)
  if (status === 'failed') {
    return <View style={styles.status}><ErrorNotice error={error} onDismiss={() => dispatch(resetImport())} /></View>
  }
  return status === 'importing' && (
    <View style={styles.status}>
      <ProgressPanel label={`Importing ${name}`} progress={progress} />
      <Button isCompact label='Cancel' disabled={isCancelled} onPress={() => dispatch(cancelImport())} />
    </View>
  )
}
