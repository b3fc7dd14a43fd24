import { isActive } from '@hvilina/rules'
import { type Rental, rentalApi, type ReplyOf } from '@hvilina/types'
import { call } from './apiClient'
import { KEPT_OFFLINE } from './offlineCache'
import { queryClient, queryOf } from './queries'
import { syncClock } from './serverClock'

export const currentQuery = {
  ...queryOf(rentalApi.current),
  ...KEPT_OFFLINE,
  queryFn: async (): Promise<ReplyOf<typeof rentalApi.current>> => {
    const current = await call(rentalApi.current)
    syncClock(current.serverTime)
    return current
  },
}

/** Shows every screen the rental that an action has just answered with. */
export const remember = async (rental: Rental): Promise<void> => {
  const { id, state, serverTime } = rental
  // A poll that left before the action would bring the old state back.
  await queryClient.cancelQueries({ queryKey: currentQuery.queryKey })
  syncClock(serverTime)
  queryClient.setQueryData(queryOf(rentalApi.read, { params: { id } }).queryKey, rental)
  queryClient.setQueryData(currentQuery.queryKey, { rental: isActive(state) ? rental : null, serverTime })
}
