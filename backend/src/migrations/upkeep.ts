export default `
-- A driver's words and photo stay on the inspection or the rental, and so go when the account is deleted.
CREATE TABLE damage (
  id text PRIMARY KEY,
  car_id text NOT NULL REFERENCES cars,
  source text NOT NULL CHECK (source IN ('inspection', 'problem', 'staff')),
  rental_id text REFERENCES rentals CHECK ((rental_id IS NULL) = (source = 'staff')),
  status text NOT NULL CHECK (status IN ('reported', 'known', 'repaired', 'dismissed')),
  note text CHECK (note IS NOT NULL OR status IN ('reported', 'dismissed')),
  created_at timestamptz NOT NULL,
  changed_at timestamptz NOT NULL,
  UNIQUE (rental_id, source)
);
CREATE INDEX ON damage (car_id);
CREATE INDEX ON damage (created_at) WHERE status = 'reported';

CREATE TABLE map_layers (
  kind text PRIMARY KEY CHECK (kind IN ('roads', 'water', 'green', 'metro')),
  attribution text,
  data json NOT NULL
);

CREATE TABLE map_source (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  tile_url text,
  attribution text
);
INSERT INTO map_source DEFAULT VALUES;

CREATE INDEX trips_of_a_car ON rentals (car_id, started_at) WHERE started_at IS NOT NULL;
CREATE INDEX finished_trips_by_time ON rentals (ended_at) INCLUDE (started_at) WHERE state = 'finished';
CREATE INDEX fines ON charges (id) WHERE kind = 'fine';
`
