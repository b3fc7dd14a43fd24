import { HOUR_MS } from '@hvilina/rules'
import { BELARUS, type Settings, systemApi } from '@hvilina/types/driver'
import { useQuery } from '@tanstack/react-query'
import { KEPT_OFFLINE } from '@/services/offlineCache'
import { queryOf } from '@/services/queries'

const UNTIL_KNOWN: Settings = { country: BELARUS, passesOnSale: false }

const settingsQuery = { ...queryOf(systemApi.settings), ...KEPT_OFFLINE, staleTime: HOUR_MS }

const useSettings = (): Settings => useQuery(settingsQuery).data ?? UNTIL_KNOWN

export default useSettings
