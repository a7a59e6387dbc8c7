import { colors } from './colors.js'

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 }

export const PAGE_MARGIN = spacing.lg
export const BUTTON_HEIGHT = 48
export const MIN_TOUCH_SIZE = 44
export const DISABLED_OPACITY = 0.35
export const TRANSITION_MS = { color: 150, geometry: 280 }
export const OVERLAY_SHADOW = `0 2px 12px ${colors.shadow}`
