import type { CarImport, Operator } from '@hvilina/types'
import type { Voice } from '../../lang/i18n'
import * as fleetModel from '../../models/upkeep/fleetModel'
import AppError from '../../utils/AppError'
import { type Context, inTransaction, type Tx } from '../context'
import * as AuditService from '../staff/AuditService'
import { type ImportPlan, planImport, swapsUnitMidRental } from './carFile/planImport'
import { readTable } from './carFile/readTable'
import decodeFile from './decodeFile'
import { toPapersRow } from './FleetService'

/** Few enough that sealing their PINs and building their statement holds up no car command. */
const ROWS_PER_WRITE = 100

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

export const preview = async (ctx: Context, file: Buffer, voice: Voice): Promise<CarImport> => {
  const { rows, ignoredColumns } = readTable(decodeFile(file), voice)
  return reportOf(await planImport(rows, await fleetModel.listAll(ctx.db), ctx.vault, voice), ignoredColumns)
}

export const run = (ctx: Context, operator: Operator, file: Buffer, reason: string, voice: Voice): Promise<CarImport> => {
  const { rows, ignoredColumns } = readTable(decodeFile(file), voice)
  return inTransaction(ctx, async (tx) => {
    await fleetModel.lockPapers(tx.db)
    const plan = await planImport(rows, await fleetModel.listAll(tx.db), tx.vault, voice)
    const [fault] = plan.faults
    if (fault) {
      throw new AppError('rows_faulty', { row: fault.row, problem: fault.message, faults: plan.faults })
    }
    const writes = plan.steps.filter(({ effect }) => effect === 'added' || effect === 'changed')
    await lockChanged(tx, writes)
    for (let start = 0; start < writes.length; start += ROWS_PER_WRITE) {
      const batch = writes.slice(start, start + ROWS_PER_WRITE)
      await fleetModel.savePapers(tx.db, batch.map(({ papers, known }) => toPapersRow(tx, papers, known)))
    }
    await AuditService.record(tx, operator, { action: 'car.import', reason, details: { count: writes.length } })
    return reportOf(plan, ignoredColumns)
  })
}
