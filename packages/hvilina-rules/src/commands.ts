import type { CarReply, CommandName, Refusal } from '@hvilina/types'

/** Why a reply is no success. What the car says of its doors and engine outranks its own `ok`. */
export const replyRefusal = (command: CommandName, { ok, doorsClosed, ignitionOff }: CarReply): Refusal | null => {
  if (command !== 'unlock' && !doorsClosed) {
    return 'doors_open'
  }
  if (command === 'end' && !ignitionOff) {
    return 'ignition_on'
  }
  return ok ? null : 'car_refused'
}
