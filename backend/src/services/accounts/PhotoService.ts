import { holdsDuty, type Role } from '@hvilina/types'
import * as photoModel from '../../models/accounts/photoModel'
import type { RateLimit } from '../../models/rateLimits'
import AppError from '../../utils/AppError'
import newId from '../../utils/newId'
import type { Context } from '../context'
import cleanPhoto from './cleanPhoto'

const PER_USER: RateLimit = { name: 'photos-per-user', count: 120, perSeconds: 3600 }
const SWEEP_SIZE = 100

const refuseAsUnavailable = (ctx: Context) => (error: unknown): never => {
  ctx.log.warn('The photo store failed', { error })
  throw new AppError('photos_unavailable')
}

export const upload = async (ctx: Context, userId: string, file: Buffer): Promise<{ id: string }> => {
  await ctx.limiter.spend(PER_USER, userId)
  const jpeg = await cleanPhoto(file)
  const id = newId()
  // The row comes first, so that the store never holds a file which no sweep knows of.
  await photoModel.insert(ctx.db, id, userId, ctx.clock.now())
  await ctx.photos.put(id, jpeg).catch(refuseAsUnavailable(ctx))
  if (!await photoModel.find(ctx.db, id).then((photo) => photo?.userId)) {
    // The account was deleted meanwhile, and its sweep may have come before the file.
    await ctx.photos.remove(id)
    throw new AppError('not_signed_in')
  }
  return { id }
}

export const readOwn = async (ctx: Context, userId: string, id: string): Promise<Buffer> => {
  if ((await photoModel.find(ctx.db, id))?.userId !== userId) {
    throw new AppError('not_found')
  }
  return ctx.photos.get(id).catch(refuseAsUnavailable(ctx))
}

/** Operators see only what a driver has handed in: photos of cars with any role, and documents with the duty for drivers. */
export const readAsStaff = async (ctx: Context, role: Role, id: string): Promise<Buffer> => {
  const photo = await photoModel.find(ctx.db, id)
  if (!photo?.userId || !photo.attached) {
    throw new AppError('not_found')
  }
  if (photo.document && !holdsDuty(role, 'drivers')) {
    throw new AppError('forbidden')
  }
  return ctx.photos.get(id).catch(refuseAsUnavailable(ctx))
}

/** A row goes only after its file has, so a store that is down is swept again later. */
export const sweepOwnerless = async (ctx: Context): Promise<void> => {
  let photos: { id: string }[]
  do {
    photos = await photoModel.listOwnerless(ctx.db, SWEEP_SIZE)
    for (const { id } of photos) {
      await ctx.photos.remove(id)
      await photoModel.remove(ctx.db, id)
    }
  } while (photos.length === SWEEP_SIZE)
}
