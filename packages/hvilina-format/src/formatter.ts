import type { Country, Language } from '@hvilina/types'
import units from './lang/units'
import { type Instant, wallTime } from './wallClock'

export interface Formatter {
  number: (value: number) => string
  /** `6.50` */
  amount: (kopecks: number) => string
  /** `6.50 Br` */
  money: (kopecks: number) => string
  /** As `money`, but a whole sum has no decimals: `79 Br`. */
  price: (kopecks: number) => string
  /** `25 min`, `1 h 5 min`, `2 d 3 h` */
  duration: (minutes: number) => string
  /** `240 m`, `7.6 km` */
  distance: (metres: number) => string
  /** `9 Jan 2008`, from `2008-01-09`. */
  plainDate: (date: string) => string
  /** Instants are shown in the country's time zone. */
  date: (instant: Instant) => string
  time: (instant: Instant) => string
  dateTime: (instant: Instant) => string
}

const unbroken = (value: string | number, unit: string): string => `${value}\u00a0${unit}`

/** Making a formatter is slow and using one is quick: keep it. */
export const createFormatter = (language: Language, { currencySign, timeZone }: Pick<Country, 'currencySign' | 'timeZone'>): Formatter => {
  const unit = units[language]
  const { format: number } = new Intl.NumberFormat(unit.numberLocale, { maximumFractionDigits: 1 })
  const { format: twoDecimals } = new Intl.NumberFormat(unit.numberLocale, { minimumFractionDigits: 2, maximumFractionDigits: 2 })

  const amount = (kopecks: number): string => twoDecimals(kopecks / 100 + 0).replace('-', '−')
  const money = (kopecks: number): string => unbroken(amount(kopecks), currencySign)
  const plainDate = (date: string): string => {
    const [year, month, day] = date.split('-').map(Number)
    return `${day} ${unit.months[Number(month) - 1]} ${year}`
  }
  const date = (instant: Instant): string => plainDate(wallTime(instant, timeZone).date)
  const time = (instant: Instant): string => wallTime(instant, timeZone).time

  return {
    number,
    amount,
    money,
    price: (kopecks) => (kopecks % 100 === 0 ? unbroken(number(kopecks / 100), currencySign) : money(kopecks)),
    duration: (minutes) => {
      const hours = Math.floor(minutes / 60)
      const parts = [[Math.floor(hours / 24), unit.day], [hours % 24, unit.hour], [minutes % 60, unit.minute]] as const
      return parts.filter(([count]) => count > 0).map(([count, name]) => unbroken(count, name)).join(' ') || unbroken(0, unit.minute)
    },
    distance: (metres) => (Math.round(metres) < 1000 ? unbroken(Math.round(metres), unit.metre) : unbroken(number(metres / 1000), unit.km)),
    plainDate,
    date,
    time,
    dateTime: (instant) => `${date(instant)}, ${time(instant)}`,
  }
}
