import type { Insertable } from 'kysely'
import type { Db, Tables } from '../database'

export const insert = (db: Db, refund: Insertable<Tables['refunds']>): Promise<unknown> => db.insertInto('refunds').values(refund).execute()
