import { sql } from 'kysely'
import type { BookEntry } from '../../ports'
import type { Db } from '../database'
import type { RentalRow } from '../rentals/tables'
import { BOOK_TABLES } from './invariants'

// All of this needs a transaction.

const BATCH_ROWS = 1000

/** Reads a query through a cursor, so that memory stays flat however many rows it has. */
export const forEachRow = async <Row>(db: Db, query: string, visit: (row: Row) => void): Promise<void> => {
  // PostgreSQL plans a cursor for its first rows unless it is told that all will be read. In its usual 4 MB, sums spill to disk.
  await sql.raw(`SET LOCAL cursor_tuple_fraction = 1; SET LOCAL work_mem = '64MB'; DECLARE reconciled NO SCROLL CURSOR FOR ${query}`).execute(db)
  let rows: Row[]
  do {
    ({ rows } = await sql.raw<Row>(`FETCH ${BATCH_ROWS} FROM reconciled`).execute(db))
    rows.forEach(visit)
  } while (rows.length === BATCH_ROWS)
  await sql`CLOSE reconciled`.execute(db)
}

type PricedRental = Pick<RentalRow, 'id' | 'terms' | 'events' | 'passMinutes' | 'costTotal'>

export const forEachClosedRental = (db: Db, visit: (rental: PricedRental) => void): Promise<void> =>
  forEachRow(db, 'SELECT id, terms, events, pass_minutes, cost_total FROM rentals WHERE ended_at IS NOT NULL', visit)

/** Copies the provider's book into a temporary table, and resolves to its length. */
export const loadBook = async (db: Db, pages: AsyncIterable<BookEntry[]>): Promise<number> => {
  await sql.raw(BOOK_TABLES).execute(db)
  let length = 0
  for await (const page of pages) {
    await sql`INSERT INTO provider_book SELECT * FROM json_populate_recordset(NULL::provider_book, ${JSON.stringify(page)})`.execute(db)
    length += page.length
  }
  await sql`ANALYZE answered, provider_book`.execute(db)
  return length
}
