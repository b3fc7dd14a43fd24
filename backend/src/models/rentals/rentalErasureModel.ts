import { sql } from 'kysely'
import type { Db } from '../database'

/** Erases where a driver went and what they wrote or photographed. Their rentals' times and bills stay. */
export const erase = (db: Db, userId: string): Promise<unknown> => sql`
  WITH own AS (
    UPDATE rentals SET fix_pin = NULL, problem = problem - 'note' - 'photoId' WHERE user_id = ${userId} RETURNING id
  ),
  tracks AS (DELETE FROM track_points WHERE rental_id IN (SELECT id FROM own)),
  inspected AS (DELETE FROM inspections WHERE rental_id IN (SELECT id FROM own)),
  commanded AS (
    DELETE FROM commands WHERE rental_id IN (SELECT id FROM own) AND reply IS NOT NULL
  )
  UPDATE ratings SET comment = NULL WHERE rental_id IN (SELECT id FROM own)
`.execute(db)
