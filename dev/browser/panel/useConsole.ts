import type { CallArgs, Endpoint, ReplyOf } from '@hvilina/types/driver'
import { useQuery } from '@tanstack/react-query'
import { createContext, use } from 'react'
import { type ApiClient, createApiClient } from '../../apiClient'

export const ConsoleContext = createContext(createApiClient(''))

export const useConsole = (): ApiClient => use(ConsoleContext)

/** One of the console's readings, kept fresh. */
export const useReading = <E extends Endpoint>(endpoint: E, ...input: CallArgs<E>): ReplyOf<E> | undefined => {
  const call = useConsole()
  return useQuery({ queryKey: [endpoint.path, ...input], queryFn: () => call(endpoint, ...input) }).data
}
