import { CAR_FILE_LIMITS } from '@hvilina/types'
import { type CsvError, parse } from 'csv-parse/sync'
import type { Voice } from '../../../lang/i18n'
import AppError from '../../../utils/AppError'
import { type Column, columnOf, isTotal } from './vocabulary'

export interface TableRow {
  /** As a spreadsheet numbers it. */
  row: number
  cells: Partial<Record<Column, string>>
  /** It has more cells than the table has columns, so some of them stand under the wrong heading. */
  shifted: boolean
}

interface Table {
  rows: TableRow[]
  ignoredColumns: string[]
}

const DELIMITERS = [',', ';', '\t', '|']
/** How far down the header may stand, below a title. */
const HEADER_DEPTH = 30
const REQUIRED = ['plate', 'model', 'class', 'telematicsId', 'fullRangeKm'] as const

const headingCount = (cells: string[]): number => cells.filter(columnOf).length

const indexOfMost = (counts: number[]): number => counts.indexOf(Math.max(...counts))

/** The one that cuts some line near the top into the most known headings. */
const delimiterOf = (text: string): string | undefined => {
  const top = text.split(/[\r\n]+/, HEADER_DEPTH)
  return DELIMITERS[indexOfMost(DELIMITERS.map((delimiter) => Math.max(...top.map((line) => headingCount(line.split(delimiter))))))]
}

const recordsOf = (text: string): string[][] => {
  try {
    return parse(text, { delimiter: delimiterOf(text), record_delimiter: ['\r\n', '\n', '\r'], relax_column_count: true, trim: true })
  } catch (error) {
    throw new AppError('broken_csv', { row: Number((error as CsvError).records) + 1 })
  }
}

const columnsOf = (header: string[], { say }: Voice): (Column | undefined)[] => {
  const named = header.map(columnOf)
  const columns = named.includes('model') ? named : named.map((column) => (column === 'make' ? 'model' : column))
  const missing = REQUIRED.filter((column) => !columns.includes(column))
  if (missing.length > 0) {
    const names = missing.map((column) => say('carFile.quoted', { text: say(`carFile.${column}`) })).join(', ')
    throw new AppError(missing.length === REQUIRED.length ? 'no_header' : 'columns_missing', { columns: names })
  }
  const twice = columns.findIndex((column, index) => column && columns.indexOf(column) < index)
  if (twice >= 0) {
    throw new AppError('column_twice', { first: header[columns.indexOf(columns[twice])], second: header[twice] })
  }
  return columns
}

/** Finds the table of cars in CSV text, whatever its delimiter, and whatever title, empty rows, repeated headers and total it has. */
export const readTable = (text: string, voice: Voice): Table => {
  const records = recordsOf(text)
  const headerAt = indexOfMost(records.slice(0, HEADER_DEPTH).map(headingCount))
  const header = records[headerAt] ?? []
  const columns = columnsOf(header, voice)

  const body = records
    .map((record, index) => ({ record, row: index + 1 }))
    .slice(headerAt + 1)
    .filter(({ record }) => record.some((cell, index) => cell.trim() && cell !== header[index]) && !isTotal(record.find(Boolean)))
  if (body.length === 0) {
    throw new AppError('no_cars')
  }
  if (body.length > CAR_FILE_LIMITS.cars) {
    throw new AppError('too_many_cars', { limit: CAR_FILE_LIMITS.cars })
  }

  // A delimiter at the end of every row shifts nothing.
  const width = Math.max(header.length, Math.min(...body.map(({ record }) => record.length)))
  return {
    ignoredColumns: header.filter((heading, index) => heading && !columns[index]),
    rows: body.map(({ record, row }) => ({
      row,
      cells: Object.fromEntries(record.flatMap((cell, index) => (columns[index] ? [[columns[index], cell]] : []))),
      shifted: record.length > width || record.slice(header.length).some(Boolean),
    })),
  }
}
