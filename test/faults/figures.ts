import { sql } from 'kysely'
import { fairBill } from './checks/oracle'
import { takings } from './checks/outside'

const COUNTS = sql`
  SELECT 'rentals on the ' || (terms ->> 'kind') || ' tariff' AS name, count(*) FROM rentals GROUP BY 1
  UNION ALL SELECT 'rentals ' || state || ' by ' || closed_by, count(*) FROM rentals WHERE ended_at IS NOT NULL GROUP BY 1
  UNION ALL SELECT 'rentals backdated by the fair meter', count(*) FROM rentals WHERE events @> '[{ "kind": "backdated" }]'
  UNION ALL SELECT 'commands ' || status || coalesce(' by ' || answered_by, ''), count(*) FROM commands WHERE status = 'confirmed' GROUP BY 1
  UNION ALL SELECT 'commands unanswered', count(*) FROM commands WHERE status = 'unanswered'
  UNION ALL SELECT 'card charges ' || status, count(*) FROM attempts GROUP BY 1
  UNION ALL SELECT 'debts', count(*) FROM charges WHERE debt_since IS NOT NULL
  UNION ALL SELECT 'corrections', count(*) FROM receipts WHERE kind = 'credit'
  UNION ALL SELECT 'fines', count(*) FROM receipts WHERE kind = 'fine'
  ORDER BY name`

/** What a run has been through. */
export const figuresOf = async (rig) => {
  const { diaries, faults } = rig.tally
  return {
    rentals: diaries.length,
    /** The bills for which the oracle left no room at all. */
    exactBills: diaries.map(fairBill).filter(({ least, most }) => least.costTotal === most.costTotal).length,
    events: Object.fromEntries((await COUNTS.execute(rig.db)).rows.map(({ name, count }) => [name, count])),
    faults,
    takings: await takings(rig),
  }
}
