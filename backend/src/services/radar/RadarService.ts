import { isWithin, LIMITS, metresBetween, MINUTE_MS } from '@hvilina/rules'
import type { Radar, RadarRequest } from '@hvilina/types'
import * as userModel from '../../models/accounts/userModel'
import * as radarModel from '../../models/radar/radarModel'
import type { RadarRow } from '../../models/radar/tables'
import * as NoticeService from '../accounts/NoticeService'
import { type Context, inTransaction } from '../context'

const toRadar = ({ userId, expiresAt, ...request }: RadarRow): Radar => ({ ...request, expiresAt: expiresAt.toISOString() })

export const find = async (ctx: Context, userId: string): Promise<Radar | null> => {
  const radar = await radarModel.find(ctx.db, userId)
  return radar ? toRadar(radar) : null
}

export const start = async (ctx: Context, userId: string, request: RadarRequest): Promise<Radar> => {
  const radar = { ...request, userId, expiresAt: new Date(ctx.clock.now().getTime() + LIMITS.radarMin * MINUTE_MS) }
  await radarModel.save(ctx.db, radar)
  return toRadar(radar)
}

export const stop = async (ctx: Context, userId: string): Promise<void> => {
  await radarModel.remove(ctx.db, { userId })
}

/** Ends the radars that have run out or found a car. A radar holds where a person is, so none is kept past its end. */
export const sweep = async (ctx: Context): Promise<void> => {
  await radarModel.removeExpired(ctx.db, ctx.clock.now())
  for (const { car, ...radar } of await radarModel.listSightings(ctx.db)) {
    if (car && isWithin(LIMITS.radarM, radar, car)) {
      await inTransaction(ctx, async (tx) => {
        await userModel.lock(tx.db, radar.userId)
        // It is gone if another instance was first, and differs if the user has set it anew.
        if (await radarModel.remove(tx.db, radar)) {
          const blanks = { model: car.model, metres: Math.round(metresBetween(radar, car)) }
          await NoticeService.notify(tx, { userId: radar.userId, kind: 'radar_match', carId: car.id, blanks })
        }
      })
    }
  }
}
