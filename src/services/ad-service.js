// The AdService of a build without an ad vendor: the banner collapses and no interstitial is shown.
export const adService = {
  showBanner: async () => null,
  maybeShowInterstitial: async () => false,
  isSuppressed: () => true
}
