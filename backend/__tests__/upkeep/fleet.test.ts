import { randomUUID } from 'node:crypto'
import { accountApi, damageApi, fleetApi, helpApi, officeCarApi, officePhotoApi, rentalApi } from '@hvilina/types'
import { uploadPhoto } from '@hvilina/test/support/applicants'
import { newOperator } from '@hvilina/test/support/operators'
import { book, finishTrip, startTrip } from '@hvilina/test/support/rides'
import { useWorld } from '@hvilina/test/support/world'
import { inTransaction } from '../../src/services/context'
import * as StaffRentalService from '../../src/services/rentals/StaffRentalService'

const world = useWorld()
let manager
beforeEach(async () => {
  manager = await newOperator(world, 'fleet')
})

const reason = 'Routine'
const PAPERS = {
  plate: '5561ве7', model: 'Geely Coolray', class: 'comfort', body: 'suv', telematicsId: 'geely-1', fullRangeKm: 620, reason,
}
const isOffered = async ({ id }) => {
  await world.backend.settle()
  return (await world.guest.ok(fleetApi.cars)).some((car) => car.id === id)
}
const hold = ({ id }, to) => manager.call(officeCarApi.hold, { params: { id }, body: { hold: to, reason } }).then(({ body }) => body)
const plates = async (query) => (await manager.ok(officeCarApi.list, { query })).items.map(({ plate }) => plate)
const actions = async () => (await manager.deeds()).map(({ action }) => action)

describe('papers', () => {
  test('a new car waits for its first report, and its plate and unit are its own', async () => {
    const car = await manager.ok(officeCarApi.add, { body: PAPERS })
    expect(car).toMatchObject({ plate: '5561 BE-7', state: 'service', serviceReason: 'silent', reportedAt: null })
    expect(await manager.ok(officeCarApi.spots)).toEqual([])

    expect(await manager.refusal(officeCarApi.add, { body: { ...PAPERS, plate: '5561 be-7', telematicsId: 'x' } })).toBe('409 plate_taken')
    expect(await manager.refusal(officeCarApi.add, { body: { ...PAPERS, plate: '5562 BE-7' } })).toBe('409 unit_taken')
    for (const search of ['61 ве', 'coolray', 'GEELY-1']) {
      expect(await plates({ search })).toEqual(['5561 BE-7'])
    }
    expect([await plates({ search: '%' }), await plates({ class: 'premium' })]).toEqual([[], []])
  })

  test('the fuel card PIN is sealed, outlasts an edit, and goes when it is removed', async () => {
    const car = await world.newCar({ telematicsId: 'pin-1' })
    const papers = { ...PAPERS, class: 'economy', plate: '7304 IK-7', telematicsId: 'pin-1' }
    const edit = (change) => manager.call(officeCarApi.edit, { params: car, body: { ...papers, ...change } })
    await edit({ fuelPin: '0042' })
    expect((await edit({ model: 'Kia Rio' })).body).toMatchObject({ model: 'Kia Rio', hasFuelPin: true, state: 'free', lat: 53.9 })
    const { fuelPinSealed } = await world.db.selectFrom('cars').selectAll().where('id', '=', car.id).executeTakeFirst()
    expect(world.ctx.vault.open(fuelPinSealed)).toBe('0042')

    await book(world, { car })
    expect((await edit({ telematicsId: 'pin-2' })).body.code).toBe('car_rented')
    expect((await edit({ fuelPin: null })).body).toMatchObject({ hasFuelPin: false, state: 'booked' })
  })
})

describe('care', () => {
  test('a car leaves the map for service and comes back, and a retired one leaves the list too', async () => {
    const car = await world.newCar()
    const { plate } = await hold(car, 'staff')
    expect(await isOffered(car)).toBe(false)
    await hold(car, null)
    expect(await isOffered(car)).toBe(true)

    await hold(car, 'retired')
    expect([await plates({ search: plate }), await plates({ standing: 'retired' })]).toEqual([[], [plate]])
    expect(await actions()).toEqual(['car.hold', 'car.release', 'car.retire'])
  })

  test('a rented car is not retired, and goes to service only after its trip', async () => {
    const ride = await startTrip(world)
    expect(await hold(ride.car, 'retired')).toMatchObject({ code: 'car_rented' })
    expect(await hold(ride.car, 'staff')).toMatchObject({ state: 'in_trip', hold: 'staff' })
    await ride.end()
    expect(await manager.ok(officeCarApi.read, { params: ride.car })).toMatchObject({ state: 'service', serviceReason: 'staff' })
  })

  test('staff unlock and lock a car only while nobody rents it', async () => {
    const car = await world.newCar()
    const send = async (command) =>
      (await manager.call(officeCarApi.command, { params: car, body: { command, reason, requestId: randomUUID() } })).body
    expect([(await send('unlock')).ok, car.condition.locked, await isOffered(car)]).toEqual([true, false, false])
    expect([(await send('lock')).ok, car.condition.locked, await isOffered(car)]).toEqual([true, true, true])

    await startTrip(world, { car })
    expect([(await send('lock')).code, car.condition.locked]).toEqual(['car_rented', false])
    expect(await actions()).toEqual(['car.unlock', 'car.lock'])
  })
})

