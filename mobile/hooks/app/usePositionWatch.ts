import { useEffect } from 'react'
import useAdapters from '@/hooks/useAdapters'
import { follow } from '@/stores/positionStore'
import useForeground from './useForeground'

/** Follows the user while the app is in view. Coming back from the settings picks up a permission given there. */
const usePositionWatch = (): void => {
  const { position } = useAdapters()
  const foreground = useForeground()
  useEffect(() => {
    const following = foreground ? follow(position) : null
    return () => void following?.then((stop) => stop?.())
  }, [position, foreground])
}

export default usePositionWatch
