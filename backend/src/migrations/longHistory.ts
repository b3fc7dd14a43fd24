const IN_DEBT = 'status IN (\'failed\', \'debt\')'

const debtIn = (row: string): string => `CASE WHEN ${row}.${IN_DEBT} THEN ${row}.owed ELSE 0 END`

const NAME_BEGINNINGS = `
-- Every beginning of every word of a name. Unlike a GIN index, its key gives the matches one by one, and in the order of names.
-- The key alone can answer only for rows that were vacuumed, so that is done often.
CREATE TABLE name_beginnings (
  beginning text COLLATE "C",
  full_name text,
  user_id text,
  name_vector tsvector NOT NULL
) WITH (autovacuum_vacuum_insert_scale_factor = 0.01);
CREATE FUNCTION beginnings_of(name tsvector) RETURNS SETOF text LANGUAGE sql IMMUTABLE AS $$
  SELECT DISTINCT left(word, generate_series(1, length(word))) FROM unnest(tsvector_to_array(name)) AS word
$$;
CREATE FUNCTION longest_word(name text) RETURNS text LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
BEGIN
  RETURN (SELECT word FROM unnest(name_words(name)) AS word ORDER BY length(word) DESC LIMIT 1);
END $$;
INSERT INTO name_beginnings SELECT beginning, full_name, id, name_vector FROM users, beginnings_of(name_vector) AS beginning;
ALTER TABLE name_beginnings ADD PRIMARY KEY (beginning, full_name, user_id) INCLUDE (name_vector);
ANALYZE name_beginnings;

CREATE FUNCTION keep_name_beginnings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP <> 'INSERT' THEN
    DELETE FROM name_beginnings
    WHERE beginning = ANY(ARRAY(SELECT beginnings_of(OLD.name_vector))) AND full_name = OLD.full_name AND user_id = OLD.id;
  END IF;
  INSERT INTO name_beginnings SELECT beginning, NEW.full_name, NEW.id, NEW.name_vector FROM beginnings_of(NEW.name_vector) AS beginning;
  RETURN NULL;
END $$;
CREATE TRIGGER beginnings_follow_the_name AFTER INSERT OR DELETE OR UPDATE OF full_name ON users
  FOR EACH ROW EXECUTE FUNCTION keep_name_beginnings();
`

const DEBT_SUMS = `
ALTER TABLE users ADD debt bigint NOT NULL DEFAULT 0, ADD oldest_debt_at timestamptz;
CREATE FUNCTION sum_up_debt(debtor text) RETURNS void LANGUAGE sql AS $$
  -- The lock comes first, so that the sum includes what its last holder wrote.
  SELECT FROM users WHERE id = debtor FOR NO KEY UPDATE;
  UPDATE users SET (debt, oldest_debt_at) = (SELECT coalesce(sum(owed), 0), min(created_at) FROM charges WHERE user_id = debtor AND ${IN_DEBT})
  WHERE id = debtor;
$$;
SELECT count(sum_up_debt(user_id)) FROM (SELECT DISTINCT user_id FROM charges WHERE ${IN_DEBT}) AS debtors;
CREATE INDEX debtors_by_time ON users (created_at, id) WHERE debt > 0;
CREATE INDEX debtors_by_name ON users (coalesce(full_name, ''), id) WHERE debt > 0;
CREATE INDEX debtors_by_oldest_debt ON users (oldest_debt_at) WHERE oldest_debt_at IS NOT NULL;

CREATE TABLE debt_total (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  owed bigint NOT NULL,
  drivers integer NOT NULL
);
INSERT INTO debt_total (owed, drivers) SELECT coalesce(sum(debt), 0), count(*) FROM users WHERE debt > 0;

CREATE FUNCTION keep_drivers_debt() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM sum_up_debt(NEW.user_id);
  RETURN NULL;
END $$;
-- A charge begins with nothing billed, so only an update makes it a debt. One that its first card pays never runs this.
CREATE TRIGGER a_drivers_debt_follows_the_charges AFTER UPDATE ON charges
  FOR EACH ROW WHEN (${debtIn('OLD')} <> ${debtIn('NEW')}) EXECUTE FUNCTION keep_drivers_debt();

CREATE FUNCTION keep_debt_total() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE debt_total SET owed = owed + NEW.debt - OLD.debt, drivers = drivers + (NEW.debt > 0)::integer - (OLD.debt > 0)::integer;
  RETURN NULL;
END $$;
-- At the commit, this row is the last that a transaction locks, and so can be part of no deadlock.
CREATE CONSTRAINT TRIGGER the_total_follows_the_drivers AFTER UPDATE OF debt ON users INITIALLY DEFERRED
  FOR EACH ROW EXECUTE FUNCTION keep_debt_total();
`

