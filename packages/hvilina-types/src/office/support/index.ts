export const SUPPORT_ERRORS = {} as const
