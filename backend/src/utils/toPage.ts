import type { Page } from '@hvilina/types'

export const PAGE_SIZE = 20

/** Makes a page from a query for `size + 1` rows: the extra row only shows that more follow. */
export const toPage = <Row>(rows: Row[], cursorOf: (row: Row) => string | number, size: number = PAGE_SIZE): Page<Row> => {
  const last = rows.length > size ? rows[size - 1] : undefined
  return { items: rows.slice(0, size), next: last ? String(cursorOf(last)) : null }
}
