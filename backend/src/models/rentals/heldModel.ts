import type { Updateable } from 'kysely'
import type { Db, Tables } from '../database'
import * as carStatusModel from '../fleet/carStatusModel'
import type { CarRow } from '../fleet/tables'
import { prepareRow } from '../prepared'
import { rowReader, wholeRow } from '../wholeRow'
import * as rentalModel from './rentalModel'
import type { CommandRow, RentalRow } from './tables'

// A round trip to PostgreSQL costs more than the work in it, so a rental and its car are locked in one, and saved in one.

type Changes<Table extends keyof Tables> = Updateable<Tables[Table]>
type Outcome = Pick<CommandRow, 'id' | 'status' | 'reply' | 'refusal' | 'answeredBy' | 'answeredAt'>

const readRental = rowReader<RentalRow>()
const readCar = rowReader<CarRow>()

const selectLocked = prepareRow((db: Db, rentalId: string) => db
  .with('rental', () => rentalModel.locking(db, rentalId))
  .with('car', (locked) => locked.selectFrom('cars').selectAll().where('id', '=', locked.selectFrom('rental').select('carId')).forNoKeyUpdate())
  .selectFrom(['rental', 'car'])
  .select([wholeRow<RentalRow>('rental').as('rental'), wholeRow<CarRow>('car').as('car')]))

/** Locks the driver, the rental and the car, in that order: each is found through the one before. */
export const lock = async (db: Db, rentalId: string): Promise<{ rental: RentalRow, car: CarRow } | undefined> => {
  const locked = await selectLocked(db, rentalId)
  return locked && { rental: readRental(locked.rental), car: readCar(locked.car) }
}

const update = prepareRow((
  db: Db, carId: string, car: Changes<'cars'>, rentalId: string, rental: Changes<'rentals'>, { id = 0, ...outcome }: Partial<Outcome>,
) => {
  let saving: Pick<Db, 'with' | 'updateTable'> = db
  if (rental.state) {
    saving = saving.with('rental', () => db.updateTable('rentals').set(rental).where('id', '=', rentalId)) as typeof saving
  }
  if (outcome.status) {
    saving = saving.with('command', () => db.updateTable('commands').set(outcome).where('id', '=', id)) as typeof saving
  }
  return saving.updateTable('cars').set(car).where('id', '=', carId)
})

const outcomeOf = ({ id, status, reply, refusal, answeredBy, answeredAt }: CommandRow): Outcome =>
  ({ id, status, reply, refusal, answeredBy, answeredAt })

/** The caller has locked the car, and the rental if there is one. */
export const save = (db: Db, car: CarRow, rental: RentalRow | null, command?: CommandRow): Promise<unknown> => update(
  db, car.id, carStatusModel.statusOf(car), rental?.id ?? '', rental ? rentalModel.progressOf(rental) : {}, command ? outcomeOf(command) : {},
)
