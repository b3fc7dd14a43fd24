import { isActive, SECOND_MS } from '@hvilina/rules'
import { accountApi, type ChargeStatus, type Rental, rentalApi } from '@hvilina/types/driver'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useEffect } from 'react'
import { queryOf, refresh } from '@/services/queries'

const POLL_MS: Record<ChargeStatus, number | false> = { pending: SECOND_MS, failed: SECOND_MS, debt: 10 * SECOND_MS, paid: false }

/** A rental for its summary, read again until it is paid. There is no `data` while the last answer shows it running. */
const useClosedRental = (id: string): UseQueryResult<Rental | undefined> => {
  const query = useQuery({
    ...queryOf(rentalApi.read, { params: { id } }),
    select: (rental) => (isActive(rental.state) ? undefined : rental),
    refetchInterval: ({ state }) => state.data && POLL_MS[state.data.chargeStatus],
  })
  // The driver's debt and bonus balance move with the charge.
  const chargeStatus = query.data?.chargeStatus
  useEffect(() => void refresh(accountApi.me), [chargeStatus])
  return query
}

export default useClosedRental
