import { MINUTE_MS } from '@hvilina/rules'
import { fleetApi, type Zone } from '@hvilina/types/driver'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { KEPT_OFFLINE } from '@/services/offlineCache'
import { queryOf } from '@/services/queries'

const useZones = (): UseQueryResult<Zone[]> => useQuery({ ...queryOf(fleetApi.zones), ...KEPT_OFFLINE, refetchInterval: 5 * MINUTE_MS })

export default useZones
