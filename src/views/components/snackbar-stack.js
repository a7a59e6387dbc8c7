import { useEffect } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import Animated, { Easing, ReduceMotion, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { useDispatch, useSelector } from 'react-redux'

import { requestUndo, selectVisibleSnackbars } from '#core/snackbar/index.js'
import { OVERLAY_SHADOW, PAGE_MARGIN, colors, spacing, textStyles } from '#styles/index.js'
import { useAnnouncement } from '#views/hooks/use-announcement.js'

import { ChromeText } from './chrome-text.js'
import { DIMMED_STYLE, Touchable } from './touchable.js'

// A snackbar outlives a page change, and its countdown line must not start again on the next page.
const firstShownTimesMs = new WeakMap()

const styles = StyleSheet.create({
  stack: { position: 'absolute', left: PAGE_MARGIN, right: PAGE_MARGIN, bottom: spacing.sm, gap: spacing.sm },
  snackbar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.panelGrid,
    backgroundColor: colors.panelBackground,
    boxShadow: OVERLAY_SHADOW
  },
  message: { flex: 1, marginHorizontal: spacing.lg, marginVertical: spacing.sm, color: colors.panelText },
  undoButton: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: spacing.lg },
  undoLabel: { color: colors.vocalWaveform },
  countdown: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 2, transformOrigin: 'left', backgroundColor: colors.vocalWaveform }
})

function UndoCountdown ({ snackbar }) {
  const remainingFraction = useSharedValue(1)
  useEffect(() => {
    if (!firstShownTimesMs.has(snackbar)) firstShownTimesMs.set(snackbar, Date.now())
    const remainingMs = Math.max(0, firstShownTimesMs.get(snackbar) + snackbar.durationMs - Date.now())
    remainingFraction.set(remainingMs / snackbar.durationMs)
    remainingFraction.set(withTiming(0, { duration: remainingMs, easing: Easing.linear, reduceMotion: ReduceMotion.Never }))
  }, [snackbar, remainingFraction])
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: remainingFraction.get() }] }))
  return <Animated.View style={[styles.countdown, animatedStyle]} />
}

function Snackbar ({ snackbar }) {
  const dispatch = useDispatch()
  useAnnouncement(snackbar.message)
  return (
    <View role='status' style={styles.snackbar}>
      <Text style={[textStyles.secondary, styles.message]}>{snackbar.message}</Text>
      {snackbar.undoAction && (
        <>
          <Touchable style={styles.undoButton} pressedStyle={DIMMED_STYLE} onPress={() => dispatch(requestUndo(snackbar.id))}>
            <ChromeText style={[textStyles.button, styles.undoLabel]}>Undo</ChromeText>
          </Touchable>
          <UndoCountdown snackbar={snackbar} />
        </>
      )}
    </View>
  )
}

/** Floats at the bottom of its parent, which each screen chooses so that its main controls stay free. */
export function SnackbarStack () {
  const snackbars = useSelector(selectVisibleSnackbars)
  return <View style={styles.stack}>{snackbars.map((snackbar) => <Snackbar key={snackbar.id} snackbar={snackbar} />)}</View>
}
