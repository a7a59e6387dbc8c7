import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { removeCalibration, selectCalibrations, selectRoute } from '#core/calibration/index.js'
import { colors, spacing, textStyles } from '#styles/index.js'
import { ChromeText } from '#views/components/chrome-text.js'
import { IconButton } from '#views/components/icon-button.js'
import { ROUTE_ICONS } from '#views/components/icon.js'
import { ListRow } from '#views/components/list-row.js'
import { formatOffset, formatRelativeTime } from '#views/format.js'

// Lines the icon up with the chevrons of the other rows.
const styles = StyleSheet.create({ removeButton: { marginHorizontal: 1 - spacing.md } })

function OffsetRow ({ calibration }) {
  const dispatch = useDispatch()
  const { routeKey, routeType, displayName, offsetMs, updatedAt } = calibration
  const isInUse = useSelector(selectRoute).routeKey === routeKey
  return (
    <ListRow icon={ROUTE_ICONS[routeType]} title={displayName} subtitle={`${isInUse ? 'In use ·' : 'Calibrated'} ${formatRelativeTime(updatedAt)}`}>
      <ChromeText style={textStyles.bodyBold}>{formatOffset(offsetMs)}</ChromeText>
      <IconButton
        icon='close'
        size={18}
        color={colors.captionText}
        label={`Remove timing for ${displayName}`}
        style={styles.removeButton}
        onPress={() => dispatch(removeCalibration(calibration))}
      />
    </ListRow>
  )
}

export function OffsetList () {
  const navigate = useNavigate()
  const calibrations = useSelector(selectCalibrations)
  if (calibrations.length === 0) {
    return <ListRow icon='metronome' title='Nothing calibrated yet' subtitle='Calibrate your headphones' onPress={() => navigate('/calibrate', { replace: true })} />
  }
  return calibrations.map((calibration) => <OffsetRow key={calibration.routeKey} calibration={calibration} />)
}
