import { CamelCasePlugin, type PluginTransformResultArgs, type QueryResult, type UnknownRow } from 'kysely'

/** Kysely's plugin renames every key of every row. This one works the names out once a result, and leaves JSON values alone. */
export default class CamelCaseRows extends CamelCasePlugin {
  override async transformResult({ result }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    const columns = Object.keys(result.rows[0] ?? {}).map((column) => ({ column, field: this.camelCase(column) }))
    const blank = { ...Object.fromEntries(columns.map(({ field }) => [field, null])) }
    const rows = result.rows.map((stored) => {
      const row: UnknownRow = { ...blank }
      for (const { column, field } of columns) {
        row[field] = stored[column]
      }
      return row
    })
    return { ...result, rows }
  }
}
