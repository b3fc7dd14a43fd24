import { BELARUS } from '@hvilina/types'
import { createFormatter, formatPhone, formatPlate, parsePhone, plateKey, stopwatch, wallTime } from '../src'

const en = createFormatter('en', BELARUS)
const be = createFormatter('be', BELARUS)
const plain = (text) => text.replace(/\s/g, ' ')

test('money shows roubles, never kopecks', () => {
  expect([en.money(325), en.money(-0), en.amount(-325), en.price(7900), en.price(30), be.money(1842050)].map(plain))
    .toEqual(['3.25 Br', '0.00 Br', '−3.25', '79 Br', '0.30 Br', '18 420,50 Br'])
})

test('durations and distances use the largest fitting units', () => {
  expect([0, 25, 60, 65, 3060].map(en.duration).map(plain)).toEqual(['0 min', '25 min', '1 h', '1 h 5 min', '2 d 3 h'])
  expect([240.4, 999.6, 7640].map(en.distance).map(plain)).toEqual(['240 m', '1 km', '7.6 km'])
  expect([-5, 252_000, 3_723_999].map(stopwatch)).toEqual(['0:00', '4:12', '1:02:03'])
})

test('times are those of the capital', () => {
  expect(wallTime('2027-01-08T21:05:00Z', 'Europe/Minsk')).toEqual({ date: '2027-01-09', time: '00:05' })
  expect(be.dateTime('2027-01-08T21:05:00Z')).toBe('9 сту 2027, 00:05')
  expect(en.plainDate('2008-01-09')).toBe('9 Jan 2008')
})

test.each(['8 029 123-45-67', '+375 (29) 1234567', '375291234567', ' 29 123 45 67 '])('%s is one phone number', (typed) => {
  expect(parsePhone(typed, 'BY')).toBe('+375291234567')
  expect(formatPhone(parsePhone(typed, 'BY'))).toBe('+375 29 123 45 67')
})

test.each(['+7 916 123-45-67', '+375 17 222-33-44', '12345', 'call 375291234567', ''])('%j is no Belarusian mobile', (typed) => {
  expect(parsePhone(typed, 'BY')).toBeNull()
})

test('a plate is the same in Cyrillic look-alikes', () => {
  expect(plateKey('4127 км-7')).toBe(plateKey('4127KM7'))
  expect(formatPlate('4127км7')).toBe('4127 KM-7')
})
