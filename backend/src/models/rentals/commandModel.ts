import type { Insertable, Updateable } from 'kysely'
import type { Db, Tables } from '../database'
import { prepareOne, prepareRow } from '../prepared'
import type { CommandRow } from './tables'

/** Undefined if the request id is taken. */
export const insert = prepareRow((db: Db, command: Insertable<Tables['commands']>) =>
  db.insertInto('commands').values(command).onConflict((on) => on.column('requestId').doNothing()).returningAll())

export const update = prepareOne((db: Db, id: number, changes: Updateable<Tables['commands']>) =>
  db.updateTable('commands').set(changes).where('id', '=', id).returningAll())

export const get = prepareOne((db: Db, id: number) => db.selectFrom('commands').selectAll().where('id', '=', id))

export const findByRequest = prepareRow((db: Db, requestId: string) => db
  .selectFrom('commands')
  .innerJoin('cars', 'cars.id', 'commands.carId')
  .selectAll('commands')
  .select('cars.telematicsId')
  .where('requestId', '=', requestId))

export const findLastOpenUnlock = (db: Db, carId: string, fromId: number): Promise<CommandRow | undefined> => db
  .selectFrom('commands')
  .selectAll()
  .where('carId', '=', carId)
  .where('id', '>=', fromId)
  .where('command', '=', 'unlock')
  .where('reply', 'is', null)
  .orderBy('id', 'desc')
  .executeTakeFirst()

export const isSuperseded = async (db: Db, { id, carId }: CommandRow): Promise<boolean> => Boolean(await db
  .selectFrom('commands')
  .select('id')
  .where('carId', '=', carId)
  .where('id', '>', id)
  .where('status', '=', 'confirmed')
  .limit(1)
  .executeTakeFirst())

export const listOverdue = (db: Db): Promise<CommandRow[]> =>
  db.selectFrom('commands').selectAll().where('status', '=', 'sent').where('givesUpAt', '<=', new Date()).execute()

export const removeOlder = (db: Db, before: Date): Promise<unknown> => db.deleteFrom('commands').where('createdAt', '<', before).execute()
