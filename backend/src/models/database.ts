import { Kysely, Migrator, PostgresDialect, sql } from 'kysely'
import pg from 'pg'
import migrations from '../migrations'
import type { Logger } from '../utils/logger'
import type { AccountTables } from './accounts/tables'
import type { BillingTables } from './billing/tables'
import CamelCaseRows from './CamelCaseRows'
import type { FleetTables } from './fleet/tables'
import { withStatementNames } from './prepared'
import type { RadarTables } from './radar/tables'
import type { RentalTables } from './rentals/tables'
import type { StaffTables } from './staff/tables'
import type { SupportTables } from './support/tables'
import type { UpkeepTables } from './upkeep/tables'

export type Tables = AccountTables & StaffTables & FleetTables & RentalTables & BillingTables & UpkeepTables & SupportTables & RadarTables

/** The pool, or one transaction. Names are camelCase here and snake_case in PostgreSQL. */
export type Db = Kysely<Tables>

// pg would read a date as local midnight, and counts and sums as text.
const types = new pg.TypeOverrides()
types.setTypeParser(pg.types.builtins.DATE, String)
types.setTypeParser(pg.types.builtins.INT8, Number)
types.setTypeParser(pg.types.builtins.NUMERIC, Number)

// A host that dies closes no socket. PostgreSQL would keep its sessions, and the drivers' locks in them, for two hours.
const NOTICE_DEAD_HOSTS = 'SET tcp_keepalives_idle = 10; SET tcp_keepalives_interval = 5; SET tcp_keepalives_count = 3; SET tcp_user_timeout = 30000'

export const createPool = (connectionString: string, max: number, log: Logger): pg.Pool => {
  const pool = new pg.Pool({
    connectionString, max, types, connectionTimeoutMillis: 10_000, keepAlive: true, onConnect: (client) => client.query(NOTICE_DEAD_HOSTS),
  })
  // A cut connection fails its own query. With no listener, it would end the process too.
  pool.on('connect', (client) => client.on('error', (error) => log.warn('A database connection failed', { error })))
  pool.on('error', () => {})
  return pool
}

export const createDb = (pool: pg.Pool): Db => new Kysely<Tables>({
  dialect: new PostgresDialect({ pool: withStatementNames(pool) }),
  plugins: [new CamelCaseRows()],
})

/** Kysely holds a lock meanwhile, so instances may start together. */
export const migrate = async (db: Db): Promise<void> => {
  const steps = Object.entries(migrations).map(([name, script]) => [name, { up: (trx: Db) => sql.raw(script).execute(trx) }])
  const provider = { getMigrations: async () => Object.fromEntries(steps) }
  const { error } = await new Migrator({ db, provider, migrationTableSchema: 'public' }).migrateToLatest()
  if (error) {
    throw error
  }
}

export const ping = (db: Db): Promise<unknown> => sql`SELECT 1`.execute(db)

/** Whether a query failed on the named constraint or unique index. */
export const violates = (error: unknown, constraint: string): boolean =>
  error instanceof pg.DatabaseError && error.constraint === constraint