const LIST_ORDERS = `
-- The planner works out a costly column only for the rows that a LIMIT leaves. This marks its arguments as such.
CREATE FUNCTION after_the_sort(VARIADIC texts text[]) RETURNS text[] LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE COST 20 AS 'BEGIN RETURN texts; END';

-- No index names state or due_at, so a pause or a deadline rewrites the row and no index. Deadlines are looked for among the active rentals.
DROP INDEX closed_rentals_by_cost, finished_trips_by_time, rentals_due_at_idx;
CREATE INDEX finished_trips_by_time ON rentals (ended_at) INCLUDE (started_at) WHERE ended_at IS NOT NULL AND started_at IS NOT NULL;
CREATE INDEX finished_trips_by_cost ON rentals (cost_total, booked_at, number) WHERE ended_at IS NOT NULL AND started_at IS NOT NULL;
CREATE INDEX cancelled_bookings_by_cost ON rentals (cost_total, booked_at, number) WHERE ended_at IS NOT NULL AND started_at IS NULL;

-- Equal amounts stand in the order of time, so that a period can be looked up among them. Each order can test the driver by itself.
DROP INDEX rentals_booked_at_number_cost_total_idx, rentals_cost_total_number_booked_at_user_id_car_id_idx,
  charges_created_at_seq_billed_idx, charges_billed_seq_created_at_user_id_idx, fines_by_amount, debts_by_bill;
CREATE INDEX rentals_by_time ON rentals (booked_at, number) INCLUDE (cost_total, user_id);
CREATE INDEX rentals_by_cost ON rentals (cost_total, booked_at, number) INCLUDE (user_id, car_id);
CREATE INDEX charges_by_time ON charges (created_at, seq) INCLUDE (billed, user_id);
CREATE INDEX charges_by_amount ON charges (billed, created_at, seq) INCLUDE (user_id);
CREATE INDEX fines_by_amount ON charges (billed, created_at, seq) WHERE kind = 'fine';
CREATE INDEX debts_by_bill ON charges (billed, created_at, seq) WHERE ${IN_DEBT};

ALTER TABLE refunds ADD user_id text REFERENCES users ON DELETE SET NULL;
UPDATE refunds SET user_id = charges.user_id FROM charges WHERE charges.id = charge_id;
DROP INDEX refunds_created_at_credit_note_idx, refunds_amount_credit_note_idx;
CREATE INDEX refunds_by_time ON refunds (created_at, credit_note) INCLUDE (user_id);
CREATE INDEX refunds_by_amount ON refunds (amount, credit_note) INCLUDE (created_at, user_id);
CREATE INDEX refunds_of_a_driver ON refunds (user_id) INCLUDE (created_at, amount, credit_note);
CREATE UNIQUE INDEX ON disputes (seq);
CREATE INDEX resolved_disputes_of_a_driver ON disputes (user_id) INCLUDE (created_at, seq) WHERE resolved_at IS NOT NULL;
-- The planner holds each driver of a search against each common value of the column, which took as long as reading the rows.
ALTER TABLE disputes ALTER user_id SET STATISTICS 10;
ALTER TABLE refunds ALTER user_id SET STATISTICS 10;
ANALYZE disputes, refunds, users;
`

export default `${NAME_BEGINNINGS}${DEBT_SUMS}${LIST_ORDERS}`
