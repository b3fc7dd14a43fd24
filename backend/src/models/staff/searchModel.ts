import { type Expression, sql, type SqlBool } from 'kysely'
import type { UserRow } from '../accounts/tables'
import type { Db } from '../database'
import { firstDrivers } from './driverSearch'

const HITS = 6

interface RentalHit {
  id: string
  number: number
  bookedAt: Date
}

export const drivers = (db: Db, typed: string, region: string): Promise<Pick<UserRow, 'id' | 'fullName' | 'phone'>[]> => db
  .selectFrom('users')
  .select(['id', 'fullName', 'phone'])
  .where(sql<SqlBool>`id IN ${firstDrivers(typed, region, HITS)}`)
  .orderBy('fullName')
  .execute()

/** Any part of a plate will do: a fleet is small enough to read through. */
export const cars = (db: Db, plateKey: string): Promise<{ id: string, plate: string, model: string }[]> => db
  .selectFrom('cars')
  .select(['id', 'plate', 'model'])
  .where('plateKey', 'like', `%${plateKey}%`)
  .orderBy(sql`strpos(plate_key, ${plateKey})`)
  .orderBy('plateKey')
  .limit(HITS)
  .execute()

const rentals = (db: Db, condition: Expression<SqlBool>): Promise<RentalHit[]> =>
  db.selectFrom('rentals').select(['id', 'number', 'bookedAt']).where(condition).execute()

export const rentalsNumbered = (db: Db, number: number): Promise<RentalHit[]> => rentals(db, sql`number = ${number}`)

export const rentalsWithReceipt = (db: Db, number: number): Promise<RentalHit[]> =>
  rentals(db, sql`id = (SELECT rental_id FROM charges JOIN receipts ON charge_id = charges.id WHERE receipts.number = ${number})`)
