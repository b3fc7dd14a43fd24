import { createContext, use } from 'react'
import type { Adapters } from '@/ports'

export const AdaptersContext = createContext<Adapters | null>(null)

const useAdapters = (): Adapters => {
  const adapters = use(AdaptersContext)
  if (!adapters) {
    throw new Error('useAdapters works only under App')
  }
  return adapters
}

export default useAdapters
