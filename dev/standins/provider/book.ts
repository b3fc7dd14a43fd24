import { createPool } from '@hvilina/backend/models/database'
import type { BookEntry, ChargeOutcome, ChargeRequest, ProviderCard, RefundRequest } from '@hvilina/backend/ports/index'
import type { Logger } from '@hvilina/backend/utils/logger'
import { toPage } from '@hvilina/backend/utils/toPage'
import { hashToken, newToken } from '@hvilina/backend/utils/vault'
import type { CardFace, NewCard, Page } from '@hvilina/types'
import { type CardOutcome, TEST_CARDS } from './testCards'

const PAGE_SIZE = 5000

// The lock lets several providers start on one database at once.
const SCHEMA = `
  SELECT pg_advisory_xact_lock(hashtext('local_provider'));
  CREATE SCHEMA IF NOT EXISTS local_provider;
  CREATE TABLE IF NOT EXISTS local_provider.tokens (hash text PRIMARY KEY, outcome text NOT NULL, card jsonb NOT NULL);
  CREATE TABLE IF NOT EXISTS local_provider.book (
    seq bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
    key text PRIMARY KEY,
    charge_key text,
    customer text,
    amount integer NOT NULL,
    status text NOT NULL
  );
  CREATE INDEX IF NOT EXISTS book_refunds ON local_provider.book (charge_key) WHERE charge_key IS NOT NULL;
`

type Expiry = Pick<CardFace, 'expMonth' | 'expYear'>

export interface Book {
  addCard: (customer: string, outcome: CardOutcome, expiry: Expiry) => Promise<NewCard>
  findCard: (token: string) => Promise<{ outcome: CardOutcome, card: ProviderCard } | undefined>
  forgetCard: (token: string) => Promise<void>
  /** A key that is known gets its first outcome again. */
  charge: (request: ChargeRequest) => Promise<{ status: ChargeOutcome, losesReply: boolean }>
  /** Rejects a refund of more than is left of its charge. */
  refund: (request: RefundRequest) => Promise<{ status: 'refunded' }>
  readPage: (cursor?: string) => Promise<Page<BookEntry>>
  /** Oldest first. */
  entriesOf: (customer: string) => Promise<Omit<BookEntry, 'key'>[]>
  close: () => Promise<void>
}

/** The local provider's cards and money. They live in a schema of their own, which the backend never reads. */
export const openBook = async (databaseUrl: string, log: Logger): Promise<Book> => {
  const pool = createPool(databaseUrl, 3, log)
  const query = async <Row>(text: string, ...values: unknown[]): Promise<Row[]> => (await pool.query(text, values)).rows
  await pool.query(SCHEMA)

  const findCard: Book['findCard'] = async (token) =>
    (await pool.query('SELECT outcome, card FROM local_provider.tokens WHERE hash = $1', [hashToken(token)])).rows[0]

  const outcomeOf = async <Status>({ key, amount }: Omit<BookEntry, 'status'>): Promise<{ status: Status }> => {
    const [entry] = await query<{ status: Status }>('SELECT status FROM local_provider.book WHERE key = $1 AND amount = $2', key, amount)
    if (!entry) {
      throw new Error(`The request ${key} does not agree with the book`)
    }
    return entry
  }

  return {
    findCard,
    addCard: async (customer, outcome, expiry) => {
      const { brand, number } = TEST_CARDS[outcome]
      const face = { ...expiry, brand, last4: number.slice(-4) }
      const providerToken = newToken()
      await query('INSERT INTO local_provider.tokens VALUES ($1, $2, $3)', hashToken(providerToken), outcome, { ...face, customer })
      return { ...face, providerToken }
    },
    forgetCard: async (token) => {
      await query('DELETE FROM local_provider.tokens WHERE hash = $1', hashToken(token))
    },
    charge: async ({ key, token, amount }) => {
      const { outcome = 'declined', card } = await findCard(token) ?? {}
      const [added] = await query<{ status: ChargeOutcome }>(
        'INSERT INTO local_provider.book (key, customer, amount, status) VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING RETURNING status',
        key, card?.customer, amount, outcome === 'declined' ? 'declined' : 'captured',
      )
      return { ...added ?? await outcomeOf<ChargeOutcome>({ key, amount }), losesReply: added !== undefined && outcome === 'lost_reply' }
    },
    refund: async ({ key, chargeKey, amount }) => {
      await query(`
        INSERT INTO local_provider.book (key, charge_key, customer, amount, status)
        SELECT $1, key, customer, $3::integer, 'refunded' FROM local_provider.book
        WHERE key = $2 AND status = 'captured'
          AND amount - $3 >= (SELECT coalesce(sum(amount), 0) FROM local_provider.book WHERE charge_key = $2)
        ON CONFLICT DO NOTHING
      `, key, chargeKey, amount)
      return outcomeOf({ key, amount })
    },
    readPage: async (cursor = '0') => {
      const rows = await query<BookEntry & { seq: number }>(
        'SELECT seq, key, amount, status FROM local_provider.book WHERE seq > $1 ORDER BY seq LIMIT $2', cursor, PAGE_SIZE + 1,
      )
      return toPage(rows, ({ seq }) => seq, PAGE_SIZE)
    },
    entriesOf: (customer) => query('SELECT amount, status FROM local_provider.book WHERE customer = $1 ORDER BY seq', customer),
    close: () => pool.end(),
  }
}
