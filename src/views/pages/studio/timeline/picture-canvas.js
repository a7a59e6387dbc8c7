import { Canvas, Picture } from '@shopify/react-native-skia'
import { memo } from 'react'
import { StyleSheet } from 'react-native'
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated'

// Canvas also reads the picture on the JavaScript thread, and throws if the UI thread has disposed of it meanwhile.
const RETAINED_PICTURE_COUNT = 12

const styles = StyleSheet.create({ canvas: { flex: 1 } })

/**
 * Shows the shared value `picture` and disposes of its old values, which hold memory outside the JavaScript heap.
 * It is memoised because each render of Canvas blocks on the UI runtime to read `picture`.
 */
export const PictureCanvas = memo(function PictureCanvas ({ picture }) {
  const retainedPictures = useSharedValue([])
  useAnimatedReaction(() => picture.get(), (currentPicture, previousPicture) => {
    if (currentPicture === previousPicture) return
    const pictures = [currentPicture, ...retainedPictures.get()]
    if (pictures.length > RETAINED_PICTURE_COUNT) pictures.pop().dispose()
    retainedPictures.set(pictures)
  })
  return <Canvas style={styles.canvas}><Picture picture={picture} /></Canvas>
})
