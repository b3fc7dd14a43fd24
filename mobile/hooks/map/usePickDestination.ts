import { toZoneMap, zoneRefusal } from '@hvilina/rules'
import useT from '@/hooks/useT'
import useZones from '@/hooks/useZones'
import { changeOrder, type Destination } from '@/stores/orderStore'
import * as toast from '@/utils/toast'

/** Takes a destination where a trip may end, and says why not where it may not. */
const usePickDestination = (): (destination: Destination) => void => {
  const t = useT()
  const { data: zones } = useZones()
  return (destination) => {
    const refusal = zones && zoneRefusal(toZoneMap(zones), destination)
    if (refusal) {
      toast.info(t(`car.destination.${refusal}`))
    } else {
      changeOrder({ destination, picking: false })
    }
  }
}

export default usePickDestination
