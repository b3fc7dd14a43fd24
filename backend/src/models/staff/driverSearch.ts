import { parsePhone } from '@hvilina/format'
import { type Expression, sql, type SqlBool } from 'kysely'
import type { Db } from '../database'

const SHORTEST_ENDING = 4
const MOST_LISTED = 500

/** A condition on `users`: a phone however it is typed, its last digits, or the beginnings of a name's words in any order. */
export const matchesDriver = (typed: string, region: string): Expression<SqlBool> => {
  if (/\p{L}/u.test(typed)) {
    // Such as: иван:* & пет:*
    return sql`name_vector @@ (nullif(array_to_string(name_words(${typed}), ':* & '), '') || ':*')::tsquery`
  }
  const digits = (parsePhone(typed, region) ?? typed).match(/\d/g) ?? []
  return digits.length < SHORTEST_ENDING ? sql`false` : sql`reverse(phone) LIKE ${`${digits.reverse().join('')}%`}`
}

/** The limit stands outside the search, or the planner would bet on early matches and read the whole table. */
export const findDriverIds = async (db: Db, typed: string, region: string, limit: number): Promise<string[]> => {
  const drivers = await db
    .with((cte) => cte('found').materialized(), (query) => query.selectFrom('users').select('id').where(matchesDriver(typed, region)))
    .selectFrom('found')
    .select('id')
    .limit(limit)
    .execute()
  return drivers.map(({ id }) => id)
}

/**
 * The condition that a column names a driver with this phone or name. With nothing typed, it holds for every row.
 * A few drivers are listed, so that a list gathers their rows. With many, it fills a page sooner by testing rows in its own order.
 */
export const namesDriver = async (db: Db, column: string, typed: string | undefined, region: string): Promise<Expression<SqlBool>> => {
  if (!typed) {
    return sql`true`
  }
  const ids = await findDriverIds(db, typed, region, MOST_LISTED + 1)
  return ids.length > MOST_LISTED
    ? sql`(SELECT ${matchesDriver(typed, region)} FROM users AS named WHERE named.id = ${sql.ref(column)})`
    : sql`${sql.ref(column)} = ANY(${ids})`
}
