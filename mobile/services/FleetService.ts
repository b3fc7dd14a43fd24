import { type Car, fleetApi, toRequest } from '@hvilina/types/driver'
import { send } from './apiClient'
import { KEPT_OFFLINE } from './offlineCache'
import { queryOf } from './queries'

const NOT_MODIFIED = 304

let last: { etag?: string, cars: Car[] } = { cars: [] }

/** An unchanged list is neither sent nor parsed again: it comes back as the very same array. */
const fetchCars = async (): Promise<Car[]> => {
  const known = last
  const { status, data, headers } = await send<Car[]>({
    ...toRequest(fleetApi.cars),
    headers: { 'If-None-Match': known.etag },
    validateStatus: (code) => code === 200 || code === NOT_MODIFIED,
  })
  last = status === NOT_MODIFIED ? known : { etag: headers.etag, cars: data }
  return last.cars
}

// The ETag says whether the list has changed, so react-query need not compare it car by car.
export const carsQuery = { ...queryOf(fleetApi.cars), ...KEPT_OFFLINE, queryFn: fetchCars, structuralSharing: false }
