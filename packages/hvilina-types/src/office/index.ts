export * from './lists'
export * from './roles'

export const OFFICE_ERRORS = {
} as const
