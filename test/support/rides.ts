import { randomUUID } from 'node:crypto'
import { CAR_SIDES, rentalApi } from '@hvilina/types'
import { until } from './until'

/** Photo rows with no image behind them, which is all that an inspection looks at. */
export const newPhotoIds = async (world, driver, count = CAR_SIDES.length) => {
  const photos = Array.from({ length: count }, () => ({ id: randomUUID(), userId: driver.id, createdAt: world.ctx.clock.now() }))
  await world.db.insertInto('photos').values(photos).execute()
  return photos.map(({ id }) => id)
}

/** Books through the API: a new driver and a new economy car on the minute tariff, unless told otherwise. */
export const book = async (world, { driver, car, ...booking } = {}) => {
  driver ??= await world.newDriver()
  car ??= await world.newCar()
  const { id } = await driver.ok(rentalApi.book, { body: { carId: car.id, tariffId: 'economy-minute', ...booking } })
  const params = { id }
  const commandInput = (command, fields?) =>
    ({ params, body: { carId: car.id, rentalId: id, command, requestId: randomUUID(), ...fields } })

  return {
    id,
    params,
    driver,
    car,
    commandInput,
    read: () => driver.ok(rentalApi.read, { params }),
    cancel: () => driver.ok(rentalApi.cancel, { params }),
    command: (command) => driver.ok(rentalApi.command, commandInput(command)),
    /** Arrives, and sends the inspection. */
    inspect: async (fields = {}) => {
      await driver.ok(rentalApi.arrive, { params, body: { lat: car.condition.lat, lng: car.condition.lng } })
      return driver.ok(rentalApi.inspect, { params, body: { photoIds: await newPhotoIds(world, driver), noNewDamage: true, ...fields } })
    },
    /** Ends the trip, lets the charge run, and resolves to the rental. */
    end: async () => {
      expect(await driver.ok(rentalApi.command, commandInput('end'))).toMatchObject({ ok: true })
      await world.backend.settle()
      return driver.ok(rentalApi.read, { params })
    },
    /** Sends a command that the car ignores, and has its time run out at once. Resolves to what the car received. */
    unanswered: async (command, mode = 'silent') => {
      const input = commandInput(command)
      const { requestId } = input.body
      car.mode = mode
      const refusal = driver.refusal(rentalApi.command, input)
      const received = await until(() => car.received.find((heard) => heard.requestId === requestId))
      await car.handled
      await world.db.updateTable('commands').set({ givesUpAt: new Date(0) }).where('requestId', '=', requestId).execute()
      await world.backend.catchUp()
      expect(await refusal).toBe('504 car_no_reply')
      car.mode = 'ok'
      return received
    },
  }
}

/** Books, inspects and unlocks. */
export const startTrip = async (world, options?) => {
  const ride = await book(world, options)
  await ride.inspect()
  await ride.command('unlock')
  return ride
}

/** A whole trip of so many driving minutes. The result is a ride with the finished `rental`. */
export const finishTrip = async (world, { minutes = 20, ...options } = {}) => {
  const ride = await startTrip(world, options)
  world.backend.clock.advance(minutes * 60_000)
  return { ...ride, rental: await ride.end() }
}
