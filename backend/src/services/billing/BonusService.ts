import type { Bonuses, BonusReason } from '@hvilina/types'
import * as userModel from '../../models/accounts/userModel'
import * as bonusModel from '../../models/billing/bonusModel'
import { orNotFound } from '../../utils/AppError'
import { toPage } from '../../utils/toPage'
import * as NoticeService from '../accounts/NoticeService'
import type { Context, Tx } from '../context'

type DebitReason = 'spend' | 'forfeit'

interface Entry<Reason extends BonusReason> {
  userId: string
  amount: number
  reason: Reason
  /** The id of the cause, which gets one entry of this reason and no more. It outlives the account, so it must not name the person. */
  source: string
}

/** The other credits show on the screen that the driver is looking at, or come with a notice of their own. */
const ANNOUNCED: BonusReason[] = ['refuel', 'goodwill']

const add = async (tx: Tx, entry: Entry<BonusReason>): Promise<boolean> =>
  entry.amount !== 0 && bonusModel.add(tx.db, { ...entry, createdAt: tx.clock.now() })

/** False if this source was credited before. The caller holds the user's lock. */
export const credit = async (tx: Tx, entry: Entry<Exclude<BonusReason, DebitReason>>): Promise<boolean> => {
  const added = await add(tx, entry)
  if (added && ANNOUNCED.includes(entry.reason)) {
    await NoticeService.notify(tx, { userId: entry.userId, kind: 'bonus_credited', blanks: { amount: entry.amount } })
  }
  return added
}

export const debit = (tx: Tx, entry: Entry<DebitReason>): Promise<boolean> => add(tx, { ...entry, amount: -entry.amount })

/** An operator's gift. `requestId` comes from their form, so that a form sent twice gives once. */
export const giveGoodwill = async (tx: Tx, gift: { userId: string, amount: number, requestId: string }): Promise<boolean> => {
  orNotFound(await userModel.lock(tx.db, gift.userId))
  return credit(tx, { userId: gift.userId, amount: gift.amount, reason: 'goodwill', source: gift.requestId })
}

export const list = async ({ db, clock }: Context, userId: string, cursor?: string): Promise<Bonuses> => {
  const [balance, loyaltyTrips, rows] = await Promise.all([
    bonusModel.balanceOf(db, userId),
    bonusModel.countLoyaltyTrips(db, userId, clock.now()),
    bonusModel.listBefore(db, userId, Number(cursor ?? Number.MAX_SAFE_INTEGER)),
  ])
  const entries = rows.map(({ id, amount, reason, createdAt }) =>
    ({ id: String(id), userId, amount, reason, createdAt: createdAt.toISOString() }))
  return { balance, loyaltyTrips, ...toPage(entries, ({ id }) => id) }
}
