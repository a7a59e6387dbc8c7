// What outlives every page: keyboard avoidance, the navigation that follows an import, and the last resort for errors.
import { useEffect, useEffectEvent } from 'react'
import { KeyboardAvoidingView, StatusBar, StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { Outlet, useNavigate } from 'react-router-native'

import { dismissUnexpectedError, selectUnexpectedError } from '#core/app/index.js'
import { resetImport, selectImport, selectImportStatus } from '#core/importer/index.js'
import { colors } from '#styles/index.js'
import { ErrorBoundary } from '#views/components/error-boundary.js'

import { UnexpectedErrorPage } from './unexpected-error-page.js'

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.pageBackground },
  page: { flex: 1, overflow: 'hidden' }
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

export function RootLayout () {
  const dispatch = useDispatch()
  const unexpectedError = useSelector(selectUnexpectedError)
  useImportNavigation()
  return (
    <KeyboardAvoidingView behavior='padding' style={styles.root}>
      <StatusBar barStyle='dark-content' />
      <View style={styles.page}>
        <ErrorBoundary renderFallback={(resetBoundary) => <UnexpectedErrorPage onDismiss={resetBoundary} />}>
          {unexpectedError ? <UnexpectedErrorPage onDismiss={() => dispatch(dismissUnexpectedError())} /> : <Outlet />}
        </ErrorBoundary>
      </View>
    </KeyboardAvoidingView>
  )
}
