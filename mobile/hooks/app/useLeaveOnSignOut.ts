import { useEffect } from 'react'
import useShowMap from '@/hooks/navigation/useShowMap'
import { useSessionStore } from '@/stores/sessionStore'

/** Closes the screens of a user whose session has ended, here or on another phone. */
const useLeaveOnSignOut = (): void => {
  const showMap = useShowMap()
  useEffect(() => useSessionStore.subscribe(({ signedIn }) => {
    if (!signedIn) {
      showMap()
    }
  }), [showMap])
}

export default useLeaveOnSignOut
