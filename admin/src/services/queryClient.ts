import type { Operator } from '@hvilina/types'
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query'
import type { Refusal } from '@/services/apiClient'

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: Refusal
  }
}

export const SESSION_KEY = 'session'

/** Whoever is at the desk next sees nothing that was loaded for the last operator. */
export const setOperator = (operator: Operator | null): void => {
  queryClient.setQueryData([SESSION_KEY], operator)
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== SESSION_KEY })
}

const noticeSignOut = ({ code }: Refusal): void => {
  if (code === 'not_signed_in') {
    setOperator(null)
  }
}

const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: noticeSignOut }),
  // A refusal often means that a colleague got there first, so whatever is on screen is read again after one too.
  mutationCache: new MutationCache({ onError: noticeSignOut, onSettled: (): void => void queryClient.invalidateQueries() }),
  defaultOptions: {
    queries: { retry: false, networkMode: 'always', refetchOnReconnect: true },
    // By default a change made offline would be sent on reconnecting, and that could be a late unlock.
    mutations: { networkMode: 'always' },
  },
})

export default queryClient
