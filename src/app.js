import { StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider } from 'react-redux'
import { NativeRouter } from 'react-router-native'

import { startStore } from '#core/store.js'
import { ServicesContext } from '#views/hooks/use-services.js'
import { AppRoutes } from '#views/routes.js'

// Navigation stays synchronous, so that it commits together with the store update that caused it.
const ROUTER_FLAGS = { v7_startTransition: false, v7_relativeSplatPath: true }

const styles = StyleSheet.create({ root: { flex: 1 } })

export function AppRoot ({ services, store }) {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider>
            <NativeRouter future={ROUTER_FLAGS}>
              <AppRoutes />
            </NativeRouter>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  )
}

/** Starts the app on the `services` of an entry point, and returns its root component. */
export function createApp (services) {
  const { store } = startStore(services)
  return function App () {
    return <AppRoot services={services} store={store} />
  }
}
