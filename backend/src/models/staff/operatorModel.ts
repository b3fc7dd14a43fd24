import { type Insertable, sql, type Updateable } from 'kysely'
import type { Db, Tables } from '../database'
import type { OperatorRow } from './tables'

export type Changes = Updateable<Tables['operators']>

export const list = (db: Db): Promise<OperatorRow[]> => db.selectFrom('operators').selectAll().orderBy('disabled').orderBy('name').execute()

export const find = (db: Db, by: { email: string } | { invitationHash: string }): Promise<OperatorRow | undefined> =>
  db.selectFrom('operators').selectAll().where((where) => where.and(by)).executeTakeFirst()

/** Resolves to nothing if the email is taken. */
export const insert = (db: Db, operator: Insertable<Tables['operators']>): Promise<OperatorRow | undefined> =>
  db.insertInto('operators').values(operator).onConflict((on) => on.column('email').doNothing()).returningAll().executeTakeFirst()

export const update = (
  db: Db,
  by: { id: string } | { email: string } | { invitationHash: string },
  changes: Changes,
): Promise<OperatorRow | undefined> =>
  db.updateTable('operators').set(changes).where((where) => where.and(by)).returningAll().executeTakeFirst()

/** False if a code of this step or a later one has been accepted, or the operator was reset meanwhile. */
export const spendTotpStep = async (db: Db, { id, totpSealed }: OperatorRow, totpStep: number): Promise<boolean> => {
  const { numUpdatedRows } = await db.updateTable('operators')
    .set({ totpStep })
    .where((where) => where.and({ id, totpSealed }))
    .where('totpStep', '<', totpStep)
    .executeTakeFirstOrThrow()
  return numUpdatedRows > 0
}

/** Makes changes of the staff take turns, until the transaction ends. */
export const lockStaff = (db: Db): Promise<unknown> => sql`SELECT pg_advisory_xact_lock(hashtext('staff'))`.execute(db)
