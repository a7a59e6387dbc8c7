// A message that stays in the page until its cause is gone.
import { StyleSheet, Text, View } from 'react-native'

import { MIN_TOUCH_SIZE, colors, spacing, textStyles } from '#styles/index.js'
import { useAnnouncement } from '#views/hooks/use-announcement.js'

import { ChromeText } from './chrome-text.js'
import { IconButton } from './icon-button.js'
import { DIMMED_STYLE, Touchable } from './touchable.js'

const TONES = {
  info: { color: colors.bodyText, backgroundColor: colors.tabBarBackground },
  success: { color: colors.successText, backgroundColor: colors.successBackground },
  warning: { color: colors.warningText, backgroundColor: colors.warningBackground },
  error: { color: colors.errorText, backgroundColor: colors.errorBackground }
}

const styles = StyleSheet.create({
  notice: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  message: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: 10 },
  action: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: spacing.md }
})

/** `tone` is a key of TONES, and `action` is `{ label, onPress }`. */
export function Notice ({ tone, title, text, action, onDismiss, style }) {
  const { color, backgroundColor } = TONES[tone]
  useAnnouncement(title ?? text)
  return (
    <View role='alert' style={[styles.notice, { backgroundColor }, style]}>
      <View style={styles.message}>
        {title && <Text style={[textStyles.secondaryBold, { color }]}>{title}</Text>}
        {text && <Text style={[textStyles.secondary, { color }]}>{text}</Text>}
      </View>
      {action && (
        <Touchable style={styles.action} pressedStyle={DIMMED_STYLE} onPress={() => action.onPress()}>
          <ChromeText style={[textStyles.secondaryBold, { color }]}>{action.label}</ChromeText>
        </Touchable>
      )}
      {onDismiss && <IconButton icon='close' label='Dismiss' size={18} color={color} onPress={onDismiss} />}
    </View>
  )
}

/** `error` is a result of `describeError`. */
export function ErrorNotice ({ error, ...props }) {
  return <Notice tone='error' title={error.title} text={error.advice} {...props} />
}
