// A labelled slider. The platform's slider takes the touches; the track is drawn here so that it can fill from the centre.
import Slider from '@react-native-community/slider'
import { Platform, StyleSheet, View } from 'react-native'

import { snapToRange } from '#core/limits.js'
import { MIN_TOUCH_SIZE, colors, spacing, textStyles } from '#styles/index.js'

import { ChromeText } from './chrome-text.js'
import { IconButton } from './icon-button.js'

const TRACK_HEIGHT = 4
const THUMB_SIZE = 20
// How far the centre of the thumb stays from each end of Android's SeekBar.
const SEEK_BAR_PADDING = 16
// A screen reader crosses the whole range in about this many swipes.
const ACCESSIBILITY_STEP_COUNT = 50
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  field: { flex: 1 },
  textRow: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', pointerEvents: 'none' },
  // The touch area reaches under the text rows.
  sliderArea: { justifyContent: 'center', marginVertical: -6 },
  slider: {
    height: MIN_TOUCH_SIZE,
    // This style goes to a wrapper. In a row, the SeekBar stretches to the wrapper's height instead of keeping its own.
    ...Platform.select({ android: { flexDirection: 'row', marginHorizontal: THUMB_SIZE / 2 - SEEK_BAR_PADDING } })
  },
  track: { position: 'absolute', left: 0, right: 0, height: TRACK_HEIGHT, backgroundColor: colors.controlOutline },
  fill: { position: 'absolute', height: TRACK_HEIGHT, backgroundColor: colors.bodyText },
  stepper: { borderWidth: 1, borderColor: colors.controlOutline }
})

function getFillStyle (fraction, originFraction) {
  return { left: `${100 * Math.min(fraction, originFraction)}%`, width: `${100 * Math.abs(fraction - originFraction)}%` }
}

/** `range` is one of RANGES. With `hasSteppers`, − and + buttons move the value by one step. */
export function SliderField ({ label, value, valueText, range, endLabels, isCentered, hasSteppers, onChange }) {
  // The slider counts whole steps from 0, which avoids fractional steps and a negative minimum.
  const stepCount = Math.round((range.max - range.min) / range.step)
  const stepIndex = Math.round((value - range.min) / range.step)

  function selectStep (newStepIndex) {
    onChange(snapToRange(range.min + newStepIndex * range.step, range))
  }

  function handleAccessibilityAction ({ nativeEvent: { actionName } }) {
    const stride = Math.ceil(stepCount / ACCESSIBILITY_STEP_COUNT)
    selectStep(stepIndex + (actionName === 'increment' ? stride : -stride))
  }

  return (
    <View style={styles.row}>
      {hasSteppers && <IconButton icon='minus' size={18} label={`Decrease ${label}`} style={styles.stepper} onPress={() => selectStep(stepIndex - 1)} />}
      <View
        accessible
        // iOS gives role='slider' no trait, so VoiceOver could not adjust it.
        accessibilityRole='adjustable'
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={styles.field}
      >
        <View style={styles.textRow}>
          <ChromeText style={textStyles.label}>{label}</ChromeText>
          <ChromeText style={textStyles.bodyBold}>{valueText}</ChromeText>
        </View>
        <View aria-hidden style={styles.sliderArea}>
          <View style={styles.track} />
          <View style={[styles.fill, getFillStyle(stepIndex / stepCount, isCentered ? 0.5 : 0)]} />
          <Slider
            style={styles.slider}
            value={stepIndex}
            maximumValue={stepCount}
            step={1}
            tapToSeek
            thumbSize={THUMB_SIZE}
            thumbTintColor={colors.bodyText}
            minimumTrackTintColor='transparent'
            maximumTrackTintColor='transparent'
            onValueChange={selectStep}
          />
        </View>
        {endLabels && (
          <View style={styles.textRow}>
            {endLabels.map((endLabel) => <ChromeText key={endLabel} style={textStyles.caption}>{endLabel}</ChromeText>)}
          </View>
        )}
      </View>
      {hasSteppers && <IconButton icon='plus' size={18} label={`Increase ${label}`} style={styles.stepper} onPress={() => selectStep(stepIndex + 1)} />}
    </View>
  )
}
