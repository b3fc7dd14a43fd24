import { isTrip, LIMITS } from '@hvilina/rules'
import type { TrackedCar } from '../../models/fleet/tables'
import * as alertModel from '../../models/rentals/alertModel'
import type { WatchedRental } from '../../models/rentals/rentalModel'
import * as trackModel from '../../models/rentals/trackModel'
import * as BonusService from '../billing/BonusService'
import { type Context, inTransaction, type Tx } from '../context'
import { hasActiveRental, type HeldCar, type HeldRental, holdCar, save, tellDriver } from '../rentals/held'
import { hasClearlyLeft } from '../rentals/readings'
import { resumeDriving } from '../rentals/transitions'
import * as VerdictService from './VerdictService'

export interface Watched {
  car: TrackedCar
  rental: WatchedRental | null
}

/** Each reaction compares stored rows, so one that a crash cut short is due again at the car's next report. */
interface Reaction {
  isDue: (watched: Watched & { rental: WatchedRental }) => boolean
  run: (tx: Tx, held: HeldRental) => Promise<void> | void
}

const engineStarted: Reaction = {
  isDue: ({ rental, car }) => rental.state === 'parked' && car.runCount > rental.parkedRunCount,
  run: resumeDriving,
}

const borderCrossed: Reaction = {
  isDue: ({ rental, car }) => isTrip(rental.state) && car.abroad !== rental.warnedAbroad,
  run: async (tx, held) => {
    const { rental, car } = held
    rental.warnedAbroad = car.abroad
    if (car.abroad) {
      await tellDriver(tx, held, 'zone_warning')
      await alertModel.raise(tx.db, { kind: 'abroad', carId: car.id, rentalId: rental.id }, tx.clock.now())
    } else {
      await alertModel.closeOfRental(tx.db, rental.id, ['abroad'], tx.clock.now())
    }
  },
}

/** A car that lost its signal on the way in tells only later where it came to stand. That is no driving on. */
const arrivedBeforeEnd: Reaction = {
  isDue: ({ rental, car }) => rental.unansweredEnd !== null && car.trackedKm > rental.unansweredEnd.trackedKm,
  run: async (tx, { rental: { id, unansweredEnd: end }, car: { trackedKm, odometerKm } }) => {
    const stop = await trackModel.findLast(tx.db, id)
    if (end && stop && stop.at.getTime() < end.ms) {
      Object.assign(end, { lat: stop.lat, lng: stop.lng, trackedKm, odometerKm })
    }
  },
}

const droveOnAfterEnd: Reaction = {
  isDue: ({ rental, car }) => rental.unansweredEnd !== null && hasClearlyLeft(car, rental.unansweredEnd),
  run: async (tx, { rental }) => {
    rental.unansweredEnd = null
    await alertModel.closeOfRental(tx.db, rental.id, ['end_unanswered'], tx.clock.now())
  },
}

const backInTouch: Reaction = {
  isDue: ({ rental }) => rental.unansweredEnd?.driverTold === false,
  run: async (tx, held) => {
    const end = held.rental.unansweredEnd
    if (end) {
      end.driverTold = true
      await tellDriver(tx, held, 'car_back', { time: new Date(end.ms) })
    }
  },
}

const refuelled: Reaction = {
  isDue: ({ rental, car }) => isTrip(rental.state) && !rental.refuelled
    && car.lowestFuelPct < LIMITS.refuelBelowPct && car.fuelPct - car.lowestFuelPct >= LIMITS.refuelRisePct,
  run: async (tx, { rental }) => {
    rental.refuelled = true
    await BonusService.credit(tx, { userId: rental.userId, amount: LIMITS.refuelBonus, reason: 'refuel', source: rental.id })
  },
}

const REACTIONS = [engineStarted, borderCrossed, arrivedBeforeEnd, droveOnAfterEnd, backInTouch, refuelled]

const needsReaction = ({ car, rental }: Watched): boolean =>
  car.unlockSeen || (rental !== null && REACTIONS.some(({ isDue }) => isDue({ car, rental })))

const react = async (tx: Tx, held: HeldCar): Promise<void> => {
  await VerdictService.confirmSeenUnlock(tx, held)
  for (const { isDue, run } of REACTIONS) {
    if (hasActiveRental(held) && isDue(held)) {
      await run(tx, held)
    }
  }
  await save(tx, held)
}

/** Draws the consequences of what cars have just reported. */
export const reactTo = async (ctx: Context, fleet: Watched[]): Promise<void> => {
  for (const { car, rental } of fleet.filter(needsReaction)) {
    await inTransaction(ctx, async (tx) => react(tx, await holdCar(tx, car.id, rental?.id ?? null)))
      .catch((error: unknown) => ctx.log.error('A report could not be acted on', { carId: car.id, error }))
  }
}
