import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { PageTransition } from './page-transition.js'

/** A page without the tab bar, which therefore keeps clear of the home indicator itself. */
export function StackPage ({ children }) {
  const insets = useSafeAreaInsets()
  return <PageTransition style={{ paddingBottom: insets.bottom }}>{children}</PageTransition>
}
