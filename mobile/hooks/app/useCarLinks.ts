import { useEffect } from 'react'
import { Linking } from 'react-native'
import useShowMap from '@/hooks/navigation/useShowMap'

const CAR_LINK = /\/cars\/([\w-]+)/

/** Opens a car's sheet for `hvilina://cars/<id>`, and for the same path on the operator's site. */
const useCarLinks = (): void => {
  const showMap = useShowMap()
  useEffect(() => {
    const open = (url: string | null): void => {
      const carId = url?.match(CAR_LINK)?.[1]
      if (carId) {
        showMap(carId)
      }
    }
    void Linking.getInitialURL().then(open)
    const subscription = Linking.addEventListener('url', ({ url }) => open(url))
    return () => subscription.remove()
  }, [showMap])
}

export default useCarLinks
