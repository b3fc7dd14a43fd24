import { type Pass, passApi } from '@hvilina/types/driver'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { queryOf } from '@/services/queries'
import { useSignedIn } from '@/stores/sessionStore'

const usePasses = (): UseQueryResult<Pass[]> => useQuery({ ...queryOf(passApi.list), enabled: useSignedIn() })

export default usePasses
