import type { Renter, StoredInspection } from '@hvilina/types'
import type { SelectQueryBuilder } from 'kysely'
import type { Db, Tables } from '../database'
import type { RentalRow } from '../rentals/tables'
import { renterIn } from './renters'

/** What staff are shown of a rental, and its driver is not. */
export const findPrivate = (db: Db, id: string): Promise<Pick<RentalRow, 'problem'> & { driver: Renter }> =>
  db.selectFrom('rentals').select(['problem', renterIn('rentals.userId')]).where('id', '=', id).executeTakeFirstOrThrow()

type Inspections = SelectQueryBuilder<Tables, 'inspections' | 'rentals', object>

const inspections = (db: Db): Inspections => db.selectFrom('inspections').innerJoin('rentals', 'rentals.id', 'inspections.rentalId')

const firstOf = async (query: Inspections): Promise<StoredInspection | null> => {
  const row = await query
    .select(['rentalId', 'number as rentalNumber', 'photoIds', 'noNewDamage', 'damageNote', 'damagePhotoId', 'createdAt'])
    .limit(1)
    .executeTakeFirst()
  return row ? { ...row, createdAt: row.createdAt.toISOString() } : null
}

export const findInspection = (db: Db, rentalId: string): Promise<StoredInspection | null> =>
  firstOf(inspections(db).where('rentalId', '=', rentalId))

export const findInspectionBefore = (db: Db, rental: Pick<RentalRow, 'carId' | 'number' | 'bookedAt'>): Promise<StoredInspection | null> =>
  firstOf(inspections(db)
    .where('carId', '=', rental.carId)
    .where('endedAt', '<=', rental.bookedAt)
    .where('number', '<', rental.number)
    .orderBy('endedAt', 'desc'))
