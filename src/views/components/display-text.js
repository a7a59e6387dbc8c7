import { Text } from 'react-native'

/** One line in the display font, which is large already and would overflow if it followed the phone's text size. */
export function DisplayText (props) {
  return <Text testID='display-text' numberOfLines={1} allowFontScaling={false} {...props} />
}
