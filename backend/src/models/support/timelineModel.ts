import type { StoryEntry } from '@hvilina/types'
import { sql } from 'kysely'
import type { Db } from '../database'

type Dated<Entry> = Omit<Entry, 'at'> & { at: Date }

const toEntry = <Row extends { at: Date }>({ at, ...row }: Row): Omit<Row, 'at'> & { at: string } => ({ ...row, at: at.toISOString() })

/** What happened besides the events of the meter, which the rental itself holds. */
export const listSteps = async (db: Db, rentalId: string): Promise<StoryEntry<'step'>[]> => (await sql<Dated<StoryEntry<'step'>>>`
  SELECT 'step' AS kind, * FROM (
    SELECT 'inspected' AS step, created_at AS at FROM inspections WHERE rental_id = ${rentalId}
    UNION ALL SELECT 'problem', to_timestamp((problem ->> 'ms')::float8 / 1000) FROM rentals WHERE id = ${rentalId} AND problem IS NOT NULL
    UNION ALL SELECT 'fuel_card', at FROM fuel_card_views WHERE rental_id = ${rentalId}
    UNION ALL SELECT 'last_moved', max(at) FROM track_points WHERE rental_id = ${rentalId} HAVING count(*) > 1
    UNION ALL SELECT 'disputed', created_at FROM disputes WHERE rental_id = ${rentalId}
  ) AS steps
`.execute(db)).rows.map(toEntry)

export const listCommands = async (db: Db, rentalId: string): Promise<StoryEntry<'command'>[]> => {
  const rows = await db.selectFrom('commands')
    .select(['createdAt as at', 'command', 'byStaff', 'status', 'refusal', 'reply', 'answeredBy', 'answeredAt'])
    .where('rentalId', '=', rentalId)
    .orderBy('id')
    .execute()
  return rows.map((row) => ({ ...toEntry(row), kind: 'command', answeredAt: row.answeredAt?.toISOString() ?? null }))
}

export const listStaffActions = async (db: Db, rentalId: string): Promise<StoryEntry<'staff'>[]> => {
  const rows = await db.selectFrom('auditLog')
    .leftJoin('operators', 'operators.id', 'auditLog.operatorId')
    .select(['at', 'action', 'operators.name as operator', 'reason', 'details'])
    .where('subjectId', '=', rentalId)
    .orderBy('auditLog.id')
    .execute()
  return rows.map((row) => ({ ...toEntry(row), kind: 'staff' }))
}

/** Captures and refunds come from the requests to the provider, which also know the card, a decline and a missing answer. */
export const listPayments = async (db: Db, rentalId: string): Promise<StoryEntry<'payment'>[]> => (await sql<Dated<StoryEntry<'payment'>>>`
  SELECT 'payment' AS kind, step, amount, at, (SELECT json_build_object('brand', brand, 'last4', last4) FROM cards WHERE id = card_id) AS card
  FROM charges
  CROSS JOIN LATERAL (
    SELECT kind AS step, amount, created_at AS at, NULL AS card_id, credit_note, id AS seq
    FROM movements WHERE charge_id = charges.id AND kind NOT IN ('captured', 'refunded')
    UNION ALL
    SELECT replace(status, 'pending', 'charge_pending'), amount, coalesce(answered_at, created_at), card_id, NULL, seq
    FROM attempts WHERE charge_id = charges.id
    UNION ALL
    SELECT replace(status, 'pending', 'refund_pending'), amount, coalesce(answered_at, created_at),
      (SELECT card_id FROM attempts WHERE id = attempt_id), credit_note, NULL
    FROM refunds WHERE charge_id = charges.id
  ) AS steps
  WHERE rental_id = ${rentalId}
  ORDER BY charges.seq, credit_note NULLS FIRST, card_id IS NOT NULL, steps.seq
`.execute(db)).rows.map(toEntry)
