// The fake AdService with a grey banner and a grey interstitial.
import { useEffect, useState } from 'react'
import { StyleSheet, Text, View } from 'react-native'

import { createFakeAdService } from '#dev/phone/fake-ad-service.js'
import { textStyles } from '#styles/index.js'

const styles = StyleSheet.create({
  banner: { height: 50, alignItems: 'center', justifyContent: 'center', backgroundColor: '#d8d8d8' }
})

// Like a vendor's banner, it collapses when it can no longer refresh.
function PlaceholderBanner () {
  const [isOffline, setIsOffline] = useState(false)
  useEffect(() => {
    const collapseBanner = () => setIsOffline(true)
    window.addEventListener('offline', collapseBanner)
    return () => window.removeEventListener('offline', collapseBanner)
  }, [])
  return isOffline ? null : <View style={styles.banner}><Text style={textStyles.secondary}>Ad</Text></View>
}

export function createPlaceholderAdService () {
  const adService = createFakeAdService({
    Banner: PlaceholderBanner,
    presentInterstitial: () => document.getElementById('interstitial').showModal()
  })
  window.addEventListener('offline', () => { adService.network = 'offline' })
  window.addEventListener('online', () => { adService.network = 'available' })
  return adService
}
