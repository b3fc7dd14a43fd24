import { createTestOperator } from '@hvilina/dev/seed/operators'
import { startBackend } from '@hvilina/dev/stack/startBackend'
import { createTestDriver, linkTestCard } from '@hvilina/dev/stack/testDrivers'
import { LIMITS } from '@hvilina/rules'
import { CAR_CLASSES } from '@hvilina/types'
import { seedTestCity } from '../../support/testCity'

/** Car parks on a grid in the test city, over a kilometre apart. */
export const SPOTS = [53.89, 53.9, 53.91, 53.92].flatMap((lat) => [27.54, 27.56, 27.58].map((lng) => ({ lat, lng })))

const CARS_PER_DRIVER = 1.5

const carRow = (index) => ({
  id: `car-${index}`,
  telematicsId: `unit-${index}`,
  plate: `${1000 + index} KM-7`,
  plateKey: `${1000 + index}KM7`,
  model: 'Volkswagen Polo',
  class: CAR_CLASSES[index % CAR_CLASSES.length],
  body: 'saloon',
  fullRangeKm: 600,
  updatedAt: new Date(),
  ...SPOTS[index % SPOTS.length],
})

/** Of five drivers, one has a default card that declines and a spare that pays, and one a card whose first answer is always lost. */
const enrol = async (backend, index) => {
  const card = ['declined', 'lost_reply'][index % 5] ?? 'ok'
  const driver = await createTestDriver(backend, { card, bonusBalance: LIMITS.welcomeBonus, phone: `+37544${1_000_000 + index}` })
  if (card === 'declined') {
    await linkTestCard(backend, driver.id, 'ok')
  }
  return { ...driver, card, buysPasses: index % 3 === 0 }
}

/** Makes the database, with the test city and made-up cars, drivers and an operator. */
export const populate = async (options, driverCount) => {
  const backend = await startBackend(options)
  try {
    const cars = Array.from({ length: Math.ceil(driverCount * CARS_PER_DRIVER) }, (_, index) => carRow(index))
    await seedTestCity(backend.ctx.db)
    await backend.ctx.db.insertInto('cars').values(cars).execute()
    const drivers = []
    while (drivers.length < driverCount) {
      drivers.push(await enrol(backend, drivers.length))
    }
    return { cars, drivers, operator: await createTestOperator(backend.ctx, 'admin') }
  } finally {
    await backend.close()
  }
}
