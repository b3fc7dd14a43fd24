import type { MovementKind } from '@hvilina/types'
import { type Insertable, sql, type Updateable } from 'kysely'
import type { Db, Tables } from '../database'
import type { ChargeRow, Sums } from './tables'

const KIND_OF: Record<keyof Sums, MovementKind> = {
  billed: 'billed',
  credited: 'credited',
  bonusSpent: 'bonus_spent',
  bonusReturned: 'bonus_returned',
  captured: 'captured',
  refunded: 'refunded',
  writtenOff: 'written_off',
}

/** A charge whose driver still has an account. Only such a charge ever changes, and only under that driver's lock. */
export type DriverCharge = ChargeRow & { userId: string }

export type NewCharge = Pick<Insertable<Tables['charges']>, 'id' | 'kind' | 'rentalId' | 'earnsLoyalty' | 'createdAt'> & { userId: string }

export const insert = (db: Db, charge: NewCharge): Promise<unknown> => db.insertInto('charges').values(charge).execute()

type Posting = Omit<Insertable<Tables['movements']>, 'kind' | 'amount'>

/** The only way in which a charge's sums change: each amount that is not zero becomes a movement. */
export const post = async (db: Db, posting: Posting, amounts: Partial<Sums>): Promise<DriverCharge> => {
  const changes = Object.entries(amounts) as [keyof Sums, number][]
  const movements = changes.filter(([, amount]) => amount !== 0).map(([sum, amount]) => ({ ...posting, kind: KIND_OF[sum], amount }))
  if (movements.length > 0) {
    await db.insertInto('movements').values(movements).execute()
  }
  return db.updateTable('charges')
    .set(Object.fromEntries(changes.map(([sum, amount]) => [sum, sql`${sql.ref(sum)} + ${amount}`])))
    .where('id', '=', posting.chargeId)
    .returningAll()
    .$castTo<DriverCharge>()
    .executeTakeFirstOrThrow()
}

type Progress = Pick<Updateable<Tables['charges']>, 'round' | 'declined' | 'debtSince' | 'retryAt'>

export const update = (db: Db, id: string, progress: Progress): Promise<DriverCharge> =>
  db.updateTable('charges').set(progress).where('id', '=', id).returningAll().$castTo<DriverCharge>().executeTakeFirstOrThrow()

export const find = (db: Db, id: string): Promise<ChargeRow | undefined> =>
  db.selectFrom('charges').selectAll().where('id', '=', id).executeTakeFirst()

export const findOfTrip = (db: Db, rentalId: string): Promise<ChargeRow | undefined> =>
  db.selectFrom('charges').selectAll().where('rentalId', '=', rentalId).where('kind', '=', 'trip').executeTakeFirst()

/** Takes the lock of the charge's driver, and then reads the charge. Undefined if there is no such charge, or no driver any more. */
export const lock = async (db: Db, id: string): Promise<DriverCharge | undefined> => {
  const driver = await db.selectFrom('users')
    .select('id')
    .where('id', '=', db.selectFrom('charges').select('userId').where('id', '=', id))
    .forNoKeyUpdate()
    .executeTakeFirst()
  return driver && await find(db, id) as DriverCharge
}

export const listUnpaid = (db: Db, userId: string): Promise<DriverCharge[]> => db
  .selectFrom('charges')
  .selectAll()
  .where('userId', '=', userId)
  .where('status', '<>', 'paid')
  .orderBy('seq')
  .$castTo<DriverCharge>()
  .execute()

export const listDueRetries = (db: Db, now: Date, limit: number): Promise<{ id: string }[]> =>
  db.selectFrom('charges').select('id').where('status', '=', 'debt').where('retryAt', '<=', now).orderBy('retryAt').limit(limit).execute()
