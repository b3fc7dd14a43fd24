import type { Renter } from '@hvilina/types'
import { type AliasedExpression, type Expression, sql, type SqlBool } from 'kysely'
import { matchesDriver } from '../staff/driverSearch'

/** Selects the driver whose id stands in a column. */
export const renterIn = (column: string): AliasedExpression<Renter, 'driver'> => sql<Renter>`(
  SELECT json_build_object('id', users.id, 'fullName', full_name, 'phone', phone) FROM users WHERE users.id = ${sql.ref(column)}
)`.as('driver')

/** The condition that a column names a driver with this phone or name. With nothing typed, it holds for every row. */
export const renterMatches = (column: string, typed: string | undefined, region: string): Expression<SqlBool> =>
  (typed ? sql`${sql.ref(column)} IN (SELECT id FROM users WHERE ${matchesDriver(typed, region)})` : sql`true`)
