import { LIST_PAGE_SIZE, type Page, type Period } from '@hvilina/types'
import { type Expression, type SelectQueryBuilder, sql, type SqlBool, type StringReference } from 'kysely'
import pg from 'pg'
import AppError from '../utils/AppError'
import { toPage } from '../utils/toPage'

interface ListQuery<Sort> {
  sort: Sort
  order: 'asc' | 'desc'
  cursor?: string
  limit?: number
  /** Few rows match. They are gathered and sorted, where the planner might bet on meeting them early in the order's index. */
  gather?: boolean
}

// PostgreSQL's text can't hold it, so it can't be part of a key.
const SEPARATOR = '\0'
const DATA_EXCEPTION = '22'

/**
 * One page of a list, by keyset, so that the last page costs as little as the first.
 * Each sort names its keys: none may be null, the last must be unique, and a big table needs an index on them.
 */
export const listPage = async <Tables, From extends keyof Tables, Row, Sort extends string>(
  query: SelectQueryBuilder<Tables, From, Row>,
  { sort, order, cursor, limit = LIST_PAGE_SIZE, gather }: ListQuery<Sort>,
  sorts: NoInfer<Record<Sort, (StringReference<Tables, From> | Expression<unknown>)[]>>,
): Promise<Page<Row>> => {
  const keys = sorts[sort].map((key) => (typeof key === 'string' ? sql.ref(key) : key))
  const after = Buffer.from(cursor ?? '', 'base64url').toString().split(SEPARATOR)
  const pastCursor = sql<SqlBool>`(${sql.join(keys)}) ${sql.raw(order === 'asc' ? '>' : '<')} (${sql.join(keys.map((_, at) => after[at] ?? ''))})`
  const sortKeys = gather ? keys.map((key) => sql`greatest(${key})`) : keys

  const rows = await sortKeys.reduce<typeof query>((sorted, key) => sorted.orderBy(key, order), cursor ? query.where(pastCursor) : query)
    .select(sql<string[]>`after_the_sort(${sql.join(keys.map((key) => sql`(${key})::text`))})`.as('keyset'))
    .limit(limit + 1)
    .$castTo<Row & { keyset: string[] }>()
    .execute()
    .catch((error: unknown) => {
      throw cursor && error instanceof pg.DatabaseError && error.code?.startsWith(DATA_EXCEPTION) ? new AppError('unreadable_request') : error
    })

  const { items, next } = toPage(rows, ({ keyset }) => Buffer.from(keyset.join(SEPARATOR)).toString('base64url'), limit)
  return { items: items.map(({ keyset, ...row }) => row as Row), next }
}

/** The rows of a page that was chosen by key alone, from an index, so that no row outside it is read or joined. */
export const fillPage = async <Tables, From extends keyof Tables, Row>(
  { items, next }: Page<{ key: number }>,
  rows: SelectQueryBuilder<Tables, From, Row>,
  keyColumn: StringReference<Tables, From>,
): Promise<Page<Row>> => {
  const [column, keys] = [sql.ref(keyColumn), items.map(({ key }) => key)]
  return { items: await rows.where(sql<SqlBool>`${column} = ANY(${keys})`).orderBy(sql`array_position(${keys}, ${column})`).execute(), next }
}

const startOf = (date: string, timeZone: string): Expression<Date> => sql`${date}::timestamp AT TIME ZONE ${timeZone}`

/** The condition that a timestamp column falls within a period. An open end holds for every row. */
export const withinPeriod = (column: string, { from, to }: Period, timeZone: string): Expression<SqlBool> => sql`
  ${from ? sql`${sql.ref(column)} >= ${startOf(from, timeZone)}` : sql`true`} AND
  ${to ? sql`${sql.ref(column)} < (${to}::date + 1)::timestamp AT TIME ZONE ${timeZone}` : sql`true`}
`

/**
 * A condition that every row of the period meets. Very many rows share the least amount, as free bookings do, and it lets the
 * first page in the order of amount and time begin after those of earlier periods.
 */
export const pastEarlierLeast = (
  table: string,
  amount: string,
  time: string,
  { from, order, cursor }: ListQuery<string> & Period,
  timeZone: string,
): Expression<SqlBool> => (from && order === 'asc' && !cursor
  ? sql`(${sql.ref(amount)}, ${sql.ref(time)}) >= ((SELECT min(${sql.ref(amount)}) FROM ${sql.table(table)}), ${startOf(from, timeZone)})`
  : sql`true`)
