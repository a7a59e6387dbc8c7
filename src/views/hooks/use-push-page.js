import { useRef } from 'react'
import { useNavigate } from 'react-router-native'

/**
 * Returns a function that pushes a page, which unmounts the caller. Taps that queue up while the JavaScript thread
 * is busy all arrive before that, so only the first call navigates.
 */
export function usePushPage () {
  const navigate = useNavigate()
  const hasPushedRef = useRef(false)
  return function pushPage (path) {
    if (!hasPushedRef.current) navigate(path)
    hasPushedRef.current = true
  }
}
