import { sql } from 'kysely'

// Each query selects the ids of the rows that break its rule.

const overlapping = (owner) => `
  SELECT id FROM (SELECT id, booked_at, lag(released_at) OVER (PARTITION BY ${owner} ORDER BY number) AS free_from FROM rentals) turns
  WHERE booked_at < free_from`

/** The ids that the two queries do not select equally often. */
const unmatched = (causes, effects) => `(${causes} EXCEPT ALL ${effects}) UNION (${effects} EXCEPT ALL ${causes})`

const closedBy = (closer) => `SELECT id FROM rentals WHERE closed_by = '${closer}'`
const papers = (kind) => `SELECT rental_id AS id FROM receipts JOIN charges ON charges.id = charge_id WHERE receipts.kind = '${kind}'`
const notices = (kind) => `SELECT rental_id AS id FROM notices WHERE kind = '${kind}'`
const deeds = (action) => `SELECT subject_id AS id FROM audit_log WHERE action = '${action}' AND operator_id IS NOT NULL AND reason <> ''`

/** What must hold at every instant. The reconcile command checks the books in more detail. */
export const INVARIANTS = {
  'A car had two rentals at once': overlapping('car_id'),
  'A driver had two rentals at once': overlapping('user_id'),
  'A car is rented without a rental, or the reverse':
    unmatched('SELECT id FROM cars WHERE state IN (\'booked\', \'in_trip\')', 'SELECT car_id FROM rentals WHERE ended_at IS NULL'),
  'A rental and its receipt did not commit together':
    unmatched('SELECT id FROM rentals WHERE state = \'finished\' OR cost_total > 0', papers('trip')),
  'More was captured than is due, or refunded than was captured': 'SELECT id FROM charges WHERE owed < 0 OR refunded > captured',
  'A bonus was entered twice': 'SELECT source AS id FROM bonus_entries GROUP BY reason, source HAVING count(*) > 1',
  'A bonus balance is negative, or not the sum of its entries': `
    SELECT users.id FROM users LEFT JOIN bonus_entries ON user_id = users.id
    GROUP BY users.id HAVING bonus_balance < 0 OR bonus_balance <> coalesce(sum(amount), 0)`,
  'What was billed is not what was paid, is owed or was written off': `
    SELECT charges.id FROM charges JOIN movements ON charge_id = charges.id GROUP BY charges.id
    HAVING owed <> sum(CASE WHEN movements.kind IN ('billed', 'bonus_returned', 'refunded') THEN amount ELSE -amount END)`,
  'A correction or a fine that was sent twice counted twice':
    `${papers('credit')} GROUP BY 1 HAVING count(*) > 1 UNION ${papers('fine')} GROUP BY 1 HAVING count(*) > 1`,
  'An auto-cancel and its notice differ': unmatched(closedBy('timeout'), notices('booking_cancelled')),
  'A close by staff and its notice differ': unmatched(closedBy('staff'), notices('closed_by_staff')),
  'A debt and its notice differ': unmatched('SELECT rental_id AS id FROM charges WHERE debt_since IS NOT NULL', notices('debt_open')),
  'A correction and its notice differ': unmatched(papers('credit'), notices('corrected')),
  'A fine and its notice differ': unmatched(papers('fine'), notices('extra_charge')),
  'A close by staff and its record differ': unmatched(closedBy('staff'), deeds('rental.end')),
  'A correction and its record differ': unmatched(papers('credit'), deeds('rental.correct')),
  'A fine and its record differ': unmatched(papers('fine'), deeds('rental.fine')),
  'A command by staff and its record differ': unmatched('SELECT car_id AS id FROM commands WHERE by_staff', deeds('car.lock')),
}

/** What must come to hold once the faults are over. */
export const NOTHING_STUCK = {
  'A rental is still active': 'SELECT id FROM rentals WHERE ended_at IS NULL',
  'A command is still in flight': 'SELECT id FROM commands WHERE status = \'sent\'',
  'A car is not back on the map': 'SELECT id FROM cars WHERE state <> \'free\' OR command_in_flight IS NOT NULL',
  'A charge is not paid': 'SELECT id FROM charges WHERE status <> \'paid\'',
  'A refund is not sent': 'SELECT id FROM refunds WHERE status = \'pending\'',
  'A text is still in the outbox': 'SELECT id FROM notices WHERE sms_due_at IS NOT NULL',
  'The alert of an unanswered End is still open': 'SELECT id FROM alerts WHERE kind = \'end_unanswered\' AND closed_at IS NULL',
}

export const breachesOf = async (db, rules) => {
  const breaches = []
  for (const [rule, query] of Object.entries(rules)) {
    breaches.push(...(await sql.raw(query).execute(db)).rows.map(({ id }) => `${rule}: ${id}`))
  }
  return breaches
}
