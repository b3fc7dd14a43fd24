import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely'
import type { Db, Tables } from './database'

export const EXPIRY_BATCH = 2000

interface Expiry<Table extends keyof Tables> {
  table: Table
  /** A row has expired once the time in this column lies before `before`. */
  column: keyof Tables[Table] & string
  before: Date
  only?: Expression<SqlBool>
}

/**
 * Runs a DELETE or an UPDATE on the expired rows, oldest first. Each batch commits by itself, so a backlog of any length holds
 * few locks, and briefly. A row that someone else has locked is left to them or to the next sweep.
 */
export const changeExpired = async <Table extends keyof Tables>(
  db: Db,
  change: RawBuilder<unknown>,
  { table, column, before, only = sql`true` }: Expiry<Table>,
): Promise<void> => {
  const time = sql.ref(column)
  // Each batch begins where the last ended, or it would pass the dead index entries of all earlier ones.
  let reached: string | null | undefined = '-infinity'
  while (reached) {
    const { rows }: { rows: { reached: string | null }[] } = await sql<{ reached: string | null }>`
      WITH changed AS (
        ${change} WHERE ctid = ANY(ARRAY(
          SELECT ctid FROM ${sql.table(table)} WHERE ${time} >= ${reached} AND ${time} < ${before} AND ${only}
          ORDER BY ${time} LIMIT ${EXPIRY_BATCH} FOR UPDATE SKIP LOCKED
        ))
        RETURNING ${time}
      )
      SELECT max(${time})::text AS reached FROM changed
    `.execute(db)
    reached = rows[0]?.reached
  }
}

export const deleteExpired = <Table extends keyof Tables>(db: Db, expiry: Expiry<Table>): Promise<void> =>
  changeExpired(db, sql`DELETE FROM ${sql.table(expiry.table)}`, expiry)
