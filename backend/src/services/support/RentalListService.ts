import { billOf, isActive, startedMinutes, tripMs } from '@hvilina/rules'
import type { Page, RentalListRow, RentalQuery } from '@hvilina/types'
import * as rentalListModel from '../../models/support/rentalListModel'
import type { Context } from '../context'

const toRow = (rental: rentalListModel.ListedRental, now: number): RentalListRow => {
  const { id, number, state, driver, carId, plate, model, chargeStatus } = rental
  return {
    id,
    number,
    state,
    driver,
    carId,
    plate,
    model,
    chargeStatus,
    bookedAt: rental.bookedAt.toISOString(),
    tariffKind: rental.terms.kind,
    tripMin: startedMinutes(tripMs(rental.events, now)),
    costTotal: (isActive(state) ? billOf(rental, now) : rental).costTotal,
    credited: rental.credited ?? 0,
  }
}

export const list = async (ctx: Context, query: RentalQuery): Promise<Page<RentalListRow>> => {
  const { items, next } = await rentalListModel.list(ctx.db, query, ctx.config.country)
  return { items: items.map((rental) => toRow(rental, ctx.clock.now().getTime())), next }
}
