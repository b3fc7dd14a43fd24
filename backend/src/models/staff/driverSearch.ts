import { parsePhone } from '@hvilina/format'
import { type Expression, sql, type SqlBool } from 'kysely'

const SHORTEST_ENDING = 4

/** An indexed condition on `users`: a phone however it is typed, its last digits, or the beginnings of a name's words in any order. */
export const matchesDriver = (typed: string, region: string): Expression<SqlBool> => {
  if (/\p{L}/u.test(typed)) {
    // Such as: иван:* & пет:*
    const prefixes = sql`(nullif(array_to_string(name_words(${typed}), ':* & '), '') || ':*')::tsquery`
    // A query of its own: under a LIMIT, the planner would bet on early matches and split every name in the table.
    return sql`users.id = ANY (ARRAY (SELECT id FROM users WHERE array_to_tsvector(name_words(full_name)) @@ ${prefixes}))`
  }
  const digits = (parsePhone(typed, region) ?? typed).match(/\d/g) ?? []
  return digits.length < SHORTEST_ENDING ? sql`false` : sql`reverse(users.phone) LIKE ${`${digits.reverse().join('')}%`}`
}
