import { useEffect, useEffectEvent } from 'react'

import { useServices } from './use-services.js'

/** Calls `onBack` for Android's Back. The handler that was enabled last wins. */
export function useBackButton (onBack, isEnabled = true) {
  const { backButton } = useServices()
  const handleBack = useEffectEvent(() => {
    onBack()
    return true
  })
  useEffect(() => {
    if (isEnabled) return backButton.addListener(() => handleBack())
  }, [backButton, isEnabled])
}
