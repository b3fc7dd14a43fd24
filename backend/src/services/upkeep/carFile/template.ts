import { stringify } from 'csv-stringify/sync'
import type { Voice } from '../../../lang/i18n'

const COLUMNS = ['plate', 'model', 'class', 'body', 'telematicsId', 'fullRangeKm', 'fuelPin'] as const

/** The header and one made-up car. Where the decimal mark is a comma, spreadsheets expect semicolons. */
export const carFileTemplate = ({ say, language }: Voice): string => stringify([
  COLUMNS.map((column) => say(`carFile.${column}`)),
  ['0000 AA-7', 'Volkswagen Polo', say('carFile.economy'), say('carFile.saloon'), 'unit-0000', 650, '1234'],
], { bom: true, delimiter: language === 'en' ? ',' : ';', record_delimiter: 'windows' })
