import type { Rental } from '@hvilina/types'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import * as RentalService from '@/services/RentalService'
import { useSignedIn } from '@/stores/sessionStore'

/** The user's active rental; `data` is null where they have none. */
const useCurrentRental = (options: { refetchInterval?: number | false } = {}): UseQueryResult<Rental | null> =>
  useQuery({ ...RentalService.currentQuery, enabled: useSignedIn(), select: ({ rental }) => rental, ...options })

export default useCurrentRental
