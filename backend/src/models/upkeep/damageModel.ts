import type { DamageStatus } from '@hvilina/types'
import { type SelectQueryBuilder, sql } from 'kysely'
import type { Db, Tables } from '../database'
import type { DamageRow } from './tables'

export type DamageEntry = DamageRow & { rentalNumber: number | null, driverNote: string | null, photoId: string | null }

const entries = (db: Db): SelectQueryBuilder<Pick<Tables, 'damage'>, 'damage', DamageEntry> => db.selectFrom('damage')
  .leftJoin('rentals', 'rentals.id', 'damage.rentalId')
  .leftJoin('inspections', 'inspections.rentalId', 'damage.rentalId')
  .selectAll('damage')
  .select([
    'rentals.number as rentalNumber',
    sql<string | null>`CASE source WHEN 'problem' THEN problem ->> 'note' ELSE damage_note END`.as('driverNote'),
    sql<string | null>`CASE source WHEN 'problem' THEN problem ->> 'photoId' ELSE damage_photo_id END`.as('photoId'),
  ])

export const find = (db: Db, id: string): Promise<DamageEntry | undefined> => entries(db).where('damage.id', '=', id).executeTakeFirst()

/** What waits for a decision, then what is on the car, then its past; the newest first within each. */
export const listOfCar = (db: Db, carId: string): Promise<DamageEntry[]> => entries(db)
  .where('damage.carId', '=', carId)
  .orderBy(sql`array_position(ARRAY['reported', 'known'], status)`)
  .orderBy('damage.createdAt', 'desc')
  .execute()

export const findCarOfRental = (db: Db, rentalId: string, userId: string): Promise<{ carId: string } | undefined> =>
  db.selectFrom('rentals').select('carId').where('id', '=', rentalId).where('userId', '=', userId).executeTakeFirst()

export const insert = (db: Db, damage: DamageRow): Promise<unknown> =>
  db.insertInto('damage').values(damage).onConflict((conflict) => conflict.columns(['rentalId', 'source']).doNothing()).execute()

type DamageChange = Pick<DamageRow, 'status' | 'changedAt'> & { note?: string }

/** Undefined unless the entry still has one of the statuses in `from`. */
export const move = (db: Db, id: string, from: DamageStatus[], change: DamageChange): Promise<DamageRow | undefined> =>
  db.updateTable('damage').set(change).where('id', '=', id).where('status', 'in', from).returningAll().executeTakeFirst()
