export const STAFF_ERRORS = {} as const
