import { plateKey } from '@hvilina/format'
import type { CarImport, CarPapers, ImportEffect } from '@hvilina/types'
import type { Voice } from '../../../lang/i18n'
import type { KnownCar } from '../../../models/upkeep/fleetModel'
import inTurns from '../../../utils/inTurns'
import type { Vault } from '../../../utils/vault'
import { isRented } from '../../cars/carStates'
import { type FiledPapers, readPapers } from './readPapers'
import type { TableRow } from './readTable'

interface ImportStep {
  row: number
  effect: ImportEffect
  papers: CarPapers
  known: KnownCar | undefined
}

export interface ImportPlan {
  steps: ImportStep[]
  faults: CarImport['faults']
}

const COMPARED = ['model', 'class', 'body', 'telematicsId', 'fullRangeKm'] as const

const effectOf = (papers: CarPapers, known: KnownCar | undefined, vault: Vault): ImportEffect => {
  if (!known) {
    return 'added'
  }
  if (known.hold === 'retired') {
    return 'retired'
  }
  const samePin = !papers.fuelPin || (known.fuelPinSealed !== null && vault.open(known.fuelPinSealed) === papers.fuelPin)
  return samePin && COMPARED.every((field) => papers[field] === known[field]) ? 'unchanged' : 'changed'
}

/** Commands must reach the unit that a rental began with. */
export const swapsUnitMidRental = (known: Pick<KnownCar, 'telematicsId' | 'state'>, filed: Pick<CarPapers, 'telematicsId'>): boolean =>
  known.telematicsId !== filed.telematicsId && isRented(known)

/** Holds the rows of a file against each other and against the fleet on record. */
export const planImport = async (rows: TableRow[], fleet: KnownCar[], vault: Vault, voice: Voice): Promise<ImportPlan> => {
  const byPlate = new Map(fleet.map((car) => [car.plateKey, car]))
  const byUnit = new Map(fleet.map((car) => [car.telematicsId, car]))
  const plateRows = new Map<string, number>()
  const unitRows = new Map<string, number>()

  const repeatOf = (seen: Map<string, number>, key: string, value: string, row: number): string | undefined => {
    const earlier = seen.get(key)
    seen.set(key, earlier ?? row)
    return earlier ? voice.say('carFile.fault.repeated', { value, row: earlier }) : undefined
  }

  const clashesOf = (papers: FiledPapers, known: KnownCar | undefined, row: number): string[] => {
    const fitted = byUnit.get(papers.telematicsId)
    return [
      repeatOf(plateRows, plateKey(papers.plate), papers.plate, row),
      repeatOf(unitRows, papers.telematicsId, papers.telematicsId, row),
      fitted && fitted !== known && voice.say('error.unit_taken', { plate: fitted.plate }),
      known && swapsUnitMidRental(known, papers) && voice.say('error.car_rented'),
    ].filter((clash) => typeof clash === 'string')
  }

  const plan: ImportPlan = { steps: [], faults: [] }
  for await (const tableRow of inTurns(rows)) {
    const { row } = tableRow
    const { papers: filed, faults: own } = readPapers(tableRow, voice)
    const known = filed && byPlate.get(plateKey(filed.plate))
    const faults = filed ? clashesOf(filed, known, row) : own
    plan.faults.push(...faults.map((message) => ({ row, message })))
    if (filed && faults.length === 0) {
      const papers = { ...filed, body: filed.body ?? known?.body ?? 'saloon' }
      plan.steps.push({ row, papers, known, effect: effectOf(papers, known, vault) })
    }
  }
  return plan
}
