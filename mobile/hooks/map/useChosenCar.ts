import type { Car } from '@hvilina/types/driver'
import { useQuery } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { carsQuery } from '@/services/FleetService'

export interface ChosenCar {
  /** As it was last seen; undefined if it never was. */
  car: Car | undefined
  /** A list that is newer than the choice does not hold it. */
  gone: boolean
}

/** A link or a radar may name a car that was freed after the last poll, so each choice reads the list again. */
const useChosenCar = (carId: string | undefined): ChosenCar => {
  const { data: cars, refetch } = useQuery({ ...carsQuery, enabled: false })
  const [checkedId, setCheckedId] = useState<string>()
  const [lastSeen, setLastSeen] = useState<Car>()

  const listed = cars?.find(({ id }) => id === carId)
  if (listed && listed !== lastSeen) {
    setLastSeen(listed)
  }

  useEffect(() => {
    setCheckedId(undefined)
    if (carId) {
      void refetch({ cancelRefetch: false }).then(() => setCheckedId(carId))
    }
  }, [carId, refetch])

  return { car: listed ?? (lastSeen?.id === carId ? lastSeen : undefined), gone: !listed && checkedId === carId }
}

export default useChosenCar
