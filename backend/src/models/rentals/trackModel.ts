import type { Point } from '@hvilina/types'
import { sql } from 'kysely'
import type { Db } from '../database'
import { deleteExpired } from '../expiry'

const SHOWN_POINTS = 1000

export type TrackPoint = Point & { rentalId: string, ms: number }

export const insert = (db: Db, points: TrackPoint[]): Promise<unknown> => sql`
  INSERT INTO track_points (rental_id, at, lat, lng)
  SELECT "rentalId", to_timestamp(ms / 1000), lat, lng
  FROM json_to_recordset(${JSON.stringify(points)}) AS point("rentalId" text, ms float8, lat float8, lng float8)
`.execute(db)

/** A long track is thinned evenly, and keeps both of its ends. */
export const list = async (db: Db, rentalId: string): Promise<Point[]> => (await sql<Point>`
  SELECT lat, lng
  FROM (SELECT lat, lng, row_number() OVER (ORDER BY seq) AS place, count(*) OVER () AS total FROM track_points WHERE rental_id = ${rentalId}) AS track
  WHERE (place - 1) % (total / ${SHOWN_POINTS} + 1) = 0 OR place = total
  ORDER BY place
`.execute(db)).rows

export const findLast = (db: Db, rentalId: string): Promise<Point & { at: Date } | undefined> =>
  db.selectFrom('trackPoints').select(['lat', 'lng', 'at']).where('rentalId', '=', rentalId).orderBy('seq', 'desc').limit(1).executeTakeFirst()

export const removeOlder = (db: Db, before: Date): Promise<void> => deleteExpired(db, { table: 'trackPoints', column: 'at', before })
