import { parsePhone } from '@hvilina/format'
import type { Preferences, User } from '@hvilina/types'
import type { UserRow } from '../../models/accounts/tables'
import * as userModel from '../../models/accounts/userModel'
import * as standingModel from '../../models/billing/standingModel'
import * as rentalModel from '../../models/rentals/rentalModel'
import AppError, { orNotFound } from '../../utils/AppError'
import { type Context, inTransaction, type Tx } from '../context'

/** A mobile number as accounts store it, however it was typed. */
export const phoneOf = (ctx: Context, typed: string): string => {
  const phone = parsePhone(typed, ctx.config.country.region)
  if (!phone) {
    throw new AppError('bad_phone')
  }
  return phone
}

export const toUser = async (ctx: Context, row: UserRow): Promise<User> => {
  const { debt, hasCard } = await standingModel.find(ctx.db, row.id)
  return {
    id: row.id,
    authId: row.authId,
    phone: row.phone,
    fullName: row.fullName,
    birthDate: row.birthDate,
    licenceNumber: row.licenceSealed && ctx.vault.open(row.licenceSealed),
    licenceIssued: row.licenceIssued,
    status: row.status,
    rejectReason: row.rejectReason,
    bonusBalance: row.bonusBalance,
    debt,
    hasCard,
    language: row.language,
    notifications: row.notifications,
    createdAt: row.createdAt.toISOString(),
  }
}

export const find = async (ctx: Context, id: string): Promise<User> => toUser(ctx, orNotFound(await userModel.find(ctx.db, id)))

export const setPreferences = (ctx: Context, id: string, { language, notifications }: Preferences): Promise<User> =>
  inTransaction(ctx, async (tx) => {
    const user = orNotFound(await userModel.lock(tx.db, id))
    return toUser(tx, await userModel.update(tx.db, id, { language, notifications: { ...user.notifications, ...notifications } }))
  })

/** Who a driver is can't change while they have a car. The caller holds the user's lock. */
export const refuseDuringRental = async (tx: Tx, id: string): Promise<void> => {
  if (await rentalModel.findActive(tx.db, { userId: id })) {
    throw new AppError('rental_active')
  }
}
