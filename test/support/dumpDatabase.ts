import { sql } from 'kysely'

/** Every row of every table of ours, as JSON text. The local provider keeps its book in another schema. */
export const dumpDatabase = async (db, { except = [] } = {}) => {
  const tables = (await db.introspection.getTables()).filter(({ schema, name }) => schema === 'public' && !except.includes(name))
  const dumps = await Promise.all(tables.map(({ name }) => sql`SELECT * FROM ${sql.table(name)}`.execute(db)))
  return JSON.stringify(dumps.map(({ rows }) => rows))
}
