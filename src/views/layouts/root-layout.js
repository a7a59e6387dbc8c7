// What surrounds every page: safe area, keyboard avoidance, the saving error and the last resort for errors.
import { useEffect, useEffectEvent } from 'react'
import { KeyboardAvoidingView, StatusBar, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch, useSelector } from 'react-redux'
import { Outlet, useNavigate } from 'react-router-native'

import { dismissUnexpectedError, selectUnexpectedError } from '#core/app/index.js'
import { resetImport, selectImport, selectImportStatus } from '#core/importer/index.js'
import { selectSaveError } from '#core/storage/index.js'
import { colors, spacing } from '#styles/index.js'
import { ErrorBoundary } from '#views/components/error-boundary.js'
import { Notice } from '#views/components/notice.js'

import { UnexpectedErrorPage } from './unexpected-error-page.js'

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.pageBackground },
  page: { flex: 1, overflow: 'hidden' },
  saveError: { paddingLeft: spacing.xs }
})

// An import shows its progress on the song list, wherever it began, and then opens its song.
function useImportNavigation () {
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const status = useSelector(selectImportStatus)
  const songId = useSelector((state) => selectImport(state).songId)
  const followImport = useEffectEvent(() => {
    navigate('/', { replace: true })
    if (status !== 'finished') return
    navigate(`/songs/${songId}`)
    dispatch(resetImport())
  })
  useEffect(() => {
    if (status !== 'idle') followImport()
  }, [status])
}

function SaveErrorNotice () {
  const error = useSelector(selectSaveError)
  return error && <Notice tone='error' title={`Can't save: ${error.title}`} text={`${error.advice} Saving resumes by itself.`} style={styles.saveError} />
}

export function RootLayout () {
  const dispatch = useDispatch()
  const insets = useSafeAreaInsets()
  const unexpectedError = useSelector(selectUnexpectedError)
  useImportNavigation()
  return (
    <KeyboardAvoidingView behavior='padding' style={[styles.root, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <StatusBar barStyle='dark-content' />
      <SaveErrorNotice />
      <View style={styles.page}>
        <ErrorBoundary renderFallback={(resetBoundary) => <UnexpectedErrorPage onDismiss={resetBoundary} />}>
          {unexpectedError ? <UnexpectedErrorPage onDismiss={() => dispatch(dismissUnexpectedError())} /> : <Outlet />}
        </ErrorBoundary>
      </View>
    </KeyboardAvoidingView>
  )
}
