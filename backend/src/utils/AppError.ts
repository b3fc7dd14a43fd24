import type { ErrorCode } from '@hvilina/types'

/** A refusal that the caller is told of. `details` go out with it and fill the blanks of its message. */
export default class AppError extends Error {
  constructor(readonly code: ErrorCode, readonly details?: Record<string, unknown>) {
    super(code)
  }
}

export const orNotFound = <Row>(row: Row | undefined | null): Row => {
  if (!row) {
    throw new AppError('not_found')
  }
  return row
}
