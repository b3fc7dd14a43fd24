import type { MeterEvent } from '@hvilina/types'

// Times in this package are milliseconds since the epoch.

export const meterEvent = (kind: MeterEvent['kind'], at: number): MeterEvent => ({ kind, at: new Date(at).toISOString() })

/** When something first happened, or null if it never did. */
export const timeOf = (events: MeterEvent[], kind: MeterEvent['kind']): number | null => {
  const event = events.find((candidate) => candidate.kind === kind)
  return event ? Date.parse(event.at) : null
}

export const happened = (events: MeterEvent[], kind: MeterEvent['kind']): boolean => events.some((event) => event.kind === kind)

/** The time that a rental's figures stand at. */
export const meterTime = (events: MeterEvent[], now: number): number => timeOf(events, 'closed') ?? now

/** The length of the trip so far, driving and parked together. */
export const tripMs = (events: MeterEvent[], now: number): number => {
  const startedAt = timeOf(events, 'driving')
  return startedAt === null ? 0 : Math.max(0, meterTime(events, now) - startedAt)
}

interface TimeSpent {
  driving: number
  parked: number
}

/** The milliseconds spent driving and parked between two times. */
export const timeSpent = (events: MeterEvent[], from: number, to: number): TimeSpent => {
  const spent = { driving: 0, parked: 0 }
  let until = to
  // Walking backwards gives every instant to one stretch only, even where a later event was stamped with an earlier time.
  for (const { kind, at } of [...events].reverse()) {
    if (kind === 'driving' || kind === 'parked') {
      const since = Math.min(until, Math.max(from, Date.parse(at)))
      spent[kind] += until - since
      until = since
    }
  }
  return spent
}
