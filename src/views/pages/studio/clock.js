import { StyleSheet, TextInput, View } from 'react-native'
import Animated, { useAnimatedProps, useDerivedValue } from 'react-native-reanimated'

import { textStyles } from '#styles/index.js'
import { formatClock } from '#views/format.js'

// A TextInput is the only text that Reanimated can change without a React render.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput)

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
  text: { width: 152, height: textStyles.display.lineHeight, padding: 0 }
})

/** `timeMs` is a shared value. Screen readers get the time from the timeline instead. */
export function Clock ({ timeMs, decimalCount, color }) {
  const text = useDerivedValue(() => formatClock(timeMs.get(), decimalCount))
  const animatedProps = useAnimatedProps(() => ({ text: text.get(), defaultValue: text.get() }))
  return (
    <View aria-hidden style={styles.container}>
      <AnimatedTextInput testID='clock' readOnly allowFontScaling={false} animatedProps={animatedProps} style={[textStyles.display, styles.text, { color }]} />
    </View>
  )
}
