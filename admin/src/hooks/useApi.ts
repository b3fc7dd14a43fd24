import type { CallArgs, Endpoint, InputOf, ReplyOf } from '@hvilina/types'
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query'
import { call } from '@/services/apiClient'

type Options<E extends Endpoint> = Omit<UseQueryOptions<ReplyOf<E>>, 'queryKey' | 'queryFn'>

type Args<E extends Endpoint> = CallArgs<E> extends [] ? [options?: Options<E>] : [inputAndOptions: InputOf<E> & Options<E>]

/** Reads an endpoint, and reads it again after every change that this operator makes. */
const useApi = <E extends Endpoint>(endpoint: E, ...[given]: Args<E>): UseQueryResult<ReplyOf<E>> => {
  const { params, query, body, ...options } = (given ?? {}) as Partial<InputOf<Endpoint>> & Options<E>
  const input = [{ params, query, body }] as unknown[] as CallArgs<E>
  return useQuery<ReplyOf<E>>({ queryKey: [endpoint.path, ...input], queryFn: () => call(endpoint, ...input), ...options })
}

export default useApi
