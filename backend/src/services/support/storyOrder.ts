import type { StoryEntry } from '@hvilina/types'

/** Entries of one instant, such as an End and the bill that it brings, stand with each cause ahead of its effect. */
const CAUSES_FIRST = [
  'booked', 'insured', 'rental.waive_arrival', 'arrived', 'inspected',
  'rental.unlock', 'unlock', 'driving', 'fuel_card', 'last_moved', 'problem', 'rental.lock', 'lock', 'parked',
  'end', 'rental.cancel', 'rental.end', 'closed', 'off_pin', 'made_free', 'backdated', 'rental.fine', 'charge',
  'disputed', 'dispute.resolve', 'rental.accept_problem', 'rental.decline_problem', 'rental.correct', 'credit',
]

const CREDIT_STEPS: StoryEntry<'payment'>['step'][] = ['credited', 'bonus_returned', 'refunded', 'refund_pending', 'written_off']

const nameOf = (entry: StoryEntry): string => {
  switch (entry.kind) {
    case 'step':
      return entry.step
    case 'command':
      return entry.command
    case 'staff':
      return entry.action
    case 'payment':
      return CREDIT_STEPS.includes(entry.step) ? 'credit' : 'charge'
  }
}

const storyOrder = (one: StoryEntry, other: StoryEntry): number =>
  Date.parse(one.at) - Date.parse(other.at) || CAUSES_FIRST.indexOf(nameOf(one)) - CAUSES_FIRST.indexOf(nameOf(other))

export default storyOrder
