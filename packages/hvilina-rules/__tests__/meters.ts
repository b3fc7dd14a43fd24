import { billOf, meterEvent } from '../src'

export const ECONOMY = {
  kind: 'minute', class: 'economy', driveRate: 30, parkRate: 10, extInsuranceRate: 5, dailyPrice: null, freeWaitMin: 15, fix: null,
}
export const DAILY = { ...ECONOMY, kind: 'daily', dailyPrice: 7900 }
export const FIX = { ...ECONOMY, kind: 'fix', fix: { price: 600, quotedMin: 20 } }

const BOOKED_AT = Date.UTC(2027, 0, 8, 12)

/** A time after booking, as `minutes` or `'minutes:seconds'`. */
export const at = (time) => {
  const [minutes, seconds = 0] = String(time).split(':').map(Number)
  return BOOKED_AT + (minutes * 60 + seconds) * 1000
}

/** `story` is a list of `[kind, time]`. */
export const meterOf = (story, terms = ECONOMY, passMinutes = 0) =>
  ({ terms, passMinutes, events: [['booked', 0], ...story].map(([kind, time]) => meterEvent(kind, at(time))) })

export const billFor = (...meter) => billOf(meterOf(...meter), at(1_000_000))
