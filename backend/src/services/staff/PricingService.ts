import { zoneRefusal } from '@hvilina/rules'
import type { AuditDetails, Operator, PlaceEdit, Tariff, TariffEdit } from '@hvilina/types'
import * as pricingModel from '../../models/staff/pricingModel'
import AppError, { orNotFound } from '../../utils/AppError'
import newId from '../../utils/newId'
import type { Context } from '../context'
import publish from './publish'

const naming = (tariff: Tariff): AuditDetails => ({ carClass: tariff.class, tariffKind: tariff.kind })

/** A tariff is never changed, only replaced, so rentals and quotes keep the prices that they began with. */
export const setTariff = (ctx: Context, operator: Operator, { reason, replaces, ...prices }: TariffEdit): Promise<void> =>
  publish(ctx, operator, async ({ db, clock }) => {
    const inTheWay = replaces && !await pricingModel.retireTariff(db, { id: replaces, class: prices.class, kind: prices.kind }, clock.now())
    const tariff = !inTheWay && await pricingModel.insertTariff(db, { ...prices, id: newId() })
    if (!tariff) {
      throw new AppError('tariff_edited_meanwhile')
    }
    const amount = tariff.passPrice ?? tariff.dailyPrice ?? tariff.driveRate
    return { action: 'tariff.set', reason, details: { ...naming(tariff), amount } }
  })

export const withdrawTariff = (ctx: Context, operator: Operator, id: string, reason: string): Promise<void> =>
  publish(ctx, operator, async ({ db, clock }) => {
    const tariff = await pricingModel.retireTariff(db, { id }, clock.now())
    if (!tariff) {
      throw new AppError('tariff_edited_meanwhile')
    }
    return { action: 'tariff.withdraw', reason, details: naming(tariff) }
  })

/** With no id, the place is new. */
export const savePlace = (ctx: Context, operator: Operator, id: string | null, { reason, ...place }: PlaceEdit): Promise<void> =>
  publish(ctx, operator, async ({ db, zones }) => {
    if (zoneRefusal(zones, place)) {
      throw new AppError('place_outside_zone')
    }
    const save = id ? pricingModel.updatePlace : pricingModel.insertPlace
    const { names } = orNotFound(await save(db, { ...place, id: id ?? newId() }))
    return { action: id ? 'place.edit' : 'place.add', reason, details: { name: names.en } }
  })

export const removePlace = (ctx: Context, operator: Operator, id: string, reason: string): Promise<void> =>
  publish(ctx, operator, async ({ db }) => {
    const { names } = orNotFound(await pricingModel.removePlace(db, id))
    return { action: 'place.delete', reason, details: { name: names.en } }
  })
