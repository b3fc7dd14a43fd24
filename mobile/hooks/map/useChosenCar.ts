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

/**
 * Each choice reads the list again. For a listed car that waits until its sheet is up, since a new list would hold the sheet back.
 * Any other is looked for at once: a link or a radar may name a car that was freed after the last poll.
 */
const useChosenCar = (carId: string | undefined, sheetUp: boolean): ChosenCar => {
  const { data: cars, refetch } = useQuery({ ...carsQuery, enabled: false })
  const [checkedId, setCheckedId] = useState<string>()
  const [lastSeen, setLastSeen] = useState<Car>()

  const listed = carId ? cars?.find(({ id }) => id === carId) : undefined
  if (listed && listed !== lastSeen) {
    setLastSeen(listed)
  }

  const due = sheetUp || !listed
  useEffect(() => {
    setCheckedId(undefined)
    if (carId && due) {
      void refetch({ cancelRefetch: false }).then(() => setCheckedId(carId))
    }
  }, [carId, due, refetch])

  return { car: listed ?? (lastSeen?.id === carId ? lastSeen : undefined), gone: !listed && checkedId === carId }
}

export default useChosenCar
