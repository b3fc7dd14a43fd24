export * from './audit'
export * from './search'
export * from './session'
export * from './shared'

export const STAFF_ERRORS = {} as const
