import { LIMITS, MINUTE_MS, quoteFix, zoneRefusal } from '@hvilina/rules'
import type { Point, Quote } from '@hvilina/types'
import * as carModel from '../../models/fleet/carModel'
import * as catalogueModel from '../../models/fleet/catalogueModel'
import type { RateLimit } from '../../models/rateLimits'
import * as quoteModel from '../../models/rentals/quoteModel'
import AppError, { orNotFound } from '../../utils/AppError'
import newId from '../../utils/newId'
import { type Context, zonesOf } from '../context'

const QUOTES_PER_DRIVER: RateLimit = { name: 'quotes', count: 120, perSeconds: 600 }

export const quote = async (ctx: Context, userId: string, { carId, ...pin }: Point & { carId: string }): Promise<Quote> => {
  const car = orNotFound(await carModel.find(ctx.db, carId))
  // The price gives the distance away, so a car that someone is driving gets no quote.
  if (car.state !== 'free') {
    throw new AppError('car_taken')
  }
  if (zoneRefusal(await zonesOf(ctx), pin)) {
    throw new AppError('bad_destination')
  }
  const tariff = await catalogueModel.findTariff(ctx.db, { class: car.class, kind: 'fix' })
  if (!tariff) {
    throw new AppError('wrong_tariff')
  }
  await ctx.limiter.spend(QUOTES_PER_DRIVER, userId)

  const priced = { id: newId(), ...quoteFix(car, pin, tariff.driveRate) }
  const expiresAt = new Date(ctx.clock.now().getTime() + LIMITS.fixQuoteMin * MINUTE_MS)
  await quoteModel.insert(ctx.db, { ...priced, ...pin, userId, carId, tariffId: tariff.id, expiresAt })
  return { ...priced, expiresAt: expiresAt.toISOString() }
}
