import { setTimeout as sleep } from 'node:timers/promises'
import * as SessionService from '@hvilina/backend/services/accounts/SessionService'
import { isTrip, LIMITS, MINUTE_MS, SECOND_MS } from '@hvilina/rules'
import { fleetApi, type Point, type Rental, rentalApi } from '@hvilina/types'
import { isNearTestDriver } from '../city/landmarks'
import { createRandom, type Random } from '../random'
import { parkingSpotsOf } from '../seed/cars'
import type { Simulation } from '../stack/startSimulation'
import { SIMULATED_PHONE_PREFIX } from '../testLogins'
import { createRider, type Rider } from './rider'

const RIDERS = 48
const IDLE_MS = 250

interface Town extends Simulation {
  random: Random
  spots: Point[]
}

/** Each step returns how long the rider then waits, by the shared clock. */
type Step = (town: Town, rider: Rider, rental: Rental) => Promise<number>

const book = async ({ random }: Town, rider: Rider): Promise<number> => {
  const cars = (await rider.call(fleetApi.cars)).filter((car) => !isNearTestDriver(car))
  await rider.book(random.pick(cars), { extInsurance: random.chance(0.3) })
  // Most book beside the car.
  return random.chance(0.75) ? 0 : random.between(2, 12) * MINUTE_MS
}

const drive: Step = async ({ backend, fleet, route, random, spots }, _rider, { carId }) => {
  const car = fleet.car(carId)
  car?.driveAlong((start) => route(start, random.pick(spots)))
  return car?.status.arrivesAt ? Date.parse(car.status.arrivesAt) - backend.clock.now().getTime() + 20 * SECOND_MS : MINUTE_MS
}

const setOff: Step = async (town, rider, rental) =>
  drive(town, rider, await rider.command(rental.inspected ? rental : await rider.inspect(rental), 'unlock'))

const finish: Step = async (town, rider, rental) => {
  const car = town.fleet.car(rental.carId)
  if (car && car.status.fuelPct < LIMITS.refuelBelowPct) {
    car.change({ fuelPct: 100 })
  }
  // A restart stops a car wherever it was, which may be where no trip can end.
  return rider.command(rental, 'end').then(() => town.random.between(3, 30) * MINUTE_MS, () => drive(town, rider, rental))
}

const takeStep = async (town: Town, rider: Rider): Promise<number> => {
  const { rental } = await rider.call(rentalApi.current)
  if (!rental) {
    return book(town, rider)
  }
  return isTrip(rental.state) ? finish(town, rider, rental) : setOff(town, rider, rental)
}

const signInRiders = async ({ backend: { ctx, url } }: Simulation): Promise<Rider[]> => {
  const users = ctx.db.selectFrom('users').select('id').where('phone', 'like', `${SIMULATED_PHONE_PREFIX}%`).orderBy('phone').limit(RIDERS)
  await ctx.db.deleteFrom('sessions').where('userId', 'in', users).execute()
  return Promise.all((await users.execute()).map(async ({ id }) => createRider(url, await SessionService.open(ctx, id))))
}

/** Made-up drivers who book, drive and pay through the real API, again and again. Resolves to what stops them. */
export const startRiders = async (simulation: Simulation): Promise<() => Promise<void>> => {
  const now = (): number => simulation.backend.clock.now().getTime()
  const town = { ...simulation, random: createRandom(String(now())), spots: parkingSpotsOf(simulation.city) }
  const turns = (await signInRiders(simulation)).map((rider) => ({ rider, dueAt: 0 }))
  let stopped = false

  const riding = (async () => {
    while (!stopped) {
      const turn = turns.find(({ dueAt }) => dueAt <= now())
      if (turn) {
        // Whatever stood in the way (a car that was just taken, a block by staff), a person would try again a little later.
        turn.dueAt = now() + await takeStep(town, turn.rider).catch(() => MINUTE_MS)
      } else {
        await sleep(IDLE_MS)
      }
    }
  })()

  return () => {
    stopped = true
    return riding
  }
}
