import type { Db } from '../database'
import type { UserRow } from './tables'

/** Whatever changes a driver's rentals, money or account takes this lock first; then the rental's, then the car's. */
export const lock = (db: Db, id: string): Promise<UserRow | undefined> =>
  db.selectFrom('users').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst()
