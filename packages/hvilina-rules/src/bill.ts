import type { Bill, BillLine, FixPrice, Meter } from '@hvilina/types'
import { fixAllowanceMin } from './fix'
import { DAY_MS, startedMinutes } from './time'
import { happened, meterTime, timeOf, timeSpent } from './timeline'
import { waitingOf } from './waiting'

interface Span {
  from: number
  to: number
}

type Minutes = Pick<Bill, 'driveMin' | 'parkMin'>

const line = (kind: BillLine['kind'], quantity: number, rate: number): BillLine => ({ kind, quantity, rate, amount: quantity * rate })

const totalOf = (lines: BillLine[]): number => lines.reduce((sum, { amount }) => sum + amount, 0)

/** Driving and parked time are each summed first, and then rounded up once. */
const minutesIn = ({ events }: Meter, { from, to }: Span): Minutes => {
  const { driving, parked } = timeSpent(events, from, to)
  return { driveMin: startedMinutes(driving), parkMin: startedMinutes(parked) }
}

const minuteLines = (meter: Meter, span: Span, passMinutes: number): BillLine[] => {
  const { driveMin, parkMin } = minutesIn(meter, span)
  const covered = Math.min(driveMin, passMinutes)
  return [line('pass', covered, 0), line('drive', driveMin - covered, meter.terms.driveRate), line('park', parkMin, meter.terms.parkRate)]
}

const dailyLines = (meter: Meter, trip: Span, dailyPrice: number): BillLine[] => {
  const days = Math.max(1, Math.floor((trip.to - trip.from) / DAY_MS))
  const rest = minuteLines(meter, { from: trip.from + days * DAY_MS, to: trip.to }, 0)
  return totalOf(rest) < dailyPrice ? [line('day', days, dailyPrice), ...rest] : [line('day', days + 1, dailyPrice)]
}

const fixLines = (meter: Meter, trip: Span, { price, quotedMin }: FixPrice): BillLine[] => {
  const tripMin = startedMinutes(trip.to - trip.from)
  const overrunMin = tripMin > fixAllowanceMin(quotedMin) ? tripMin - quotedMin : 0
  const fixed = [line('fix', 1, price), line('fix_overrun', overrunMin, meter.terms.driveRate)]
  const metered = happened(meter.events, 'off_pin') ? minuteLines(meter, trip, 0) : []
  return totalOf(metered) > totalOf(fixed) ? metered : fixed
}

const tariffLines = (meter: Meter, trip: Span): BillLine[] => {
  const { kind, dailyPrice, fix } = meter.terms
  if (kind === 'daily' && dailyPrice !== null) {
    return dailyLines(meter, trip, dailyPrice)
  }
  return fix ? fixLines(meter, trip, fix) : minuteLines(meter, trip, meter.passMinutes)
}

const insuranceLine = (meter: Meter, trip: Span): BillLine => {
  const { driveMin, parkMin } = minutesIn(meter, { from: timeOf(meter.events, 'insured') ?? trip.to, to: trip.to })
  return line('insurance', driveMin + parkMin, meter.terms.extInsuranceRate)
}

/** What a rental costs at `now`, or at its close once it has one. The phone, the server and the back office all price with this. */
export const billOf = (meter: Meter, now: number): Bill => {
  const { terms, events } = meter
  const startedAt = timeOf(events, 'driving')
  const stoppedAt = meterTime(events, now)
  const trip = { from: startedAt ?? stoppedAt, to: stoppedAt }
  const { waitedMs, paidMs } = waitingOf(meter, now)

  const priced = [
    ...(startedAt === null ? [] : [...tariffLines(meter, trip), insuranceLine(meter, trip)]),
    line('wait_free', startedMinutes(waitedMs - paidMs), 0),
    line('wait_paid', startedMinutes(paidMs), terms.parkRate),
  ]
  const free = [...minuteLines(meter, trip, 0), line('wait_free', startedMinutes(waitedMs), 0)]
    .map(({ kind, quantity }) => line(kind, quantity, 0))
  const waived = line('waived', startedMinutes((timeOf(events, 'backdated') ?? stoppedAt) - stoppedAt), 0)

  const lines = [...(happened(events, 'made_free') ? free : priced), waived].filter(({ quantity }) => quantity > 0)
  const quantityOf = (kind: BillLine['kind']): number => lines.find((candidate) => candidate.kind === kind)?.quantity ?? 0
  const { driveMin, parkMin } = minutesIn(meter, trip)
  return {
    driveMin,
    parkMin,
    waitPaidMin: quantityOf('wait_paid'),
    passMinUsed: quantityOf('pass'),
    lines,
    costTotal: totalOf(lines),
  }
}
