import { type RawBuilder, sql } from 'kysely'

// pg describes and parses each column of each answer anew, so a row of dozens of columns travels faster as one JSON value.

/** A row as JSON has it: by the names of its columns, and with its times as text. */
export type WholeRow<Row> = Record<string, unknown> & { readonly of?: Row }

export const wholeRow = <Row>(table: string): RawBuilder<WholeRow<Row>> => sql`to_json(${sql.table(table)})`

const fieldOf = (column: string): string => column.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase())

/** Reads the rows of one query, which all have the same columns. A column whose name ends in `_at` is a time. */
export const rowReader = <Row>(): (whole: WholeRow<Row>) => Row => {
  let columns: { column: string, field: string, isTime: boolean }[] | undefined
  let blank: Record<string, unknown> | undefined
  return (whole) => {
    columns ??= Object.keys(whole).map((column) => ({ column, field: fieldOf(column), isTime: column.endsWith('_at') }))
    blank ??= { ...Object.fromEntries(columns.map(({ field }) => [field, null])) }
    const row = { ...blank }
    for (const { column, field, isTime } of columns) {
      const value = whole[column]
      row[field] = isTime && value !== null ? new Date(value as string) : value
    }
    return row as Row
  }
}
