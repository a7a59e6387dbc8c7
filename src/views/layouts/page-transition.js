import { useEffect } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { useNavigationType } from 'react-router-native'

import { TRANSITION_MS } from '#styles/index.js'

// A pushed page comes from the right, the page behind it from the left, and a tab only fades.
const START_OFFSETS = { PUSH: 32, POP: -32, REPLACE: 0 }

const styles = StyleSheet.create({ page: { flex: 1 } })

/** Animates its children in when it mounts. Reanimated skips the animation under reduced motion. */
export function PageTransition ({ style, children }) {
  const startOffset = START_OFFSETS[useNavigationType()]
  const progress = useSharedValue(0)
  useEffect(() => {
    progress.set(withTiming(1, { duration: TRANSITION_MS.geometry, easing: Easing.out(Easing.cubic) }))
  }, [progress])
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateX: (1 - progress.get()) * startOffset }]
  }))
  return <Animated.View style={[styles.page, style, animatedStyle]}>{children}</Animated.View>
}
