import { SECOND_MS } from '@hvilina/rules'
import type { Car } from '@hvilina/types/driver'
import { useIsFocused } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import useOnline from '@/hooks/useOnline'
import { carsQuery } from '@/services/FleetService'
import { passesFilters, useFilters } from '@/stores/filterStore'
import { isUnanswered } from '@/utils/failure'

const POLL_MS = 10 * SECOND_MS

export interface Fleet {
  /** The free cars that pass the filters; undefined until there is a list. */
  data: Car[] | undefined
  error: Error | null
  /** The last poll failed, and the cars are those of an earlier one. */
  isRefetchError: boolean
  refetch: () => unknown
  /** The filters hide some cars. */
  filtered: boolean
  /** The phone has no network, or the server did not answer the last poll. */
  offline: boolean
  /** The list is not known to be current. */
  greyed: boolean
}

/** The free cars, polled while the map is in view. A poll that changes nothing draws nothing. */
const useFleet = (): Fleet => {
  const online = useOnline()
  const filters = useFilters()
  const query = useQuery({ ...carsQuery, enabled: useIsFocused(), refetchInterval: POLL_MS })
  const { data: all, error, isRefetchError, refetch, isFetchedAfterMount } = query
  const data = useMemo(() => all?.filter((car) => passesFilters(car, filters)), [all, filters])
  const offline = !online || isUnanswered(error)
  const greyed = offline || error !== null || !isFetchedAfterMount
  const filtered = data?.length !== all?.length
  return useMemo(
    () => ({ data, error, isRefetchError, refetch, filtered, offline, greyed }),
    [data, error, isRefetchError, refetch, filtered, offline, greyed],
  )
}

export default useFleet
