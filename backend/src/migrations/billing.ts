const OWED = '(billed - credited) - (bonus_spent - bonus_returned) - (captured - refunded) - written_off'

export default `
-- A deleted card keeps its face, so that a trip can still name what paid for it, and loses its token.
CREATE TABLE cards (
  id text PRIMARY KEY,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  user_id text NOT NULL REFERENCES users ON DELETE CASCADE,
  token_sealed text,
  token_hash text UNIQUE,
  brand text NOT NULL,
  last4 text NOT NULL,
  exp_month integer NOT NULL,
  exp_year integer NOT NULL,
  is_default boolean NOT NULL CHECK (token_sealed IS NOT NULL OR NOT is_default)
);
CREATE INDEX ON cards (user_id);
CREATE UNIQUE INDEX one_default_card ON cards (user_id) WHERE is_default;

CREATE TABLE passes (
  id text PRIMARY KEY,
  user_id text REFERENCES users ON DELETE SET NULL,
  purchase_hash text NOT NULL UNIQUE,
  class text NOT NULL CHECK (class IN ('economy', 'comfort', 'premium')),
  minutes_total integer NOT NULL,
  minutes_left integer NOT NULL CHECK (minutes_left BETWEEN 0 AND minutes_total),
  price integer NOT NULL CHECK (price >= 0),
  created_at timestamptz NOT NULL,
  valid_until timestamptz NOT NULL
);
CREATE INDEX ON passes (user_id, valid_until);

CREATE TABLE pass_uses (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  pass_id text NOT NULL REFERENCES passes,
  rental_id text NOT NULL REFERENCES rentals,
  minutes integer NOT NULL CHECK (minutes <> 0)
);
CREATE INDEX ON pass_uses (rental_id);

-- Each sum is the total of the charge's movements of that kind. What is owed, and the status, follow from them.
CREATE TABLE charges (
  id text PRIMARY KEY,
  seq bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  kind text NOT NULL CHECK (kind IN ('trip', 'fine')),
  rental_id text NOT NULL REFERENCES rentals,
  user_id text REFERENCES users ON DELETE SET NULL,
  earns_loyalty boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,

  billed integer NOT NULL DEFAULT 0,
  credited integer NOT NULL DEFAULT 0 CHECK (credited BETWEEN 0 AND billed),
  bonus_spent integer NOT NULL DEFAULT 0,
  bonus_returned integer NOT NULL DEFAULT 0 CHECK (bonus_returned BETWEEN 0 AND bonus_spent),
  captured integer NOT NULL DEFAULT 0,
  refunded integer NOT NULL DEFAULT 0,
  written_off integer NOT NULL DEFAULT 0 CHECK (written_off >= 0),
  owed integer NOT NULL GENERATED ALWAYS AS (${OWED}) STORED,

  round integer NOT NULL DEFAULT 1,
  declined boolean NOT NULL DEFAULT false,
  debt_since timestamptz,
  retry_at timestamptz,
  status text NOT NULL GENERATED ALWAYS AS (
    CASE WHEN ${OWED} = 0 THEN 'paid' WHEN debt_since IS NOT NULL THEN 'debt' WHEN declined THEN 'failed' ELSE 'pending' END
  ) STORED,

  CONSTRAINT captures_never_exceed_what_is_due CHECK (owed >= 0),
  CONSTRAINT refunds_never_exceed_captures CHECK (refunded BETWEEN 0 AND captured),
  CONSTRAINT what_is_owed_has_a_debtor CHECK (user_id IS NOT NULL OR owed = 0)
);
CREATE UNIQUE INDEX one_charge_per_trip ON charges (rental_id) WHERE kind = 'trip';
CREATE INDEX ON charges (rental_id);
CREATE INDEX ON charges (user_id) INCLUDE (seq, created_at, billed);
CREATE INDEX debts_of_a_driver ON charges (user_id) INCLUDE (owed) WHERE status IN ('failed', 'debt');
CREATE INDEX ON charges (retry_at) WHERE status = 'debt';

-- A sequence would skip a number at every rollback. This row rolls back with the receipt.
CREATE TABLE receipt_counter (last_number bigint NOT NULL);
INSERT INTO receipt_counter VALUES (0);
CREATE FUNCTION next_receipt_number() RETURNS bigint LANGUAGE sql AS
  'UPDATE receipt_counter SET last_number = last_number + 1 RETURNING last_number';

CREATE TABLE receipts (
  number bigint PRIMARY KEY DEFAULT next_receipt_number(),
  kind text NOT NULL CHECK (kind IN ('trip', 'fine', 'credit')),
  charge_id text NOT NULL REFERENCES charges,
  amount integer NOT NULL,
  bonus integer NOT NULL DEFAULT 0 CHECK (bonus >= 0),
  refund integer NOT NULL DEFAULT 0 CHECK (refund BETWEEN 0 AND amount - bonus),
  pass_minutes integer NOT NULL DEFAULT 0 CHECK (pass_minutes >= 0),
  trip jsonb CHECK ((trip IS NOT NULL) = (kind = 'trip')),
  operator_id text REFERENCES operators CHECK ((operator_id IS NULL) = (kind = 'trip')),
  seller jsonb NOT NULL,
  currency text NOT NULL,
  vat_pct numeric NOT NULL,
  issued_at timestamptz NOT NULL
);
CREATE INDEX ON receipts (charge_id);

-- Free text may name a person, so it stands apart from the receipt and goes with the account.
CREATE TABLE receipt_reasons (
  number bigint PRIMARY KEY REFERENCES receipts,
  user_id text NOT NULL REFERENCES users ON DELETE CASCADE,
  reason text NOT NULL
);
CREATE INDEX ON receipt_reasons (user_id);

CREATE TABLE movements (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  charge_id text NOT NULL REFERENCES charges,
  kind text NOT NULL CHECK (kind IN ('billed', 'credited', 'bonus_spent', 'bonus_returned', 'captured', 'refunded', 'written_off')),
  amount integer NOT NULL CHECK (amount > 0 OR kind = 'written_off'),
  credit_note bigint REFERENCES receipts,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON movements (charge_id);
CREATE INDEX ON movements (created_at, id);

CREATE TABLE attempts (
  id text PRIMARY KEY,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  charge_id text NOT NULL REFERENCES charges,
  card_id text REFERENCES cards ON DELETE SET NULL,
  round integer NOT NULL,
  amount integer NOT NULL CHECK (amount > 0),
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'captured', 'declined')),
  created_at timestamptz NOT NULL,
  asked_at timestamptz NOT NULL,
  answered_at timestamptz CHECK ((answered_at IS NULL) = (status = 'pending')),

  CONSTRAINT each_card_once_a_round UNIQUE (charge_id, round, card_id)
);
CREATE UNIQUE INDEX no_second_card_until_the_first_declines ON attempts (charge_id) WHERE status <> 'declined';
CREATE INDEX ON attempts (card_id);
CREATE INDEX ON attempts (asked_at) WHERE status = 'pending';

CREATE TABLE refunds (
  id text PRIMARY KEY,
  credit_note bigint NOT NULL UNIQUE REFERENCES receipts,
  charge_id text NOT NULL REFERENCES charges,
  attempt_id text NOT NULL REFERENCES attempts,
  amount integer NOT NULL CHECK (amount > 0),
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'refunded')),
  created_at timestamptz NOT NULL,
  asked_at timestamptz NOT NULL,
  answered_at timestamptz CHECK ((answered_at IS NULL) = (status = 'pending'))
);
CREATE INDEX ON refunds (charge_id);
CREATE INDEX ON refunds (asked_at) WHERE status = 'pending';

CREATE TABLE bonus_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id text REFERENCES users ON DELETE SET NULL,
  reason text NOT NULL CHECK (reason IN ('welcome', 'promo', 'loyalty', 'spend', 'refuel', 'goodwill', 'correction', 'forfeit')),
  source text NOT NULL,
  amount integer NOT NULL CHECK (amount <> 0 AND (amount < 0) = (reason IN ('spend', 'forfeit'))),
  created_at timestamptz NOT NULL,

  CONSTRAINT one_entry_per_source UNIQUE (reason, source)
);
CREATE INDEX ON bonus_entries (user_id, id);

CREATE TABLE promo_codes (
  id text PRIMARY KEY,
  code text NOT NULL,
  code_key text NOT NULL CONSTRAINT one_promo_per_code UNIQUE,
  amount integer NOT NULL CHECK (amount > 0),
  starts_at timestamptz NOT NULL,
  ends_at timestamptz,
  max_uses integer,
  use_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL
);

-- A person's id outlives their account, and comes back with their licence.
CREATE TABLE promo_uses (
  person_id uuid NOT NULL,
  promo_id text NOT NULL REFERENCES promo_codes,
  PRIMARY KEY (person_id, promo_id)
);

CREATE TRIGGER rows_are_only_added BEFORE UPDATE OR DELETE OR TRUNCATE ON receipts EXECUTE FUNCTION refuse_change();
CREATE TRIGGER rows_are_only_added BEFORE UPDATE OR DELETE OR TRUNCATE ON movements EXECUTE FUNCTION refuse_change();
CREATE TRIGGER rows_are_only_added BEFORE UPDATE OR DELETE OR TRUNCATE ON pass_uses EXECUTE FUNCTION refuse_change();
CREATE TRIGGER rows_are_only_added BEFORE UPDATE OF reason, source, amount, created_at OR DELETE OR TRUNCATE ON bonus_entries
  EXECUTE FUNCTION refuse_change();
CREATE TRIGGER an_entry_never_changes_hands BEFORE UPDATE OF user_id ON bonus_entries
  FOR EACH ROW WHEN (NEW.user_id IS NOT NULL) EXECUTE FUNCTION refuse_change();

CREATE TRIGGER a_key_keeps_its_meaning BEFORE UPDATE OF id, charge_id, amount OR DELETE OR TRUNCATE ON attempts
  EXECUTE FUNCTION refuse_change();
CREATE TRIGGER a_key_keeps_its_meaning BEFORE UPDATE OF id, attempt_id, amount OR DELETE OR TRUNCATE ON refunds
  EXECUTE FUNCTION refuse_change();
CREATE TRIGGER an_answer_is_final BEFORE UPDATE OF status ON attempts
  FOR EACH ROW WHEN (OLD.status <> 'pending') EXECUTE FUNCTION refuse_change();
CREATE TRIGGER an_answer_is_final BEFORE UPDATE OF status ON refunds
  FOR EACH ROW WHEN (OLD.status <> 'pending') EXECUTE FUNCTION refuse_change();
`
