// What the database says, held against the world outside it.
import { isWithin, LIMITS } from '@hvilina/rules'
import { sql } from 'kysely'

/** The cars that are listed as free, and stood open or elsewhere for the whole time that the listing took. */
export const wrongCarsOnTheMap = async ({ db, fleet, clock }) => {
  const [askedMs, askedAt] = [clock.nowMs(), performance.now()]
  const free = await db.selectFrom('cars').select(['id', 'lat', 'lng', 'jump']).where('state', '=', 'free').execute()
  return free.flatMap((listed) => {
    const { id, locked, openedMs, spot, movedAt } = fleet.cars.get(listed.id)
    // A jump decides nothing until the next report agrees with it.
    const isElsewhere = movedAt < askedAt && ![listed, listed.jump].some((place) => place && isWithin(LIMITS.gpsNoiseM, place, spot))
    return [!locked && openedMs < askedMs && `${id} stands open on the map`, isElsewhere && `${id} is not where the map shows it`]
  }).filter(Boolean)
}

export const lostPhotos = async ({ tally, photos }) => {
  const lost = []
  for (const { photoId } of tally.diaries.filter((diary) => diary.photoId)) {
    await photos.get(photoId).catch(() => lost.push(`The photo ${photoId} was accepted and is not in the store`))
  }
  return lost
}

/** Kopecks captured less refunded, by each of the two books. */
export const takings = async ({ db }) => (await sql`
  SELECT (SELECT sum(captured - refunded) FROM charges) AS ours,
    (SELECT sum(CASE status WHEN 'captured' THEN amount WHEN 'refunded' THEN -amount END) FROM local_provider.book) AS provider
`.execute(db)).rows[0]