describe('damage', () => {
  const register = (car) => manager.ok(damageApi.list, { params: car })
  const notesFor = async ({ driver, params }) => (await driver.ok(helpApi.knownDamage, { params })).map(({ note }) => note)

  test('an inspection\'s report reaches the next driver in staff\'s words, until it is repaired', async () => {
    const first = await book(world)
    await first.inspect({ noNewDamage: false, damageNote: 'ugly dent', damagePhotoId: await uploadPhoto(first.driver) })
    await first.cancel()
    const next = await book(world, { car: first.car })
    const [params] = await register(first.car)
    expect(params).toMatchObject({ status: 'reported', source: 'inspection', driverNote: 'ugly dent', rental: { id: first.id } })
    expect((await manager.call(officePhotoApi.download, { params: { id: params.photoId } })).type).toBe('image/jpeg')
    expect(await notesFor(next)).toEqual([])

    await manager.ok(damageApi.accept, { params, body: { note: 'Dent in the left door' } })
    expect(await manager.refusal(damageApi.accept, { params, body: { note: 'Again' } })).toBe('409 damage_decided')
    expect(await first.driver.refusal(helpApi.knownDamage, next)).toBe('404 not_found')

    await first.driver.ok(accountApi.remove)
    expect(await register(first.car)).toMatchObject([{ driverNote: null, photoId: null }])
    expect(await notesFor(next)).toEqual(['Dent in the left door'])

    await manager.ok(damageApi.repair, { params, body: { reason } })
    expect(await notesFor(next)).toEqual([])
  })

  test('a problem report can be dismissed, and staff record what they find', async () => {
    const ride = await book(world)
    await ride.driver.ok(rentalApi.reportProblem, { params: ride.params, body: { kind: 'damaged', note: 'Mud' } })
    await manager.ok(damageApi.dismiss, { params: (await register(ride.car))[0], body: { reason } })
    await manager.ok(damageApi.record, { params: ride.car, body: { note: 'Chip in the windscreen' } })

    expect(await register(ride.car)).toMatchObject([{ status: 'known', source: 'staff' }, { status: 'dismissed', driverNote: 'Mud' }])
    expect(await notesFor(ride)).toEqual(['Chip in the windscreen'])
    expect(await actions()).toEqual(['damage.dismiss', 'damage.add'])
  })
})

test('whoever had the car is found, also past a backdated end', async () => {
  const support = await newOperator(world, 'support')
  const start = world.ctx.clock.now().getTime()
  const minute = (count) => new Date(start + count * 60_000)
  const first = await finishTrip(world, { minutes: 20 })
  const { car } = first
  await world.advance({ minutes: 10 })
  const second = await startTrip(world, { car })
  await world.advance({ minutes: 30 })
  const input = (count) => ({ params: car, query: { at: minute(count).toISOString() } })
  const holdersAt = async (count) => {
    const { before, during, after } = await support.ok(officeCarApi.custody, input(count))
    return [before, during, after].map((custody) => custody?.driver.id)
  }

  expect(await holdersAt(5)).toEqual([undefined, first.driver.id, second.driver.id])
  expect(await holdersAt(25)).toEqual([first.driver.id, undefined, second.driver.id])
  expect(await holdersAt(90)).toEqual([second.driver.id, undefined, undefined])
  await inTransaction(world.ctx, (tx) => StaffRentalService.close(tx, second.id, { at: minute(40) }))
  expect(await holdersAt(50)).toEqual([first.driver.id, second.driver.id, undefined])
  expect(await manager.refusal(officeCarApi.custody, input(5))).toBe('403 forbidden')
})
