// Android's Back button and gesture. On iOS no handler is ever called.
import { BackHandler } from 'react-native'

export const backButton = {
  /** The newest handler runs first, and returns true if it has handled the press. */
  addListener (handler) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', handler)
    return () => subscription.remove()
  }
}
