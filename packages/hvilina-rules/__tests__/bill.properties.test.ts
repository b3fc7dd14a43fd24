import fc from 'fast-check'
import { billOf, DAY_MS, meterEvent, tripMs } from '../src'
import { at, meterOf } from './meters'

const rate = fc.integer({ min: 0, max: 200 })
const seconds = fc.oneof(fc.integer({ min: 0, max: 600 }), fc.integer({ min: 0, max: 100_000 }))

const termsOf = (kinds) => fc.record({
  kind: fc.constantFrom(...kinds),
  driveRate: rate,
  parkRate: rate,
  extInsuranceRate: rate,
  freeWaitMin: fc.integer({ min: 0, max: 30 }),
  dailyPrice: fc.integer({ min: 1, max: 30_000 }),
  quotedMin: fc.integer({ min: 10, max: 200 }),
}).map(({ quotedMin, ...terms }) => ({ ...terms, fix: terms.kind === 'fix' ? { quotedMin, price: quotedMin * terms.driveRate } : null }))

/** A running trip that alternates between driving and parked, and the time after its last stretch. */
const tripsOn = (...kinds) => fc.record({
  terms: termsOf(kinds),
  waited: fc.integer({ min: 0, max: 2100 }),
  stretches: fc.array(seconds, { minLength: 1, maxLength: 8 }),
  insuredAt: fc.option(seconds),
  offPin: fc.boolean(),
  passMinutes: fc.integer({ min: 0, max: 300 }),
}).map(({ terms, waited, stretches, insuredAt, offPin, passMinutes }) => {
  let second = waited
  const story = stretches.map((length, index) => [index % 2 ? 'parked' : 'driving', `0:${(second += length) - length}`])
  const extras = [...(insuredAt === null ? [] : [['insured', `0:${insuredAt}`]]), ...(offPin ? [['off_pin', 0]] : [])]
  return { meter: meterOf([...story, ...extras], terms, passMinutes), now: at(`0:${second}`), stretches }
})

const anyTrip = tripsOn('minute', 'daily', 'fix', 'pass')
const holds = (...property) => fc.assert(fc.property(...property), { seed: 20270108, numRuns: 1000 })
const sum = (values) => values.reduce((total, value) => total + value, 0)

test('the lines add up to the total, and are whole and never negative', () => {
  holds(anyTrip, ({ meter, now }) => {
    const { lines, costTotal, passMinUsed } = billOf(meter, now)
    expect(sum(lines.map((line) => line.amount))).toBe(costTotal)
    expect(lines.filter((line) => !Number.isInteger(line.amount) || line.amount < 0 || line.amount !== line.quantity * line.rate))
      .toEqual([])
    expect(passMinUsed).toBeLessThanOrEqual(meter.passMinutes)
  })
})

test('a longer trip never costs less', () => {
  holds(anyTrip, seconds, seconds, ({ meter, now }, earlier, later) => {
    expect(billOf(meter, now + later * 1000).costTotal).toBeGreaterThanOrEqual(billOf(meter, now - earlier * 1000).costTotal)
  })
})

test('the running cost is the bill of a trip that is closed at that moment, whenever it is read', () => {
  holds(anyTrip, seconds, seconds, ({ meter, now }, earlier, later) => {
    const closedAt = now - earlier * 1000
    const closed = { ...meter, events: [...meter.events, meterEvent('closed', closedAt)] }
    expect(billOf(closed, now + later * 1000)).toEqual(billOf(meter, closedAt))
  })
})

test('the minute tariff follows the formula', () => {
  holds(tripsOn('minute'), ({ meter, now, stretches }) => {
    const minutesOf = (parity) => Math.ceil(sum(stretches.filter((_, index) => index % 2 === parity)) / 60)
    const { driveRate, parkRate, extInsuranceRate } = meter.terms
    const bill = billOf({ ...meter, passMinutes: 0, events: [meterEvent('insured', at(0)), ...meter.events] }, now)
    expect(bill.costTotal)
      .toBe(minutesOf(0) * driveRate + (minutesOf(1) + bill.waitPaidMin) * parkRate + (minutesOf(0) + minutesOf(1)) * extInsuranceRate)
  })
})

test('the daily price, waiting and insurance aside, never exceeds a price for each started day', () => {
  holds(tripsOn('daily'), ({ meter, now }) => {
    const lines = billOf(meter, now).lines.filter(({ kind }) => kind !== 'wait_paid' && kind !== 'insurance')
    const startedDays = Math.max(1, Math.ceil(tripMs(meter.events, now) / DAY_MS))
    expect(sum(lines.map((line) => line.amount))).toBeLessThanOrEqual(startedDays * meter.terms.dailyPrice)
  })
})
