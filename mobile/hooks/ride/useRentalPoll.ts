import { MINUTE_MS, SECOND_MS } from '@hvilina/rules'
import { useQuery } from '@tanstack/react-query'
import * as RentalService from '@/services/RentalService'
import { useSignedIn } from '@/stores/sessionStore'

const BUSY_POLL_MS = 3 * SECOND_MS

/** Reads the current rental while the app is in view: seldom only once the server has said that there is none. */
const useRentalPoll = (): void => {
  useQuery({
    ...RentalService.currentQuery,
    enabled: useSignedIn(),
    refetchInterval: ({ state }) => (state.status === 'success' && !state.data?.rental ? MINUTE_MS : BUSY_POLL_MS),
    notifyOnChangeProps: [],
  })
}

export default useRentalPoll
