import { SECOND_MS } from '@hvilina/rules'
import { accountApi, type Dispute, disputeApi, rentalApi } from '@hvilina/types/driver'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useEffect } from 'react'
import { queryOf, refresh } from '@/services/queries'

const POLL_MS = 5 * SECOND_MS

/** A rental's disputes, read again for as long as one waits for its answer. */
const useDisputes = (rentalId: string): UseQueryResult<Dispute[]> => {
  const query = useQuery({
    ...queryOf(disputeApi.list, { params: { id: rentalId } }),
    refetchInterval: ({ state }) => Boolean(state.data?.some(({ resolvedAt }) => !resolvedAt)) && POLL_MS,
  })

  // A credit note changes the trip's total, and the driver's debt or bonuses.
  const creditNotes = query.data?.filter(({ creditNote }) => creditNote).length
  useEffect(() => {
    if (creditNotes) {
      void refresh(rentalApi.read, rentalApi.history, accountApi.me)
    }
  }, [creditNotes])
  return query
}

export default useDisputes
