import { PEOPLE_ERRORS } from './people'
import { STAFF_ERRORS } from './staff'
import { SUPPORT_ERRORS } from './support'
import { UPKEEP_ERRORS } from './upkeep'

export * from './lists'
export * from './people'
export * from './roles'
export * from './staff'
export * from './support'
export * from './upkeep'

export const OFFICE_ERRORS = { ...PEOPLE_ERRORS, ...STAFF_ERRORS, ...SUPPORT_ERRORS, ...UPKEEP_ERRORS } as const
