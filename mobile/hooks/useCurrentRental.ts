import type { Rental } from '@hvilina/types/driver'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { type ActiveRental, toActive } from '@/models/ride/activeRental'
import * as RentalService from '@/services/RentalService'
import { useSignedIn } from '@/stores/sessionStore'

const select = ({ rental }: { rental: Rental | null }): ActiveRental | null => rental && toActive(rental)

/** The user's active rental; `data` is null where they have none. `useRentalPoll` keeps it fresh. */
const useCurrentRental = (): UseQueryResult<ActiveRental | null> =>
  useQuery({ ...RentalService.currentQuery, enabled: useSignedIn(), refetchOnMount: false, select })

export default useCurrentRental
