// A row that slides left to show Delete. A swipe across most of the row deletes at once.
import { useState } from 'react'
import { StyleSheet, View, useWindowDimensions } from 'react-native'
import { GestureDetector, Pressable, usePanGesture } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { PAGE_MARGIN, TRANSITION_MS, colors, spacing, textStyles } from '#styles/index.js'
import { ChromeText } from '#views/components/chrome-text.js'
import { Icon } from '#views/components/icon.js'
import { DIMMED_STYLE, Touchable } from '#views/components/touchable.js'

const DELETE_BUTTON_WIDTH = 88
const ACTIVATION_DISTANCE = 12
const FULL_SWIPE_FRACTION = 0.6
const TIMING = { duration: TRANSITION_MS.color }
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }]

const styles = StyleSheet.create({
  container: { borderBottomWidth: 1, borderColor: colors.divider, overflow: 'hidden' },
  underlay: { ...StyleSheet.absoluteFill, alignItems: 'flex-end', backgroundColor: colors.errorText },
  deleteButton: { flex: 1, width: DELETE_BUTTON_WIDTH, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  deleteLabel: { color: colors.primaryActionText },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: PAGE_MARGIN, paddingVertical: spacing.md, backgroundColor: colors.pageBackground },
  pressedRow: { backgroundColor: colors.pressedBackground }
})

/** Without `onPress`, a tap shows Delete too. */
export function SwipeToDelete ({ label, onPress, onDelete, children }) {
  const { width } = useWindowDimensions()
  // True whenever any of Delete shows. A closed row does not render it.
  const [isOpen, setIsOpen] = useState(false)
  const offset = useSharedValue(0)
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }))

  function settleRow (shouldOpen) {
    setIsOpen(true)
    offset.set(withTiming(shouldOpen ? -DELETE_BUTTON_WIDTH : 0, TIMING, (isFinished) => {
      if (isFinished) scheduleOnRN(setIsOpen, shouldOpen)
    }))
  }

  const panGesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => scheduleOnRN(setIsOpen, true),
    onUpdate: ({ changeX }) => offset.set(Math.min(0, offset.get() + changeX)),
    onDeactivate: ({ canceled }) => {
      if (!canceled && offset.get() < -FULL_SWIPE_FRACTION * width) scheduleOnRN(onDelete)
      else scheduleOnRN(settleRow, offset.get() < -DELETE_BUTTON_WIDTH / 2)
    }
  })

  return (
    <View style={styles.container}>
      {isOpen && (
        <View style={styles.underlay}>
          <Touchable aria-label='Delete' style={styles.deleteButton} pressedStyle={DIMMED_STYLE} onPress={onDelete}>
            <Icon name='trash-can-outline' color={colors.primaryActionText} />
            <ChromeText style={[textStyles.caption, styles.deleteLabel]}>Delete</ChromeText>
          </Touchable>
        </View>
      )}
      <GestureDetector gesture={panGesture} touchAction='pan-y'>
        <Animated.View style={rowStyle}>
          <Pressable
            accessibilityRole='button'
            accessibilityLabel={label}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={onDelete}
            style={({ pressed }) => [styles.row, pressed && styles.pressedRow]}
            onPress={() => isOpen || !onPress ? settleRow(!isOpen) : onPress()}
          >
            {children}
          </Pressable>
        </Animated.View>
      </GestureDetector>
    </View>
  )
}
