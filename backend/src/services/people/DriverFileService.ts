import { wallTime } from '@hvilina/format'
import { monthsBetween, yearsBetween } from '@hvilina/rules'
import type { DriverFile, DriverQuery, DriverRow, Page, ReviewedApplication } from '@hvilina/types'
import * as documentModel from '../../models/accounts/documentModel'
import * as driverModel from '../../models/accounts/driverModel'
import * as licenceModel from '../../models/accounts/licenceModel'
import type { UserRow } from '../../models/accounts/tables'
import * as userModel from '../../models/accounts/userModel'
import * as cardModel from '../../models/billing/cardModel'
import { orNotFound } from '../../utils/AppError'
import * as AccountService from '../accounts/AccountService'
import * as PassService from '../billing/PassService'
import type { Context } from '../context'

export const list = async (ctx: Context, query: DriverQuery): Promise<Page<DriverRow>> => {
  const { items, next } = await driverModel.list(ctx.db, query, ctx.config.country.region)
  return { items: items.map((driver) => ({ ...driver, createdAt: driver.createdAt.toISOString() })), next }
}

const applicationOf = async ({ db, clock, config }: Context, user: UserRow): Promise<ReviewedApplication | null> => {
  if (!user.birthDate || !user.licenceIssued || !user.licenceHash) {
    return null
  }
  const today = wallTime(clock.now(), config.country.timeZone).date
  const licence = await licenceModel.find(db, user.licenceHash)
  const wasAnothers = licence.personId !== null && licence.personId !== user.personId
  return {
    revision: user.revision,
    appliedAt: user.appliedAt?.toISOString() ?? null,
    ageYears: yearsBetween(user.birthDate, today),
    experienceMonths: monthsBetween(user.licenceIssued, today),
    photoIds: await documentModel.findIds(db, user.id),
    licenceHistory: {
      accounts: await licenceModel.listAccounts(db, licence, user.id),
      deletedAccount: wasAnothers && !await licenceModel.isHeldByAnother(db, licence, user.id),
      blocked: licence.blocked,
    },
  }
}

const blockOf = async ({ db }: Context, userId: string): Promise<DriverFile['block']> => {
  const deed = await driverModel.findBlockDeed(db, userId)
  return deed?.action === 'driver.block' ? { at: deed.at.toISOString(), operator: deed.operator, reason: deed.reason } : null
}

export const find = async (ctx: Context, id: string): Promise<DriverFile> => {
  const user = orNotFound(await userModel.find(ctx.db, id))
  return {
    ...await AccountService.toUser(ctx, user),
    application: await applicationOf(ctx, user),
    firstApprovedAt: user.firstApprovedAt?.toISOString() ?? null,
    block: await blockOf(ctx, id),
    tripCount: (await driverModel.countTrips(ctx.db, id)).count,
    cards: await cardModel.list(ctx.db, id),
    passes: await PassService.list(ctx, id),
  }
}
