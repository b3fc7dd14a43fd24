import type { Operator, PhoneChange } from '@hvilina/types'
import * as sessionModel from '../../models/accounts/sessionModel'
import type { UserRow } from '../../models/accounts/tables'
import * as userModel from '../../models/accounts/userModel'
import * as cardModel from '../../models/billing/cardModel'
import * as passModel from '../../models/billing/passModel'
import { violates } from '../../models/database'
import * as rentalModel from '../../models/rentals/rentalModel'
import AppError, { orNotFound } from '../../utils/AppError'
import * as AccountService from '../accounts/AccountService'
import * as NoticeService from '../accounts/NoticeService'
import { type Context, inTransaction, type Tx } from '../context'
import * as AuditService from '../staff/AuditService'
import * as DeletionService from './DeletionService'

/** All that a sign-in leaves behind: no application, and nothing of worth. */
const isEmptyGuest = async ({ db }: Tx, { id, status, bonusBalance }: UserRow): Promise<boolean> =>
  status === 'guest' && bonusBalance === 0 && (await cardModel.list(db, id)).length === 0 && (await passModel.list(db, id)).length === 0

const freeNumberOf = async (tx: Tx, holder: UserRow): Promise<void> => {
  if (!await isEmptyGuest(tx, holder)) {
    throw new AppError('phone_taken')
  }
  await DeletionService.erase(tx, holder.id)
}

/** Moves an account to another number. It ends every session, which during a rental would leave the driver without a key. */
export const change = (ctx: Context, operator: Operator, id: string, { phone: typed, reason }: PhoneChange): Promise<void> =>
  inTransaction(ctx, async (tx) => {
    const phone = AccountService.phoneOf(tx, typed)
    const accounts = await userModel.lockWithHolderOf(tx.db, id, phone)
    const user = orNotFound(accounts.find((account) => account.id === id))
    if (user.phone === phone) {
      throw new AppError('phone_unchanged')
    }
    if (await rentalModel.findActive(tx.db, { userId: id })) {
      throw new AppError('driver_renting')
    }
    const holder = accounts.find((account) => account !== user)
    if (holder) {
      await freeNumberOf(tx, holder)
    }
    await userModel.update(tx.db, id, { phone })
    await sessionModel.removeAllOf(tx.db, id)
    await NoticeService.notify(tx, { userId: id, kind: 'phone_changed', smsTo: user.phone })
    await AuditService.record(tx, operator, { action: 'driver.change_phone', subject: { kind: 'driver', id }, reason })
  }).catch((error: unknown) => {
    throw violates(error, 'users_phone_key') ? new AppError('phone_taken') : error
  })
