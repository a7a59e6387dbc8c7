import { Text } from 'react-native'

import { MAX_CHROME_FONT_SCALE } from '#styles/index.js'

/** One line of text in a bar or control that cannot grow without limit. */
export function ChromeText (props) {
  return <Text numberOfLines={1} maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE} {...props} />
}
