import fc from 'fast-check'
import { BELARUS, LANGUAGES } from '@hvilina/types'
import { createFormatter, parseMoney } from '../src'

test.each([['12', 1200], ['12,5', 1250], [' 0.29 ', 29], ['1 200,50', 120_050], ['1,200.50', 120_050], ['79 br', 7900]])(
  '%s is %i kopecks',
  (typed, kopecks) => expect(parseMoney(typed, 'Br')).toBe(kopecks),
)

test.each(['', '1,200', '1.205', '12 50', '12Br50', '-5', '1e3', 'five'])('"%s" is not guessed at', (typed) => {
  expect(parseMoney(typed, 'Br')).toBeNull()
})

test('every amount that we show reads back as itself', () => {
  const formatters = LANGUAGES.map((language) => createFormatter(language, BELARUS))
  fc.assert(fc.property(fc.nat(1_000_000_000), fc.constantFrom(...formatters), (kopecks, format) => {
    expect(parseMoney(format.money(kopecks), 'Br')).toBe(kopecks)
  }), { seed: 1 })
})
