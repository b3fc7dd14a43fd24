export const UPKEEP_ERRORS = {} as const
