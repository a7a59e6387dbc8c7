// Reports when the app enters or leaves the foreground.
import { AppState } from 'react-native'

// iOS also has 'unknown' and 'extension'.
const REPORTED_STATES = ['active', 'inactive', 'background']

export const appState = {
  addListener (listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (REPORTED_STATES.includes(state)) listener(state)
    })
    return () => subscription.remove()
  }
}
