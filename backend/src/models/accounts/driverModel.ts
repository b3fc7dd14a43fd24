import type { ApplicantQuery, DriverQuery, DriverRow, Page } from '@hvilina/types'
import { type NotNull, sql } from 'kysely'
import type { Db } from '../database'
import { listPage } from '../lists'
import { foundDrivers, matchesDriver } from '../staff/driverSearch'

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
  const drivers = db.selectFrom('users')
    .select(['id', 'fullName', 'phone', 'status', 'bonusBalance', 'createdAt', 'debt'])
    .where((eb) => eb.and({ status }))
    .$if(debt === 'open', (all) => all.where('debt', '>', 0))
  if (search && query.sort === 'fullName') {
    const found = drivers.innerJoin(foundDrivers(search, region).as('found'), (join) => join.onRef('userId', '=', 'id'))
    return listPage(found, { ...query, sort: query.sort }, { fullName: ['sortName', 'userId'] })
  }
  const matching = search ? drivers.where(matchesDriver(search, region)) : drivers
  return listPage(matching, query, { createdAt: ['createdAt', 'id'], fullName: [sql`coalesce(full_name, '')`, 'id'] })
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
