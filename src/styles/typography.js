// Fonts are named by PostScript name and take no fontWeight, which is how both phones find them.
import { StyleSheet } from 'react-native'

import { colors } from './colors.js'

export const fonts = {
  regular: 'CommitMono-400Regular',
  bold: 'CommitMono-700Regular',
  display: 'DepartureMono-Regular'
}

export const TIMELINE_FONT_SIZE = 11

// For text in bars and controls whose size is fixed. All other text follows the phone's setting without limit.
export const MAX_CHROME_FONT_SCALE = 1.3

export const textStyles = StyleSheet.create({
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22, color: colors.bodyText },
  bodyBold: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 22, color: colors.bodyText },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19, color: colors.captionText },
  secondaryBold: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 19, color: colors.bodyText },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16, color: colors.captionText },
  label: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16, letterSpacing: 0.5, textTransform: 'uppercase', color: colors.captionText },
  button: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18, letterSpacing: 0.5, textTransform: 'uppercase', color: colors.bodyText },
  timeline: { fontFamily: fonts.regular, fontSize: TIMELINE_FONT_SIZE, lineHeight: 14, letterSpacing: 0.4, color: colors.panelCaptionText },
  lyrics: { fontFamily: fonts.regular, fontSize: 22, lineHeight: 36, color: colors.panelText },
  title: { fontFamily: fonts.display, fontSize: 22, lineHeight: 28, textTransform: 'uppercase', color: colors.bodyText },
  display: { fontFamily: fonts.display, fontSize: 33, lineHeight: 38, color: colors.bodyText },
  count: { fontFamily: fonts.display, fontSize: 66, lineHeight: 76, color: colors.panelText }
})
