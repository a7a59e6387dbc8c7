// The frame of every sheet: a header that can be dragged down, a body that scrolls and a footer that stays in view.
import { ScrollView, StyleSheet, Text, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { scheduleOnRN } from 'react-native-worklets'

import { OVERLAY_SHADOW, PAGE_MARGIN, colors, spacing, textStyles } from '#styles/index.js'
import { DisplayText } from '#views/components/display-text.js'
import { IconButton } from '#views/components/icon-button.js'
import { PlayButton } from '#views/components/play-button.js'
import { SnackbarStack } from '#views/components/snackbar-stack.js'

const CLOSING_DRAG_DISTANCE = 80
// Leaves room above the tallest sheet for a snackbar.
const MIN_TOP_GAP = 60

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, backgroundColor: colors.sheetBackground, boxShadow: OVERLAY_SHADOW },
  snackbarArea: { flexGrow: 1, minHeight: MIN_TOP_GAP, pointerEvents: 'box-none' },
  header: { paddingLeft: PAGE_MARGIN, paddingRight: spacing.xs, paddingBottom: spacing.xs },
  grabber: { alignSelf: 'center', width: 36, height: 3, marginTop: spacing.sm, marginBottom: spacing.xs, backgroundColor: colors.controlOutline },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
  body: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: PAGE_MARGIN, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  footer: { paddingHorizontal: PAGE_MARGIN, paddingTop: spacing.sm, borderTopWidth: 1, borderColor: colors.divider }
})

export function Sheet ({ title, subtitle, headerControl, footer, onClose, children }) {
  const insets = useSafeAreaInsets()
  const dragOffset = useSharedValue(0)
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }))
  const dragGesture = usePanGesture({
    activeOffsetY: 10,
    onUpdate: ({ translationY }) => dragOffset.set(Math.max(0, translationY)),
    onDeactivate: () => {
      if (dragOffset.get() > CLOSING_DRAG_DISTANCE) scheduleOnRN(onClose)
      dragOffset.set(withTiming(0))
    }
  })

  return (
    <>
      <View style={[styles.snackbarArea, { marginTop: insets.top }]}><SnackbarStack /></View>
      <Animated.View
        role='dialog'
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, spacing.md) }, dragStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View style={styles.header}>
            <View style={styles.grabber} />
            <View style={styles.titleRow}>
              <DisplayText role='heading' style={[textStyles.title, styles.title]}>{title}</DisplayText>
              {headerControl}
              <PlayButton />
              <IconButton icon='close' label='Close' onPress={onClose} />
            </View>
            {subtitle && <Text style={textStyles.secondary}>{subtitle}</Text>}
          </View>
        </GestureDetector>
        <ScrollView style={styles.body} contentContainerStyle={styles.content} keyboardShouldPersistTaps='handled' alwaysBounceVertical={false} persistentScrollbar>
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </>
  )
}
