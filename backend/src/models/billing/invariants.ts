import { LIMITS } from '@hvilina/rules'
import { movementKindSchema } from '@hvilina/types'

/** A rule of the books. Its query selects the rows that break it: `id`, and the figures that show how. */
export interface Invariant {
  subject: string
  fault: string
  query: string
}

/** A charge has a column for each kind of movement. */
const SUMS = movementKindSchema.options

const DEBTS = 'charges WHERE status IN (\'failed\', \'debt\')'

/** Holds one sum of every charge against another table. `totals` selects `charge_id` and `amount`, in any number of rows. */
const backedBy = (sum: string, source: string, totals: string): Invariant => ({
  subject: 'Charge',
  fault: `"${sum}" differs from its ${source}`,
  query: `
    SELECT id, ${sum} AS booked, coalesce(total, 0) AS found FROM charges
    LEFT JOIN (SELECT charge_id, sum(amount) AS total FROM (${totals}) amounts GROUP BY charge_id) totals ON charge_id = id
    WHERE ${sum} <> coalesce(total, 0)`,
})

/** Each is one statement, and so sees one state of the database while the servers go on working. */
export const OWN_INVARIANTS: Invariant[] = [
  {
    subject: 'Charge',
    fault: 'its sums differ from its movements',
    query: `
      SELECT id, ARRAY[${SUMS.join()}] AS sums, totals::integer[] AS movements FROM charges
      LEFT JOIN (
        SELECT charge_id, ARRAY[${SUMS.map((kind) => `coalesce(sum(amount) FILTER (WHERE kind = '${kind}'), 0)`).join()}] AS totals
        FROM movements GROUP BY charge_id
      ) moved ON charge_id = id
      WHERE ARRAY[${SUMS.join()}] <> coalesce(totals::integer[], array_fill(0, ARRAY[${SUMS.length}]))`,
  },
  {
    subject: 'Charge',
    fault: 'more was taken or given back than the rules allow',
    query: `
      SELECT id, ${SUMS.join()} FROM charges
      WHERE owed < 0 OR refunded > captured OR (bonus_spent - bonus_returned) * 100::bigint > (billed - credited) * ${LIMITS.bonusSharePct}::bigint`,
  },
  {
    subject: 'Charge',
    fault: 'it is neither paid nor a debt, and no card is being tried',
    query: `
      SELECT id, owed FROM charges
      WHERE status IN ('pending', 'failed') AND NOT EXISTS (SELECT FROM attempts WHERE charge_id = charges.id AND status = 'pending')`,
  },
  backedBy('billed', 'receipt', "SELECT charge_id, amount FROM receipts WHERE kind <> 'credit'"),
  backedBy('credited', 'credit notes', "SELECT charge_id, amount FROM receipts WHERE kind = 'credit'"),
  backedBy('captured', 'attempts', "SELECT charge_id, amount FROM attempts WHERE status = 'captured'"),
  backedBy('refunded', 'refunds', 'SELECT charge_id, amount FROM refunds'),
  backedBy('bonus_spent', 'bonus entries', "SELECT source AS charge_id, -amount AS amount FROM bonus_entries WHERE reason = 'spend'"),
  backedBy('bonus_returned', 'bonus entries', `
    SELECT charge_id, bonus_entries.amount FROM bonus_entries JOIN receipts ON number::text = source
    WHERE reason = 'correction' AND kind = 'credit'`),
  {
    subject: 'Rental',
    fault: 'its cost differs from its charge',
    query: `
      SELECT rentals.id, cost_total, billed FROM rentals LEFT JOIN charges ON rental_id = rentals.id AND kind = 'trip'
      WHERE cost_total <> coalesce(billed, 0) OR (state = 'finished' AND billed IS NULL)`,
  },
  {
    subject: 'Rental',
    fault: 'its Pass minutes differ from what the Passes gave',
    query: `
      SELECT id, sum(minutes) AS unaccounted_minutes FROM (
        SELECT id, pass_min_used AS minutes FROM rentals WHERE pass_min_used > 0
        UNION ALL SELECT rental_id, -pass_minutes FROM receipts JOIN charges ON charges.id = charge_id WHERE pass_minutes > 0
        UNION ALL SELECT rental_id, -minutes FROM pass_uses
      ) changes GROUP BY id HAVING sum(minutes) <> 0`,
  },
  {
    subject: 'Pass',
    fault: 'its minutes differ from its uses',
    query: `
      SELECT passes.id, minutes_total, minutes_left, sum(minutes) AS used FROM passes LEFT JOIN pass_uses ON pass_id = passes.id
      GROUP BY passes.id HAVING minutes_total - minutes_left <> coalesce(sum(minutes), 0)`,
  },
  {
    subject: 'User',
    fault: 'the bonus balance differs from its entries',
    query: `
      SELECT coalesce(id, '(deleted)') AS id, bonus_balance, entries FROM users
      FULL JOIN (SELECT user_id, sum(amount) AS entries FROM bonus_entries GROUP BY user_id) totals ON user_id = id
      WHERE coalesce(bonus_balance, 0) <> coalesce(entries, 0)`,
  },
  {
    subject: 'User',
    fault: 'the debt differs from the charges',
    query: `
      SELECT id, debt, owed, oldest_debt_at, oldest_charge_at FROM users
      LEFT JOIN (SELECT user_id, sum(owed) AS owed, min(created_at) AS oldest_charge_at FROM ${DEBTS} GROUP BY user_id) debts
        ON user_id = id
      WHERE debt <> coalesce(owed, 0) OR oldest_debt_at IS DISTINCT FROM oldest_charge_at`,
  },
  {
    subject: 'Debt',
    fault: 'it differs from the charges',
    query: `
      SELECT 'total' AS id, owed, drivers, charges_owed, debtors
      FROM (SELECT coalesce(sum(owed), 0) AS charges_owed, count(DISTINCT user_id) AS debtors FROM ${DEBTS}) debts
      LEFT JOIN debt_total ON true
      WHERE (owed, drivers) IS DISTINCT FROM (charges_owed, debtors)`,
  },
  {
    subject: 'Receipt',
    fault: 'the run of numbers has a gap here',
    query: `
      SELECT previous + 1 AS id, number - previous - 1 AS missing FROM (
        SELECT number, lag(number, 1, 0::bigint) OVER (ORDER BY number) AS previous
        FROM (SELECT number FROM receipts UNION ALL SELECT last_number + 1 FROM receipt_counter) numbers
      ) steps WHERE number <> previous + 1`,
  },
]

