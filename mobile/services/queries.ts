import { type CallArgs, type Endpoint, fleetApi, helpApi, type ReplyOf, systemApi } from '@hvilina/types/driver'
import { type DataTag, QueryClient, type QueryKey } from '@tanstack/react-query'
import { call } from './apiClient'

// By default react-query holds work back while offline and sends it on reconnect, which would be a late unlock.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always', refetchOnReconnect: true, gcTime: Infinity },
    mutations: { retry: false, networkMode: 'always', gcTime: Infinity },
  },
})

interface ApiQuery<Reply> {
  queryKey: DataTag<QueryKey, Reply, Error>
  queryFn: () => Promise<Reply>
}

/** The options that `useQuery` needs to read an endpoint. */
export const queryOf = <E extends Endpoint>(endpoint: E, ...input: CallArgs<E>): ApiQuery<ReplyOf<E>> => {
  const queryKey: QueryKey = [endpoint.path, ...input]
  return { queryKey: queryKey as ApiQuery<ReplyOf<E>>['queryKey'], queryFn: () => call(endpoint, ...input) }
}

/** Reads these endpoints again, whatever their input, and resolves once the screens have the answers. */
export const refresh = (...endpoints: Endpoint[]): Promise<void> =>
  queryClient.invalidateQueries({ predicate: ({ queryKey }) => endpoints.some(({ path }) => path === queryKey[0]) })

const SHARED_BY_ALL = [...Object.values(fleetApi), systemApi.settings, helpApi.texts]

/** Whether a query's answer must go when its user signs out. */
export const isPersonal = ([path]: QueryKey): boolean => SHARED_BY_ALL.every((endpoint) => endpoint.path !== path)
