import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectRoute, selectRouteCalibration } from '#core/calibration/index.js'
import { requestRecording, selectIsRecording, selectRecording, setIsNextTakeLayer, stopRecording } from '#core/recording/index.js'
import { selectIsSongReady } from '#core/studio/index.js'
import { isTakeUsable, selectActiveTake, selectTakes } from '#core/takes/index.js'
import { MIN_TOUCH_SIZE, PAGE_MARGIN, colors, spacing, textStyles } from '#styles/index.js'
import { ChromeText } from '#views/components/chrome-text.js'
import { Icon, ROUTE_ICONS } from '#views/components/icon.js'
import { SwitchField } from '#views/components/switch-field.js'
import { DIMMED_STYLE, Touchable } from '#views/components/touchable.js'
import { formatOffset } from '#views/format.js'

const RECORD_BUTTON_SIZE = 84
const RECORD_DISC_SIZE = 68

const styles = StyleSheet.create({
  controls: { paddingHorizontal: PAGE_MARGIN, paddingTop: spacing.md, paddingBottom: spacing.xs },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: 28 },
  sheetButton: {
    flex: 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    backgroundColor: colors.sheetBackground
  },
  recordButton: {
    width: RECORD_BUTTON_SIZE,
    height: RECORD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RECORD_BUTTON_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.bodyText
  },
  recordDisc: { width: RECORD_DISC_SIZE, height: RECORD_DISC_SIZE, borderRadius: RECORD_DISC_SIZE / 2, backgroundColor: colors.primaryAction },
  stopSquare: { width: 32, height: 32, backgroundColor: colors.primaryAction },
  footer: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  routeText: { flexShrink: 1 },
  offset: { flexShrink: 0 },
  layerSwitch: { marginLeft: 'auto', paddingLeft: spacing.sm }
})

function SheetButton ({ icon, label, ...props }) {
  return (
    <Touchable aria-label={label} style={styles.sheetButton} {...props}>
      <Icon name={icon} />
      <ChromeText style={textStyles.button}>{label}</ChromeText>
    </Touchable>
  )
}

function RecordButton ({ isRecording }) {
  const dispatch = useDispatch()
  const isSongReady = useSelector(selectIsSongReady)
  return (
    <Touchable
      aria-label={isRecording ? 'Stop' : 'Record'}
      style={styles.recordButton}
      pressedStyle={DIMMED_STYLE}
      disabled={!isSongReady}
      onPress={() => dispatch(isRecording ? stopRecording() : requestRecording())}
    >
      <View style={isRecording ? styles.stopSquare : styles.recordDisc} />
    </Touchable>
  )
}

function Footer ({ isRecording }) {
  const dispatch = useDispatch()
  const { routeType, displayName } = useSelector(selectRoute)
  const calibration = useSelector(selectRouteCalibration)
  const isNextTakeLayer = useSelector((state) => selectRecording(state).isNextTakeLayer)
  // A first take has nothing to be layered on, so the switch waits for one.
  const hasTakes = useSelector((state) => selectTakes(state).length > 0)
  return (
    <View style={styles.footer}>
      <Icon name={ROUTE_ICONS[routeType]} size={15} color={colors.captionText} />
      <ChromeText style={[textStyles.caption, styles.routeText]}>{isRecording ? 'Saved as you sing' : displayName}</ChromeText>
      {calibration && !isRecording && <ChromeText style={[textStyles.caption, styles.offset]}>· {formatOffset(calibration.offsetMs)}</ChromeText>}
      {(hasTakes || isNextTakeLayer) && !isRecording && (
        <View style={styles.layerSwitch}>
          <SwitchField label='Layer' labelStyle={textStyles.caption} isOn={isNextTakeLayer} onChange={(isOn) => dispatch(setIsNextTakeLayer(isOn))} />
        </View>
      )}
    </View>
  )
}

export function StudioControls ({ onTunePress, onMixPress }) {
  const isRecording = useSelector(selectIsRecording)
  const activeTake = useSelector(selectActiveTake)
  return (
    <View style={styles.controls}>
      <View style={styles.buttons}>
        <SheetButton icon='sine-wave' label='Tune' disabled={isRecording || !activeTake || !isTakeUsable(activeTake)} onPress={onTunePress} />
        <RecordButton isRecording={isRecording} />
        <SheetButton icon='tune-vertical' label='Mix' disabled={isRecording} onPress={onMixPress} />
      </View>
      <Footer isRecording={isRecording} />
    </View>
  )
}