const REQUESTS = '(SELECT id, charge_id, amount, status FROM attempts UNION ALL SELECT id, charge_id, amount, status FROM refunds) ours'

/** Notes which requests have their answer before the provider's book is read: later ones may be missing from it. */
export const BOOK_TABLES = `
  CREATE TEMPORARY TABLE answered ON COMMIT DROP AS SELECT * FROM ${REQUESTS} WHERE status <> 'pending';
  CREATE TEMPORARY TABLE provider_book (key text, amount integer, status text) ON COMMIT DROP`

export const BOOK_INVARIANTS: Invariant[] = [
  {
    subject: 'Payment',
    fault: 'the provider\'s book says otherwise',
    query: `
      SELECT key AS id, charge_id, ours.status, ours.amount, book.status AS provider_status, book.amount AS provider_amount
      FROM (SELECT key, status, sum(amount) AS amount FROM provider_book GROUP BY key, status) book LEFT JOIN ${REQUESTS} ON id = key
      WHERE id IS NULL OR ours.amount <> book.amount OR ours.status NOT IN ('pending', book.status)`,
  },
  {
    subject: 'Payment',
    fault: 'the provider\'s book does not have it',
    query: 'SELECT * FROM answered WHERE NOT EXISTS (SELECT FROM provider_book WHERE key = id)',
  },
]
