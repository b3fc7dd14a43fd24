import type { CarImport, Operator } from '@hvilina/types'
import type { Voice } from '../../lang/i18n'
import * as fleetModel from '../../models/upkeep/fleetModel'
import AppError from '../../utils/AppError'
import inTurns from '../../utils/inTurns'
import handOff from '../chores/handOff'
import { type Context, inTransaction, type Tx } from '../context'
import * as AuditService from '../staff/AuditService'
import { type ImportPlan, planImport, swapsUnitMidRental } from './carFile/planImport'
import { toPapersRow } from './FleetService'

const reportOf = ({ steps, faults }: ImportPlan, ignoredColumns: string[]): CarImport => ({
  cars: steps.map(({ row, effect, known, papers: { fuelPin, ...papers } }) =>
    ({ ...papers, row, effect, hasFuelPin: Boolean(fuelPin ?? known?.fuelPinSealed) })),
  faults,
  ignoredColumns,
})

/** Drivers went on booking while the plan was made. */
const lockChanged = async ({ db }: Tx, steps: ImportPlan['steps']): Promise<void> => {
  const changes = new Map(steps.flatMap(({ known, papers }) => (known ? [[known.id, papers]] : [])))
  const cars = await fleetModel.lockCars(db, [...changes.keys()])
  if (cars.some((car) => swapsUnitMidRental(car, changes.get(car.id) ?? car))) {
    throw new AppError('car_rented')
  }
}

const rowsOf = async (ctx: Context, steps: ImportPlan['steps']): Promise<fleetModel.PapersRow[]> => {
  const rows: fleetModel.PapersRow[] = []
  for await (const { papers, known } of inTurns(steps)) {
    rows.push(toPapersRow(ctx, papers, known))
  }
  return rows
}

export const preview = async (ctx: Context, file: Buffer, voice: Voice): Promise<CarImport> => {
  const { rows, ignoredColumns } = await handOff(ctx, 'readCarFile', file, voice.language, ctx.config.country)
  return reportOf(await planImport(rows, await fleetModel.listAll(ctx.db), ctx.vault, voice), ignoredColumns)
}

export const run = async (ctx: Context, operator: Operator, file: Buffer, reason: string, voice: Voice): Promise<CarImport> => {
  const { rows, ignoredColumns } = await handOff(ctx, 'readCarFile', file, voice.language, ctx.config.country)
  const done = await inTransaction(ctx, async (tx) => {
    await fleetModel.lockPapers(tx.db)
    const plan = await planImport(rows, await fleetModel.listAll(tx.db), tx.vault, voice)
    const [fault] = plan.faults
    if (fault) {
      throw new AppError('rows_faulty', { row: fault.row, problem: fault.message, faults: plan.faults })
    }
    const added = plan.steps.filter(({ effect }) => effect === 'added')
    const changed = plan.steps.filter(({ effect }) => effect === 'changed')
    await fleetModel.savePapers(tx.db, await rowsOf(tx, added))
    await AuditService.record(tx, operator, { action: 'car.import', reason, details: { count: added.length + changed.length } })
    // Last, since a command to one of these cars waits from the lock until the commit.
    const changes = await rowsOf(tx, changed)
    await lockChanged(tx, changed)
    await fleetModel.savePapers(tx.db, changes)
    return plan
  })
  return reportOf(done, ignoredColumns)
}
