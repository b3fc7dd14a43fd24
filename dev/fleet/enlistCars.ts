import type { Db } from '@hvilina/backend/models/database'
import type { Fleet } from './startFleet'

/** A car with this unit is never heard from. */
export const DEAD_UNIT = 'unit-0000'

/** Simulates every stored car that is not simulated yet, from where its last report left it. A new one stands locked, with fuel. */
const enlistCars = async (db: Db, fleet: Fleet): Promise<void> => {
  const cars = await db.selectFrom('cars').select('id').where('telematicsId', '!=', DEAD_UNIT).execute()
  const missing = cars.map(({ id }) => id).filter((id) => !fleet.car(id))
  const rows = missing.length > 0 ? await db.selectFrom('cars').selectAll().where('id', 'in', missing).execute() : []

  for (const { id, telematicsId, fullRangeKm, reportedMs, lat, lng, fuelPct, odometerKm, locked, doorsClosed, ignitionOff } of rows) {
    const stored = { lat, lng, fuelPct, odometerKm: odometerKm ?? 0, locked, doorsClosed, ignitionOff }
    fleet.add({ id, telematicsId, fullRangeKm, readings: reportedMs > 0 ? stored : { ...stored, locked: true, fuelPct: 100 } })
  }
}

export default enlistCars
