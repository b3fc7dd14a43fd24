import { MINUTE_MS } from '@hvilina/rules'
import { fleetApi, type Tariff } from '@hvilina/types/driver'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { KEPT_OFFLINE } from '@/services/offlineCache'
import { queryOf } from '@/services/queries'

const useTariffs = (): UseQueryResult<Tariff[]> => useQuery({ ...queryOf(fleetApi.tariffs), ...KEPT_OFFLINE, staleTime: MINUTE_MS })

export default useTariffs
