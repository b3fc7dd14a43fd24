import { HOUR_MS, MINUTE_MS } from '@hvilina/rules'

const AUTO_CANCEL_MS = 35 * MINUTE_MS

/** Everyone acts at once, on a clock that runs at its real pace. When all of them wait for time to pass, the clock jumps. */
export const createRounds = ({ clock, fleet, randomFor }) => {
  const random = randomFor('rounds')
  const waiting = []
  let busy = 0
  let round = 0
  let startedMs = clock.nowMs()

  const jumpMs = () => {
    if (round % 25 === 6) {
      return 25 * HOUR_MS
    }
    // The bookings of the last round then run out while their drivers are cancelling or unlocking.
    return round % 5 === 3 ? startedMs + AUTO_CANCEL_MS - clock.nowMs() : random.between(3, 20) * MINUTE_MS
  }

  const rest = () => {
    busy -= 1
    if (busy === 0) {
      round += 1
      clock.advance(jumpMs())
      startedMs = clock.nowMs()
      fleet.passTime()
      busy = waiting.length
      waiting.splice(0).forEach((wake) => wake())
    }
  }

  return {
    join: (life) => {
      busy += 1
      return life().finally(rest)
    },
    passTime: () => new Promise((wake) => {
      waiting.push(wake)
      rest()
    }),
  }
}
