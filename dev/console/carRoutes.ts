import { orNotFound } from '@hvilina/backend/utils/AppError'
import { plateKey } from '@hvilina/format'
import enlistCars from '../fleet/enlistCars'
import type SimulatedCar from '../fleet/SimulatedCar'
import { SIMULATED_PHONE_PREFIX } from '../testLogins'
import { type CarStatus, consoleApi } from './consoleApi'
import { type Reach, route } from './route'

const LISTED_CARS = 20

const carOf = async ({ backend, fleet }: Reach, id: string): Promise<SimulatedCar> =>
  fleet.car(id) ?? orNotFound(await enlistCars(backend.ctx.db, fleet).then(() => fleet.car(id)))

const work = async (reach: Reach, id: string, action: (car: SimulatedCar) => void): Promise<CarStatus> => {
  const car = await carOf(reach, id)
  action(car)
  await reach.settle()
  return car.status
}

export default [
  route(consoleApi.findCars, ({ backend }, { query: { plate } }) => {
    const cars = backend.ctx.db.selectFrom('cars').select(['cars.id', 'plate', 'model']).limit(LISTED_CARS)
    const rented = cars.innerJoin('rentals', 'rentals.carId', 'cars.id').innerJoin('users', 'users.id', 'rentals.userId')
      .where('rentals.endedAt', 'is', null).where('phone', 'not like', `${SIMULATED_PHONE_PREFIX}%`).orderBy('bookedAt', 'desc')
    return plate ? cars.where('plateKey', 'like', `%${plateKey(plate)}%`).orderBy('plate').execute() : rented.execute()
  }),
  route(consoleApi.car, async (reach, { params }) => (await carOf(reach, params.id)).status),
  // The second report makes the backend believe a jump.
  route(consoleApi.changeCar, (reach, { params, body }) => work(reach, params.id, (car) => {
    car.change(body)
    car.report()
  })),
  route(consoleApi.sendTelemetry, (reach, { params, body }) => work(reach, params.id, (car) => car.report(body))),
  route(consoleApi.drive, (reach, { params, body }) =>
    work(reach, params.id, (car) => car.driveAlong((start) => reach.route(start, body)))),
]
