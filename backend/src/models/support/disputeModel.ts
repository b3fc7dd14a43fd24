import type { Country, DisputeQuery, DisputeRow, Page } from '@hvilina/types'
import { type Insertable, sql } from 'kysely'
import type { Db, Tables } from '../database'
import { fillPage, listPage, withinPeriod } from '../lists'
import { driverFilter } from '../staff/driverSearch'
import { renterIn } from './renters'
import type { StoredDispute } from './tables'

export const insert = (db: Db, dispute: Insertable<Tables['disputes']>): Promise<StoredDispute> =>
  db.insertInto('disputes').values(dispute).returningAll().executeTakeFirstOrThrow()

export const find = (db: Db, id: string): Promise<StoredDispute | undefined> =>
  db.selectFrom('disputes').selectAll().where('id', '=', id).executeTakeFirst()

export const listOfRental = (db: Db, rentalId: string): Promise<StoredDispute[]> =>
  db.selectFrom('disputes').selectAll().where('rentalId', '=', rentalId).orderBy('seq', 'desc').execute()

/** The dispute's credit note is the last that its charge got while it was open, with the answer or ahead of it. */
export const resolve = (db: Db, id: string, answer: string, resolvedAt: Date): Promise<unknown> => db
  .updateTable('disputes')
  .set(({ selectFrom }) => ({
    answer,
    resolvedAt,
    creditNote: selectFrom('receipts')
      .select(({ fn }) => fn.max('number').as('number'))
      .where('kind', '=', 'credit')
      .whereRef('receipts.chargeId', '=', 'disputes.chargeId')
      .whereRef('issuedAt', '>=', 'disputes.createdAt'),
  }))
  .where('id', '=', id)
  .execute()

export const countOpen = (db: Db): Promise<{ count: number }> =>
  db.selectFrom('disputes').select(db.fn.countAll<number>().as('count')).where('resolvedAt', 'is', null).executeTakeFirstOrThrow()

export const list = async (db: Db, query: DisputeQuery, { region, timeZone }: Country): Promise<Page<DisputeRow>> => {
  const drivers = await driverFilter(db, query.driver, region)
  const matching = db.selectFrom('disputes')
    .select('seq as key')
    .where('resolvedAt', query.status === 'open' ? 'is' : 'is not', null)
    .where(withinPeriod('createdAt', query, timeZone))
    .where(drivers.namedIn('userId'))
  const rows = db.selectFrom('disputes')
    .innerJoin('rentals', 'rentals.id', 'disputes.rentalId')
    .leftJoin('charges', 'charges.id', 'disputes.chargeId')
    .leftJoin('receipts', 'receipts.number', 'disputes.creditNote')
    .select(['disputes.id', 'about', 'text', 'disputes.createdAt', 'resolvedAt'])
    .select(['disputes.rentalId', 'rentals.number as rentalNumber', renterIn('disputes.userId')])
    .select([sql<number>`coalesce(billed, 0)`.as('billed'), sql<number>`coalesce(receipts.amount, 0)`.as('credited')])
  const page = await listPage(matching, { ...query, gather: drivers.areFew }, { createdAt: ['createdAt', 'seq'] })
  const { items, next } = await fillPage(page, rows, 'disputes.seq')
  return {
    items: items.map((row) => ({ ...row, createdAt: row.createdAt.toISOString(), resolvedAt: row.resolvedAt?.toISOString() ?? null })),
    next,
  }
}
