export default `
CREATE TABLE quotes (
  id text PRIMARY KEY,
  user_id text NOT NULL REFERENCES users ON DELETE CASCADE,
  car_id text NOT NULL REFERENCES cars,
  tariff_id text NOT NULL REFERENCES tariffs,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  price integer NOT NULL,
  quoted_min integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE rentals (
  id text PRIMARY KEY,
  number bigint GENERATED ALWAYS AS IDENTITY (START WITH 100001) UNIQUE,
  user_id text REFERENCES users ON DELETE SET NULL,
  car_id text NOT NULL REFERENCES cars,
  tariff_id text NOT NULL REFERENCES tariffs,
  state text NOT NULL CHECK (state IN ('booked', 'waiting_paid', 'inspecting', 'driving', 'parked', 'finished', 'cancelled')),
  terms jsonb NOT NULL,
  events jsonb NOT NULL,
  pass_minutes integer NOT NULL DEFAULT 0,
  fix_pin jsonb,
  booked_at timestamptz NOT NULL,
  started_at timestamptz,
  due_at timestamptz,
  inspected boolean NOT NULL DEFAULT false,
  start_reading jsonb,
  parked_run_count integer NOT NULL DEFAULT 0,
  unanswered_end jsonb,
  warned_abroad boolean NOT NULL DEFAULT false,
  refuelled boolean NOT NULL DEFAULT false,
  problem jsonb,

  ended_at timestamptz CHECK ((ended_at IS NOT NULL) = (state IN ('finished', 'cancelled'))),
  released_at timestamptz,
  closed_by text,
  locked_at timestamptz,
  distance_km double precision NOT NULL DEFAULT 0,
  drive_min integer NOT NULL DEFAULT 0,
  park_min integer NOT NULL DEFAULT 0,
  wait_paid_min integer NOT NULL DEFAULT 0,
  pass_min_used integer NOT NULL DEFAULT 0,
  lines jsonb NOT NULL DEFAULT '[]',
  cost_total integer NOT NULL DEFAULT 0 CHECK (cost_total >= 0),

  CONSTRAINT an_active_rental_has_a_driver CHECK (user_id IS NOT NULL OR ended_at IS NOT NULL)
);
CREATE UNIQUE INDEX one_active_rental_per_car ON rentals (car_id) WHERE ended_at IS NULL;
CREATE UNIQUE INDEX one_active_rental_per_driver ON rentals (user_id) WHERE ended_at IS NULL;
CREATE INDEX ON rentals (user_id, number) INCLUDE (booked_at, cost_total);
CREATE INDEX ON rentals (car_id, ended_at) INCLUDE (number, booked_at, cost_total);
CREATE INDEX ON rentals (due_at) WHERE due_at IS NOT NULL;

CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% on % is refused: %', TG_OP, TG_TABLE_NAME, TG_NAME;
END $$;

CREATE TRIGGER a_closed_rental_is_final BEFORE UPDATE OF state, terms, events, ended_at, lines, cost_total ON rentals
  FOR EACH ROW WHEN (OLD.ended_at IS NOT NULL) EXECUTE FUNCTION refuse_change();

CREATE TABLE inspections (
  id text PRIMARY KEY,
  rental_id text NOT NULL UNIQUE REFERENCES rentals,
  photo_ids text[] NOT NULL CHECK (cardinality(photo_ids) = 4),
  no_new_damage boolean NOT NULL,
  damage_note text,
  damage_photo_id text,
  created_at timestamptz NOT NULL
);
CREATE TRIGGER an_inspection_is_final BEFORE UPDATE ON inspections FOR EACH ROW EXECUTE FUNCTION refuse_change();

CREATE TABLE commands (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  request_id uuid NOT NULL UNIQUE,
  car_id text NOT NULL REFERENCES cars,
  rental_id text REFERENCES rentals,
  command text NOT NULL CHECK (command IN ('unlock', 'lock', 'end')),
  by_staff boolean NOT NULL,
  status text NOT NULL CHECK (status IN ('sent', 'confirmed', 'refused', 'unanswered')),
  run_count integer NOT NULL,
  created_at timestamptz NOT NULL,
  gives_up_at timestamptz NOT NULL,
  reply jsonb,
  refusal text,
  answered_by text CHECK (answered_by IN ('reply', 'telemetry')),
  answered_at timestamptz
);
CREATE UNIQUE INDEX one_command_in_flight_per_car ON commands (car_id) WHERE status = 'sent';
CREATE INDEX ON commands (car_id, id);
CREATE INDEX ON commands (rental_id);
CREATE INDEX ON commands (created_at);

CREATE TABLE track_points (
  rental_id text NOT NULL REFERENCES rentals,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  at timestamptz NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  PRIMARY KEY (rental_id, seq)
);
CREATE INDEX ON track_points (at);

CREATE TABLE ratings (
  rental_id text PRIMARY KEY REFERENCES rentals,
  stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
  comment text
);

CREATE TABLE fuel_card_views (
  rental_id text NOT NULL REFERENCES rentals,
  at timestamptz NOT NULL
);
CREATE INDEX ON fuel_card_views (rental_id);

CREATE TABLE alerts (
  id text PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('moving_unrented', 'abroad', 'end_unanswered', 'problem')),
  car_id text NOT NULL REFERENCES cars,
  rental_id text REFERENCES rentals,
  created_at timestamptz NOT NULL,
  closed_at timestamptz
);
CREATE UNIQUE INDEX one_open_alert ON alerts (kind, car_id, coalesce(rental_id, '')) WHERE closed_at IS NULL;
`
