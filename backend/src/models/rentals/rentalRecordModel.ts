import type { Insertable } from 'kysely'
import type { Db, Tables } from '../database'

// What a driver leaves on record beside a rental.

export const insertInspection = (db: Db, inspection: Insertable<Tables['inspections']>): Promise<unknown> =>
  db.insertInto('inspections').values(inspection).execute()

export const findInspection = (db: Db, rentalId: string): Promise<Tables['inspections'] | undefined> =>
  db.selectFrom('inspections').selectAll().where('rentalId', '=', rentalId).executeTakeFirst()

export const saveRating = (db: Db, rating: Tables['ratings']): Promise<unknown> =>
  db.insertInto('ratings').values(rating).onConflict((on) => on.column('rentalId').doUpdateSet(rating)).execute()

export const insertFuelCardView = (db: Db, view: Tables['fuelCardViews']): Promise<unknown> =>
  db.insertInto('fuelCardViews').values(view).execute()
