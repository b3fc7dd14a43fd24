// The price of what a driver really did, worked out from the published rules with none of the product's code.
// A diary gives each moment as two instants that it lies between, so a price has a least and a most.

const MINUTE = 60_000
const DAY = 24 * 60 * MINUTE

const LEAST = (start, end) => end.from - start.to
const MOST = (start, end) => end.to - start.from

const minutes = (ms) => Math.max(0, Math.ceil(ms / MINUTE))
const later = (a, b) => ({ from: Math.max(a.from, b.from), to: Math.max(a.to, b.to) })

const paidWaitMin = ({ booked, arrived, waitEnded, tariff }, span) => {
  const waited = arrived ? Math.max(span(booked, arrived), span(booked, waitEnded) - 5 * MINUTE) : span(booked, waitEnded)
  return Math.min(20, minutes(waited - tariff.freeWaitMin * MINUTE))
}

const minutesSince = (moment, { stretches, ended }, span) => {
  const spent = { driving: 0, parked: 0 }
  stretches.forEach((stretch, index) => {
    spent[stretch.kind] += Math.max(0, span(later(stretch, moment), stretches[index + 1] ?? ended))
  })
  return { driveMin: minutes(spent.driving), parkMin: minutes(spent.parked) }
}

const tripFigures = (diary, span) => {
  const { tariff, quote, ended, insured, stretches: [start] } = diary
  const metered = ({ driveMin, parkMin }) => driveMin * tariff.driveRate + parkMin * tariff.parkRate
  const whole = minutesSince(start, diary, span)
  const tripMin = minutes(span(start, ended))
  const passMinUsed = ['minute', 'pass'].includes(tariff.kind) ? Math.min(whole.driveMin, diary.passMinutes) : 0

  const byMinute = () => metered(whole) - passMinUsed * tariff.driveRate
  const byDay = () => {
    const days = Math.max(1, Math.floor(span(start, ended) / DAY))
    const rest = minutesSince({ from: start.from + days * DAY, to: start.to + days * DAY }, diary, span)
    return days * tariff.dailyPrice + Math.min(tariff.dailyPrice, metered(rest))
  }
  const byQuote = () => {
    const overrunMin = tripMin * 10 > quote.quotedMin * 13 ? tripMin - quote.quotedMin : 0
    // Staff end a trip without asking the car, and a driver gets the benefit of any doubt about where it is.
    const countsAsAtPin = diary.endedAtPin || (span === LEAST && diary.shown.closedBy === 'staff')
    return Math.max(quote.price + overrunMin * tariff.driveRate, countsAsAtPin ? 0 : metered(whole))
  }

  const price = { minute: byMinute, pass: byMinute, daily: byDay, fix: byQuote }[tariff.kind]()
  const covered = insured ? minutesSince(insured, diary, span) : { driveMin: 0, parkMin: 0 }
  return { ...whole, passMinUsed, cost: price + (covered.driveMin + covered.parkMin) * tariff.extInsuranceRate }
}

const figuresOf = (diary, span) => {
  const { cost, ...trip } = diary.ended ? tripFigures(diary, span) : { driveMin: 0, parkMin: 0, passMinUsed: 0, cost: 0 }
  const waitPaidMin = paidWaitMin(diary, span)
  return { ...trip, waitPaidMin, costTotal: cost + waitPaidMin * diary.tariff.parkRate }
}

export const fairBill = (diary) => ({ least: figuresOf(diary, LEAST), most: figuresOf(diary, MOST) })
