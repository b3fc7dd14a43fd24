import type { Writable } from 'node:stream'
import { pipeline } from 'node:stream/promises'
import { wallTime } from '@hvilina/format'
import { MINUTE_MS, vatIn } from '@hvilina/rules'
import type { ExportQuery, Operator } from '@hvilina/types'
import { type Options, stringify } from 'csv-stringify/sync'
import type { Voice } from '../../lang/i18n'
import * as ledgerModel from '../../models/support/ledgerModel'
import receiptNumber from '../../utils/receiptNumber'
import { type Context, inTransaction } from '../context'
import * as AuditService from '../staff/AuditService'

const COLUMNS = [
  'date', 'time', 'operation', 'item', 'amount', 'vat', 'currency', 'paper', 'rental', 'plate', 'driver', 'operator', 'reason',
] as const

type Cells = Record<typeof COLUMNS[number], string | number | null | undefined>

/** A spreadsheet reads UTF-8 only after a byte-order mark. Where decimals take a comma, it expects semicolons between cells. */
const dialectOf = ({ language }: Voice): Options => ({
  columns: COLUMNS,
  delimiter: language === 'en' ? ',' : ';',
  cast: { number: (value) => (language === 'en' ? String(value) : String(value).replace('.', ',')) },
  record_delimiter: 'windows',
  quoted_match: /[\r\n]/,
  escape_formulas: true,
})

/** A batch repeats a few words and minutes, and working one out takes longer than the rest of its line. */
const remembering = <Key, Value>(workOut: (key: Key) => Value): ((key: Key) => Value) => {
  const known = new Map<Key, Value>()
  return (key) => known.get(key) ?? known.set(key, workOut(key)).get(key) as Value
}

const toCells = ({ config: { country } }: Context, voice: Voice, lines: ledgerModel.LedgerLine[]): Cells[] => {
  const say = remembering(voice.say)
  const onTheWall = remembering((minute: number) => wallTime(minute * MINUTE_MS, country.timeZone))
  return lines.map((line) => {
    const { date, time } = onTheWall(Math.floor(line.at.getTime() / MINUTE_MS))
    return {
      date,
      time,
      operation: say(`export.operation.${line.operation}`),
      item: say(`export.item.${line.item}`),
      amount: line.amount / 100,
      vat: line.operation === 'billed' || line.operation === 'credited' ? vatIn(line.amount, line.vatPct ?? 0) / 100 : null,
      currency: line.currency ?? country.currency,
      paper: line.paper && receiptNumber(line.paper),
      rental: line.rentalNumber,
      plate: line.plate,
      driver: line.fullName,
      operator: line.operator,
      reason: line.reason,
    }
  })
}

const csvChunks = async function* (ctx: Context, query: ExportQuery): AsyncGenerator<string> {
  const voice = ctx.voices[query.language]
  const dialect = dialectOf(voice)
  yield stringify([COLUMNS.map((column) => voice.say(`export.column.${column}`))], { ...dialect, bom: true })
  for (const read of [ledgerModel.readMovements, ledgerModel.readPassSales]) {
    let cursor: string | undefined
    do {
      const { items, next } = await read(ctx.db, query, ctx.config.country.timeZone, cursor)
      yield stringify(toCells(ctx, voice, items), dialect)
      cursor = next ?? undefined
    } while (cursor)
  }
}

/** Writes every movement of money in a period, and then its sales of Passes, as fast as the file takes them. */
export const write = async (ctx: Context, operator: Operator, query: ExportQuery, file: Writable): Promise<void> => {
  const voice = ctx.voices[query.language]
  const reason = voice.say('export.reason', { from: voice.plainDate(query.from), to: voice.plainDate(query.to) })
  await inTransaction(ctx, (tx) => AuditService.record(tx, operator, { action: 'payments.export', reason }))
  await pipeline(csvChunks(ctx, query), file).catch((error: NodeJS.ErrnoException) => {
    // An operator may stop a download.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
      throw error
    }
  })
}
