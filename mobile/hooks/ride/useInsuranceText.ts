import { HOUR_MS } from '@hvilina/rules'
import { helpApi } from '@hvilina/types/driver'
import { useQuery } from '@tanstack/react-query'
import { KEPT_OFFLINE } from '@/services/offlineCache'
import { queryOf } from '@/services/queries'
import { useLanguage } from '@/stores/languageStore'

/** The operator's words on the insurance, in another language where they have written none in the user's. */
const useInsuranceText = (): string | undefined => {
  const language = useLanguage()
  const { data } = useQuery({ ...queryOf(helpApi.texts), ...KEPT_OFFLINE, staleTime: HOUR_MS })
  return data && [data.insurance[language], ...Object.values(data.insurance)].find(Boolean)
}

export default useInsuranceText
