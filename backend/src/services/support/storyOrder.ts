import type { StoryEntry } from '@hvilina/types'

/** Entries of one instant, such as an End and the bill that it brings, stand with each cause ahead of its effect. */
const CAUSES_FIRST = [
  'booked', 'insured', 'arrived', 'inspected', 'unlock', 'driving', 'fuel_card', 'last_moved', 'problem', 'lock', 'parked',
  'end', 'closed', 'off_pin', 'made_free', 'backdated', 'charge', 'disputed', 'staff', 'credit',
]

const CREDIT_STEPS: StoryEntry<'payment'>['step'][] = ['credited', 'bonus_returned', 'refunded', 'refund_pending', 'written_off']

const nameOf = (entry: StoryEntry): string => {
  switch (entry.kind) {
    case 'step':
      return entry.step
    case 'command':
      return entry.command
    case 'staff':
      return entry.kind
    case 'payment':
      return CREDIT_STEPS.includes(entry.step) ? 'credit' : 'charge'
  }
}

const storyOrder = (one: StoryEntry, other: StoryEntry): number =>
  Date.parse(one.at) - Date.parse(other.at) || CAUSES_FIRST.indexOf(nameOf(one)) - CAUSES_FIRST.indexOf(nameOf(other))

export default storyOrder
