import { sql } from 'kysely'

/** Every row of every table, as JSON text. */
export const dumpDatabase = async (db) => {
  const tables = await db.introspection.getTables()
  const dumps = await Promise.all(tables.map(({ name }) => sql`SELECT * FROM ${sql.table(name)}`.execute(db)))
  return JSON.stringify(dumps.map(({ rows }) => rows))
}
