import type { Formatter } from '@hvilina/format'
import type { Country, Duty, Operator } from '@hvilina/types'
import { createContext, use } from 'react'

interface Office {
  operator: Operator
  can: (duty: Duty) => boolean
  country: Country
  format: Formatter
}

export const OfficeContext = createContext<Office | null>(null)

export const useOffice = (): Office => {
  const office = use(OfficeContext)
  if (!office) {
    throw new Error('Only the pages behind the sign-in have an operator')
  }
  return office
}
