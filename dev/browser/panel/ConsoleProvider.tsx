import { MutationCache, QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { type ReactElement, type ReactNode, useMemo } from 'react'
import { createApiClient } from '../../apiClient'
import { ConsoleContext } from './useConsole'

// The panel goes on working while the phone beside it is offline.
const queries: QueryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchInterval: 1000 },
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({ onSettled: () => queries.invalidateQueries() }),
})

const ConsoleProvider = ({ url, children }: { url: string, children: ReactNode }): ReactElement => (
  <ConsoleContext value={useMemo(() => createApiClient(url), [url])}>
    <QueryClientProvider client={queries}>{children}</QueryClientProvider>
  </ConsoleContext>
)

export default ConsoleProvider
