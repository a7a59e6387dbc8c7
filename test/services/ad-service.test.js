import { adService } from '#services/ad-service.js'

test('serves no ad', async () => {
  expect(await adService.showBanner()).toBeNull()
  expect(await adService.maybeShowInterstitial('export')).toBe(false)
  expect(adService.isSuppressed()).toBe(true)
})
