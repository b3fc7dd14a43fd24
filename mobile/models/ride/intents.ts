import { isTrip } from '@hvilina/rules'
import type { CommandName, Verdict } from '@hvilina/types/driver'
import { failedWith } from '@/utils/failure'
import type { ActiveRental } from './activeRental'

/** What a driver asks of the car. */
export type Intent = CommandName | 'pause'

/** Why an intent was not met: the car's or the server's own words, or a cause that the app words. */
export type Setback = { cause: 'silence' | 'engineOn' | 'doorOpen' } | { cause: 'refusal' | 'failure', message: string }

/** Lock and Pause are one command, and the car's report decides whether it is parked. */
export const commandOf = (intent: Intent): CommandName => (intent === 'pause' ? 'lock' : intent)

/** The phone and the server give the car the same 15 s, so either may be the first to give up. */
export const isSilence = (error: unknown): boolean => failedWith(error, 'car_no_reply', 'timeout')

/** An End is never met while there still is a rental. */
export const isMet = (intent: Intent, { state, live }: ActiveRental): boolean =>
  ({ unlock: isTrip(state) && !live.locked, lock: live.locked, pause: state === 'parked', end: false })[intent]

export const setbackOf = (intent: Intent, { ok, message = '', ignitionOff, doorsClosed }: Verdict): Setback | null => {
  if (!ok) {
    return { cause: 'refusal', message }
  }
  if (intent !== 'pause' || (ignitionOff && doorsClosed)) {
    return null
  }
  return { cause: ignitionOff ? 'doorOpen' : 'engineOn' }
}
