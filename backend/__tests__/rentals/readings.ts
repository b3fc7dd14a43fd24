import { PLACES } from '@hvilina/test/support/testCity'

export const northOf = (metres, { lat, lng } = PLACES.centre) => ({ lat: lat + metres / 111_195.08, lng })

/** As in `free` or `service unlocked`. */
export const carState = async (world, car) => {
  const { state, serviceReason } = await world.db.selectFrom('cars').selectAll().where('id', '=', car.id).executeTakeFirst()
  return [state, serviceReason].join(' ').trim()
}

export const noticeKinds = async (world, { driver }) =>
  (await world.db.selectFrom('notices').select('kind').where('userId', '=', driver.id).orderBy('id').execute()).map(({ kind }) => kind)

export const openAlerts = async (world, { car }) => {
  const alerts = await world.db.selectFrom('alerts').select('kind').where('carId', '=', car.id).where('closedAt', 'is', null).execute()
  return alerts.map(({ kind }) => kind)
}
