import { ATTENTION_KINDS, type AttentionItem } from '@hvilina/types'
import { sql } from 'kysely'
import type { Db } from '../database'

export interface AttentionQuery {
  carId: string | undefined
  tripsStartedBy: Date
  chargesAskedBy: Date
  limit: number
}

export type AttentionRow = Omit<AttentionItem, 'since'> & { since: Date | null, total: number }

/** Open alerts, and all that can be read off cars, trips, payments and damage: by urgency, and the oldest first. */
export const list = async (db: Db, { carId, tripsStartedBy, chargesAskedBy, limit }: AttentionQuery): Promise<AttentionRow[]> => {
  const { rows } = await sql<AttentionRow>`
    WITH unknown_payments AS (
      SELECT charge_id, created_at FROM attempts WHERE status = 'pending'
      UNION ALL
      SELECT charge_id, created_at FROM refunds WHERE status = 'pending'
    ), items (kind, alert_id, car_id, rental_id, since) AS (
      SELECT kind, id, car_id, rental_id, created_at FROM alerts WHERE closed_at IS NULL
      UNION ALL
      SELECT 'silent', NULL, cars.id, rentals.id, to_timestamp(nullif(reported_ms, 0) / 1000.0)
      FROM cars LEFT JOIN rentals ON car_id = cars.id AND ended_at IS NULL
      WHERE silent AND coalesce(service_reason, 'silent') = 'silent'
      UNION ALL
      SELECT service_reason, NULL, id, NULL, NULL FROM cars
      WHERE service_reason IN ('unlocked', 'low_fuel', 'outside_zone') OR service_reason = 'problem'
        AND NOT EXISTS (SELECT FROM alerts WHERE kind = 'problem' AND car_id = cars.id AND closed_at IS NULL)
      UNION ALL
      SELECT 'long_trip', NULL, car_id, id, started_at FROM rentals WHERE ended_at IS NULL AND started_at < ${tripsStartedBy}
      UNION ALL
      SELECT 'charge_unknown', NULL, car_id, rentals.id, min(unknown_payments.created_at)
      FROM unknown_payments JOIN charges ON charges.id = charge_id JOIN rentals ON rentals.id = rental_id
      WHERE unknown_payments.created_at <= ${chargesAskedBy} GROUP BY rentals.id
      UNION ALL
      SELECT 'damage', NULL, car_id, NULL, min(created_at) FROM damage WHERE status = 'reported' GROUP BY car_id
    )
    SELECT items.*, plate, fuel_pct, count(*) OVER () AS total,
      CASE WHEN kind = 'problem' AND problem IS NOT NULL
        THEN json_build_object('kind', problem -> 'kind', 'outcome', problem -> 'outcome', 'note', problem -> 'note')
      END AS problem
    FROM items JOIN cars ON cars.id = items.car_id LEFT JOIN rentals ON rentals.id = items.rental_id
    WHERE ${carId ? sql`cars.id = ${carId}` : sql`hold IS DISTINCT FROM 'retired' OR rental_id IS NOT NULL`}
    ORDER BY array_position(${[...ATTENTION_KINDS]}::text[], kind), since, plate
    LIMIT ${limit}
  `.execute(db)
  return rows
}

export const closeAlert = (db: Db, id: string, closedAt: Date): Promise<{ carId: string } | undefined> =>
  db.updateTable('alerts').set({ closedAt }).where('id', '=', id).where('closedAt', 'is', null).returning('carId').executeTakeFirst()
