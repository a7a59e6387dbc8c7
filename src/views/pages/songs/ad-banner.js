import { useEffect, useState } from 'react'
import { useSelector } from 'react-redux'

import { requestBanner, selectAreAdsSuppressed } from '#core/ads/index.js'
import { selectIsAppActive } from '#core/app/index.js'
import { useServices } from '#views/hooks/use-services.js'

/** Takes no room unless AdService supplies a banner. It asks again on each return to the app. */
export function AdBanner () {
  const { adService } = useServices()
  const isSuppressed = useSelector(selectAreAdsSuppressed)
  const isAppActive = useSelector(selectIsAppActive)
  const [{ Banner }, setAd] = useState({ Banner: null })

  useEffect(() => {
    if (isAppActive && !isSuppressed) requestBanner(adService).then((component) => setAd({ Banner: component }))
  }, [adService, isAppActive, isSuppressed])

  return Banner && !isSuppressed && <Banner />
}
