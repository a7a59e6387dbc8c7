import { StyleSheet } from 'react-native'

import { MIN_TOUCH_SIZE } from '#styles/index.js'

import { Icon } from './icon.js'
import { DIMMED_STYLE, Touchable } from './touchable.js'

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' }
})

export function IconButton ({ icon, label, size = 24, color, style, ...props }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} pressedStyle={DIMMED_STYLE} {...props}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  )
}
