import type { Insertable } from 'kysely'
import type { Db, Tables } from '../database'

export const insert = (db: Db, notice: Insertable<Tables['notices']>): Promise<unknown> => db.insertInto('notices').values(notice).execute()
