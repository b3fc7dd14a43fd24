import { accountApi, type User } from '@hvilina/types/driver'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { queryOf } from '@/services/queries'
import { useSignedIn } from '@/stores/sessionStore'

/** The signed-in user. For a guest there is no `data`. */
const useMe = (options: { refetchInterval?: number | false } = {}): UseQueryResult<User> =>
  useQuery({ ...queryOf(accountApi.me), enabled: useSignedIn(), ...options })

export default useMe
