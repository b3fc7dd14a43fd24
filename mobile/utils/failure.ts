import type { DriverError, DriverErrorCode } from '@hvilina/types/driver'
import { translate } from '@/lang/i18n'

type LocalCode = 'unreachable' | 'timeout' | 'no_position' | 'unreadable_photo'

/** An error whose message is fit to show: the server's own, or one of the app's. */
export class Failure extends Error {
  readonly code: DriverErrorCode | LocalCode
  readonly details: DriverError['details']

  constructor(cause: DriverError | LocalCode) {
    const refused = typeof cause === 'object'
    super(refused ? cause.message : translate(`common.failure.${cause}`))
    this.code = refused ? cause.code : cause
    this.details = refused ? cause.details : undefined
  }
}

export const failedWith = (error: unknown, ...codes: Failure['code'][]): boolean => error instanceof Failure && codes.includes(error.code)

/** No answer came, so the server may or may not have acted. */
export const isUnanswered = (error: unknown): boolean => failedWith(error, 'unreachable', 'timeout')

export const messageOf = (error: unknown): string => (error instanceof Failure ? error.message : translate('common.failure.unknown'))
