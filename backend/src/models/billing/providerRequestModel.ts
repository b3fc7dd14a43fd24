import { type Selectable, sql } from 'kysely'
import type { BookEntry } from '../../ports'
import type { Db, Tables } from '../database'

export type RequestTable = 'attempts' | 'refunds'

export type RequestRow<Table extends RequestTable> = Selectable<Tables[Table]>

/** Stores the provider's answer. False if someone who asked under the same key has stored it already. */
export const answer = async (db: Db, table: RequestTable, id: string, status: BookEntry['status'], at: Date): Promise<boolean> => {
  const { rows } = await sql`
    UPDATE ${sql.table(table)} SET status = ${status}, answered_at = ${at} WHERE id = ${id} AND status = 'pending' RETURNING id
  `.execute(db)
  return rows.length > 0
}

interface Claim {
  askedBefore: Date
  now: Date
  limit: number
}

/** Takes requests that have long had no answer, and marks them as asked now, so that other instances leave them alone. */
export const claimUnanswered = async <Table extends RequestTable>(
  db: Db,
  table: Table,
  { askedBefore, now, limit }: Claim,
): Promise<RequestRow<Table>[]> => {
  const { rows } = await sql<RequestRow<Table>>`
    WITH due AS (
      SELECT id FROM ${sql.table(table)} WHERE status = 'pending' AND asked_at <= ${askedBefore}
      ORDER BY asked_at LIMIT ${limit} FOR UPDATE SKIP LOCKED
    )
    UPDATE ${sql.table(table)} SET asked_at = ${now} WHERE id IN (SELECT id FROM due) RETURNING *
  `.execute(db)
  return rows
}
