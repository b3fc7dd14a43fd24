export default `
CREATE TABLE disputes (
  id text PRIMARY KEY,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  user_id text NOT NULL REFERENCES users ON DELETE CASCADE,
  rental_id text NOT NULL REFERENCES rentals,
  about text NOT NULL CHECK (about IN ('trip', 'fine')),
  charge_id text REFERENCES charges,
  text text NOT NULL,
  created_at timestamptz NOT NULL,
  answer text,
  resolved_at timestamptz CHECK ((resolved_at IS NULL) = (answer IS NULL)),
  credit_note bigint REFERENCES receipts
);
CREATE UNIQUE INDEX one_open_dispute_per_charge ON disputes (rental_id, coalesce(charge_id, '')) WHERE resolved_at IS NULL;
CREATE INDEX open_disputes ON disputes (created_at, seq) WHERE resolved_at IS NULL;
CREATE INDEX resolved_disputes ON disputes (created_at, seq) WHERE resolved_at IS NOT NULL;
CREATE INDEX ON disputes (rental_id);
CREATE INDEX ON disputes (user_id);

-- The orders and the rare filters of the back office's lists. With the included columns, an index alone can choose a page.
CREATE INDEX ON rentals (booked_at, number) INCLUDE (cost_total);
CREATE INDEX ON rentals (cost_total, number) INCLUDE (booked_at, user_id, car_id);
CREATE INDEX closed_rentals_by_cost ON rentals (state, cost_total, number) WHERE state IN ('finished', 'cancelled');
CREATE INDEX problems_under_review ON rentals (booked_at, number) WHERE problem ->> 'outcome' = 'review';
CREATE INDEX ON charges (created_at, seq) INCLUDE (billed);
CREATE INDEX ON charges (billed, seq) INCLUDE (created_at, user_id);
CREATE INDEX charges_under_way ON charges (status) WHERE status IN ('pending', 'failed');
CREATE INDEX fines_by_time ON charges (created_at, seq) WHERE kind = 'fine';
CREATE INDEX fines_by_amount ON charges (billed, seq) WHERE kind = 'fine';
CREATE INDEX debts_by_time ON charges (created_at, seq) INCLUDE (owed, user_id) WHERE status IN ('failed', 'debt');
CREATE INDEX debts_by_amount ON charges (owed, seq) INCLUDE (created_at, user_id) WHERE status IN ('failed', 'debt');
CREATE INDEX debts_by_bill ON charges (billed, seq) WHERE status IN ('failed', 'debt');
CREATE INDEX ON refunds (created_at, credit_note);
CREATE INDEX ON refunds (amount, credit_note);
CREATE INDEX ON passes (created_at, id);
`
