// An AdService without a vendor. It records the reason of each interstitial call.

const ANSWERS = {
  available: (ad) => Promise.resolve(ad),
  refusing: () => Promise.resolve(null),
  offline: () => Promise.reject(new Error('the ad network is unreachable')),
  slow: () => new Promise(() => {})
}

/** Set `network` on the result to a key of ANSWERS. */
export function createFakeAdService ({ Banner = () => null, presentInterstitial = () => {} } = {}) {
  const adService = {
    network: 'available',
    interstitialReasons: [],
    isSuppressed: () => false,
    showBanner: () => ANSWERS[adService.network](Banner),
    async maybeShowInterstitial (reason) {
      adService.interstitialReasons.push(reason)
      const isLoaded = Boolean(await ANSWERS[adService.network](true))
      if (isLoaded) presentInterstitial()
      return isLoaded
    }
  }
  return adService
}
