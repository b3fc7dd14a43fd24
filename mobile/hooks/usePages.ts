import type { Endpoint, Page, pageQuerySchema, ReplyOf } from '@hvilina/types/driver'
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query'
import { call } from '@/services/apiClient'

type PagedEndpoint = Pick<Endpoint, 'method' | 'path' | 'summary'> & { query: typeof pageQuerySchema }

/** The pages of a long list that have been read so far. */
const usePages = <E extends PagedEndpoint>(endpoint: E): UseInfiniteQueryResult<ReplyOf<E>[]> => useInfiniteQuery({
  queryKey: [endpoint.path, 'pages'],
  queryFn: ({ pageParam }) => call<PagedEndpoint>(endpoint, { query: { cursor: pageParam } }) as Promise<unknown> as Promise<Page<unknown>>,
  initialPageParam: undefined as string | undefined,
  getNextPageParam: ({ next }) => next,
  select: ({ pages }) => pages as ReplyOf<E>[],
})

export default usePages
