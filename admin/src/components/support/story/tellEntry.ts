import { cardName, type Formatter } from '@hvilina/format'
import { SECOND_MS } from '@hvilina/rules'
import type { Tone } from '@hvilina/theme'
import type { StoryEntry } from '@hvilina/types'
import { actionNames } from '@/lang/staff/audit'
import { strings as story } from '@/lang/support/story'
import { strings } from '@/lang/support/timeline'
import describeDetails from '@/utils/describeDetails'

/** An entry of the timeline in words. */
interface ToldEntry {
  title: string
  details: (string | null | undefined)[]
  figure?: string
  tone?: Tone
}

const STEP_TONES: Partial<Record<StoryEntry<'step' | 'payment'>['step'], Tone>> = {
  driving: 'brand',
  parked: 'brand',
  closed: 'brand',
  problem: 'warning',
  disputed: 'warning',
  captured: 'success',
  refunded: 'success',
  declined: 'danger',
  charge_pending: 'warning',
  refund_pending: 'warning',
}

const COMMAND_TONES = { sent: 'warning', confirmed: undefined, refused: 'danger', unanswered: 'danger' } as const

const verdictOf = ({ at, status, refusal, reply, answeredBy, answeredAt }: StoryEntry<'command'>, format: Formatter): string => {
  switch (status) {
    case 'sent':
      return strings.AWAITED
    case 'unanswered':
      return reply ? strings.ANSWERED_LATE : strings.UNANSWERED
    case 'refused':
      return strings.REFUSALS[refusal ?? 'car_refused']
    case 'confirmed':
      return answeredBy === 'telemetry'
        ? strings.SEEN_IN_TELEMETRY
        : strings.CONFIRMED(format.number((Date.parse(answeredAt ?? at) - Date.parse(at)) / SECOND_MS))
  }
}

const tellCommand = (entry: StoryEntry<'command'>, format: Formatter): ToldEntry => {
  const { byStaff, command, reply, refusal, status } = entry
  const condition = reply && [story.DOORS(reply.doorsClosed), story.ENGINE(reply.ignitionOff), story.FUEL(reply.fuelPct)]
  return {
    title: (byStaff ? strings.STAFF_SENT : strings.DRIVER_SENT)(strings.COMMANDS[command]),
    details: [verdictOf(entry, format), refusal ? null : condition?.join(', ').toLowerCase()],
    tone: COMMAND_TONES[status],
  }
}

const tellStaffAction = ({ action, operator, details, reason }: StoryEntry<'staff'>, format: Formatter): ToldEntry =>
  ({ title: actionNames[action], details: [operator, describeDetails(details, format), reason], tone: 'premium' })

const tellPayment = ({ step, card, amount }: StoryEntry<'payment'>, format: Formatter): ToldEntry =>
  ({ title: strings.PAYMENTS[step], details: [card && cardName(card)], figure: format.money(amount), tone: STEP_TONES[step] })

const tellEntry = (entry: StoryEntry, format: Formatter): ToldEntry => {
  switch (entry.kind) {
    case 'step':
      return { title: strings.STEPS[entry.step], details: [], tone: STEP_TONES[entry.step] }
    case 'command':
      return tellCommand(entry, format)
    case 'staff':
      return tellStaffAction(entry, format)
    case 'payment':
      return tellPayment(entry, format)
  }
}

export default tellEntry
