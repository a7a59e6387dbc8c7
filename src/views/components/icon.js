import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static'

import { colors } from '#styles/index.js'

export const ROUTE_ICONS = { speaker: 'volume-high', wired: 'headphones', bluetooth: 'bluetooth-audio', other: 'speaker' }

/** Decorative: the control around it carries the label. */
export function Icon ({ name, size = 22, color = colors.bodyText }) {
  return <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />
}
