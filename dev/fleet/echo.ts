import { EventEmitter, once } from 'node:events'
import type { CarLink } from '@hvilina/backend/ports/index'
import type { Fleet } from './startFleet'

const REPEAT_MS = 250
const GIVE_UP_MS = 60_000
const MARK = 'echo-'

interface Echo {
  /** Wraps the backend's link to the cars, to catch the marks on their way in. */
  tap: (link: CarLink) => CarLink
  /** Resolves once the backend is listening, and has heard all that the fleet has reported so far. */
  heard: (fleet: Fleet) => Promise<void>
}

/** MQTT tells a sender nothing of delivery, but keeps the order: a mark sent after the reports arrives after them. */
export const createEcho = (): Echo => {
  const marks = new EventEmitter()
  let count = 0

  return {
    tap: (link) => ({
      ...link,
      listenToTelemetry: (listener) => link.listenToTelemetry(listener && ((unit, report) => {
        if (unit.startsWith(MARK)) {
          marks.emit(unit)
        } else {
          listener(unit, report)
        }
      })),
    }),
    heard: async (fleet) => {
      const mark = MARK + ++count
      const repeat = setInterval(() => fleet.sendMark(mark), REPEAT_MS)
      fleet.sendMark(mark)
      await once(marks, mark, { signal: AbortSignal.timeout(GIVE_UP_MS) }).finally(() => clearInterval(repeat))
    },
  }
}
