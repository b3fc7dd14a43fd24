import { billOf, fixPriceFor, stateAt, waitingOf } from '../src'
import { at, billFor, DAILY, ECONOMY, FIX, meterOf } from './meters'

describe('the minute tariff', () => {
  test('20 minutes of driving and 5 parked cost 650', () => {
    expect(billFor([['driving', 6], ['parked', 26], ['closed', 31]])).toEqual({
      driveMin: 20,
      parkMin: 5,
      waitPaidMin: 0,
      passMinUsed: 0,
      costTotal: 650,
      lines: [
        { kind: 'drive', quantity: 20, rate: 30, amount: 600 },
        { kind: 'park', quantity: 5, rate: 10, amount: 50 },
        { kind: 'wait_free', quantity: 6, rate: 0, amount: 0 },
      ],
    })
  })

  test('sums are rounded once, never a segment', () => {
    const story = [['driving', 0], ['parked', '5:10'], ['driving', '7:20'], ['parked', '12:30'], ['driving', '14:40'], ['closed', '19:50']]
    expect(billFor(story)).toMatchObject({ driveMin: 16, parkMin: 5, costTotal: 530 })
  })

  test('insurance counts from its first switch-on, and never for waiting', () => {
    expect(billFor([['driving', 0], ['insured', 10], ['insured', 15], ['closed', 20]]).costTotal).toBe(650)
    expect(billFor([['insured', 0], ['driving', 10], ['parked', 30], ['closed', 35]]).costTotal).toBe(650 + 125)
  })

  test('a running trip is priced as of now', () => {
    expect(billOf(meterOf([['driving', 0]]), at('19:24')).costTotal).toBe(600)
  })
})

describe('waiting', () => {
  test.each([['15:00', 0], ['15:01', 10], [35, 200], [500, 200]])('cancelled at %s costs %i', (time, cost) => {
    expect([ECONOMY, DAILY, FIX].map((terms) => billFor([['closed', time]], terms).costTotal)).toEqual([cost, cost, cost])
  })

  test('the first arrival stops the clock for five minutes', () => {
    expect(billFor([['arrived', 14], ['arrived', 19], ['driving', 21], ['closed', 21]])).toMatchObject({ waitPaidMin: 1, costTotal: 10 })
    expect(waitingOf(meterOf([['arrived', 14]]), at(16)))
      .toMatchObject({ freeLeftMs: 60_000, pauseLeftMs: 180_000, freeUntil: at(20), cancelAt: at(40) })
  })

  test('nothing is billed past an unlock that the car was slow to answer, or never did', () => {
    expect(billFor([['unlock_asked', 15], ['driving', '15:09'], ['closed', '15:09']]).costTotal).toBe(0)
    expect(billFor([['unlock_asked', 17], ['closed', 35]]).costTotal).toBe(20)
  })

  test('time alone moves a booking on', () => {
    const booking = { ...meterOf([]), state: 'booked' }
    expect(['15:00', '15:01', '34:59', 35].map((time) => stateAt(booking, at(time))))
      .toEqual(['booked', 'waiting_paid', 'waiting_paid', 'cancelled'])
  })
})

describe('the daily tariff', () => {
  test.each([[3, 7900], [24, 7900], [25, 9700], [30, 15_800], [48, 15_800]])('%i hours of driving cost %i', (hours, cost) => {
    expect(billFor([['driving', 0], ['closed', hours * 60]], DAILY, 500).costTotal).toBe(cost)
  })

  test('time past the day is billed at the rate of what the car did', () => {
    expect(billFor([['driving', 0], ['parked', 60], ['closed', 25 * 60]], DAILY).costTotal).toBe(8500)
  })
})

describe('the Fix tariff', () => {
  test.each([[4000, 19, 570], [100, 10, 300], [6250, 26, 780]])('%i m are quoted as %i min for %i', (metres, quotedMin, price) => {
    expect(fixPriceFor(metres, 30)).toEqual({ quotedMin, price })
  })

  test.each([[5, 600], [26, 600], ['26:01', 810], [27, 810]])('a quote of 20 min driven in %s costs %i', (time, cost) => {
    expect(billFor([['driving', 0], ['parked', 3], ['closed', time]], FIX, 500).costTotal).toBe(cost)
  })

  test('ended elsewhere, it costs the higher of the two prices', () => {
    const story = [['driving', 0], ['closed', 25], ['off_pin', 25]]
    expect(billFor(story, FIX).costTotal).toBe(750)
    expect(billFor([['driving', 0], ['closed', 5], ['off_pin', 5]], FIX).costTotal).toBe(600)
  })
})

test('a Pass covers driving minutes first, and not their insurance', () => {
  expect(billFor([['driving', 0], ['closed', 40]], ECONOMY, 30)).toMatchObject({ passMinUsed: 30, costTotal: 300 })
  expect(billFor([['insured', 0], ['driving', 0], ['parked', 10], ['closed', 12]], ECONOMY, 30))
    .toMatchObject({ passMinUsed: 10, costTotal: 20 + 60 })
})

test('a backdated close ignores what came after it, and shows the minutes waived', () => {
  const bill = billFor([['driving', 0], ['parked', 40], ['insured', 50], ['closed', 20], ['backdated', 300]])
  expect(bill.costTotal).toBe(600)
  expect(bill.lines.at(-1)).toEqual({ kind: 'waived', quantity: 280, rate: 0, amount: 0 })
})

test('a rental made free costs nothing and uses no Pass minutes', () => {
  const story = [['insured', 0], ['driving', 30], ['made_free', 33], ['closed', 34]]
  for (const terms of [ECONOMY, DAILY, FIX]) {
    expect(billFor(story, terms, 30)).toMatchObject({ driveMin: 4, costTotal: 0, passMinUsed: 0, waitPaidMin: 0 })
  }
})
