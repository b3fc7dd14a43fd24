import type { Zone, ZoneKind } from '@hvilina/types'
import { sql } from 'kysely'
import type { Db } from '../database'

/** Makes edits of zones take turns. Readers don't wait. */
export const lockAll = (db: Db): Promise<unknown> => sql`LOCK TABLE zones IN EXCLUSIVE MODE`.execute(db)

export const hasKind = async (db: Db, kind: ZoneKind): Promise<boolean> =>
  Boolean(await db.selectFrom('zones').select('id').where('kind', '=', kind).limit(1).executeTakeFirst())

export const insert = (db: Db, zones: Zone[]): Promise<unknown> => db.insertInto('zones').values(zones).execute()

export const update = (db: Db, { id, ...zone }: Zone): Promise<Zone | undefined> =>
  db.updateTable('zones').set(zone).where('id', '=', id).returningAll().executeTakeFirst()

export const remove = (db: Db, id: string): Promise<Zone | undefined> =>
  db.deleteFrom('zones').where('id', '=', id).returningAll().executeTakeFirst()

export const removeKinds = (db: Db, kinds: ZoneKind[]): Promise<unknown> => db.deleteFrom('zones').where('kind', 'in', kinds).execute()
