import type { Help, Place, Tariff } from '@hvilina/types'
import type { Insertable } from 'kysely'
import type { Db, Tables } from '../database'

/** Resolves to nothing unless the tariff was current. */
export const retireTariff = (db: Db, by: Pick<Tariff, 'id'> & Partial<Tariff>, retiredAt: Date): Promise<Tariff | undefined> => db
  .updateTable('tariffs')
  .set({ retiredAt })
  .where((where) => where.and(by))
  .where('retiredAt', 'is', null)
  .returningAll()
  .executeTakeFirst()

/** Resolves to nothing if the class has a current tariff of this kind. */
export const insertTariff = (db: Db, tariff: Insertable<Tables['tariffs']>): Promise<Tariff | undefined> =>
  db.insertInto('tariffs').values(tariff).onConflict((on) => on.doNothing()).returningAll().executeTakeFirst()

export const insertPlace = (db: Db, place: Place): Promise<Place | undefined> =>
  db.insertInto('places').values(place).returningAll().executeTakeFirst()

export const updatePlace = (db: Db, place: Place): Promise<Place | undefined> =>
  db.updateTable('places').set(place).where('id', '=', place.id).returningAll().executeTakeFirst()

export const removePlace = (db: Db, id: string): Promise<Place | undefined> =>
  db.deleteFrom('places').where('id', '=', id).returningAll().executeTakeFirst()

export const findHelpText = (db: Db, topic: keyof Help): Promise<Tables['helpTexts'] | undefined> =>
  db.selectFrom('helpTexts').selectAll().where('topic', '=', topic).executeTakeFirst()

export const saveHelpText = (db: Db, text: Tables['helpTexts']): Promise<unknown> =>
  db.insertInto('helpTexts').values(text).onConflict((on) => on.column('topic').doUpdateSet(text)).execute()
