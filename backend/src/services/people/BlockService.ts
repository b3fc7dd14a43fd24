import type { Operator } from '@hvilina/types'
import * as licenceModel from '../../models/accounts/licenceModel'
import type { UserRow } from '../../models/accounts/tables'
import * as userModel from '../../models/accounts/userModel'
import AppError, { orNotFound } from '../../utils/AppError'
import * as NoticeService from '../accounts/NoticeService'
import { type Context, inTransaction, type Tx } from '../context'
import * as StaffRentalService from '../rentals/StaffRentalService'
import * as AuditService from '../staff/AuditService'

/** A block lies on the person's licences too, so that it outlives the account. It spares a licence that is someone else's. */
const markLicences = async ({ db }: Tx, { id, personId, licenceHash }: UserRow, blocked: boolean): Promise<void> => {
  if (licenceHash && !await licenceModel.isHeldByAnother(db, await licenceModel.lock(db, licenceHash), id)) {
    await licenceModel.update(db, licenceHash, { blocked })
  }
  await licenceModel.setBlockedForPerson(db, personId, blocked)
}

/** Sessions stay, so that a driver on a trip can still lock, end and pay. */
export const block = (ctx: Context, operator: Operator, id: string, reason: string): Promise<void> => inTransaction(ctx, async (tx) => {
  const user = orNotFound(await userModel.lock(tx.db, id))
  if (user.status === 'blocked') {
    throw new AppError('already_blocked')
  }
  await userModel.update(tx.db, id, { status: 'blocked', statusBeforeBlock: user.status })
  await markLicences(tx, user, true)
  await StaffRentalService.cancelBookingOf(tx, id)
  await NoticeService.notify(tx, { userId: id, kind: 'blocked' })
  await AuditService.record(tx, operator, { action: 'driver.block', subject: { kind: 'driver', id }, reason })
})

export const unblock = (ctx: Context, operator: Operator, id: string, reason: string): Promise<void> => inTransaction(ctx, async (tx) => {
  const user = orNotFound(await userModel.lock(tx.db, id))
  if (user.status !== 'blocked') {
    throw new AppError('not_blocked')
  }
  await userModel.update(tx.db, id, { status: user.statusBeforeBlock ?? 'guest', statusBeforeBlock: null })
  await markLicences(tx, user, false)
  await NoticeService.notify(tx, { userId: id, kind: 'unblocked' })
  await AuditService.record(tx, operator, { action: 'driver.unblock', subject: { kind: 'driver', id }, reason })
})
