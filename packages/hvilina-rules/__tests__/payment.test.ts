import fc from 'fast-check'
import { bonusShare, DAY_MS, loyaltyCredit, nextRetryAt, splitCredit, vatIn } from '../src'

test.each([[651, 1000, 325], [650, 1000, 325], [650, 100, 100], [1, 1000, 0], [0, 1000, 0]])(
  'of a cost of %i, a balance of %i pays %i',
  (cost, balance, share) => expect(bonusShare(cost, balance)).toBe(share),
)

test('the loyalty credit is rounded down', () => {
  expect([650, 600, 19].map(loyaltyCredit)).toEqual([32, 30, 0])
})

test('VAT is the part of a price that it includes', () => {
  expect([vatIn(600, 20), vatIn(650, 20), vatIn(650, 0)]).toEqual([100, 108, 0])
})

test('a debt is tried again 1, 3 and 7 days after it arose', () => {
  expect([0, 0.5, 1, 3, 6.9, 7].map((day) => nextRetryAt(0, day * DAY_MS))).toEqual([1, 1, 3, 7, 7].map((day) => day * DAY_MS).concat(null))
})

test('650 paid half and half, corrected to 400, returns 125 and 125', () => {
  expect(splitCredit({ total: 650, bonus: 325, owed: 0, writtenOff: 0 }, 400))
    .toEqual({ credited: 250, toBonus: 125, toCard: 125, offDebt: 0, offWriteOff: 0 })
})

test('a correction leaves the driver as if the lower cost had been billed, and refunds only cash that was paid', () => {
  const money = fc.nat(50_000)
  fc.assert(fc.property(money, money, money, fc.constantFrom('paid', 'owed', 'writtenOff'), (newTotal, credited, balance, fate) => {
    const total = newTotal + credited
    const bonus = bonusShare(total, balance)
    const credit = splitCredit({ total, bonus, owed: 0, writtenOff: 0, [fate]: total - bonus }, newTotal)
    const toBonus = bonus - bonusShare(newTotal, balance)
    const cashGoes = { paid: 'toCard', owed: 'offDebt', writtenOff: 'offWriteOff' }[fate]
    expect(credit).toEqual({ credited, toBonus, toCard: 0, offDebt: 0, offWriteOff: 0, [cashGoes]: credited - toBonus })
    expect(Math.min(...Object.values(credit))).toBe(0)
  }), { seed: 650, numRuns: 1000 })
})
