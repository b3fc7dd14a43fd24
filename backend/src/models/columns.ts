import type { ColumnType } from 'kysely'

/** A jsonb array: pg would send a JavaScript array as a PostgreSQL one, so it is written as JSON text. */
export type JsonArray<Item, Insert = string> = ColumnType<Item[], Insert, string>
