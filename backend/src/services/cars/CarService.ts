import { LIMITS, MINUTE_MS } from '@hvilina/rules'
import type { CarHold } from '@hvilina/types'
import * as carModel from '../../models/fleet/carModel'
import * as carStatusModel from '../../models/fleet/carStatusModel'
import type { CarRow } from '../../models/fleet/tables'
import { orNotFound } from '../../utils/AppError'
import { type Context, inTransaction, type Tx } from '../context'
import { reviewIfIdle } from './carStates'

/** Takes a car out of service, or with null lets it back. A rented car stays with its driver until the rental ends. */
export const setHold = async (tx: Tx, carId: string, hold: CarHold | null): Promise<CarRow> => {
  const car = { ...orNotFound(await carModel.lock(tx.db, carId)), hold }
  reviewIfIdle(tx, car)
  await carStatusModel.save(tx.db, [car])
  return car
}

/** Only silence while we were listening counts, so an outage of ours does not send the fleet to service. */
export const markSilent = async (ctx: Context, listeningSince: Date): Promise<void> => {
  const lastHeardMs = ctx.clock.now().getTime() - LIMITS.silentMin * MINUTE_MS
  if (listeningSince.getTime() > lastHeardMs) {
    return
  }
  await inTransaction(ctx, async (tx) => {
    const cars = (await carModel.lockNewlySilent(tx.db, lastHeardMs)).map((car) => ({ ...car, silent: true }))
    cars.forEach((car) => reviewIfIdle(tx, car))
    await carStatusModel.save(tx.db, cars)
  })
}
