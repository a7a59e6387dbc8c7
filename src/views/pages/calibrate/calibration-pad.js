// The dark panel of the Calibrate page. While the clicks play it reacts to taps only, because people would tap to a flash by eye.
import { StyleSheet, Text, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { CLICK_COUNT, matchTapsToClicks, registerTap, selectCalibrationRun } from '#core/calibration/index.js'
import { MAX_CHROME_FONT_SCALE, colors, spacing, textStyles } from '#styles/index.js'
import { DisplayText } from '#views/components/display-text.js'
import { PAD_STYLE, TapPad } from '#views/components/tap-pad.js'
import { formatOffset } from '#views/format.js'

const styles = StyleSheet.create({
  pad: { flexGrow: 1 },
  headline: { color: colors.panelText, textAlign: 'center' },
  marks: { flexDirection: 'row', gap: spacing.sm },
  mark: { width: 24, height: 24, borderWidth: 1, borderColor: colors.panelCaptionText },
  tappedMark: { backgroundColor: colors.vocalWaveform, borderColor: colors.vocalWaveform },
  advice: { color: colors.panelCaptionText, textAlign: 'center' }
})

function describeRun ({ phase, countdownNumber, estimate }) {
  switch (phase) {
    case 'countdown': return { count: countdownNumber ?? ' ', advice: 'Get ready to tap' }
    case 'tapping': return { count: 'TAP', advice: 'Tap in time with the clicks' }
    case 'tooFewTaps': return { headline: 'Too few taps,\ntry again', advice: 'Tap once on every click you hear' }
    case 'estimated': return { count: formatOffset(estimate.offsetMs), advice: 'Save it and new takes will land on the beat' }
    case 'saved': return { count: formatOffset(estimate.offsetMs), advice: 'Saved. New takes use this timing.' }
    default: return { headline: 'Get your\ntiming right', advice: `You'll hear ${CLICK_COUNT} clicks. Tap here on each one.` }
  }
}

export function CalibrationPad () {
  const dispatch = useDispatch()
  const run = useSelector(selectCalibrationRun)
  const { count, headline, advice } = describeRun(run)
  const tapCount = matchTapsToClicks(run.tapTimesMs, run.clickTimesMs).length
  const content = (
    <>
      {headline
        ? <Text maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE} style={[textStyles.title, styles.headline]}>{headline}</Text>
        : <DisplayText style={textStyles.count}>{count}</DisplayText>}
      <View style={styles.marks}>
        {Array.from({ length: CLICK_COUNT }, (_, index) => <View key={index} style={[styles.mark, index < tapCount && styles.tappedMark]} />)}
      </View>
      <Text style={[textStyles.secondary, styles.advice]}>{advice}</Text>
    </>
  )
  return run.phase === 'tapping'
    ? <TapPad label='Tap pad' style={styles.pad} onTap={(tapTimeMs) => dispatch(registerTap(tapTimeMs))}>{content}</TapPad>
    : <View aria-live='polite' style={[PAD_STYLE, styles.pad]}>{content}</View>
}
