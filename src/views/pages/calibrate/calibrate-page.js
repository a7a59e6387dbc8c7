import { useEffect } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import {
  resetCalibration, saveCalibration, selectCalibrationRun, selectIsCalibrating, selectRoute, selectRouteCalibration, startCalibration
} from '#core/calibration/index.js'
import { PAGE_MARGIN, spacing, textStyles } from '#styles/index.js'
import { Button, ButtonRow } from '#views/components/button.js'
import { ROUTE_ICONS } from '#views/components/icon.js'
import { ListRow } from '#views/components/list-row.js'
import { Notice } from '#views/components/notice.js'
import { PageHeader } from '#views/components/page-header.js'
import { SnackbarStack } from '#views/components/snackbar-stack.js'
import { formatOffset, formatRelativeTime } from '#views/format.js'

import { CalibrationPad } from './calibration-pad.js'

const ROUTE_ADVICE = {
  bluetooth: 'Bluetooth adds a delay and needs its own calibration. Wired headphones work best.',
  speaker: 'Connect the headphones you record with. Each pair has its own timing.'
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: PAGE_MARGIN },
  footer: { padding: PAGE_MARGIN }
})

function CalibrationActions () {
  const dispatch = useDispatch()
  const { phase } = useSelector(selectCalibrationRun)
  const isCalibrating = useSelector(selectIsCalibrating)
  const handleStart = () => dispatch(startCalibration())
  if (isCalibrating) return <Button label='Cancel' onPress={() => dispatch(resetCalibration())} />
  if (phase === 'saved') return <Button label='Calibrate again' onPress={handleStart} />
  if (phase === 'estimated') {
    return (
      <ButtonRow>
        <Button isInRow label='Try again' onPress={handleStart} />
        <Button isInRow variant='primary' label='Save' onPress={() => dispatch(saveCalibration())} />
      </ButtonRow>
    )
  }
  return <Button variant='primary' label={phase === 'tooFewTaps' ? 'Try again' : 'Start'} onPress={handleStart} />
}

export function CalibratePage () {
  const dispatch = useDispatch()
  const { routeType, displayName } = useSelector(selectRoute)
  const calibration = useSelector(selectRouteCalibration)
  useEffect(() => () => { dispatch(resetCalibration()) }, [dispatch])
  return (
    <>
      <PageHeader title='Calibrate' />
      <View style={styles.body}>
        <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
          <ListRow
            icon={ROUTE_ICONS[routeType]}
            title={displayName}
            titleStyle={textStyles.bodyBold}
            subtitle={calibration ? `${formatOffset(calibration.offsetMs)} · calibrated ${formatRelativeTime(calibration.updatedAt)}` : 'Not calibrated yet'}
          />
          {routeType in ROUTE_ADVICE && <Notice tone='warning' text={ROUTE_ADVICE[routeType]} />}
          <CalibrationPad />
        </ScrollView>
        <SnackbarStack />
      </View>
      <View style={styles.footer}><CalibrationActions /></View>
    </>
  )
}
