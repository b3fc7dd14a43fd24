import { billOf, DAY_MS, fixAllowanceMin, MINUTE_MS, tripMs } from '@hvilina/rules'
import type { Meter } from '@hvilina/types/driver'

/** Time that a trip's tariff has already paid for. */
export interface Allowance {
  kind: 'daily' | 'fix' | 'pass'
  leftMs: number
  totalMs: number
}

const allowance = (kind: Allowance['kind'], totalMs: number, usedMs: number): Allowance =>
  ({ kind, totalMs, leftMs: Math.max(0, totalMs - usedMs) })

/** Null on a trip that is billed by the minute from its start. */
export const allowanceOf = (meter: Meter, now: number): Allowance | null => {
  const { terms, events, passMinutes } = meter
  const { lines, passMinUsed } = billOf(meter, now)
  if (terms.fix) {
    return allowance('fix', fixAllowanceMin(terms.fix.quotedMin) * MINUTE_MS, tripMs(events, now))
  }
  if (terms.kind === 'daily') {
    const days = lines.find(({ kind }) => kind === 'day')?.quantity ?? 1
    return allowance('daily', days * DAY_MS, tripMs(events, now))
  }
  return passMinutes > 0 ? allowance('pass', passMinutes * MINUTE_MS, passMinUsed * MINUTE_MS) : null
}
