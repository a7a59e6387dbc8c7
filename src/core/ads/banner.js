const BANNER_TIMEOUT_MS = 3000

/** Resolves with the banner component, or with null when the service is slow, offline or refusing. */
export function requestBanner (adService) {
  if (adService.isSuppressed()) return Promise.resolve(null)
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), BANNER_TIMEOUT_MS)
    adService.showBanner().then(resolve, () => resolve(null)).finally(() => clearTimeout(timer))
  })
}
