import type { Tables } from '@hvilina/backend/models/database'
import type { CarRow } from '@hvilina/backend/models/fleet/tables'
import type { Context } from '@hvilina/backend/services/context'
import * as CarCareService from '@hvilina/backend/services/upkeep/CarCareService'
import newId from '@hvilina/backend/utils/newId'
import { DAY_MS, MINUTE_MS } from '@hvilina/rules'
import type { Updateable } from 'kysely'
import { isNearTestDriver } from '../../city/landmarks'
import { DEAD_UNIT } from '../../fleet/enlistCars'
import type { Random } from '../../random'
import { TEST_OPERATORS } from '../../testLogins'
import { HISTORY_DAYS } from './timetable'

const MARKS = [
  'Scratch on the rear bumper', 'Chip in the windscreen', 'Scuffed front right wheel', 'Small dent in the driver\'s door',
  'Scratch on the left mirror', 'Stone chips on the bonnet',
]

const SERVICE_JOBS = ['Oil change', 'New tyres', 'Valeting', 'Brake pads', 'Yearly inspection', 'Windscreen repair', 'Bumper paint']

const addDamage = async ({ db, clock }: Context, cars: CarRow[], random: Random): Promise<unknown> => {
  const known = cars.filter((car) => random.chance(isNearTestDriver(car) ? 0.8 : 0.3)).flatMap(({ id: carId }) => {
    const createdAt = new Date(clock.now().getTime() - random.between(1, HISTORY_DAYS) * DAY_MS)
    return random.shuffled(MARKS).slice(0, random.whole(1, 2)).map((note) => ({ carId, note, createdAt, source: 'staff', status: 'known' } as const))
  })
  const inspections = await db.selectFrom('inspections').innerJoin('rentals', 'rentals.id', 'rentalId')
    .select(['carId', 'rentalId', 'createdAt']).where('noNewDamage', '=', false).execute()
  const reported = inspections.map((inspection) => ({ ...inspection, source: 'inspection', status: 'reported' } as const))
  return db.insertInto('damage').values([...known, ...reported].map((mark) => ({ ...mark, id: newId(), changedAt: mark.createdAt }))).execute()
}

/** The simulated cars start from these rows. */
const addFaults = ({ db, clock }: Context, cars: CarRow[]): Promise<unknown> => {
  const reportedMs = clock.now().getTime() - 22 * MINUTE_MS
  const faults: Updateable<Tables['cars']>[] = [
    { telematicsId: DEAD_UNIT, reportedMs, silent: true, state: 'service', serviceReason: 'silent' },
    { locked: false, state: 'service', serviceReason: 'unlocked' },
    { fuelPct: 8 },
    { fuelPct: 6 },
  ]
  const faulty = cars.slice(-faults.length)
  return Promise.all(faulty.map(({ id }, index) => db.updateTable('cars').set({ ...faults[index] }).where('id', '=', id).execute()))
}

const sendToService = (ctx: Context, cars: CarRow[]): Promise<unknown> => Promise.all(cars.slice(0, SERVICE_JOBS.length)
  .map(({ id }, index) => CarCareService.hold(ctx, TEST_OPERATORS.fleet, id, { hold: 'staff', reason: String(SERVICE_JOBS[index]) })))

/** Marks on the bodywork, a few cars at the workshop, and a few that need attention. */
const addWear = (ctx: Context, cars: CarRow[], random: Random): Promise<unknown> => {
  const remote = cars.filter((car) => !isNearTestDriver(car))
  return Promise.all([addDamage(ctx, cars, random), sendToService(ctx, remote), addFaults(ctx, remote)])
}

export default addWear
