// What the database says, held against the world outside it.
import { sql } from 'kysely'

/** The cars that are listed as free, and stood open for the whole time that the listing took. */
export const openCarsOnTheMap = async ({ db, fleet, clock }) => {
  const askedMs = clock.nowMs()
  const free = await db.selectFrom('cars').select('id').where('state', '=', 'free').execute()
  return free.map(({ id }) => fleet.cars.get(id))
    .filter(({ locked, openedMs }) => !locked && openedMs < askedMs)
    .map(({ id }) => `${id} stands open on the map`)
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
