import { formatPlate } from '@hvilina/format'
import { type CarPapers, carPapersSchema, FULL_RANGE_KM } from '@hvilina/types'
import type { z } from 'zod'
import type { Voice } from '../../../lang/i18n'
import type { TableRow } from './readTable'
import { bodyOf, classOf, type Column } from './vocabulary'

const filedPapersSchema = carPapersSchema.partial({ body: true })
export type FiledPapers = z.infer<typeof filedPapersSchema>

/** How people and formulas write "nothing here". */
const BLANK = /^(\p{Pd}+|n\/?a|nan|null|none|нет|н\/д|#.+[!?]|#n\/a|#н\/д)$/iu
/** `="0042"` and `'0042` are how a spreadsheet is made to keep digits as text. */
const KEPT_AS_TEXT = /^="(.*)"$|^'(.*)$/
/** What a spreadsheet makes of a long number, losing its last digits. */
const EXPONENT = /^\d([.,]\d+)?E\+\d+$/i
/** A whole number in a column that is formatted with decimals. */
const ZERO_DECIMALS = /^(\d+)[.,]00?$/

const tidy = (cell = ''): string => cell.normalize().replace(/\p{Cf}/gu, '').replace(/\s+/g, ' ').trim()
  .replace(KEPT_AS_TEXT, '$1$2').replace(ZERO_DECIMALS, '$1').replace(BLANK, '')

/** No car goes 1.2 km on a tank, so `1,200` and `1.200` can only be thousands, and any other comma or point is a decimal one. */
const kilometresOf = (text: string): number => {
  const digits = text.replace(/ ?(km|км)\.?$/i, '').replace(/^(\d)[ ,.'’](?=\d{3}(\D|$))/, '$1').replace(',', '.')
  return /^\d+(\.\d+)?$/.test(digits) ? Math.round(Number(digits)) : NaN
}

const fullModel = (make: string, model: string): string =>
  (model && !model.toLowerCase().startsWith(make.toLowerCase()) ? `${make} ${model}` : model)

const faultOf = (column: keyof CarPapers, value: string, { say }: Voice): string => {
  if (!value) {
    return say('carFile.fault.empty', { column: say(`carFile.${column}`) })
  }
  return say(`carFile.fault.${EXPONENT.test(value) ? 'exponent' : column}`, { value, ...FULL_RANGE_KM })
}

/** One row as a car's papers, or what is wrong with it. */
export const readPapers = ({ cells, shifted }: TableRow, voice: Voice): { papers?: FiledPapers, faults: string[] } => {
  if (shifted) {
    return { faults: [voice.say('carFile.fault.shifted')] }
  }
  const cell = (column: Column): string => tidy(cells[column])
  const { data, error } = filedPapersSchema.safeParse({
    plate: cell('plate'),
    model: fullModel(cell('make'), cell('model')),
    class: classOf(cell('class')),
    body: bodyOf(cell('body')) ?? (cell('body') || undefined),
    telematicsId: cell('telematicsId'),
    fullRangeKm: kilometresOf(cell('fullRangeKm')),
    fuelPin: cell('fuelPin') || undefined,
  })
  const faulty = new Set(error?.issues.map(({ path }) => path[0] as keyof CarPapers))
  return {
    papers: data && { ...data, plate: formatPlate(data.plate) },
    faults: [...faulty].map((column) => faultOf(column, cell(column), voice)),
  }
}
