import { useEffect } from 'react'
import { AppState } from 'react-native'
import useAdapters from '@/hooks/useAdapters'
import { follow } from '@/stores/positionStore'

/** Follows the user while the app is in view. Each return to it starts anew, and so picks up what was changed in the settings. */
const usePositionWatch = (): void => {
  const { position } = useAdapters()
  useEffect(() => {
    let following: ReturnType<typeof follow> | null = follow(position)
    const stopFollowing = (): void => void following?.then((stop) => stop?.())
    const subscription = AppState.addEventListener('change', (state) => {
      stopFollowing()
      following = state === 'active' ? follow(position) : null
    })
    return () => {
      subscription.remove()
      stopFollowing()
    }
  }, [position])
}

export default usePositionWatch
