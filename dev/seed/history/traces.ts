import { randomUUID } from 'node:crypto'
import * as photoModel from '@hvilina/backend/models/accounts/photoModel'
import type { Tables } from '@hvilina/backend/models/database'
import * as trackModel from '@hvilina/backend/models/rentals/trackModel'
import * as PhotoService from '@hvilina/backend/services/accounts/PhotoService'
import type { Context } from '@hvilina/backend/services/context'
import newId from '@hvilina/backend/utils/newId'
import { timeSpent } from '@hvilina/rules'
import { CAR_SIDES, type CommandName, type MeterEvent } from '@hvilina/types'
import type { Insertable } from 'kysely'
import type { Journey } from '../../fleet/journey'
import { carPhoto } from '../../pictures/samplePhotos'
import toJpeg from '../../pictures/toJpeg'
import type { Random } from '../../random'
import { INSPECTION_MS, type PastRental, REPLY_MS } from './pastRental'

const TRACK_POINTS = 40
const COMMANDS: Partial<Record<MeterEvent['kind'], CommandName>> = { driving: 'unlock', parked: 'lock', closed: 'end' }
const NEW_DAMAGE = ['A fresh scratch along the right rear door', 'The left mirror cover is cracked', 'A dent under the number plate']

export type DrivenRental = PastRental & { journey: Journey }

const commandsOf = ({ rental: { id, carId, events }, journey }: DrivenRental): Insertable<Tables['commands']>[] => events.flatMap((event) => {
  const command = COMMANDS[event.kind]
  const sentAt = Date.parse(event.at) - (command === 'unlock' ? REPLY_MS : 0)
  const [requestId, answeredAt] = [randomUUID(), new Date(sentAt + REPLY_MS)]
  const { lat, lng } = journey.milestoneAt(timeSpent(events, 0, sentAt).driving)
  const reply = { requestId, ok: true, lat, lng, fuelPct: 70, doorsClosed: true, ignitionOff: true }
  const outcome = { status: 'confirmed', reply, answeredBy: 'reply', answeredAt, givesUpAt: answeredAt } as const
  return command ? [{ requestId, carId, rentalId: id, command, byStaff: false, runCount: 0, createdAt: new Date(sentAt), ...outcome }] : []
})

const trackOf = ({ rental, journey, startedAt, parkedMs }: DrivenRental): trackModel.TrackPoint[] =>
  Array.from({ length: TRACK_POINTS + 1 }, (_, step) => {
    const { lat, lng, at } = journey.milestoneAt(journey.arrival.at * step / TRACK_POINTS)
    return { rentalId: rental.id, lat, lng, ms: startedAt + at + (step > TRACK_POINTS / 2 ? parkedMs : 0) }
  })

const storePhotos = async (ctx: Context, userId: string): Promise<string[]> => {
  const ids = await Promise.all(CAR_SIDES.map(async (side) => (await PhotoService.upload(ctx, userId, await toJpeg(carPhoto(side)))).id))
  await photoModel.attach(ctx.db, userId, ids)
  return ids
}

/** What trips leave beside their bills: commands, tracks, inspections and ratings. All inspections show one driver's four photos. */
export const storeTraces = async (ctx: Context, trips: DrivenRental[], photographerId: string, random: Random): Promise<unknown> => {
  const photoIds = await storePhotos(ctx, photographerId)
  const inspections = trips.toReversed().map(({ rental, startedAt }, age) => {
    const damageNote = NEW_DAMAGE[(age - 2) / 9] ?? null
    const damage = { noNewDamage: !damageNote, damageNote, damagePhotoId: damageNote && photoIds.at(-1) }
    return { id: newId(), rentalId: rental.id, photoIds, ...damage, createdAt: new Date(startedAt - INSPECTION_MS / 10) }
  })
  const ratings = trips.filter(() => random.chance(0.4))
    .map(({ rental }) => ({ rentalId: rental.id, stars: random.pick([5, 5, 5, 4, 4, 3]) }))

  return Promise.all([
    trackModel.insert(ctx.db, trips.flatMap(trackOf)),
    ctx.db.insertInto('commands').values(trips.flatMap(commandsOf)).execute(),
    ctx.db.insertInto('inspections').values(inspections).execute(),
    ctx.db.insertInto('ratings').values(ratings).execute(),
  ])
}
