import { useEffect, useRef } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { cancelExport, leaveExport, requestExport, selectExport, selectExportObstacle } from '#core/exports/index.js'
import { PAGE_MARGIN, spacing } from '#styles/index.js'
import { Button } from '#views/components/button.js'
import { ErrorNotice } from '#views/components/notice.js'
import { PageHeader } from '#views/components/page-header.js'
import { ProgressPanel } from '#views/components/progress.js'
import { SendFileButtons } from '#views/components/send-file-buttons.js'
import { SnackbarStack } from '#views/components/snackbar-stack.js'
import { Page } from '#views/layouts/page.js'

import { ExportChoices } from './export-choices.js'
import { ExportPreview, ExportReport } from './export-report.js'

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { gap: spacing.lg, padding: PAGE_MARGIN },
  footer: { padding: PAGE_MARGIN, paddingTop: spacing.sm }
})

function ExportActions () {
  const dispatch = useDispatch()
  const { status, report, isCancelled } = useSelector(selectExport)
  const obstacle = useSelector(selectExportObstacle)
  if (status === 'finished') return <SendFileButtons file={report.file} />
  if (status === 'exporting') return <Button label='Cancel' disabled={isCancelled} onPress={() => dispatch(cancelExport())} />
  return <Button variant='primary' label={status === 'failed' ? 'Retry' : 'Export'} disabled={obstacle !== null} onPress={() => dispatch(requestExport())} />
}

export function ExportPage () {
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const scrollViewRef = useRef(null)
  const { status, progress, report, error } = useSelector(selectExport)
  const obstacle = useSelector(selectExportObstacle)
  useEffect(() => () => { dispatch(leaveExport()) }, [dispatch])

  // On a small phone the outcome would otherwise appear below the fold.
  function revealOutcome () {
    if (status !== 'idle') scrollViewRef.current.scrollToEnd({ animated: false })
  }

  return (
    <Page>
      <PageHeader title='Export' onBack={() => navigate(-1)} />
      <View style={styles.body}>
        <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content} onContentSizeChange={revealOutcome}>
          <ExportChoices />
          {status === 'idle' && obstacle === null && <ExportPreview />}
          {status === 'exporting' && <ProgressPanel label='Exporting' progress={progress} />}
          {status === 'failed' && <ErrorNotice error={error} />}
          {status === 'finished' && <ExportReport report={report} />}
        </ScrollView>
        <SnackbarStack />
      </View>
      <View style={styles.footer}><ExportActions /></View>
    </Page>
  )
}
