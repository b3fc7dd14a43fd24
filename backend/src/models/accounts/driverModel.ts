import type { ApplicantQuery, DriverQuery, DriverRow, Page } from '@hvilina/types'
import { type NotNull, sql } from 'kysely'
import { debtOf, IN_DEBT } from '../billing/standingModel'
import type { Db } from '../database'
import { listPage } from '../lists'
import { matchesDriver } from '../staff/driverSearch'

const LISTED = ['id', 'fullName', 'phone', 'status', 'bonusBalance', 'createdAt'] as const

export const listApplicants = (db: Db, query: ApplicantQuery): Promise<Page<{ id: string, fullName: string, appliedAt: Date }>> => listPage(
  db.selectFrom('users').select(['id', 'fullName', 'appliedAt']).where('status', '=', 'pending')
    .$narrowType<{ fullName: NotNull, appliedAt: NotNull }>(),
  query,
  { appliedAt: ['appliedAt', 'id'] },
)

export const countApplicants = (db: Db): Promise<{ count: number }> =>
  db.selectFrom('users').select(db.fn.countAll<number>().as('count')).where('status', '=', 'pending').executeTakeFirstOrThrow()

export const list = async (db: Db, query: DriverQuery, region: string): Promise<Page<Omit<DriverRow, 'createdAt'> & { createdAt: Date }>> => {
  const { search, status, debt } = query
  const debtors = db.selectFrom('charges').select('userId').where(IN_DEBT)
  const drivers = db
    // In the order of names the matches stand together, and may come last, so there they are gathered first.
    .with(
      (cte) => (search && query.sort === 'fullName' ? cte('found').materialized() : cte('found')),
      (named) => named.selectFrom('users').select(LISTED).where(search ? matchesDriver(search, region) : sql.lit(true)),
    )
    .selectFrom('found')
    .select(({ ref }) => [...LISTED, debtOf(ref('found.id')).as('debt')])
    .where((eb) => eb.and({ status }))
    .$if(debt === 'open', (found) => found.where('id', 'in', debtors))
  return listPage(drivers, query, { createdAt: ['createdAt', 'id'], fullName: [sql`coalesce(full_name, '')`, 'id'] })
}

export const countTrips = (db: Db, userId: string): Promise<{ count: number }> => db
  .selectFrom('rentals')
  .select(db.fn.countAll<number>().as('count'))
  .where('userId', '=', userId)
  .where('state', '=', 'finished')
  .executeTakeFirstOrThrow()

interface BlockDeed {
  action: string
  at: Date
  operator: string
  reason: string | null
}

/** The last time that an operator blocked or unblocked the driver. */
export const findBlockDeed = (db: Db, userId: string): Promise<BlockDeed | undefined> => db
  .selectFrom('auditLog')
  .innerJoin('operators', 'operators.id', 'auditLog.operatorId')
  .select(['action', 'at', 'operators.name as operator', 'reason'])
  .where('userId', '=', userId)
  .where('action', 'in', ['driver.block', 'driver.unblock'])
  .orderBy('auditLog.id', 'desc')
  .limit(1)
  .executeTakeFirst()
