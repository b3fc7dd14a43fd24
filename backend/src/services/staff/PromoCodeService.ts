import { plateKey } from '@hvilina/format'
import type { Operator, Page, Promo, PromoEdit } from '@hvilina/types'
import type { PromoRow } from '../../models/billing/tables'
import { violates } from '../../models/database'
import * as promoCodeModel from '../../models/staff/promoCodeModel'
import AppError, { orNotFound } from '../../utils/AppError'
import newId from '../../utils/newId'
import * as PromoService from '../billing/PromoService'
import { type Context, inTransaction } from '../context'
import * as AuditService from './AuditService'

const toPromo = (row: PromoRow, now: Date): Promo => {
  const { codeKey, createdAt, startsAt, endsAt, ...promo } = row
  return { ...promo, startsAt: startsAt.toISOString(), endsAt: endsAt?.toISOString() ?? null, status: PromoService.statusOf(row, now) }
}

export const list = async ({ db, clock }: Context, query: promoCodeModel.PromoQuery): Promise<Page<Promo>> => {
  const { items, next } = await promoCodeModel.list(db, query, plateKey(query.code ?? ''))
  return { items: items.map((row) => toPromo(row, clock.now())), next }
}

/** With no id, the code is new. A change leaves the bonuses that it has given as they are. */
export const save = async (ctx: Context, operator: Operator, id: string | null, { reason, ...edit }: PromoEdit): Promise<void> => {
  const [startsAt, endsAt] = [new Date(edit.startsAt), edit.endsAt ? new Date(edit.endsAt) : null]
  if (endsAt && endsAt <= startsAt) {
    throw new AppError('promo_ends_too_soon')
  }
  const promo = { ...edit, id: id ?? newId(), codeKey: plateKey(edit.code), startsAt, endsAt }
  await inTransaction(ctx, async (tx) => {
    const saving = id ? promoCodeModel.update(tx.db, promo) : promoCodeModel.insert(tx.db, promo, tx.clock.now())
    const { code, amount } = orNotFound(await saving)
    await AuditService.record(tx, operator, { action: id ? 'promo.edit' : 'promo.add', reason, details: { name: code, amount } })
  }).catch((error: unknown) => {
    throw violates(error, 'one_promo_per_code') ? new AppError('promo_code_taken') : error
  })
}
