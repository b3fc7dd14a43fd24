import assert from 'node:assert'
import { type Compilable, type CompiledQuery, type Kysely, type PostgresPool, type PostgresPoolClient, type RawBuilder, sql } from 'kysely'
import type pg from 'pg'

// Building a query costs Kysely, and planning it PostgreSQL, more than running it. The queries of the hot paths do each once.

/** Stands for an argument while a query is built. */
class Slot {
  constructor(readonly index: number, readonly field?: string) {}
}

type Fields = Record<string, unknown>

/** It may only pass its arguments, or their fields, into the query: it runs once, and is not given their values. */
type Builder<Tables, Args extends unknown[], Row> = (db: Kysely<Tables>, ...args: Args) => Compilable<Row> | RawBuilder<Row>

type Query<Tables, Args extends unknown[], Result> = (db: Kysely<Tables>, ...args: Args) => Promise<Result>

const statements = new Map<string, pg.QueryConfig>()

const fieldsOf = (arg: unknown): string[] | null => (arg?.constructor === Object ? Object.keys(arg) : null)

const toSlots = (arg: unknown, index: number): unknown => {
  const fields = fieldsOf(arg)
  return fields ? Object.fromEntries(fields.map((field) => [field, new Slot(index, field)])) : new Slot(index)
}

const prepare = <Tables, Args extends unknown[], Row, Result>(
  build: Builder<Tables, Args, Row>,
  pick: (rows: Row[]) => Result,
): Query<Tables, Args, Result> => {
  const queries = new Map<string, CompiledQuery<Row>>()
  return async (db, ...args) => {
    const shape = args.map(fieldsOf).join(';')
    let query = queries.get(shape)
    if (!query) {
      query = build(db, ...args.map(toSlots) as Args).compile(db)
      queries.set(shape, query)
      statements.set(query.sql, statements.get(query.sql) ?? { text: query.sql, name: `hvilina_${statements.size}` })
    }
    const valueOf = ({ index, field }: Slot): unknown => (field === undefined ? args[index] : (args[index] as Fields)[field])
    const parameters = query.parameters.map((parameter) => (parameter instanceof Slot ? valueOf(parameter) : parameter))
    return pick((await db.executeQuery<Row>({ ...query, parameters })).rows)
  }
}

export const prepareRows = <Tables, Args extends unknown[], Row>(build: Builder<Tables, Args, Row>): Query<Tables, Args, Row[]> =>
  prepare(build, (rows) => rows)

export const prepareRow = <Tables, Args extends unknown[], Row>(build: Builder<Tables, Args, Row>): Query<Tables, Args, Row | undefined> =>
  prepare(build, ([row]) => row)

/** For a query that always gives a row. */
export const prepareOne = <Tables, Args extends unknown[], Row>(build: Builder<Tables, Args, Row>): Query<Tables, Args, Row> =>
  prepare(build, ([row]) => row ?? assert.fail('A query gave no row'))

/** For a short list. The subquery hides its length, or PostgreSQL would plan the query anew for every list. */
export const anyOf = (ids: string[]): RawBuilder<string> => sql`ANY((SELECT ${ids}::text[])::text[])`

/** PostgreSQL's answer to a prepared statement whose table has gained a column, as when a newer instance has migrated. */
const OUTDATED_PLAN = '0A000'

/** The pool as Kysely sees it: Kysely names no statements, so the prepared ones get their names here. */
export const withStatementNames = (pool: pg.Pool): PostgresPool => ({
  connect: async () => {
    const client = await pool.connect()
    let isOutdated = false
    const query = (text: string, values: unknown[]): Promise<unknown> =>
      client.query(statements.get(text) ?? text, values).catch((error: pg.DatabaseError) => {
        isOutdated ||= error.code === OUTDATED_PLAN
        throw error
      })
    return { query, release: () => client.release(isOutdated) } as PostgresPoolClient
  },
  end: () => pool.end(),
})
