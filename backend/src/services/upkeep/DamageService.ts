import type { AuditAction, Damage, DamageStatus, KnownDamage, Operator } from '@hvilina/types'
import * as carModel from '../../models/fleet/carModel'
import * as damageModel from '../../models/upkeep/damageModel'
import type { DamageRow } from '../../models/upkeep/tables'
import AppError, { orNotFound } from '../../utils/AppError'
import newId from '../../utils/newId'
import { type Context, inTransaction, type Tx } from '../context'
import * as AuditService from '../staff/AuditService'

type Decision = Exclude<DamageStatus, 'reported'>

const DECISIONS: Record<Decision, { from: DamageStatus[], action: AuditAction }> = {
  known: { from: ['reported'], action: 'damage.add' },
  dismissed: { from: ['reported', 'known'], action: 'damage.dismiss' },
  repaired: { from: ['known'], action: 'damage.repair' },
}

const enter = ({ db, clock }: Tx, entry: Omit<DamageRow, 'id' | 'createdAt' | 'changedAt'>): Promise<unknown> =>
  damageModel.insert(db, { ...entry, id: newId(), createdAt: clock.now(), changedAt: clock.now() })

/** Queues for staff the damage that a driver told of, in the inspection or the problem report of a rental. */
export const report = async (tx: Tx, rental: { id: string, carId: string }, source: 'inspection' | 'problem'): Promise<void> => {
  await enter(tx, { carId: rental.carId, rentalId: rental.id, source, status: 'reported', note: null })
}

export const record = (ctx: Context, operator: Operator, carId: string, note: string): Promise<void> => inTransaction(ctx, async (tx) => {
  orNotFound(await carModel.find(tx.db, carId))
  await enter(tx, { carId, rentalId: null, source: 'staff', status: 'known', note })
  await AuditService.record(tx, operator, { action: 'damage.add', subject: { kind: 'car', id: carId }, reason: note })
})

/** `words` are the reason for the decision, and for `known` also the note that drivers will read. */
export const decide = (ctx: Context, operator: Operator, id: string, status: Decision, words: string): Promise<void> =>
  inTransaction(ctx, async (tx) => {
    const { from, action } = DECISIONS[status]
    const { carId } = orNotFound(await damageModel.find(tx.db, id))
    if (!await damageModel.move(tx.db, id, from, { status, changedAt: tx.clock.now(), note: status === 'known' ? words : undefined })) {
      throw new AppError('damage_decided')
    }
    await AuditService.record(tx, operator, { action, subject: { kind: 'car', id: carId }, reason: words })
  })

export const listOfCar = async (ctx: Context, id: string): Promise<Damage[]> =>
  (await damageModel.listOfCar(ctx.db, id)).map(({ carId, rentalId, rentalNumber, createdAt, changedAt, ...entry }) => ({
    ...entry,
    rental: rentalId && rentalNumber ? { id: rentalId, number: rentalNumber } : null,
    createdAt: createdAt.toISOString(),
    changedAt: changedAt.toISOString(),
  }))

export const listForDriver = async (ctx: Context, userId: string, rentalId: string): Promise<KnownDamage[]> => {
  const { carId } = orNotFound(await damageModel.findCarOfRental(ctx.db, rentalId, userId))
  const register = await listOfCar(ctx, carId)
  return register.flatMap(({ id, status, note, createdAt }) => (status === 'known' && note ? { id, note, createdAt } : []))
}
