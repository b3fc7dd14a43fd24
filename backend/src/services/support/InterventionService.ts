import { isActive } from '@hvilina/rules'
import type { AuditAction, AuditDetails, Bill, CommandName, Ending, Operator, ProblemDecision, Verdict } from '@hvilina/types'
import AppError from '../../utils/AppError'
import * as CommandService from '../cars/CommandService'
import { type Context, inTransaction, type Tx } from '../context'
import { holdRental, requireAllowed } from '../rentals/held'
import * as RentalViewService from '../rentals/RentalViewService'
import * as StaffRentalService from '../rentals/StaffRentalService'
import * as AuditService from '../staff/AuditService'
import * as AdjustmentService from './AdjustmentService'

/** An operator steps into a rental, for a reason. */
export interface Intervention {
  operator: Operator
  rentalId: string
  reason: string
}

const record = (tx: Tx, { operator, rentalId, reason }: Intervention, action: AuditAction, details?: AuditDetails): Promise<void> =>
  AuditService.record(tx, operator, { action, subject: { kind: 'rental', id: rentalId }, reason, details })

interface CarOrder {
  command: Exclude<CommandName, 'end'>
  requestId: string
}

export const command = async (ctx: Context, intervention: Intervention, order: CarOrder): Promise<Verdict> => {
  const { carId } = await RentalViewService.find(ctx, intervention.rentalId)
  return CommandService.sendAsStaff(ctx, { ...order, carId }, async (tx) => {
    // Read under the car's lock: a page that was left open must not unlock the car under its next driver.
    const { state } = await RentalViewService.find(tx, intervention.rentalId)
    if (!isActive(state)) {
      throw new AppError('wrong_state', { state })
    }
    await record(tx, intervention, `rental.${order.command}`)
  })
}

export const waiveArrival = (ctx: Context, intervention: Intervention): Promise<void> => inTransaction(ctx, async (tx) => {
  await StaffRentalService.waiveArrival(tx, intervention.rentalId)
  await record(tx, intervention, 'rental.waive_arrival')
})

/** Refused if the driver has set off meanwhile: closing their trip would leave them with a car that they can't lock. */
export const cancel = (ctx: Context, intervention: Intervention): Promise<void> => inTransaction(ctx, async (tx) => {
  requireAllowed(await holdRental(tx, intervention.rentalId), 'cancel', tx.clock.now())
  await record(tx, intervention, 'rental.cancel')
  await StaffRentalService.close(tx, intervention.rentalId, { free: true })
})

const toClosing = ({ at, free }: Ending): { at?: Date, free: boolean } => ({ at: at ? new Date(at) : undefined, free })

export const previewEnd = async (ctx: Context, rentalId: string, ending: Ending): Promise<Pick<Bill, 'lines' | 'costTotal'>> => {
  const { lines, costTotal } = await inTransaction(ctx, (tx) => StaffRentalService.previewClose(tx, rentalId, toClosing(ending)))
  return { lines, costTotal }
}

export const end = (ctx: Context, intervention: Intervention, ending: Ending): Promise<void> => inTransaction(ctx, async (tx) => {
  requireAllowed(await holdRental(tx, intervention.rentalId), 'end', tx.clock.now())
  await record(tx, intervention, 'rental.end', { time: ending.at ?? undefined })
  await StaffRentalService.close(tx, intervention.rentalId, toClosing(ending))
})

/** An accepted report makes a running trip free when it ends, and gives back all that a closed rental took. */
export const decideProblem = (ctx: Context, intervention: Intervention, outcome: ProblemDecision['outcome']): Promise<void> =>
  inTransaction(ctx, async (tx) => {
    const { operator, rentalId, reason } = intervention
    await StaffRentalService.decideProblem(tx, rentalId, outcome)
    await record(tx, intervention, outcome === 'free' ? 'rental.accept_problem' : 'rental.decline_problem')

    const { payment, passMinUsed } = await RentalViewService.find(tx, rentalId)
    const passMinKept = payment?.creditNotes.reduce((kept, note) => kept - note.passMinutes, passMinUsed)
    if (outcome === 'free' && payment && (payment.total || passMinKept)) {
      await AdjustmentService.correctWithin(tx, operator, payment.chargeId, { repricing: { by: 'all' }, seenTotal: payment.total, reason })
    }
  })
