import { parsePhone } from '@hvilina/format'
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely'
import type { Db } from '../database'

const SHORTEST_ENDING = 4
const MOST_LISTED = 500
const MOST_HASHED = 5000

const isName = (typed: string): boolean => /\p{L}/u.test(typed)

/** Such as: иван:* & пет:* */
const nameQuery = (typed: string): Expression<unknown> => sql`(nullif(array_to_string(name_words(${typed}), ':* & '), '') || ':*')::tsquery`

/** A condition on `users`: a phone however it is typed, its last digits, or the beginnings of a name's words in any order. */
export const matchesDriver = (typed: string, region: string): Expression<SqlBool> => {
  if (isName(typed)) {
    return sql`name_vector @@ ${nameQuery(typed)}`
  }
  const digits = (parsePhone(typed, region) ?? typed).match(/\d/g) ?? []
  return digits.length < SHORTEST_ENDING ? sql`false` : sql`reverse(phone) LIKE ${`${digits.reverse().join('')}%`}`
}

/** The same drivers as a subquery. In the order of names, it reads only as many namesakes as are asked for. */
export const foundDrivers = (typed: string, region: string): RawBuilder<{ userId: string, sortName: string }> => (isName(typed)
  ? sql`(
    SELECT user_id, full_name AS sort_name FROM name_beginnings
    WHERE beginning = longest_word(${typed}) AND (cardinality(name_words(${typed})) = 1 OR name_vector @@ (SELECT ${nameQuery(typed)}))
  )`
  // No index has the order of concat(), so the planner can't bet on early matches and read through all names.
  : sql`(SELECT id AS user_id, concat(full_name) AS sort_name FROM users WHERE ${matchesDriver(typed, region)})`)

/** The ids of the first of them by name, as a subquery. */
export const firstDrivers = (typed: string, region: string, limit: number): RawBuilder<string> =>
  sql`(SELECT user_id FROM ${foundDrivers(typed, region)} AS found ORDER BY sort_name, user_id LIMIT ${limit})`

interface DriverFilter {
  /** A list gathers the rows of a few drivers. With more, it fills a page sooner by testing rows in its own order. */
  areFew: boolean
  /** The condition that a column names one of the drivers. */
  namedIn: (column: string) => Expression<SqlBool>
}

/** Chooses how a list keeps to the drivers with this phone or name, if any is typed. Every way gives the same rows. */
export const driverFilter = async (db: Db, typed: string | undefined, region: string): Promise<DriverFilter> => {
  if (!typed) {
    return { areFew: false, namedIn: () => sql`true` }
  }
  const ids = sql`(SELECT user_id FROM ${foundDrivers(typed, region)} AS found)`
  const { count, listed } = await db.selectFrom(firstDrivers(typed, region, MOST_HASHED + 1).as('first'))
    .select([sql<number>`count(*)`.as('count'), sql<string | null>`CASE WHEN count(*) <= ${MOST_LISTED} THEN ARRAY${ids}::text END`.as('listed')])
    .executeTakeFirstOrThrow()
  if (listed) {
    return { areFew: true, namedIn: (column) => sql`${sql.ref(column)} = ANY(${listed})` }
  }
  if (count <= MOST_HASHED) {
    // IS TRUE keeps this a look-up in a hash, which the planner would otherwise turn into a join.
    return { areFew: false, namedIn: (column) => sql`(${sql.ref(column)} IN ${ids}) IS TRUE` }
  }
  // So many match that a page takes few tests: reading each row's own driver is less work than hashing them all.
  return { areFew: false, namedIn: (column) => sql`(SELECT ${matchesDriver(typed, region)} FROM users AS named WHERE named.id = ${sql.ref(column)})` }
}
