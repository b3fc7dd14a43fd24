import type { Renter } from '@hvilina/types'
import { type AliasedExpression, sql } from 'kysely'

/** Selects the driver whose id stands in a column. */
export const renterIn = (column: string): AliasedExpression<Renter, 'driver'> => sql<Renter>`(
  SELECT json_build_object('id', users.id, 'fullName', full_name, 'phone', phone) FROM users WHERE users.id = ${sql.ref(column)}
)`.as('driver')
