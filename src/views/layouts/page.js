// What surrounds every page: the safe area, the saving error and the entrance, which reduced motion skips.
import { useEffect } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'
import { useNavigationType } from 'react-router-native'

import { selectSaveError } from '#core/storage/index.js'
import { TRANSITION_MS, spacing } from '#styles/index.js'
import { Notice } from '#views/components/notice.js'

// A pushed page comes from the right, the page behind it from the left, and a tab only fades.
const START_OFFSETS = { PUSH: 32, POP: -32, REPLACE: 0 }

const styles = StyleSheet.create({
  page: { flex: 1 },
  saveError: { paddingLeft: spacing.xs }
})

function SaveErrorNotice () {
  const error = useSelector(selectSaveError)
  return error && <Notice tone='error' title={`Can't save: ${error.title}`} text={`${error.advice} Saving resumes by itself.`} style={styles.saveError} />
}

/** Above the tab bar, the bar keeps clear of the home indicator instead of the page. */
export function Page ({ isAboveTabBar, children }) {
  const insets = useSafeAreaInsets()
  const startOffset = START_OFFSETS[useNavigationType()]
  const progress = useSharedValue(0)
  useEffect(() => {
    progress.set(withTiming(1, { duration: TRANSITION_MS.geometry, easing: Easing.out(Easing.cubic) }))
  }, [progress])
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateX: (1 - progress.get()) * startOffset }]
  }))
  return (
    <Animated.View style={[styles.page, { paddingTop: insets.top, paddingBottom: isAboveTabBar ? 0 : insets.bottom }, entranceStyle]}>
      <SaveErrorNotice />
      {children}
    </Animated.View>
  )
}
